import { useTranslation } from 'react-i18next';

import { Chart } from '@/components/Chart';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { sum, toCents } from '@/domain/money';
import { useFormat } from '@/hooks/useFormat';
import { useIncome } from '@/hooks/useSalesDocs';

export function IncomeChart() {
	const { t } = useTranslation('sales');
	const format = useFormat();
	return (
		<QueryView query={useIncome()}>
			{({ months }) =>
				months.every(({ net }) => Number(net) === 0) ? (
					<Text tone='muted'>{t('income.empty')}</Text>
				) : (
					<>
						<Chart
							label={t('income.title')}
							categories={months.map(({ month }) => format.day(`${month}-01`, { month: 'short' }))}
							series={[
								{
									label: t('income.title'),
									values: months.map(({ net }) => Number(net)),
									tone: 'success',
								},
							]}
						/>
						<Row
							label={t('income.total')}
							value={format.cents(sum(months.map(({ net }) => toCents(net))))}
							isTotal
						/>
					</>
				)
			}
		</QueryView>
	);
}
