import { useLocalSearchParams } from 'expo-router';

import { EditorLoader } from '@/components/Schedule/EditorLoader';
import { instantOf } from '@/domain/team/berlinTime';
import { useQuoteJob } from '@/hooks/useAssignments';
import { useDayParam } from '@/hooks/useDayParam';

export default function NewAssignment() {
	const { quoteId } = useLocalSearchParams<{ quoteId?: string }>();
	const day = useDayParam();
	const job = useQuoteJob(quoteId);
	const initial = { ...job.data, start: instantOf(day, '08:00'), end: instantOf(day, '16:00') };
	return <EditorLoader initial={quoteId && !job.data ? undefined : initial} query={job} />;
}
