export { DocumentsScreen as default } from '@/components/Documents/DocumentsScreen';
