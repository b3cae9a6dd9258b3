import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { dayAt } from '@/domain/team/berlinTime';
import { hoursAndMinutes, isFinished, workedMinutes } from '@/domain/team/hours';
import { useFormat } from '@/hooks/useFormat';
import type { ShownEntry } from '@/hooks/useTimeEntries';
import { timesOf, WEEKDAY } from '@/utils/teamTimes';

interface EntryRowProps {
	entry: ShownEntry;
	hasName: boolean;
	onPress: () => void;
}

export function EntryRow({ entry, hasName, onPress }: EntryRowProps) {
	const { t } = useTranslation('team');
	const day = useFormat().day(dayAt(entry.start), WEEKDAY);
	const details = [
		hasName && entry.memberName,
		entry.assignmentTitle,
		entry.breakMin > 0 && t('time.break', { minutes: entry.breakMin }),
		entry.notes,
	];
	return (
		<ListRow
			title={`${day}, ${timesOf(entry)}`}
			subtitle={details.filter(Boolean).join(' · ')}
			value={
				isFinished(entry)
					? t('time.length', { length: hoursAndMinutes(workedMinutes(entry)) })
					: t('time.running')
			}
			valueTone={entry.end ? 'ink' : 'success'}
			onPress={onPress}>
			{entry.isWaiting && !entry.refusal && <Badge tone='warning' label={t('time.waiting')} />}
			{!!entry.refusal && (
				<Text variant='caption' tone='danger'>
					{entry.refusal}
				</Text>
			)}
		</ListRow>
	);
}
