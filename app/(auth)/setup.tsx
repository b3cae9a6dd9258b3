export { SetupScreen as default } from '@/components/Business/SetupScreen';
