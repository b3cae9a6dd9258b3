import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import type { SalesDoc } from '@/utils/api/sales';

interface AnswerCardProps {
	doc: SalesDoc;
}

/** Who answered a quote, when, and with which choices. */
export function AnswerCard({ doc: { answer, lines } }: AnswerCardProps) {
	const { t } = useTranslation('sales');
	const format = useFormat();
	if (!answer) return null;
	const chosen = lines
		.filter(({ id }) => answer.chosenLineIds.includes(id))
		.map(({ text }) => text);
	const how = t(answer.isByCustomer ? 'accept.online' : 'accept.byUs');
	return (
		<Card title={t(`status.${answer.answer}`)}>
			<Text>{[answer.name, format.dateTime(answer.at), how].filter(Boolean).join(' · ')}</Text>
			<Row label={t('line.chosen')} value={chosen.join(', ')} />
			<Row
				label={t('accept.total')}
				value={answer.total && format.money(answer.total.gross)}
				isTotal
			/>
		</Card>
	);
}
