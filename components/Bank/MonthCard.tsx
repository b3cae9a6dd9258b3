import { useTranslation } from 'react-i18next';

import { PeriodCard } from '@/components/PeriodCard';
import { addMonths, monthOf } from '@/domain/days';
import { useFormat } from '@/hooks/useFormat';

interface MonthCardProps {
	summary: { month: string; income: string; spending: string; total: string };
	onChange: (month: string) => void;
}

export function MonthCard({ summary, onChange }: MonthCardProps) {
	const { t } = useTranslation('bank');
	const format = useFormat();
	const step = (months: number) => () =>
		onChange(monthOf(addMonths(`${summary.month}-01`, months)));
	return (
		<PeriodCard
			title={format.month(summary.month)}
			onPrevious={step(-1)}
			onNext={step(1)}
			figures={[
				{ label: t('income'), value: format.money(summary.income), tone: 'success' },
				{ label: t('spending'), value: format.money(summary.spending), tone: 'danger' },
				{ label: t('difference'), value: format.money(summary.total) },
			]}
		/>
	);
}
