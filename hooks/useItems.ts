import { orFromStock } from '@/hooks/useOfflineStock';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { unwrap } from '@/utils/api/client';
import { itemsApi } from '@/utils/api/items';

export function useItems(q: string) {
	const list = usePagedQuery(['items', 'list', q], (cursor) =>
		unwrap(itemsApi.index.$get({ query: { q, cursor } })),
	);
	return orFromStock(list, 'items', q);
}
