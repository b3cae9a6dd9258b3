import { useLocalSearchParams } from 'expo-router';

import { AssignmentScreen } from '@/components/Schedule/AssignmentScreen';

export default function Assignment() {
	const { id } = useLocalSearchParams<{ id: string }>();
	return <AssignmentScreen id={id} />;
}
