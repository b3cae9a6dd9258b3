import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { DownloadButton } from '@/components/DownloadButton';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { numberOf } from '@/domain/tax/figures';
import { PROFIT_FORM_YEAR, PROFIT_LINES, profitSections } from '@/domain/tax/profitForm';
import { useFormat } from '@/hooks/useFormat';
import type { TaxPeriod } from '@/utils/api/tax';

import { FigureGroup } from './FigureGroup';

interface ProfitLinesProps {
	view: TaxPeriod;
}

export function ProfitLines({ view }: ProfitLinesProps) {
	const { period, figures } = view;
	const { t } = useTranslation('tax');
	const format = useFormat();
	return (
		<Card title={t('profit.fullTitle')}>
			{profitSections(figures).map(({ name, lines, total }) => (
				<View key={name} className='gap-2'>
					<FigureGroup
						view={view}
						title={t(`sections.${name}`)}
						lines={lines}
						captionOf={(kz) => t('profit.place', { line: PROFIT_LINES[kz], number: numberOf(kz) })}
					/>
					{total && (
						<Row isTotal label={t(`kz.${total}`)} value={format.money(figures[total] ?? '0')} />
					)}
				</View>
			))}
			<Text variant='caption' tone='muted'>
				{t('profit.basis', { year: PROFIT_FORM_YEAR })} {t('errors.taxNotInJournal')}
			</Text>
			<View className='flex-row gap-2'>
				{['pdf', 'csv'].map((type) => (
					<DownloadButton
						key={type}
						className='flex-1'
						label={type.toUpperCase()}
						path={`/tax/periods/${period}/${type}`}
					/>
				))}
			</View>
		</Card>
	);
}
