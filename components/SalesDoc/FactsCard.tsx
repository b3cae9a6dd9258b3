import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { BalanceRows } from '@/components/Sales/BalanceRows';
import { StatusBadge } from '@/components/Sales/StatusBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/useFormat';
import type { SalesDoc } from '@/utils/api/sales';

interface FactsCardProps {
	doc: SalesDoc;
}

export function FactsCard({ doc }: FactsCardProps) {
	const { t } = useTranslation(['sales', 'checks']);
	const format = useFormat();
	const days = (...all: (string | null | undefined)[]) =>
		all.flatMap((day) => (day ? format.day(day) : [])).join(' – ');
	const site = doc.siteAddress;
	return (
		<Card isAlert={doc.status === 'overdue'}>
			<View className='flex-row flex-wrap items-center justify-between gap-x-3'>
				<Touchable
					href={`/customers/${doc.customerId}`}
					disabled={!doc.customerId}
					className='min-h-12 max-w-full justify-center'>
					<Text variant='heading' tone='action'>
						{doc.customerName || t('list.noCustomer')}
					</Text>
				</Touchable>
				<StatusBadge doc={doc} />
			</View>
			{!!doc.title && <Text variant='strong'>{doc.title}</Text>}
			<View className='gap-1'>
				<BalanceRows doc={doc} />
				<Row label={t('checks:fields.issueDate')} value={days(doc.issueDate)} />
				<Row label={t('checks:fields.serviceDate')} value={days(doc.serviceDate, doc.serviceEnd)} />
				<Row
					label={t('checks:fields.siteAddress')}
					value={site && `${site.street}, ${site.postcode} ${site.city}`}
				/>
				<Row label={t('checks:fields.buyerReference')} value={doc.buyerReference} />
				<Row label={t('checks:fields.orderNumber')} value={doc.orderNumber} />
			</View>
		</Card>
	);
}
