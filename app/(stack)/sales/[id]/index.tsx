import { useLocalSearchParams } from 'expo-router';

import { DocScreen } from '@/components/SalesDoc/DocScreen';

export default function SalesDocRoute() {
	const { id } = useLocalSearchParams<{ id: string }>();
	return <DocScreen id={id} />;
}
