import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { ImportInput } from '@/domain/bank/schemas';
import type { ImportResult } from '@/server/bank/storeStatements';
import { bankApi } from '@/utils/api/bank';
import { unwrap } from '@/utils/api/client';
import { ApiError, errorText } from '@/utils/api/errors';
import { uploadFile } from '@/utils/api/files';
import { refreshQueries } from '@/utils/api/queryClient';
import { pickFile } from '@/utils/files/pickFile';

import { IbanDialog } from './IbanDialog';
import { resultText } from './wording';

interface ImportBarProps {
	/** With no account yet, importing is the screen's main action. */
	isFirst?: boolean;
	hasAccountsLink?: boolean;
}

type State =
	| { step: 'idle' | 'busy' }
	| { step: 'iban'; fileKey: string }
	| { step: 'done'; result: ImportResult }
	| { step: 'failed'; problem: string };

/** Imports a statement file. The outcome stays in view, since it may name a line to correct. */
export function ImportBar({ isFirst, hasAccountsLink = true }: ImportBarProps) {
	const { t } = useTranslation('bank');
	const [state, setState] = useState<State>({ step: 'idle' });

	async function importFile(json: ImportInput) {
		setState({ step: 'done', result: await unwrap(bankApi.import.$post({ json })) });
		await refreshQueries();
	}

	async function handleImport() {
		let fileKey = '';
		try {
			const file = await pickFile();
			if (!file) return;
			setState({ step: 'busy' });
			fileKey = await uploadFile(file);
			await importFile({ fileKey });
		} catch (error) {
			const needsIban = error instanceof ApiError && error.field === 'iban';
			setState(
				needsIban ? { step: 'iban', fileKey } : { step: 'failed', problem: errorText(error) },
			);
		}
	}

	return (
		<>
			<View className='flex-row flex-wrap gap-2'>
				<Button
					label={t('import')}
					icon='document-attach-outline'
					variant={isFirst ? 'filled' : 'outlined'}
					className='grow'
					isBusy={state.step === 'busy'}
					needsConnection
					onPress={handleImport}
				/>
				{hasAccountsLink && (
					<Button label={t('accounts')} variant='outlined' className='grow' href='/bank-accounts' />
				)}
			</View>
			{state.step === 'done' && (
				<Banner
					tone={state.result.isBalanced ? 'success' : 'warning'}
					text={resultText(t, state.result)}
				/>
			)}
			{state.step === 'failed' && <Banner tone='danger' text={state.problem} />}
			{state.step === 'iban' && (
				<IbanDialog
					onSubmit={(iban) => importFile({ fileKey: state.fileKey, iban })}
					onClose={() => setState({ step: 'idle' })}
				/>
			)}
		</>
	);
}
