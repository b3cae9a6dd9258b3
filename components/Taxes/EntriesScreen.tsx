import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { Kz } from '@/domain/tax/figures';
import { kindOf, type Period } from '@/domain/tax/periods';
import { useFormat } from '@/hooks/useFormat';
import { useTaxEntries } from '@/hooks/useTax';
import { useTaxNames } from '@/hooks/useTaxNames';

interface EntriesScreenProps {
	period: Period;
	figure: Kz;
}

function documentOf(entry: { salesDocId?: string | null; documentId?: string | null }) {
	if (entry.salesDocId) return `/sales/${entry.salesDocId}` as const;
	return entry.documentId ? (`/documents/${entry.documentId}` as const) : undefined;
}

/** The journal's rows behind one figure. */
export function EntriesScreen({ period, figure }: EntriesScreenProps) {
	const { t } = useTranslation('tax');
	const format = useFormat();
	const { periodName, figureName } = useTaxNames();
	const list = useTaxEntries(period, figure);
	return (
		<Screen
			title={list.firstPage ? periodName(period) : t('fields.period')}
			width='narrow'
			isScrolling={false}
			backTo={kindOf(period) === 'pnl' ? '/taxes/profit' : `/taxes/vat/${period}`}>
			<PagedList
				isRuled
				list={list}
				header={
					<Text variant='heading' role='heading'>
						{figureName(figure)}
					</Text>
				}
				empty={<EmptyState icon='receipt-outline' title={t('noEntries')} />}
				renderItem={(entry) => (
					<ListRow
						title={entry.text}
						subtitle={`${format.day(entry.date)} · ${entry.reference}`}
						value={format.money(entry.amount)}
						href={documentOf(entry)}>
						{entry.isLate && <Badge label={t('changes.late')} tone='warning' />}
					</ListRow>
				)}
			/>
		</Screen>
	);
}
