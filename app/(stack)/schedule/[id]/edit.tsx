import { useLocalSearchParams } from 'expo-router';

import { EditorLoader } from '@/components/Schedule/EditorLoader';
import { useAssignment } from '@/hooks/useAssignments';

export default function EditAssignment() {
	const query = useAssignment(useLocalSearchParams<{ id: string }>().id);
	return (
		<EditorLoader initial={query.isFetchedAfterMount ? query.data : undefined} query={query} />
	);
}
