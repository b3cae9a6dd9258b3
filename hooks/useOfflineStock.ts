import { useEffect } from 'react';

import { useSession } from '@/context/SessionContext';
import { businessQuery } from '@/hooks/useBusiness';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Page, PagedQuery } from '@/hooks/usePagedQuery';
import { unwrap } from '@/utils/api/client';
import { customersApi } from '@/utils/api/customers';
import { NetworkError } from '@/utils/api/errors';
import { itemsApi } from '@/utils/api/items';
import { queryClient } from '@/utils/api/queryClient';

type Stock = 'customers' | 'items';

/** Two pages of each leave room on the device for the other lists. */
async function firstPages<Item>(
	fetchPage: (query: { cursor?: string; limit: string }) => Promise<Page<Item>>,
) {
	const { items, nextCursor } = await fetchPage({ limit: '200' });
	return nextCursor
		? [...items, ...(await fetchPage({ limit: '200', cursor: nextCursor })).items]
		: items;
}

function fillStock() {
	void queryClient.prefetchQuery(businessQuery);
	void queryClient.prefetchQuery({
		queryKey: ['stock', 'customers'],
		queryFn: () => firstPages((query) => unwrap(customersApi.index.$get({ query }))),
	});
	void queryClient.prefetchQuery({
		queryKey: ['stock', 'items'],
		queryFn: () => firstPages((query) => unwrap(itemsApi.index.$get({ query }))),
	});
}

const REFILL_EVERY_MS = 300_000;

/** Reads ahead what a quote needs, so that one can be written where there is no signal. */
export function useOfflineStock() {
	const isDue = [useSession().isOffice, useIsOnline()].every(Boolean);
	useEffect(() => {
		if (!isDue) return;
		fillStock();
		const timer = setInterval(fillStock, REFILL_EVERY_MS);
		return () => clearInterval(timer);
	}, [isDue]);
}

export const stockOf = <Item>(stock: Stock) => queryClient.getQueryData<Item[]>(['stock', stock]);

/** Answers a search from the stock when the server cannot. */
export function orFromStock<Item extends { name: string }>(
	list: PagedQuery<Item>,
	stock: Stock,
	q: string,
): PagedQuery<Item> {
	const kept =
		list.error instanceof NetworkError && list.items.length === 0 && stockOf<Item>(stock);
	if (!kept) return list;
	const words = q.toLowerCase().split(/\s+/);
	return {
		...list,
		error: null,
		items: kept.filter(({ name }) => words.every((word) => name.toLowerCase().includes(word))),
	};
}
