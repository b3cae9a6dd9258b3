import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips } from '@/components/Chips';
import { EmptyState } from '@/components/EmptyState';
import { ListToolbar } from '@/components/ListToolbar';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useCustomers } from '@/hooks/useCustomers';
import { useDebounced } from '@/hooks/useDebounced';
import { useIsWide } from '@/hooks/useIsWide';

import { CustomerCard } from './CustomerCard';
import { CustomerDialog } from './CustomerDialog';
import { TransferMenu } from './TransferMenu';

export function CustomersScreen() {
	const { t } = useTranslation(['customers', 'common', 'checks']);
	const [search, setSearch] = useState('');
	const [isArchived, setIsArchived] = useState(false);
	const [isCreating, setIsCreating] = useState(false);
	const list = useCustomers(useDebounced(search), isArchived);
	const title = t('common:modules.customers');
	const states = [
		{ value: false, label: t('active') },
		{ value: true, label: t('archived') },
	];
	const empty =
		search || isArchived ? (
			<EmptyState icon='search' title={t('common:noMatches')} />
		) : (
			<EmptyState icon='people-outline' title={t('first')} hint={t('firstHint')} />
		);
	return (
		<Screen
			title={title}
			isScrolling={false}
			actions={<TransferMenu title={title} list='customers' />}>
			<ListToolbar
				search={search}
				onSearch={setSearch}
				addLabel={t('new')}
				onAdd={() => setIsCreating(true)}
			/>
			<Chips
				label={t('checks:fields.status')}
				options={states}
				value={isArchived}
				onChange={setIsArchived}
			/>
			<PagedList
				list={list}
				columns={useIsWide() ? 2 : 1}
				empty={empty}
				renderItem={(customer) => <CustomerCard customer={customer} />}
			/>
			{isCreating && (
				<CustomerDialog
					onSaved={({ id }) => router.push(`/customers/${id}`)}
					onClose={() => setIsCreating(false)}
				/>
			)}
		</Screen>
	);
}
