import { AccountsScreen } from '@/components/Bank/AccountsScreen';

export default function BankAccountsRoute() {
	return <AccountsScreen />;
}
