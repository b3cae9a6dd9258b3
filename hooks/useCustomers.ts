import { skipToken, useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/usePagedQuery';
import { unwrap } from '@/utils/api/client';
import { customersApi } from '@/utils/api/customers';

export const useCustomers = (q: string, isArchived = false) =>
	usePagedQuery(['customers', 'list', q, isArchived], (cursor) =>
		unwrap(customersApi.index.$get({ query: { q, cursor, archived: `${isArchived}` } })),
	);

export const useCustomer = (id: string | null | undefined) =>
	useQuery({
		queryKey: ['customers', id],
		queryFn: id ? () => unwrap(customersApi[':id'].$get({ param: { id } })) : skipToken,
	});
