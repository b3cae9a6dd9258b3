import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chips } from '@/components/Chips';
import { EmptyState } from '@/components/EmptyState';
import { ListToolbar } from '@/components/ListToolbar';
import { Screen } from '@/components/Screen';
import { Switcher } from '@/components/Switcher';
import type { DocListQuery } from '@/domain/sales/schemas';
import { useDebounced } from '@/hooks/useDebounced';
import { useIsWide } from '@/hooks/useIsWide';

import { DocList } from './DocList';
import { IncomeChart } from './IncomeChart';
import { SalesFigures } from './SalesFigures';
import { SalesMenu } from './SalesMenu';
import { WaitingDrafts } from './WaitingDrafts';

const FILTERS = {
	quote: ['draft', 'open', 'expiringSoon', 'accepted', 'expired'],
	billing: ['draft', 'open', 'overdue', 'paid'],
} as const;

interface SalesScreenProps {
	type: keyof typeof FILTERS;
}

export function SalesScreen({ type }: SalesScreenProps) {
	const { t } = useTranslation(['sales', 'common', 'checks']);
	const isWide = useIsWide();
	const [search, setSearch] = useState('');
	const [wanted, setStatus] = useState<DocListQuery['status']>();
	const status = FILTERS[type].find((one) => one === wanted);
	const q = useDebounced(search);
	const addLabel = t(`list.${type}.add`);
	const handleAdd = () => router.push(`/sales/new?type=${type === 'quote' ? 'quote' : 'invoice'}`);
	const figures = <SalesFigures type={type} onShowExpiring={() => setStatus('expiringSoon')} />;

	const header = (
		<>
			{!isWide && figures}
			<ScrollView horizontal showsHorizontalScrollIndicator={false}>
				<Chips
					label={t('checks:fields.status')}
					value={status}
					onChange={setStatus}
					options={[
						{ value: undefined, label: t('common:all') },
						...FILTERS[type].map((value) => ({ value, label: t(`status.${value}`) })),
					]}
				/>
			</ScrollView>
			<WaitingDrafts />
		</>
	);
	const empty =
		q || status ? (
			<EmptyState icon='search-outline' title={t('common:noMatches')} />
		) : (
			<EmptyState
				icon='document-text-outline'
				title={t(`list.${type}.empty`)}
				hint={t(`list.${type}.hint`)}>
				<Button variant='outlined' label={addLabel} onPress={handleAdd} />
			</EmptyState>
		);

	return (
		<Screen title={t('common:modules.sales')} isScrolling={false} actions={<SalesMenu />}>
			<View className='flex-1 flex-row gap-6'>
				<View className='flex-[3] gap-3'>
					<Switcher
						label={t('checks:fields.type')}
						value={type}
						onChange={(next) => router.setParams({ type: next })}
						options={(['quote', 'billing'] as const).map((value) => ({
							value,
							label: t(`list.${value}.title`),
						}))}
					/>
					<ListToolbar search={search} onSearch={setSearch} addLabel={addLabel} onAdd={handleAdd} />
					<DocList key={type} filter={{ type, status, q }} header={header} empty={empty} />
				</View>
				{isWide && (
					<View className='flex-[2] gap-4'>
						{figures}
						<Card title={t('income.title')}>
							<IncomeChart />
						</Card>
					</View>
				)}
			</View>
		</Screen>
	);
}
