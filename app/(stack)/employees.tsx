import { EmployeesScreen } from '@/components/Employees/EmployeesScreen';

export default function Employees() {
	return <EmployeesScreen />;
}
