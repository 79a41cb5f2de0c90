export { AnalyticsExpensesScreen as default } from '@/components/analytics/AnalyticsExpensesScreen';
