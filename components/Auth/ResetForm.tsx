import { useTranslation } from 'react-i18next';

import { passwordResetInput } from '@/domain/accounts/schemas';
import { useZodForm } from '@/hooks/useZodForm';
import { authApi } from '@/utils/api/account';
import { unwrap } from '@/utils/api/client';
import { signIn } from '@/utils/session';

import { AuthForm } from './AuthForm';
import type { CodeEntryProps } from './CodeEntry';
import { CodeField } from './CodeField';
import { NewPasswordField } from './NewPasswordField';

export function ResetForm({ email, inviteToken }: CodeEntryProps) {
	const { t } = useTranslation('settings');
	const defaultValues = { email, code: '', newPassword: '', inviteToken };
	const form = useZodForm(passwordResetInput, { defaultValues, isGuarded: false });
	const handleSubmit = form.submit(async (json) =>
		signIn(await unwrap(authApi.password.reset.$post({ json }))),
	);
	return (
		<AuthForm form={form} submitLabel={t('password.reset')} onSubmit={handleSubmit}>
			<CodeField control={form.control} name='code' sentTo={email} />
			<NewPasswordField control={form.control} name='newPassword' />
		</AuthForm>
	);
}
