import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { DocumentRow } from '@/components/Documents/DocumentRow';
import { EmptyState } from '@/components/EmptyState';
import { ListToolbar } from '@/components/ListToolbar';
import { PagedList } from '@/components/PagedList';
import { PeriodCard } from '@/components/PeriodCard';
import { useDebounced } from '@/hooks/useDebounced';
import { useDocuments } from '@/hooks/useDocuments';
import { useExpenseTotals } from '@/hooks/useExpenses';
import { useFormat } from '@/hooks/useFormat';
import { usePeriod } from '@/hooks/usePeriod';

export function ExpenseList() {
	const { t } = useTranslation(['expenses', 'common', 'checks']);
	const format = useFormat();
	const [search, setSearch] = useState('');
	const [status, setStatus] = useState<'booked' | 'unpaid'>('booked');
	const { period, steps } = usePeriod(1);
	const q = useDebounced(search);
	// A search, like the unpaid ones, reaches across all months.
	const isByMonth = !q && status === 'booked';
	const list = useDocuments({ status, q, ...(isByMonth && period) });
	const totals = useExpenseTotals(period).data;
	const figures = totals && [
		{ label: t('spent'), value: format.money(totals.grossTotal) },
		{ label: t('unpaidInAll'), value: format.money(totals.openTotal) },
	];
	const views = [
		{ value: 'booked', label: t('byMonth') },
		{ value: 'unpaid', label: t('via.open') },
	] as const;
	const header = (
		<>
			<Chips
				label={t('checks:fields.status')}
				options={views}
				value={status}
				onChange={setStatus}
			/>
			{isByMonth && <PeriodCard title={format.month(period.from)} figures={figures} {...steps} />}
		</>
	);
	const empty = isByMonth ? (
		<EmptyState icon='receipt-outline' title={t('none')} hint={t('noneHint')}>
			<Button
				variant='outlined'
				icon='camera-outline'
				label={t('common:modules.capture')}
				href='/capture'
			/>
		</EmptyState>
	) : (
		<EmptyState icon='search' title={t('common:noMatches')} />
	);
	return (
		<>
			<ListToolbar
				search={search}
				onSearch={setSearch}
				addLabel={t('new')}
				onAdd={() => router.push('/expenses/new')}
			/>
			<PagedList
				list={list}
				isRuled
				header={header}
				empty={empty}
				renderItem={(document) => <DocumentRow document={document} isExpense />}
			/>
		</>
	);
}
