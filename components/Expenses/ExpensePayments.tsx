import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { documentApi, type DocumentDetail } from '@/utils/api/documents';

import { PayDialog } from './PayDialog';
import { UndoButton } from './UndoButton';

interface ExpensePaymentsProps {
	document: DocumentDetail;
}

export function ExpensePayments({ document }: ExpensePaymentsProps) {
	const { t } = useTranslation('expenses');
	const format = useFormat();
	const [isPaying, setIsPaying] = useState(false);
	const { id, payments, openTotal } = document;
	const payLabel = t(Number(openTotal) < 0 ? 'recordRefund' : 'recordPayment');
	return (
		<Card title={t('payments')} icon='wallet-outline'>
			<View>
				{payments.map(({ id: paymentId, date, via, amount }) => (
					<ListRow
						key={paymentId}
						title={format.day(date)}
						subtitle={t(`via.${via}`)}
						value={format.money(amount)}
						trailing={
							<UndoButton
								what={`${format.day(date)} · ${format.money(amount)}`}
								onUndo={() =>
									documentApi.payments[':paymentId'].$delete({ param: { id, paymentId } })
								}
							/>
						}
					/>
				))}
			</View>
			<Row label={t('via.open')} value={format.money(openTotal)} isTotal />
			{Number(openTotal) !== 0 && (
				<Button label={payLabel} onPress={() => setIsPaying(true)} needsConnection />
			)}
			{isPaying && (
				<PayDialog title={payLabel} document={document} onClose={() => setIsPaying(false)} />
			)}
		</Card>
	);
}
