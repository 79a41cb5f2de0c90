export { ExpenseScreen as default } from '@/components/entry/ExpenseScreen';
