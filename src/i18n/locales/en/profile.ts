export const profile = {
  account: 'Account',
  recurring: 'Recurring',
  categories: 'Categories',
  budget: 'Budget',
  importExport: 'Import & export',
} as const;
