export { RecurringScreen as default } from '@/components/recurring/RecurringScreen';
