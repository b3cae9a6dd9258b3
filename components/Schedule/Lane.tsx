import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { Day } from '@/domain/days';
import type { Assignment } from '@/utils/api/team';

import { AssignmentCard } from './AssignmentCard';

interface LaneProps {
	title: string;
	day: Day;
	assignments: Assignment[];
	isToday?: boolean;
}

/** One day of the week, or one person's day. */
export function Lane({ title, day, assignments, isToday }: LaneProps) {
	const { t } = useTranslation('team');
	return (
		<View className='gap-2'>
			<View className={`rounded-md px-3 py-2 ${isToday ? 'bg-highlight' : 'bg-surface'}`}>
				<Text variant='strong' role='heading' tone={isToday ? 'onHighlight' : 'ink'}>
					{title}
				</Text>
			</View>
			{assignments.map((assignment) => (
				<AssignmentCard key={assignment.id} assignment={assignment} day={day} />
			))}
			{assignments.length === 0 && (
				<Text variant='caption' tone='muted' className='px-3'>
					{t('schedule.free')}
				</Text>
			)}
		</View>
	);
}
