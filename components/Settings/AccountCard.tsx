import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { useSession } from '@/context/SessionContext';
import { useServerInfo } from '@/hooks/useServerInfo';
import { signOut } from '@/utils/session';

import { PasswordDialog } from './PasswordDialog';

export function AccountCard() {
	const { t } = useTranslation(['account', 'checks', 'settings']);
	const { user, business } = useSession();
	const [isChanging, setIsChanging] = useState(false);
	return (
		<Card title={t('account')} icon='person-circle-outline'>
			<Row label={t('checks:fields.email')} value={user?.email} />
			<Row label={t('checks:fields.business')} value={business?.name} />
			<Row label={t('version')} value={useServerInfo()?.version} />
			<Button
				variant='outlined'
				icon='key-outline'
				label={t('settings:password.change')}
				needsConnection
				onPress={() => setIsChanging(true)}
			/>
			<Button variant='outlined' icon='log-out-outline' label={t('signOut')} onPress={signOut} />
			{isChanging && <PasswordDialog onClose={() => setIsChanging(false)} />}
		</Card>
	);
}
