import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Switcher } from '@/components/Switcher';

import { AuthScreen } from './AuthScreen';
import { CodeForm } from './CodeForm';
import { PasswordForm } from './PasswordForm';

export function SignInScreen() {
	const { t } = useTranslation(['account', 'checks']);
	const { invite } = useLocalSearchParams<{ invite?: string }>();
	const [isByCode, setIsByCode] = useState(false);
	const ways = [
		{ value: false, label: t('checks:fields.password') },
		{ value: true, label: t('code.name') },
	];
	return (
		<AuthScreen title={t('signIn')}>
			<Switcher label={t('signIn')} options={ways} value={isByCode} onChange={setIsByCode} />
			{isByCode ? <CodeForm inviteToken={invite} /> : <PasswordForm inviteToken={invite} />}
			<Button
				variant='outlined'
				label={t('signUp')}
				href={{ pathname: '/sign-up', params: invite ? { invite } : {} }}
			/>
		</AuthScreen>
	);
}
