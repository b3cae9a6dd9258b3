import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/Fields';
import { codeRequestInput, codeVerifyInput } from '@/domain/accounts/schemas';
import { useServerInfo } from '@/hooks/useServerInfo';
import { useZodForm } from '@/hooks/useZodForm';
import { authApi } from '@/utils/api/account';
import { unwrap } from '@/utils/api/client';
import { signIn } from '@/utils/session';

import { AuthForm } from './AuthForm';

interface CodeFormProps {
	inviteToken?: string;
}

export function CodeForm({ inviteToken }: CodeFormProps) {
	const { t } = useTranslation('account');
	const [sentTo, setSentTo] = useState<string>();
	const request = useZodForm(codeRequestInput, { defaultValues: { email: '' }, isGuarded: false });
	const verify = useZodForm(codeVerifyInput, { isGuarded: false });
	const handleRequest = request.submit(async (json) => {
		await authApi.code.request.$post({ json });
		verify.reset({ email: json.email, code: '', inviteToken });
		setSentTo(json.email);
	});
	const handleVerify = verify.submit(async (json) =>
		signIn(await unwrap(authApi.code.verify.$post({ json }))),
	);
	if (useServerInfo()?.hasMail === false) return <Banner text={t('code.needsMail')} />;
	if (!sentTo) {
		return (
			<AuthForm key='request' form={request} submitLabel={t('code.send')} onSubmit={handleRequest}>
				<TextField control={request.control} name='email' kind='email' autoComplete='email' />
			</AuthForm>
		);
	}
	return (
		<>
			<AuthForm form={verify} submitLabel={t('signIn')} onSubmit={handleVerify}>
				<TextField
					control={verify.control}
					name='code'
					kind='digits'
					autoComplete='one-time-code'
					autoFocus
					hint={t('code.sent', { email: sentTo })}
				/>
			</AuthForm>
			<Button variant='plain' label={t('code.again')} onPress={() => setSentTo(undefined)} />
		</>
	);
}
