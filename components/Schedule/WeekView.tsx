import { View } from 'react-native';

import { Grid } from '@/components/Grid';
import type { Day } from '@/domain/days';
import { onDay, weekOf } from '@/domain/team/weeks';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useIsWide';
import { useToday } from '@/hooks/useToday';
import type { Assignment } from '@/utils/api/team';
import { WEEKDAY } from '@/utils/teamTimes';

import { Lane } from './Lane';

interface WeekViewProps {
	day: Day;
	assignments: Assignment[];
}

export function WeekView({ day, assignments }: WeekViewProps) {
	const format = useFormat();
	const today = useToday();
	const isWide = useIsWide();
	const lanes = weekOf(day)
		.days.map((each) => ({
			day: each,
			assignments: onDay(assignments, each),
			isToday: each === today,
		}))
		// On a phone, empty days would push the work out of view.
		.filter((lane) => isWide || lane.isToday || lane.assignments.length > 0)
		.map((lane) => <Lane key={lane.day} title={format.day(lane.day, WEEKDAY)} {...lane} />);
	return isWide ? <Grid minWidth={150}>{lanes}</Grid> : <View className='gap-3'>{lanes}</View>;
}
