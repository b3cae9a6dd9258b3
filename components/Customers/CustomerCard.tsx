import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { addressLine } from '@/utils/address';
import type { Customer } from '@/utils/api/customers';

interface CustomerCardProps {
	customer: Customer;
}

export function CustomerCard({
	customer: { id, name, kind, address, email, phone },
}: CustomerCardProps) {
	const { t } = useTranslation('customers');
	return (
		<Card isCompact href={`/customers/${id}`} className='grow flex-row items-center'>
			<View className='flex-1 gap-0.5'>
				<Text variant='heading' numberOfLines={2}>
					{name}
				</Text>
				<Text tone='muted'>{addressLine(address)}</Text>
				<Text variant='caption' tone='muted'>
					{[t(`kinds.${kind}`), email, phone].filter(Boolean).join(' · ')}
				</Text>
			</View>
			<Icon name='chevron-forward' size={20} tone='muted' />
		</Card>
	);
}
