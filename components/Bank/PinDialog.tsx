import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { pinInput } from '@/domain/bank/schemas';
import { useZodForm } from '@/hooks/useZodForm';
import type { BankAccountView } from '@/server/bank/accounts';
import type { DialogStep } from '@/server/bank/dialogs';
import { bankApi } from '@/utils/api/bank';
import { unwrap } from '@/utils/api/client';

import { groupedIban } from './wording';

interface PinDialogProps {
	account: BankAccountView;
	onStep: (step: DialogStep) => void;
	onClose: () => void;
}

export function PinDialog({ account: { id, iban }, onStep, onClose }: PinDialogProps) {
	const { t } = useTranslation('bank');
	const form = useZodForm(pinInput, { defaultValues: { pin: '' } });
	const handleFetch = form.submit(async (json) =>
		onStep(await unwrap(bankApi.accounts[':id'].fetch.$post({ param: { id }, json }))),
	);
	return (
		<FormDialog
			title={t('fetch')}
			subtitle={groupedIban(iban)}
			submitLabel={t('next')}
			form={form}
			onSubmit={handleFetch}
			onClose={onClose}>
			<TextField
				control={form.control}
				name='pin'
				kind='password'
				autoComplete='new-password'
				autoFocus
				hint={t('pinHint')}
			/>
		</FormDialog>
	);
}
