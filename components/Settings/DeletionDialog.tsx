import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FormProblem } from '@/components/FormProblem';
import { Text } from '@/components/Text';
import { useSession } from '@/context/SessionContext';
import { deletionInput } from '@/domain/accounts/schemas';
import { useZodForm } from '@/hooks/useZodForm';
import { meApi } from '@/utils/api/account';
import { notify } from '@/utils/notices';
import { discardWaiting, outboxEntries } from '@/utils/outbox';
import { setToken } from '@/utils/sessionToken';

import { ExportButton } from './ExportButton';
import { ProofField } from './ProofField';

interface DeletionDialogProps {
	closesBusiness: boolean;
	onClose: () => void;
}

/** Not a `FormDialog`, so that Enter in the password field deletes nothing. */
export function DeletionDialog({ closesBusiness, onClose }: DeletionDialogProps) {
	const { t } = useTranslation('settings');
	const { member } = useSession();
	const form = useZodForm(deletionInput, { defaultValues: { closesBusiness }, isGuarded: false });
	const handleDelete = form.submit(async (json) => {
		await meApi.deletion.$post({ json });
		await Promise.allSettled(outboxEntries.get().map(({ id }) => discardWaiting(id)));
		await setToken(null);
		notify(t('deletion.done'));
	});
	const footer = (
		<>
			<FormProblem form={form} />
			<Button
				variant='danger'
				label={t('deletion.confirm')}
				isBusy={form.isSubmitting}
				needsConnection
				onPress={handleDelete}
			/>
		</>
	);
	return (
		<Dialog title={t('deletion.title')} footer={footer} onClose={onClose}>
			<Text variant='strong'>{t('deletion.final')}</Text>
			{closesBusiness && (
				<>
					<Banner tone='warning' text={t('deletion.closes')} />
					<Text>{t('deletion.retention')}</Text>
					<ExportButton />
				</>
			)}
			{!closesBusiness && member && <Text>{t('deletion.member')}</Text>}
			<ProofField control={form.control} password='currentPassword' code='code' />
		</Dialog>
	);
}
