import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useBankAccounts } from '@/hooks/useBankAccounts';
import type { BankAccountView } from '@/server/bank/accounts';
import type { DialogStep } from '@/server/bank/dialogs';
import { refreshQueries } from '@/utils/api/queryClient';

import { AccountCard } from './AccountCard';
import { ConnectDialog } from './ConnectDialog';
import { ImportBar } from './ImportBar';
import { PinDialog } from './PinDialog';
import { QuestionDialog } from './QuestionDialog';
import { resultText } from './wording';

type Login =
	{ kind: 'connect'; account?: BankAccountView } | { kind: 'fetch'; account: BankAccountView };

export function AccountsScreen() {
	const { t } = useTranslation('bank');
	const [login, setLogin] = useState<Login>();
	const [step, setStep] = useState<DialogStep>();

	const handleStep = (next: DialogStep) => {
		setStep(next);
		if (!next.result) return;
		setLogin(undefined);
		void refreshQueries();
	};
	// The login stays open beneath the bank's questions, so that a refused TAN loses nothing typed.
	const dialog = { onStep: handleStep, onClose: () => setLogin(undefined) };

	return (
		<Screen title={t('accounts')} width='narrow' backTo='/bank'>
			{step?.result && (
				<Banner
					tone={step.result.isBalanced ? 'success' : 'warning'}
					text={resultText(t, step.result)}
				/>
			)}
			<QueryView query={useBankAccounts()}>
				{({ items, canConnect }) => (
					<>
						{items.map((account) => (
							<AccountCard
								key={account.id}
								account={account}
								canConnect={canConnect}
								onLogin={(kind) => setLogin({ kind, account })}
							/>
						))}
						{canConnect ? (
							<Button
								label={t('connect')}
								icon='link-outline'
								needsConnection
								onPress={() => setLogin({ kind: 'connect' })}
							/>
						) : (
							<Banner text={t('errors.bankNotSetUp')} />
						)}
						<ImportBar isFirst={!canConnect} hasAccountsLink={false} />
						<Text tone='muted'>{t('emptyHint')}</Text>
					</>
				)}
			</QueryView>
			{login?.kind === 'connect' && <ConnectDialog account={login.account} {...dialog} />}
			{login?.kind === 'fetch' && <PinDialog account={login.account} {...dialog} />}
			{step?.question && (
				<QuestionDialog
					id={step.id}
					question={step.question}
					onStep={handleStep}
					onClose={() => setStep(undefined)}
				/>
			)}
		</Screen>
	);
}
