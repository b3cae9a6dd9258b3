export { ReceivablesScreen as default } from '@/components/SalesList/ReceivablesScreen';
