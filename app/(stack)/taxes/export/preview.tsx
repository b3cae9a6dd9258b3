import { useLocalSearchParams } from 'expo-router';

import { PreviewScreen } from '@/components/DatevExport/PreviewScreen';
import { endOfMonth } from '@/domain/days';
import { useToday } from '@/hooks/useToday';

export default function PreviewRoute() {
	const { from, to } = useLocalSearchParams<{ from?: string; to?: string }>();
	const today = useToday();
	return <PreviewScreen range={{ from, to: to ?? endOfMonth(today) }} />;
}
