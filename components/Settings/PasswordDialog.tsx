import { useTranslation } from 'react-i18next';

import { NewPasswordField } from '@/components/Auth/NewPasswordField';
import { FormDialog } from '@/components/FormDialog';
import { Text } from '@/components/Text';
import { passwordChangeInput } from '@/domain/accounts/schemas';
import { useZodForm } from '@/hooks/useZodForm';
import { meApi } from '@/utils/api/account';
import { notify } from '@/utils/notices';

import { ProofField } from './ProofField';

interface PasswordDialogProps {
	onClose: () => void;
}

export function PasswordDialog({ onClose }: PasswordDialogProps) {
	const { t } = useTranslation('settings');
	const form = useZodForm(passwordChangeInput, { defaultValues: { newPassword: '' } });
	const handleSubmit = form.submit(async (json) => {
		await meApi.password.$post({ json });
		notify(t('password.changed'));
		onClose();
	});
	return (
		<FormDialog title={t('password.change')} form={form} onSubmit={handleSubmit} onClose={onClose}>
			<ProofField control={form.control} password='currentPassword' code='code' />
			<NewPasswordField control={form.control} name='newPassword' />
			<Text tone='muted'>{t('password.endsOthers')}</Text>
		</FormDialog>
	);
}
