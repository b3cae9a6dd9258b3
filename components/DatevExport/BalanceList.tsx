import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Text } from '@/components/Text';
import { type Range, useExportCheck } from '@/hooks/useExports';
import { useFormat } from '@/hooks/useFormat';

interface BalanceListProps {
	range: Range;
	onOpen: (account: string) => void;
}

export function BalanceList({ range, onOpen }: BalanceListProps) {
	const { t } = useTranslation('datev');
	const { money } = useFormat();
	const { data, isPending, error, refetch } = useExportCheck(range);
	const items = (data?.balances ?? []).map((each) => ({
		...each,
		id: `${each.year} ${each.number}`,
	}));
	const hasSeveralYears = items[0]?.year !== items.at(-1)?.year;
	return (
		<PagedList
			list={{ items, isPending, error, refetch, hasMore: false, loadMore: () => {} }}
			isRuled
			header={<Text tone='muted'>{t('preview.gross')}</Text>}
			empty={<EmptyState icon='list-outline' title={t('export.nothing')} />}
			renderItem={({ year, number, name, debit, credit, balance }) => (
				<ListRow
					title={`${number} ${name}${hasSeveralYears ? ` (${year})` : ''}`}
					subtitle={t('preview.sides', { debit: money(debit), credit: money(credit) })}
					value={money(balance)}
					onPress={() => onOpen(number)}
				/>
			)}
		/>
	);
}
