import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { AddressFields, SwitchField } from '@/components/Fields';
import { useEditor, useSlice } from '@/components/SalesEditor/EditorContext';
import { Spot } from '@/components/SalesEditor/Spot';
import { Text } from '@/components/Text';
import { useSession } from '@/context/SessionContext';

import { Fold } from './Fold';

export function SiteFold() {
	const { t } = useTranslation('editor');
	const { isOwner } = useSession();
	const { control, type, customer } = useEditor();
	const [site, isPropertyWork, hasNotice] = useWatch({
		control,
		name: ['siteAddress', 'isPropertyWork', 'hasWithdrawalNotice'],
	});
	const isConsumer = useSlice(customer, (chosen) => chosen?.kind === 'b2c');
	const needsNotice = isConsumer && type === 'quote';
	const facts = [
		[site.street, site.city].filter(Boolean).join(', '),
		isConsumer && isPropertyWork && t('site.property'),
		needsNotice && hasNotice && t('site.withNotice'),
	];
	return (
		<Fold name='site' facts={facts}>
			<Text tone='muted'>{t('site.hint')}</Text>
			<Spot field='siteAddress'>
				<AddressFields control={control} name='siteAddress' />
			</Spot>
			{isConsumer && (
				<SwitchField
					control={control}
					name='isPropertyWork'
					label={t('site.property')}
					hint={t('site.propertyHint')}
				/>
			)}
			{needsNotice && (
				<SwitchField
					control={control}
					name='hasWithdrawalNotice'
					label={t('site.withNotice')}
					hint={t('site.noticeHint')}
				/>
			)}
			{needsNotice && isOwner && (
				<Button
					variant='plain'
					icon='create-outline'
					label={t('site.editNotice')}
					href='/settings/business'
					className='self-start'
				/>
			)}
		</Fold>
	);
}
