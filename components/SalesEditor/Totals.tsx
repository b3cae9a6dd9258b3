import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { negate, sum } from '@/domain/money';
import { TAX_NOTES } from '@/domain/sales/taxNotes';
import { useFormat } from '@/hooks/useFormat';
import { useStore } from '@/utils/store';

import { useEditor, useSlice } from './EditorContext';

/** Shows the result of the one calculation, in the order of the letter. */
export function Totals() {
	const { t } = useTranslation('editor');
	const { cents, percent } = useFormat();
	const { reading, control, customer } = useEditor();
	const { subtotal, discounts, total, deductions, due, ...more } = useStore(reading).figures;
	const [taxMode, priceMode] = useWatch({ control, name: ['taxMode', 'priceMode'] });
	const notes = TAX_NOTES[useSlice(customer, (chosen) => chosen?.language ?? 'de')];
	const cases = taxMode === 'standard' ? total.rates.map(({ taxCase }) => taxCase) : [taxMode];
	const isRest = deductions.length > 0;
	const ifAny = (amount: number | undefined) => (amount ? cents(amount) : null);
	return (
		<View role='group' aria-label={t('totals.title')}>
			<Card>
				{discounts.length > 0 && (
					<>
						<Row label={t(`totals.subtotal.${priceMode}`)} value={cents(subtotal)} />
						<Row
							label={t('totals.discount')}
							value={cents(negate(sum(discounts.map(({ amount }) => amount))))}
						/>
					</>
				)}
				<Row label={t(isRest ? 'totals.job' : 'totals.net')} value={cents(total.net)} />
				{deductions.map(({ docId, kind, number, amounts }) => (
					<Row
						key={docId}
						label={t(`totals.deducted.${kind}`, { number })}
						value={cents(negate(amounts.net))}
					/>
				))}
				{isRest && <Row label={t('totals.net')} value={cents(due.net)} />}
				{due.rates.map(({ taxCase, vatRate, vat }) => (
					<Row
						key={taxCase}
						label={t('totals.vat', { rate: percent(vatRate) })}
						value={vatRate ? cents(vat) : null}
					/>
				))}
				<View className='border-t border-outline pt-3'>
					<Row
						isTotal
						label={t(due.gross < 0 && isRest ? 'totals.refund' : 'totals.total')}
						value={cents(due.gross)}
					/>
				</View>
				<Row label={t('totals.skonto')} value={ifAny(more.skonto?.gross)} />
				<Row label={t('totals.retention')} value={ifAny(more.retention)} />
				<Row label={t('totals.labour')} value={ifAny(more.labour?.gross)} />
				{cases
					.flatMap((taxCase) => notes[taxCase] ?? [])
					.map((note) => (
						<Text key={note} variant='caption' tone='muted'>
							{note}
						</Text>
					))}
			</Card>
		</View>
	);
}
