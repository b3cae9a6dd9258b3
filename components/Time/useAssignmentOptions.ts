import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import type { Day } from '@/domain/days';
import { onDay } from '@/domain/team/weeks';
import { useAssignments } from '@/hooks/useAssignments';
import type { ShownEntry } from '@/hooks/useTimeEntries';
import type { Option } from '@/types/options';

/** The day's assignments, one's own first, and the one that `entry` already has. */
export function useAssignmentOptions(day: Day, entry?: ShownEntry): Option<string | null>[] {
	const { t } = useTranslation('team');
	const ownId = useSession().member?.id ?? '';
	const { data = [] } = useAssignments(day);
	const options = onDay(data, day)
		.filter(({ status }) => status !== 'cancelled')
		.sort((a, b) => Number(b.memberIds.includes(ownId)) - Number(a.memberIds.includes(ownId)))
		.map(({ id, title, customerName }) => ({
			value: id,
			label: [title, customerName].filter(Boolean).join(' · '),
		}));
	if (entry?.assignmentId && !options.some(({ value }) => value === entry.assignmentId)) {
		options.push({ value: entry.assignmentId, label: entry.assignmentTitle ?? '…' });
	}
	return [{ value: null, label: t('time.noAssignment') }, ...options];
}
