export { ContractsScreen as default } from '@/components/Contracts/ContractsScreen';
