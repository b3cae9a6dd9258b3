import { queryOptions, useQuery } from '@tanstack/react-query';

import { businessApi } from '@/utils/api/account';
import { unwrap } from '@/utils/api/client';

export const businessQuery = queryOptions({
	queryKey: ['business'],
	queryFn: () => unwrap(businessApi.index.$get()),
});

/** The business profile, for owner and office staff. */
export const useBusiness = () => useQuery(businessQuery);
