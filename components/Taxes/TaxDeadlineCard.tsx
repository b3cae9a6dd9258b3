import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTaxDeadline } from '@/hooks/useTax';
import { useTaxNames } from '@/hooks/useTaxNames';

/** Nothing for a business that owes no return. */
export function TaxDeadlineCard() {
	const { t } = useTranslation('tax');
	const format = useFormat();
	const { periodName } = useTaxNames();
	const next = useTaxDeadline().data?.next;
	if (!next) return null;
	const isReturn = next.kind === 'vat_advance';
	return (
		<Card
			title={t('deadline.title')}
			icon='calculator-outline'
			isAlert={next.isOverdue}
			href={isReturn ? `/taxes/vat/${next.period}` : '/taxes/vat'}>
			<Text variant='amount' tone={next.isOverdue ? 'danger' : 'ink'}>
				{t(next.isOverdue ? 'deadline.missed' : 'deadline.due', { date: format.day(next.dueDate) })}
			</Text>
			<Text>
				{t(isReturn ? 'deadline.vat' : 'deadline.prepayment', { period: periodName(next.period) })}
			</Text>
		</Card>
	);
}
