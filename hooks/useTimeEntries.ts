import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { type Day, endOfMonth } from '@/domain/days';
import { unwrap } from '@/utils/api/client';
import { type TimeEntry, timeEntriesApi } from '@/utils/api/team';

import { usePagedQuery } from './usePagedQuery';
import { useWaiting } from './useWaiting';

export type EntryFields = Pick<
	TimeEntry,
	'memberId' | 'assignmentId' | 'start' | 'end' | 'breakMin' | 'notes'
>;

/** An entry from the server, or one that still waits on this device. */
export type ShownEntry = EntryFields &
	Partial<TimeEntry> & { id: string; isWaiting?: boolean; refusal?: string };

/** What waits on this device comes first, and hides the server's older copy. */
function useWithWaiting(stored: TimeEntry[]): ShownEntry[] {
	const waiting = useWaiting<EntryFields>('timeEntry').map(({ id, body, refusal }) => ({
		...stored.find((entry) => entry.id === id),
		...body,
		id,
		isWaiting: true,
		refusal: refusal?.message,
	}));
	return [
		...waiting.reverse(),
		...stored.filter(({ id }) => !waiting.some((one) => one.id === id)),
	];
}

export function useTimeEntries(from: Day, memberId?: string) {
	const list = usePagedQuery(['timeEntries', from, memberId], (cursor) =>
		unwrap(timeEntriesApi.index.$get({ query: { from, to: endOfMonth(from), memberId, cursor } })),
	);
	const items = useWithWaiting([...(list.firstPage?.running ?? []), ...list.items]);
	return { ...list, items, totals: list.firstPage?.totals };
}

/** The signed-in member's running clock, if there is one. */
export function useRunningEntry() {
	const memberId = useSession().member?.id;
	const { data = [], isLoading } = useQuery({
		queryKey: ['timeEntries', 'running'],
		queryFn: async () =>
			(await unwrap(timeEntriesApi.index.$get({ query: { memberId, limit: '1' } }))).running,
	});
	const entry = useWithWaiting(data).find(
		(one) => !one.end && one.memberId === memberId && !one.refusal,
	);
	return { entry, isLoading };
}

export const useTimeEntryLog = (id: string) =>
	useQuery({
		queryKey: ['timeEntries', 'log', id],
		queryFn: async () => (await unwrap(timeEntriesApi[':id'].$get({ param: { id } }))).events,
	});
