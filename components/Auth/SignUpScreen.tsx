import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Disclosure } from '@/components/Disclosure';
import { TextField } from '@/components/Fields';
import { signupInput } from '@/domain/accounts/schemas';
import { useServerInfo } from '@/hooks/useServerInfo';
import { useZodForm } from '@/hooks/useZodForm';
import { authApi } from '@/utils/api/account';
import { unwrap } from '@/utils/api/client';
import { signIn } from '@/utils/session';

import { AuthForm } from './AuthForm';
import { AuthScreen } from './AuthScreen';

/** People paste the whole link as often as the token in it. */
const tokenIn = (invitation?: string) =>
	invitation?.trim().replace(/^.*[?&]invite=/, '') || undefined;

export function SignUpScreen() {
	const { t } = useTranslation(['account', 'checks']);
	const { invite } = useLocalSearchParams<{ invite?: string }>();
	const isClosed = useServerInfo()?.isSignupOpen === false;
	const form = useZodForm(signupInput, {
		defaultValues: { name: '', email: '', password: '', inviteToken: invite },
		isGuarded: false,
	});
	const { control } = form;
	const handleSubmit = form.submit(async ({ inviteToken, ...fields }) =>
		signIn(
			await unwrap(
				authApi.signup.$post({ json: { ...fields, inviteToken: tokenIn(inviteToken) } }),
			),
		),
	);
	const invitation = (
		<TextField control={control} name='inviteToken' kind='url' hint={t('invitation.hint')} />
	);
	return (
		<AuthScreen title={t('signUp')}>
			{invite ? (
				<Banner text={t('invitation.welcome')} />
			) : (
				isClosed && <Banner text={t('checks:errors.signupClosed')} />
			)}
			<AuthForm form={form} submitLabel={t('signUp')} onSubmit={handleSubmit}>
				<TextField control={control} name='name' autoComplete='name' />
				<TextField control={control} name='email' kind='email' autoComplete='email' />
				<TextField
					control={control}
					name='password'
					kind='password'
					autoComplete='new-password'
					hint={t('passwordHint')}
				/>
				{!invite &&
					(isClosed ? (
						invitation
					) : (
						<Disclosure title={t('invitation.have')}>{invitation}</Disclosure>
					))}
			</AuthForm>
			<Button
				variant='plain'
				label={t('haveAccount')}
				href={{ pathname: '/sign-in', params: invite ? { invite } : {} }}
			/>
		</AuthScreen>
	);
}
