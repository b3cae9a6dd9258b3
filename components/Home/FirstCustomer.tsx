import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CustomerDialog } from '@/components/Customers/CustomerDialog';
import { Text } from '@/components/Text';

export function FirstCustomer() {
	const { t } = useTranslation('customers');
	const [isCreating, setIsCreating] = useState(false);
	return (
		<Card title={t('first')} icon='person-add-outline'>
			<Text tone='muted'>{t('firstHint')}</Text>
			<View className='flex-row flex-wrap gap-2'>
				<Button icon='add' label={t('new')} onPress={() => setIsCreating(true)} />
				<Button variant='plain' label={t('import')} href='/import?kind=customers' />
			</View>
			{isCreating && (
				<CustomerDialog
					onSaved={({ id }) => router.push(`/customers/${id}`)}
					onClose={() => setIsCreating(false)}
				/>
			)}
		</Card>
	);
}
