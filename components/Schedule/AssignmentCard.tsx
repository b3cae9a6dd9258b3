import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { Day } from '@/domain/days';
import type { Assignment } from '@/utils/api/team';
import { timesOnDay } from '@/utils/teamTimes';

import { StatusBadge } from './StatusBadge';

interface AssignmentCardProps {
	assignment: Assignment;
	day: Day;
}

export function AssignmentCard({ assignment, day }: AssignmentCardProps) {
	const { t } = useTranslation('team');
	const { id, title, customerName, members, status, clashes } = assignment;
	return (
		<Card isCompact href={`/schedule/${id}`} isAlert={clashes.length > 0}>
			<Text variant='label' tone='action' className='tabular-nums'>
				{timesOnDay(assignment, day)}
			</Text>
			<Text variant='strong' className={status === 'cancelled' ? 'line-through' : ''}>
				{title}
			</Text>
			{!!customerName && <Text variant='caption'>{customerName}</Text>}
			<Text variant='caption' tone='muted'>
				{members.map(({ name }) => name).join(', ') || t('schedule.nobody')}
			</Text>
			{status !== 'planned' && <StatusBadge status={status} />}
			{clashes.length > 0 && <Badge tone='danger' label={t('schedule.doubleBooked')} />}
		</Card>
	);
}
