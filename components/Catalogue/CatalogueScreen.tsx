import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TransferMenu } from '@/components/Customers/TransferMenu';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { ListToolbar } from '@/components/ListToolbar';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useDebounced } from '@/hooks/useDebounced';
import { useItems } from '@/hooks/useItems';
import type { Item } from '@/utils/api/items';

import { ItemDialog } from './ItemDialog';
import { useDescribeItem } from './useDescribeItem';

export function CatalogueScreen() {
	const { t } = useTranslation(['customers', 'common']);
	const describe = useDescribeItem();
	const [search, setSearch] = useState('');
	const [editing, setEditing] = useState<{ item?: Item }>();
	const list = useItems(useDebounced(search));
	const title = t('common:modules.catalogue');
	const empty = search ? (
		<EmptyState icon='search' title={t('common:noMatches')} />
	) : (
		<EmptyState icon='pricetags-outline' title={t('items.empty')} hint={t('items.emptyHint')} />
	);
	return (
		<Screen title={title} isScrolling={false} actions={<TransferMenu title={title} list='items' />}>
			<ListToolbar
				search={search}
				onSearch={setSearch}
				addLabel={t('items.new')}
				onAdd={() => setEditing({})}
			/>
			<PagedList
				isRuled
				list={list}
				empty={empty}
				renderItem={(item) => <ListRow {...describe(item)} onPress={() => setEditing({ item })} />}
			/>
			{editing && <ItemDialog item={editing.item} onClose={() => setEditing(undefined)} />}
		</Screen>
	);
}
