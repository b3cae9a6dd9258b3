import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Switcher } from '@/components/Switcher';

import { AuthScreen } from './AuthScreen';
import { CodeForm } from './CodeForm';
import { PasswordForm } from './PasswordForm';

export function SignInScreen() {
	const { t } = useTranslation(['account', 'checks', 'settings']);
	const { invite } = useLocalSearchParams<{ invite?: string }>();
	const [isByCode, setIsByCode] = useState(false);
	const params = invite ? { invite } : {};
	const ways = [
		{ value: false, label: t('checks:fields.password') },
		{ value: true, label: t('code.name') },
	];
	return (
		<AuthScreen title={t('signIn')}>
			<Switcher label={t('signIn')} options={ways} value={isByCode} onChange={setIsByCode} />
			{isByCode ? <CodeForm inviteToken={invite} /> : <PasswordForm inviteToken={invite} />}
			{!isByCode && (
				<Button
					variant='plain'
					label={t('settings:password.forgot')}
					href={{ pathname: '/reset-password', params }}
				/>
			)}
			<Button variant='outlined' label={t('signUp')} href={{ pathname: '/sign-up', params }} />
		</AuthScreen>
	);
}
