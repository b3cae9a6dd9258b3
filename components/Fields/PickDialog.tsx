import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { SearchField } from '@/components/SearchField';
import { useDebounced } from '@/hooks/useDebounced';
import type { PagedQuery } from '@/hooks/usePagedQuery';

export interface PickSource<Item> {
	/** A hook that lists the matches of a search, such as `useCustomers`. */
	useList: (q: string) => PagedQuery<Item>;
	describe: (item: Item) => Pick<ListRowProps, 'title' | 'subtitle' | 'value'>;
}

interface PickDialogProps<Item> extends PickSource<Item> {
	title: string;
	onPick: (item: Item) => void;
	onClose: () => void;
	footer?: ReactNode;
}

export function PickDialog<Item extends { id: string }>({
	useList,
	describe,
	onPick,
	...dialog
}: PickDialogProps<Item>) {
	const { t } = useTranslation();
	const [search, setSearch] = useState('');
	const list = useList(useDebounced(search));
	return (
		<Dialog shape='list' {...dialog}>
			<SearchField value={search} onChange={setSearch} />
			<PagedList
				isRuled
				list={list}
				empty={<EmptyState icon='search' title={t('noMatches')} />}
				renderItem={(item) => <ListRow {...describe(item)} onPress={() => onPick(item)} />}
			/>
		</Dialog>
	);
}
