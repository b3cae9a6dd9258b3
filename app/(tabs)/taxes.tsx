export { TaxesHub as default } from '@/components/TaxesHub';
