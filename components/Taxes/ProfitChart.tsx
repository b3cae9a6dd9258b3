import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Chart } from '@/components/Chart';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import type { TaxPeriod } from '@/utils/api/tax';

interface ProfitChartProps {
	months: TaxPeriod['months'];
}

export function ProfitChart({ months }: ProfitChartProps) {
	const { t } = useTranslation('tax');
	const format = useFormat();
	const income = months.map((month) => Number(month.income));
	const costs = months.map((month) => Number(month.costs));
	return (
		<Card title={t('profit.byMonth')}>
			{[...income, ...costs].some(Boolean) ? (
				<Chart
					label={t('profit.byMonth')}
					categories={months.map(({ month }) => format.day(`${month}-01`, { month: 'short' }))}
					series={[
						{ label: t('sections.income'), values: income, tone: 'success' },
						{ label: t('sections.costs'), values: costs, tone: 'danger' },
					]}
				/>
			) : (
				<Text tone='muted'>{t('profit.empty')}</Text>
			)}
		</Card>
	);
}
