import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { toCents } from '@/domain/money';
import { type Kz, numberOf } from '@/domain/tax/figures';
import { isBase, RATE_OF_BASE, taxOnBase, vatSections } from '@/domain/tax/vatForm';
import { useFormat } from '@/hooks/useFormat';
import type { TaxPeriod } from '@/utils/api/tax';

import { FigureGroup } from './FigureGroup';

interface VatFiguresProps {
	view: TaxPeriod;
}

export function VatFigures({ view }: VatFiguresProps) {
	const { t } = useTranslation('tax');
	const format = useFormat();
	const { vat, figures, changes } = view;
	if (!vat) return null;
	const centsOf = (kz: Kz) => toCents(figures[kz] ?? '0');
	const sections = vatSections(figures);
	const hasGap = changes.length === 0 && Number(vat.roundingGap) !== 0;

	function captionOf(kz: Kz) {
		const number = numberOf(kz);
		if (!RATE_OF_BASE[kz]) return t(isBase(kz) ? 'vat.net' : 'vat.tax', { number });
		return t('vat.netAndTax', { number, tax: format.cents(taxOnBase({ [kz]: centsOf(kz) }, kz)) });
	}

	return (
		<>
			<Card title={t('vat.fullTitle')}>
				{sections.length === 0 && <Text tone='muted'>{t('vat.empty')}</Text>}
				{sections.map(({ name, lines }) => (
					<FigureGroup
						key={name}
						view={view}
						title={t(`sections.${name}`)}
						lines={lines}
						captionOf={captionOf}
					/>
				))}
				<Row
					isTotal
					label={t(centsOf('kz83') < 0 ? 'vat.refund' : 'vat.toPay')}
					value={format.cents(centsOf('kz83'))}
					tone={centsOf('kz83') < 0 ? 'success' : 'ink'}
				/>
				{vat.isOwed && <Row label={t('vat.dueDate')} value={format.day(vat.dueDate)} />}
			</Card>
			<View className='gap-2 px-1'>
				<Text variant='caption' tone='muted'>
					{t(`vat.${vat.vatMethod}`)}
				</Text>
				<Text variant='caption' tone='muted'>
					{t('vat.wholeEuros')}
					{hasGap && ` ${t('vat.gap', { amount: format.money(vat.roundingGap.replace('-', '')) })}`}
				</Text>
			</View>
		</>
	);
}
