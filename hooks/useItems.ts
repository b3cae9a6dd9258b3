import { usePagedQuery } from '@/hooks/usePagedQuery';
import { unwrap } from '@/utils/api/client';
import { itemsApi } from '@/utils/api/items';

export const useItems = (q: string) =>
	usePagedQuery(['items', 'list', q], (cursor) =>
		unwrap(itemsApi.index.$get({ query: { q, cursor } })),
	);
