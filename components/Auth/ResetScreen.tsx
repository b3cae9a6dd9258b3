import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useServerInfo } from '@/hooks/useServerInfo';

import { AuthScreen } from './AuthScreen';
import { CodeFlow } from './CodeFlow';
import { RESET_COMMAND } from './resetCommand';
import { ResetForm } from './ResetForm';

export function ResetScreen() {
	const { t } = useTranslation(['settings', 'common']);
	const { invite } = useLocalSearchParams<{ invite?: string }>();
	const lacksMail = useServerInfo()?.hasMail === false;
	return (
		<AuthScreen title={t('password.reset')}>
			{lacksMail ? (
				<Banner text={t('password.needsOperator', { command: RESET_COMMAND })} />
			) : (
				<CodeFlow>{(email) => <ResetForm email={email} inviteToken={invite} />}</CodeFlow>
			)}
			<Button
				variant='outlined'
				label={t('common:back')}
				href={{ pathname: '/sign-in', params: invite ? { invite } : {} }}
			/>
		</AuthScreen>
	);
}
