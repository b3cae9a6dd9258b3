import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { TextField } from '@/components/Fields';
import { codeRequestInput } from '@/domain/accounts/schemas';
import { useZodForm } from '@/hooks/useZodForm';
import { authApi } from '@/utils/api/account';

import { AuthForm } from './AuthForm';

interface CodeFlowProps {
	/** The form that takes the code, once it is on its way. */
	children: (email: string) => ReactNode;
}

/** Asks for the address and mails a one-time code to it. */
export function CodeFlow({ children }: CodeFlowProps) {
	const { t } = useTranslation('account');
	const [sentTo, setSentTo] = useState<string>();
	const form = useZodForm(codeRequestInput, { defaultValues: { email: '' }, isGuarded: false });
	const handleSubmit = form.submit(async (json) => {
		await authApi.code.request.$post({ json });
		setSentTo(json.email);
	});
	if (!sentTo) {
		return (
			<AuthForm form={form} submitLabel={t('code.send')} onSubmit={handleSubmit}>
				<TextField control={form.control} name='email' kind='email' autoComplete='email' />
			</AuthForm>
		);
	}
	return (
		<>
			{children(sentTo)}
			<Button variant='plain' label={t('code.again')} onPress={() => setSentTo(undefined)} />
		</>
	);
}
