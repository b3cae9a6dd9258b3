export { ResetScreen as default } from '@/components/Auth/ResetScreen';
