import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';

interface NewSalesButtonsProps {
	customerId?: string;
}

export function NewSalesButtons({ customerId }: NewSalesButtonsProps) {
	const { t } = useTranslation('customers');
	const editorOf = (type: string) => ({
		pathname: '/sales/new',
		params: { type, ...(customerId && { customerId }) },
	});
	return (
		<View className='flex-row flex-wrap gap-3'>
			<Button label={t('newQuote')} href={editorOf('quote')} className='grow' />
			<Button
				variant='outlined'
				label={t('newInvoice')}
				href={editorOf('invoice')}
				className='grow'
			/>
		</View>
	);
}
