export const analytics = {
  title: 'Analytics',
  periodUnit: 'Period',
  units: { week: 'Week', month: 'Month', year: 'Year' },
  previous: { week: 'Previous week', month: 'Previous month', year: 'Previous year' },
  next: { week: 'Next week', month: 'Next month', year: 'Next year' },
  change: {
    less: '{{percent}}% less than {{baseline}}',
    more: '{{percent}}% more than {{baseline}}',
    same: 'About the same as {{baseline}}',
    inProgress: {
      week: 'this time last week',
      month: 'this time last month',
      year: 'this time last year',
    },
    finished: { week: 'the week before', month: 'the month before', year: 'the year before' },
  },
  chart: {
    label: 'Spending chart, {{average}}',
    dailyAverage: '{{amount}} a day on average',
    monthlyAverage: '{{amount}} a month on average',
  },
  seeAll: 'See all {{count, number}}',
  split: { fixed: 'Fixed {{percent}}%', variable: 'Variable {{percent}}%' },
  categories: {
    chartLabel: 'Category chart. Largest: {{name}}, {{percent}}%',
    showAll: 'Show all {{count}} categories',
    showFewer: 'Show fewer',
  },
  payer: {
    filter: 'Filter by payer',
    everyone: 'Everyone',
    paidBy: 'Paid by {{name}}',
    clear: 'Paid by {{name}}. Clear filter',
  },
  expenses: 'Expenses',
  loadErrorTitle: 'Not downloaded yet',
  loadError: 'These expenses aren’t on this phone yet. Check your connection and try again.',
  empty: {
    title: 'No spending in this period',
    message: 'Tap + to record an expense, or look at another period.',
  },
} as const;
