import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@/components/Row';
import { negate, sum, toCents } from '@/domain/money';
import { useFormat } from '@/hooks/useFormat';
import type { SalesDoc } from '@/utils/api/sales';

interface TotalRowsProps {
	doc: SalesDoc;
}

export function TotalRows({ doc }: TotalRowsProps) {
	const { t } = useTranslation(['sales', 'checks']);
	const format = useFormat();
	const less = (...amounts: string[]) => format.cents(negate(sum(amounts.map(toCents))));
	const { deductions, due, skontoOffer, retention } = doc;
	return (
		<View className='gap-1 border-t border-outline pt-3'>
			{doc.discounts.length > 0 && (
				<Row
					label={t('checks:fields.documentDiscount')}
					value={less(...doc.discounts.map(({ amount }) => amount))}
				/>
			)}
			{deductions.length > 0 && <Row label={t('totals.job')} value={format.money(doc.total.net)} />}
			{deductions.map(({ docId, number, amounts }) => (
				<Row key={docId} label={t('totals.less', { number })} value={less(amounts.net)} />
			))}
			<Row label={t('totals.net')} value={format.money(due.net)} />
			{due.rates.map(({ taxCase, vatRate, vat }) => (
				<Row
					key={taxCase}
					label={`${t('totals.vat')} ${format.percent(vatRate)}`}
					value={vatRate ? format.money(vat) : null}
				/>
			))}
			<Row label={t('totals.gross')} value={format.money(due.gross)} isTotal />
			{retention && (
				<Row
					label={t('totals.retention', { date: format.day(retention.releaseDate) })}
					value={format.money(doc.retentionTotal)}
				/>
			)}
			{skontoOffer && (
				<Row
					label={t('totals.withSkonto', { date: format.day(skontoOffer.until) })}
					value={format.money(skontoOffer.amount)}
				/>
			)}
			<Row label={t('totals.labour')} value={doc.labour && format.money(doc.labour.gross)} />
		</View>
	);
}
