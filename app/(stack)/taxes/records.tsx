export { TaxRecordsScreen as default } from '@/components/Documents/TaxRecordsScreen';
