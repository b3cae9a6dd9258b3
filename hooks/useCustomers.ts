import { queryOptions, useQuery } from '@tanstack/react-query';

import { orFromStock, stockOf } from '@/hooks/useOfflineStock';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { unwrap } from '@/utils/api/client';
import { type Customer, type CustomerDetail, customersApi } from '@/utils/api/customers';
import { NetworkError } from '@/utils/api/errors';

export function useCustomers(q: string, isArchived = false) {
	const list = usePagedQuery(['customers', 'list', q, isArchived], (cursor) =>
		unwrap(customersApi.index.$get({ query: { q, cursor, archived: `${isArchived}` } })),
	);
	return isArchived ? list : orFromStock(list, 'customers', q);
}

export const customerQuery = (id: string) =>
	queryOptions({
		queryKey: ['customers', id],
		queryFn: () => unwrap(customersApi[':id'].$get({ param: { id } })),
	});

/** Offline, a customer who was never opened comes without the balance. */
export function useCustomer(id: string | null | undefined) {
	const { data, error, isPending, refetch } = useQuery({
		...customerQuery(id ?? ''),
		enabled: !!id,
	});
	const kept =
		error instanceof NetworkError
			? stockOf<Customer>('customers')?.find((one) => one.id === id)
			: undefined;
	const customer: (Customer & Partial<CustomerDetail>) | undefined = data ?? kept;
	return { data: customer, error, isPending, refetch };
}
