export { CustomersScreen as default } from '@/components/Customers/CustomersScreen';
