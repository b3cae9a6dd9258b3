import { useLocalSearchParams } from 'expo-router';

import { EntriesScreen } from '@/components/Taxes/EntriesScreen';
import type { Kz } from '@/domain/tax/figures';

export default function EntriesRoute() {
	const { period, figure } = useLocalSearchParams<{ period: string; figure: Kz }>();
	return <EntriesScreen period={period} figure={figure} />;
}
