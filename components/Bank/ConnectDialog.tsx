import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { connectInput } from '@/domain/bank/schemas';
import { useZodForm } from '@/hooks/useZodForm';
import type { BankAccountView } from '@/server/bank/accounts';
import type { DialogStep } from '@/server/bank/dialogs';
import { bankApi } from '@/utils/api/bank';
import { unwrap } from '@/utils/api/client';

interface ConnectDialogProps {
	/** The account to reconnect. */
	account?: BankAccountView;
	onStep: (step: DialogStep) => void;
	onClose: () => void;
}

export function ConnectDialog({ account, onStep, onClose }: ConnectDialogProps) {
	const { t } = useTranslation('bank');
	const form = useZodForm(connectInput, {
		defaultValues: { url: '', bankCode: '', userId: '', pin: '', ...account?.login },
	});
	const { control } = form;
	const handleConnect = form.submit(async (json) =>
		onStep(await unwrap(bankApi.accounts.$post({ json }))),
	);
	return (
		<FormDialog
			title={t('connect')}
			submitLabel={t('next')}
			form={form}
			onSubmit={handleConnect}
			onClose={onClose}>
			<TextField control={control} name='url' kind='url' hint={t('urlHint')} />
			<TextField control={control} name='bankCode' kind='digits' />
			<TextField
				control={control}
				name='userId'
				autoCapitalize='none'
				autoCorrect={false}
				autoComplete='off'
			/>
			<TextField
				control={control}
				name='pin'
				kind='password'
				autoComplete='new-password'
				hint={t('pinHint')}
			/>
		</FormDialog>
	);
}
