import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Day } from '@/domain/days';
import { weekOf } from '@/domain/team/weeks';
import { addressLine } from '@/utils/address';
import { allPages } from '@/utils/api/allPages';
import { unwrap } from '@/utils/api/client';
import { ApiError } from '@/utils/api/errors';
import { type Assignment, assignmentsApi } from '@/utils/api/team';

/** Always whole weeks, so that every screen shares one copy, also offline. */
export function useAssignments(first: Day, last: Day = first) {
	const [{ from }, { to }] = [weekOf(first), weekOf(last)];
	return useQuery({
		queryKey: ['assignments', 'weeks', from, to],
		queryFn: () =>
			allPages((page) => unwrap(assignmentsApi.index.$get({ query: { ...page, from, to } }))),
	});
}

/** A cached week stands in for it, so that its address can be read without a connection. */
export function useAssignment(id: string) {
	const client = useQueryClient();
	const query = useQuery({
		queryKey: ['assignments', 'one', id],
		queryFn: () => unwrap(assignmentsApi[':id'].$get({ param: { id } })),
	});
	if (query.error instanceof ApiError) return { ...query, data: undefined };
	if (query.data || !query.error) return query;
	const weeks = client.getQueriesData<Assignment[]>({ queryKey: ['assignments', 'weeks'] });
	return { ...query, data: weeks.flatMap(([, week]) => week ?? []).find((one) => one.id === id) };
}

/** What an assignment takes over from an accepted quote. */
export const useQuoteJob = (id = '') =>
	useQuery({
		queryKey: ['assignments', 'quote', id],
		queryFn: () => unwrap(assignmentsApi['from-quote'][':id'].$get({ param: { id } })),
		select: ({ site, ...job }) => ({ ...job, siteAddress: site && addressLine(site) }),
		enabled: !!id,
	});
