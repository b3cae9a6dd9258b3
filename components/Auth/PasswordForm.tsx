import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/Fields';
import { loginInput } from '@/domain/accounts/schemas';
import { useZodForm } from '@/hooks/useZodForm';
import { authApi } from '@/utils/api/account';
import { unwrap } from '@/utils/api/client';
import { signIn } from '@/utils/session';

import { AuthForm } from './AuthForm';

interface PasswordFormProps {
	inviteToken?: string;
}

export function PasswordForm({ inviteToken }: PasswordFormProps) {
	const { t } = useTranslation('account');
	const form = useZodForm(loginInput, {
		defaultValues: { email: '', password: '', inviteToken },
		isGuarded: false,
	});
	const handleSubmit = form.submit(async (json) =>
		signIn(await unwrap(authApi.login.$post({ json }))),
	);
	return (
		<AuthForm form={form} submitLabel={t('signIn')} onSubmit={handleSubmit}>
			<TextField control={form.control} name='email' kind='email' autoComplete='email' />
			<TextField
				control={form.control}
				name='password'
				kind='password'
				autoComplete='current-password'
			/>
		</AuthForm>
	);
}
