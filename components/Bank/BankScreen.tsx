import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips } from '@/components/Chips';
import { EmptyState } from '@/components/EmptyState';
import { Select } from '@/components/Fields/Select';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import type { MatchStatus } from '@/domain/bank/schemas';
import { useBankAccounts } from '@/hooks/useBankAccounts';
import { useBankSummary, useBankTxs } from '@/hooks/useBankTxs';
import { useDebounced } from '@/hooks/useDebounced';
import type { BankTxView } from '@/server/bank/transactions';

import { ConsentBanner } from './ConsentBanner';
import { ImportBar } from './ImportBar';
import { MonthCard } from './MonthCard';
import { TxDialog } from './TxDialog';
import { TxRow } from './TxRow';
import { groupedIban } from './wording';

export function BankScreen() {
	const { t } = useTranslation(['bank', 'common']);
	const [search, setSearch] = useState('');
	const [status, setStatus] = useState<MatchStatus | null>('unmatched');
	const [month, setMonth] = useState<string>();
	const [accountId, setAccountId] = useState<string>();
	const [openTx, setOpenTx] = useState<BankTxView>();
	const q = useDebounced(search);
	const accounts = useBankAccounts().data?.items;
	const summary = useBankSummary({ month, accountId }).data;
	// What is left to do, and what is searched for, must not hide in another month.
	const listedMonth = q || status === 'unmatched' ? undefined : (month ?? summary?.month);
	const list = useBankTxs({ q, accountId, month: listedMonth, matchStatus: status ?? undefined });

	const handleMonth = (next: string) => {
		setMonth(next);
		if (status === 'unmatched') setStatus(null);
	};
	const isNew = accounts?.length === 0;
	const filters = [
		{ value: 'unmatched', label: t('toMatch', { number: summary?.unmatchedCount ?? 0 }) },
		{ value: null, label: t('common:all') },
		{ value: 'ignored', label: t('status.ignored') },
	] as const;

	const header = (
		<>
			<ConsentBanner />
			{!isNew && summary && <MonthCard summary={summary} onChange={handleMonth} />}
			<ImportBar isFirst={isNew} />
			{accounts && accounts.length > 1 && (
				<Select
					label={t('question.account')}
					value={accountId ?? null}
					onChange={(id) => setAccountId(id ?? undefined)}
					options={[
						{ value: null, label: t('common:all') },
						...accounts.map(({ id, iban }) => ({ value: id, label: groupedIban(iban) })),
					]}
				/>
			)}
			{!isNew && <SearchField value={search} onChange={setSearch} />}
			{!isNew && (
				<Chips
					label={t('fields.matchStatus')}
					options={filters}
					value={status}
					onChange={setStatus}
				/>
			)}
		</>
	);
	const empty = isNew ? (
		<EmptyState icon='business-outline' title={t('empty')} hint={t('emptyHint')} />
	) : status === 'unmatched' && !q ? (
		<EmptyState icon='checkmark-done-outline' title={t('allMatched')} />
	) : (
		<EmptyState icon='search' title={t('common:noMatches')} />
	);

	return (
		<Screen title={t('common:modules.bank')} width='narrow' isScrolling={false}>
			<PagedList
				isRuled
				list={list}
				header={header}
				empty={empty}
				renderItem={(tx) => <TxRow key={tx.id} tx={tx} onOpen={() => setOpenTx(tx)} />}
			/>
			{openTx && <TxDialog listed={openTx} onClose={() => setOpenTx(undefined)} />}
		</Screen>
	);
}
