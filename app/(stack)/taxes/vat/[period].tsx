import { useLocalSearchParams } from 'expo-router';

import { VatReturnScreen } from '@/components/Taxes/VatReturnScreen';

export default function VatReturnRoute() {
	const { period } = useLocalSearchParams<{ period: string }>();
	return <VatReturnScreen period={period} />;
}
