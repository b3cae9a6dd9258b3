import { queryOptions, useQuery } from '@tanstack/react-query';

import { unwrap } from '@/utils/api/client';
import { docsApi } from '@/utils/api/sales';

export const salesDocQuery = (id: string) =>
	queryOptions({
		queryKey: ['docs', id],
		queryFn: () => unwrap(docsApi[':id'].$get({ param: { id } })),
	});

export const useSalesDoc = (id: string) => useQuery(salesDocQuery(id));

/** The chain of documents that this one belongs to. */
export const useJob = (id: string) =>
	useQuery({
		queryKey: ['docs', id, 'job'],
		queryFn: () => unwrap(docsApi[':id'].job.$get({ param: { id } })),
	});

export const useNextReminder = (id: string) =>
	useQuery({
		queryKey: ['docs', id, 'reminder'],
		queryFn: () => unwrap(docsApi[':id'].reminder.$get({ param: { id } })),
	});
