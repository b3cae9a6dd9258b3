import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import type { DocumentDetail } from '@/utils/api/documents';

interface FactsCardProps {
	document: DocumentDetail;
}

/** What was read, where there is no form to show it in. */
export function FactsCard({ document }: FactsCardProps) {
	const { t } = useTranslation(['documents', 'expenses', 'checks']);
	const format = useFormat();
	const { supplier, docDate, number, gross, vat, currency } = document;
	if (!(supplier ?? docDate ?? gross)) return null;
	return (
		<Card title={t('facts')} icon='scan-outline'>
			<Row label={t('sender')} value={supplier} />
			<Row label={t('checks:fields.date')} value={docDate && format.day(docDate)} />
			<Row label={t('expenses:fields.number')} value={number} />
			<Row label={t('expenses:vatIncluded')} value={vat && format.money(vat, currency)} />
			<Row
				label={t('checks:fields.amount')}
				value={gross && format.money(gross, currency)}
				isTotal
			/>
		</Card>
	);
}
