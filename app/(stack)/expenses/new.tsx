export { NewExpenseScreen as default } from '@/components/Expenses/NewExpenseScreen';
