import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import type { BankAccountView } from '@/server/bank/accounts';
import { bankApi } from '@/utils/api/bank';
import { unwrap } from '@/utils/api/client';
import { confirm } from '@/utils/confirm';

import { consentText, groupedIban } from './wording';

interface AccountCardProps {
	account: BankAccountView;
	canConnect: boolean;
	onLogin: (kind: 'connect' | 'fetch') => void;
}

const ACTION = { variant: 'outlined', needsConnection: true, className: 'grow' } as const;

export function AccountCard({ account, canConnect, onLogin }: AccountCardProps) {
	const { t } = useTranslation('bank');
	const format = useFormat();
	const { id, iban, bankName, consent, fetchedUntil } = account;
	const disconnect = useAction(() =>
		unwrap(bankApi.accounts[':id'].disconnect.$post({ param: { id } })),
	);
	const handleDisconnect = async () => {
		const question = {
			title: groupedIban(iban),
			message: t('disconnectHint'),
			confirmLabel: t('disconnect'),
		};
		if (await confirm({ ...question, isDanger: true })) disconnect.run();
	};
	return (
		<Card title={bankName || t('question.account')} icon='business-outline'>
			<Text variant='strong' selectable>
				{groupedIban(iban)}
			</Text>
			<Text tone={consent === 'ending' || consent === 'ended' ? 'warning' : 'muted'}>
				{consentText(t, format, account)}
			</Text>
			<Row label={t('fetchedUntil')} value={fetchedUntil && format.day(fetchedUntil)} />
			{consent !== 'none' && (
				<View className='flex-row flex-wrap gap-2'>
					{canConnect && consent !== 'ended' && (
						<Button {...ACTION} label={t('fetch')} onPress={() => onLogin('fetch')} />
					)}
					{canConnect && (
						<Button {...ACTION} label={t('reconnect')} onPress={() => onLogin('connect')} />
					)}
					<Button
						{...ACTION}
						variant='danger'
						label={t('disconnect')}
						isBusy={disconnect.isBusy}
						onPress={handleDisconnect}
					/>
				</View>
			)}
		</Card>
	);
}
