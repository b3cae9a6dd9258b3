import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { LANGUAGE_NAMES } from '@/locales/names';
import { addressLine } from '@/utils/address';
import type { Customer } from '@/utils/api/customers';
import { notifyError } from '@/utils/notices';

import { CustomerDialog } from './CustomerDialog';

interface CustomerFactsProps {
	customer: Customer;
}

const open = (url: string) => Linking.openURL(url).catch(notifyError);

export function CustomerFacts({ customer }: CustomerFactsProps) {
	const { t } = useTranslation(['checks', 'customers', 'common']);
	const format = useFormat();
	const [isEditing, setIsEditing] = useState(false);
	const { email, phone, reverseChargeUntil } = customer;
	return (
		<Card>
			<View>
				<ListRow icon='location-outline' title={addressLine(customer.address)} />
				{!!email && (
					<ListRow
						icon='mail-outline'
						tone='action'
						title={email}
						onPress={() => open(`mailto:${encodeURIComponent(email).replace('%40', '@')}`)}
					/>
				)}
				{!!phone && (
					<ListRow
						icon='call-outline'
						tone='action'
						title={phone}
						onPress={() => open(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`)}
					/>
				)}
			</View>
			<Row label={t('fields.kind')} value={t(`customers:kinds.${customer.kind}`)} />
			<Row label={t('fields.contactName')} value={customer.contactName} />
			<Row label={t('fields.vatId')} value={customer.vatId} />
			<Row label={t('fields.leitwegId')} value={customer.leitwegId} />
			<Row label={t('fields.registerNumber')} value={customer.registerNumber} />
			<Row
				label={t('fields.reverseChargeUntil')}
				value={reverseChargeUntil && format.day(reverseChargeUntil)}
			/>
			<Row label={t('fields.paymentDays')} value={customer.paymentDays?.toString()} />
			<Row label={t('fields.language')} value={LANGUAGE_NAMES[customer.language]} />
			{!!customer.notes && <Text selectable>{customer.notes}</Text>}
			<Button
				variant='outlined'
				icon='create-outline'
				label={t('common:edit')}
				onPress={() => setIsEditing(true)}
			/>
			{isEditing && <CustomerDialog customer={customer} onClose={() => setIsEditing(false)} />}
		</Card>
	);
}
