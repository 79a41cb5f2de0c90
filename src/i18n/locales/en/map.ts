export const map = {
  period: {
    button: 'Period: {{period}}',
    title: 'Period',
    all: 'All',
    allTime: 'All time',
  },
  pin: '{{category}}, {{amount}}, {{date}}',
  cluster: '{{count, number}} expenses in this area',
  sameLocation: '{{count, number}} expenses here',
  fitAll: 'Show all pins',
  unavailable: 'The map isn’t available on this phone, so these expenses are listed instead.',
  empty: {
    title: 'No locations yet',
    message: 'Record a photo that has a location and it appears here automatically.',
    periodMessage: 'No expense in {{period}} has a location.',
    showAllTime: 'Show all time',
    addExpense: 'Record an expense',
  },
} as const;
