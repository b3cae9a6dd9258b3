import { queryOptions, useQuery } from '@tanstack/react-query';

import { allPages } from '@/utils/api/allPages';
import { unwrap } from '@/utils/api/client';
import { textsApi } from '@/utils/api/sales';

export const textsQuery = queryOptions({
	queryKey: ['texts'],
	queryFn: () => allPages((query) => unwrap(textsApi.index.$get({ query }))),
});

/** All reusable opening, closing and terms texts. */
export const useTexts = () => useQuery(textsQuery);
