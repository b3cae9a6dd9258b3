import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/Grid';
import type { Day } from '@/domain/days';
import type { Assignment } from '@/utils/api/team';

import { Lane } from './Lane';

interface DayViewProps {
	day: Day;
	assignments: Assignment[];
	people: { value: string; label: string }[];
}

/** A lane for each person, those with work first, after one for work that nobody has yet. */
export function DayView({ day, assignments, people }: DayViewProps) {
	const { t } = useTranslation('team');
	const lanes = people
		.map(({ value, label }) => ({
			key: value,
			title: label,
			own: assignments.filter(({ memberIds }) => memberIds.includes(value)),
		}))
		.sort((a, b) => Math.sign(b.own.length) - Math.sign(a.own.length));
	const rest = assignments.filter((one) => !lanes.some(({ own }) => own.includes(one)));
	return (
		<Grid minWidth={220}>
			{rest.length > 0 && <Lane title={t('schedule.nobody')} day={day} assignments={rest} />}
			{lanes.map(({ key, title, own }) => (
				<Lane key={key} title={title} day={day} assignments={own} />
			))}
		</Grid>
	);
}
