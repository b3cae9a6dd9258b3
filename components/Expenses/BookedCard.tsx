import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import type { Booking } from '@/domain/expenses/schemas';
import { useFormat } from '@/hooks/useFormat';
import type { DocumentDetail } from '@/utils/api/documents';

interface BookedCardProps {
	document: DocumentDetail;
	booking: Booking;
	/** Only for those who may book. */
	onCorrect?: () => void;
}

export function BookedCard({ document: { gross, vat }, booking, onCorrect }: BookedCardProps) {
	const { t } = useTranslation(['expenses', 'checks']);
	const format = useFormat();
	const { taxMode, dueDate, receivedDate, amounts } = booking;
	return (
		<Card title={t('booking')} icon='receipt-outline'>
			<View className='gap-1.5'>
				<Row label={t('fields.supplier')} value={booking.supplier} />
				<Row label={t('fields.docDate')} value={format.day(booking.docDate)} />
				<Row label={t('fields.number')} value={booking.number} />
				<Row label={t('fields.category')} value={t(`categories.${booking.category}`)} />
				<Row label={t('checks:fields.description')} value={booking.description} />
				<Row
					label={t('checks:fields.taxMode')}
					value={taxMode === 'standard' ? null : t(`modes.${taxMode}`)}
				/>
				<Row label={t('fields.receivedDate')} value={receivedDate && format.day(receivedDate)} />
				<Row label={t('checks:fields.dueDate')} value={dueDate && format.day(dueDate)} />
				{amounts.map(({ vatRate, gross: share }, index) => (
					<Row
						key={index}
						label={t('atRate', { rate: format.percent(vatRate) })}
						value={format.money(share)}
					/>
				))}
				<Row label={t('vatIncluded')} value={vat && format.money(vat)} />
				<Row label={t('total')} value={gross && format.money(gross)} isTotal />
			</View>
			{onCorrect && (
				<Button variant='outlined' icon='create-outline' label={t('correct')} onPress={onCorrect} />
			)}
		</Card>
	);
}
