import { useLocalSearchParams } from 'expo-router';

import { ImportScreen } from '@/components/Import/ImportScreen';

export default function ImportRoute() {
	const { kind } = useLocalSearchParams();
	return <ImportScreen startKind={kind === 'items' ? 'items' : 'customers'} />;
}
