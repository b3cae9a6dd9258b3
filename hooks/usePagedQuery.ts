import { keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

export interface Page<Item> {
	items: Item[];
	nextCursor: string | null;
}

/** A list that the server answers as `{items, nextCursor}`; `PagedList` shows it. */
export function usePagedQuery<Answer extends Page<unknown>>(
	queryKey: QueryKey,
	fetchPage: (cursor: string | undefined) => Promise<Answer>,
	options?: { enabled?: boolean; refetchInterval?: number | false },
) {
	const query = useInfiniteQuery({
		queryKey,
		queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
		initialPageParam: '',
		getNextPageParam: (page) => page.nextCursor,
		placeholderData: keepPreviousData,
		...options,
	});
	const pages = query.data?.pages;
	const items = useMemo(
		() => pages?.flatMap<Answer['items'][number]>((page) => page.items) ?? [],
		[pages],
	);
	return {
		items,
		firstPage: pages?.[0],
		isPending: query.isPending,
		error: query.error,
		hasMore: query.hasNextPage,
		loadMore: () => {
			if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
		},
		refetch: query.refetch,
	};
}

export type PagedQuery<Item> = Omit<
	ReturnType<typeof usePagedQuery<Page<Item>>>,
	'firstPage' | 'refetch'
> & { refetch: () => unknown };
