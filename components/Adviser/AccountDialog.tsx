import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { TextField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { Text } from '@/components/Text';
import { accountInput } from '@/domain/datev/schemas';
import { useAction } from '@/hooks/useAction';
import { useZodForm } from '@/hooks/useZodForm';
import { unwrap } from '@/utils/api/client';
import { type Account, adviserApi } from '@/utils/api/datev';

interface AccountDialogProps {
	account: Account;
	year: number;
	yearName: string;
	onClose: () => void;
}

export function AccountDialog({ account, year, yearName, onClose }: AccountDialogProps) {
	const { t } = useTranslation('datev');
	const { slot, number, label, standard } = account;
	const [route, param] = [adviserApi.accounts[':slot'], { slot }];
	const form = useZodForm(accountInput, { defaultValues: { year, account: number, label } });
	const handleSave = form.submit(async (json) => {
		await unwrap(route.$put({ param, json }));
		onClose();
	});
	const reset = useAction(() => unwrap(route.$delete({ param, query: { year: String(year) } })), {
		onSuccess: onClose,
	});
	const footer = (number !== standard.number || !!label) && (
		<Button
			label={t('accounts.reset')}
			variant='outlined'
			onPress={reset.run}
			isBusy={reset.isBusy}
		/>
	);
	return (
		<FormDialog
			title={standard.name}
			form={form}
			onSubmit={handleSave}
			onClose={onClose}
			footer={footer}>
			<Text tone='muted'>{t('accounts.appliesFrom', { year: yearName })}</Text>
			<TextField
				control={form.control}
				name='account'
				kind='digits'
				hint={t('accounts.standard', { account: standard.number })}
			/>
			<TextField control={form.control} name='label' />
		</FormDialog>
	);
}
