export { AnalyticsScreen as default } from '@/components/analytics/AnalyticsScreen';
