import { useTranslation } from 'react-i18next';

import { codeVerifyInput } from '@/domain/accounts/schemas';
import { useZodForm } from '@/hooks/useZodForm';
import { authApi } from '@/utils/api/account';
import { unwrap } from '@/utils/api/client';
import { signIn } from '@/utils/session';

import { AuthForm } from './AuthForm';
import { CodeField } from './CodeField';

export interface CodeEntryProps {
	email: string;
	inviteToken?: string;
}

export function CodeEntry({ email, inviteToken }: CodeEntryProps) {
	const { t } = useTranslation('account');
	const defaultValues = { email, code: '', inviteToken };
	const form = useZodForm(codeVerifyInput, { defaultValues, isGuarded: false });
	const handleSubmit = form.submit(async (json) =>
		signIn(await unwrap(authApi.code.verify.$post({ json }))),
	);
	return (
		<AuthForm form={form} submitLabel={t('signIn')} onSubmit={handleSubmit}>
			<CodeField control={form.control} name='code' sentTo={email} />
		</AuthForm>
	);
}
