import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import type { DocSummary } from '@/utils/api/sales';

interface BalanceRowsProps {
	doc: DocSummary;
}

export function BalanceRows({ doc }: BalanceRowsProps) {
	const { t } = useTranslation(['sales', 'checks']);
	const format = useFormat();
	const unlessZero = (amount: string) => (Number(amount) === 0 ? null : format.money(amount));
	return (
		<>
			<Row label={t('totals.gross')} value={format.money(doc.grossTotal)} />
			<Row label={t('status.paid')} value={unlessZero(doc.paidTotal)} />
			<Row
				label={t('status.open')}
				value={unlessZero(doc.openTotal)}
				tone={doc.status === 'overdue' ? 'danger' : 'ink'}
			/>
			<Row label={t('checks:fields.dueDate')} value={doc.dueDate && format.day(doc.dueDate)} />
			<Row
				label={t('checks:fields.validUntil')}
				value={doc.validUntil && format.day(doc.validUntil)}
			/>
		</>
	);
}
