import { PayrollScreen } from '@/components/Payroll/PayrollScreen';

export default function Payroll() {
	return <PayrollScreen />;
}
