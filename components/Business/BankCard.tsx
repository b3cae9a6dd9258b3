import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { TextField } from '@/components/Fields';

import type { BusinessCardProps } from './types';

export function BankCard({ control, isSetup }: BusinessCardProps) {
	const { t } = useTranslation();
	return (
		<Card title={t('modules.bank')} icon='wallet-outline'>
			<TextField control={control} name='iban' kind='code' />
			{!isSetup && <TextField control={control} name='bic' kind='code' />}
			{!isSetup && <TextField control={control} name='accountHolder' />}
		</Card>
	);
}
