import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { docsApi, type SalesDoc } from '@/utils/api/sales';
import { confirm } from '@/utils/confirm';

interface PaymentsCardProps {
	doc: SalesDoc;
}

export function PaymentsCard({ doc }: PaymentsCardProps) {
	const { t } = useTranslation('sales');
	const format = useFormat();
	const undo = useAction((paymentId: string) =>
		docsApi[':id'].payments[':paymentId'].$delete({ param: { id: doc.id, paymentId } }),
	);
	const standing = doc.payments.filter(({ undoneAt }) => !undoneAt);
	if (standing.length === 0) return null;

	const handleUndo = async (id: string, title: string) => {
		if (
			await confirm({
				title,
				message: t('payment.undoHint'),
				confirmLabel: t('payment.undo'),
				isDanger: true,
			})
		)
			undo.run(id);
	};
	return (
		<Card title={t('payment.title')}>
			<View>
				{standing.map(({ id, kind, date, via, amount, isUndoable }) => (
					<ListRow
						key={id}
						title={t(`settled.${kind}`)}
						subtitle={[format.day(date), via && t(`payment.${via}`)].filter(Boolean).join(' · ')}
						value={format.money(amount)}
						trailing={
							isUndoable && (
								<IconButton
									icon='arrow-undo-outline'
									label={t('payment.undo')}
									onPress={() => handleUndo(id, `${t(`settled.${kind}`)} ${format.money(amount)}`)}
								/>
							)
						}
					/>
				))}
			</View>
		</Card>
	);
}
