import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { exportMailInput } from '@/domain/datev/schemas';
import { useZodForm } from '@/hooks/useZodForm';
import { unwrap } from '@/utils/api/client';
import { type DatevExport, exportsApi } from '@/utils/api/datev';
import { notify } from '@/utils/notices';

interface MailDialogProps {
	item: DatevExport;
	email?: string | null;
	onClose: () => void;
}

export function MailDialog({ item, email, onClose }: MailDialogProps) {
	const { t } = useTranslation('datev');
	const form = useZodForm(exportMailInput, { defaultValues: { email: email ?? '', text: '' } });
	const handleSend = form.submit(async (json) => {
		await unwrap(exportsApi[':id'].mail.$post({ param: { id: item.id }, json }));
		notify(t('log.mailed', { email: json.email }));
		onClose();
	});
	const title = t('log.mail');
	return (
		<FormDialog
			title={title}
			submitLabel={title}
			form={form}
			onSubmit={handleSend}
			onClose={onClose}>
			<TextField control={form.control} name='email' kind='email' label={t('adviser.email')} />
			<TextField control={form.control} name='text' label={t('log.note')} multiline />
		</FormDialog>
	);
}
