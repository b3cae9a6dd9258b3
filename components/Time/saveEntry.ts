import { dayAt } from '@/domain/team/berlinTime';
import type { EntryFields, ShownEntry } from '@/hooks/useTimeEntries';
import { formatsFor } from '@/locales/format';
import { i18n } from '@/utils/i18n';
import { newId } from '@/utils/newId';
import { saveOrQueue } from '@/utils/outbox';
import { timesOf } from '@/utils/teamTimes';

/** Every save carries all fields, so that an entry that waits on the device can be shown whole. */
export function saveEntry(fields: EntryFields, before?: ShownEntry, id = before?.id ?? newId()) {
	const { memberId, assignmentId, start, end, breakMin, notes } = fields;
	const body = { memberId, assignmentId, start, end, breakMin, notes };
	const label = `${formatsFor(i18n.language).day(dayAt(start))} ${timesOf(fields)}`;
	const write = { kind: 'timeEntry', id, label } as const;
	return saveOrQueue(
		before
			? {
					...write,
					method: 'PATCH',
					path: `/time-entries/${id}`,
					body: { ...body, version: before.version },
				}
			: { ...write, method: 'POST', path: '/time-entries', body: { id, ...body } },
	);
}
