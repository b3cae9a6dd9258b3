import { useLocalSearchParams } from 'expo-router';

import { SalesScreen } from '@/components/SalesList/SalesScreen';

export default function SalesRoute() {
	const { type } = useLocalSearchParams<{ type?: string }>();
	return <SalesScreen type={type === 'quote' ? 'quote' : 'billing'} />;
}
