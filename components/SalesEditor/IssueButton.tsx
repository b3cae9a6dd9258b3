import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { SendDialog } from '@/components/Sales/SendDialog';
import { useBusiness } from '@/hooks/useBusiness';
import { useFormat } from '@/hooks/useFormat';
import { salesDocQuery } from '@/hooks/useSalesDoc';
import { useToday } from '@/hooks/useToday';
import { unwrap } from '@/utils/api/client';
import { queryClient, refreshQueries } from '@/utils/api/queryClient';
import { docsApi, type SalesDoc } from '@/utils/api/sales';
import { confirm } from '@/utils/confirm';
import { issueFindings } from '@/utils/salesEditor/issueFindings';

import { useEditor } from './EditorContext';
import { useSavedDraft } from './useSavedDraft';

/** The main action: a quote is sent, an invoice or credit note is finalised. */
export function IssueButton() {
	const { t } = useTranslation('editor');
	const { cents } = useFormat();
	const editor = useEditor();
	const { id, type, reading, autosave } = editor;
	const business = useBusiness().data;
	const today = useToday();
	const { run, isBusy, handleRefusal } = useSavedDraft();
	const [toSend, setToSend] = useState<SalesDoc>();

	async function openIssued() {
		await autosave.close();
		void refreshQueries();
		router.dismissTo(`/sales/${id}`);
	}

	async function finalise() {
		const title = t('finalise.question', { total: cents(reading.get().figures.due.gross) });
		if (
			!(await confirm({ title, message: t('finalise.effect'), confirmLabel: t('finalise.action') }))
		)
			return;
		const json = { version: editor.version() };
		const issued = await unwrap(docsApi[':id'].finalise.$post({ param: { id }, json }));
		queryClient.setQueryData(salesDocQuery(id).queryKey, issued);
		await openIssued();
	}

	async function send() {
		const doc = await queryClient.fetchQuery(salesDocQuery(id));
		setToSend({ ...doc, version: editor.version() ?? doc.version });
	}

	const isQuote = type === 'quote';
	return (
		<>
			<Button
				label={t(isQuote ? 'send' : 'finalise.action')}
				icon={isQuote ? 'paper-plane-outline' : 'lock-closed-outline'}
				isBusy={isBusy}
				needsConnection
				onPress={() => run(isQuote ? send : finalise, issueFindings(editor, business, today))}
			/>
			{toSend && (
				<SendDialog
					doc={toSend}
					onSent={openIssued}
					onRefused={handleRefusal}
					onClose={() => setToSend(undefined)}
				/>
			)}
		</>
	);
}
