import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import type { PreviewRow } from '@/utils/api/datev';

interface BookingRowProps {
	row: PreviewRow;
}

/** A money movement has no document; it is listed with the expenses. */
function sourceOf({ salesDocId, documentId }: PreviewRow): Href {
	if (salesDocId) return `/sales/${salesDocId}`;
	return documentId ? `/documents/${documentId}` : '/expenses';
}

export function BookingRow({ row }: BookingRowProps) {
	const { t } = useTranslation('datev');
	const format = useFormat();
	const sides = [`${row.account} ${row.accountName}`, `${row.contra} ${row.contraName}`];
	const [debit, credit] = row.side === 'S' ? sides : sides.reverse();
	const facts = [
		format.day(row.date),
		row.reference,
		row.key && t('preview.key', { key: row.key }),
	];
	return (
		<ListRow
			title={row.text}
			subtitle={facts.filter(Boolean).join(' · ')}
			value={format.money(row.amount)}
			href={sourceOf(row)}>
			<Text variant='caption' className='max-w-full'>
				{t('preview.move', { debit, credit })}
			</Text>
			{row.isReversal && <Badge label={t('preview.reversal')} tone='warning' />}
			{!!row.taxPeriod && (
				<Badge label={t('preview.taxMonth', { month: format.month(row.taxPeriod) })} />
			)}
		</ListRow>
	);
}
