import { useLocalSearchParams } from 'expo-router';

import { DocumentScreen } from '@/components/Documents/DocumentScreen';

export default function DocumentRoute() {
	const { id } = useLocalSearchParams<{ id: string }>();
	return <DocumentScreen key={id} id={id} />;
}
