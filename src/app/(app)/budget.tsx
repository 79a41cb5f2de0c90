export { BudgetScreen as default } from '@/components/budget/BudgetScreen';
