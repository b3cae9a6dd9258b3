export { ExpensesScreen as default } from '@/components/Expenses/ExpensesScreen';
