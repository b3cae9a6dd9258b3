import { BankScreen } from '@/components/Bank/BankScreen';

export default function BankRoute() {
	return <BankScreen />;
}
