import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { LoadError } from '@/components/LoadError';
import { Loading } from '@/components/Loading';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { NetworkError } from '@/utils/api/errors';

interface PagedListProps<Item> {
	/** To show group heads or waiting entries too, pass `{ ...list, items: rows }`. */
	list: PagedQuery<Item>;
	renderItem: (item: Item, index: number) => ReactNode;
	empty: ReactElement;
	/** Scrolls away with the list. */
	header?: ReactNode;
	/** For `ListRow`s, which need no space between them. */
	isRuled?: boolean;
	columns?: number;
	getItemType?: (item: Item) => string;
}

export function PagedList<Item extends { id: string }>({
	list,
	renderItem,
	empty,
	header,
	isRuled,
	columns = 1,
	getItemType,
}: PagedListProps<Item>) {
	const isServedFromCache =
		list.error instanceof NetworkError && list.items.length > 0 && !list.hasMore;
	const status = list.error
		? !isServedFromCache && <LoadError error={list.error} onRetry={list.refetch} />
		: (list.isPending || list.hasMore) && <Loading />;
	return (
		<View className='-mx-1.5 flex-1'>
			<FlashList
				key={columns}
				data={list.items}
				numColumns={columns}
				keyExtractor={(item) => item.id}
				getItemType={getItemType}
				renderItem={({ item, index }) => (
					<View className={`grow px-1.5 ${isRuled ? '' : 'pb-3'}`}>{renderItem(item, index)}</View>
				)}
				ListHeaderComponent={
					<View className={header ? 'gap-3 px-1.5 pb-3 pt-0.5' : 'h-0.5'}>{header}</View>
				}
				ListEmptyComponent={list.isPending || list.error ? null : empty}
				ListFooterComponent={<View className='px-1.5 pb-4'>{status}</View>}
				onEndReached={list.loadMore}
				maintainVisibleContentPosition={{ disabled: true }}
				keyboardShouldPersistTaps='handled'
			/>
		</View>
	);
}
