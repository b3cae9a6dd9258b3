import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Disclosure } from '@/components/Disclosure';
import { AddressFields, TextField } from '@/components/Fields';

import type { BusinessCardProps } from './types';

export function CompanyCard({ control, isSetup }: BusinessCardProps) {
	const { t } = useTranslation(['account', 'checks']);
	return (
		<Card title={t('checks:fields.business')} icon='business-outline'>
			<TextField
				control={control}
				name='name'
				label={t('business.name')}
				autoComplete='organization'
			/>
			<TextField control={control} name='legalForm' hint={t('business.legalFormHint')} />
			<AddressFields control={control} name='address' />
			<TextField control={control} name='contactName' autoComplete='name' />
			<TextField
				control={control}
				name='phone'
				kind='phone'
				autoComplete='tel'
				hint={t('business.contactHint')}
			/>
			<TextField control={control} name='email' kind='email' />
			{!isSetup && <TextField control={control} name='website' kind='url' />}
			<Disclosure title={t('business.register')} summary={t('business.registerHint')}>
				<TextField control={control} name='registerCourt' />
				<TextField control={control} name='registerNumber' />
				<TextField control={control} name='directors' />
			</Disclosure>
		</Card>
	);
}
