import { useTranslation } from 'react-i18next';

import { DateField, TextField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { Row } from '@/components/Row';
import { restoreInput } from '@/domain/business/restore';
import { useFormat } from '@/hooks/useFormat';
import { useZodForm } from '@/hooks/useZodForm';
import { restoreApi, type UnconfirmedRestore } from '@/utils/api/account';

interface RestoreDialogProps {
	known: UnconfirmedRestore;
	onClose: () => void;
}

export function RestoreDialog({ known, onClose }: RestoreDialogProps) {
	const { t } = useTranslation(['settings', 'common']);
	const format = useFormat();
	const form = useZodForm(restoreInput, { defaultValues: { ...known, exportedUntil: null } });
	const handleSubmit = form.submit(async (json) => {
		await restoreApi.index.$post({ json });
		onClose();
	});
	const lastExport = known.exportedUntil ? format.day(known.exportedUntil) : t('common:none');
	return (
		<FormDialog
			title={t('restore.title')}
			form={form}
			submitLabel={t('common:confirm')}
			onSubmit={handleSubmit}
			onClose={onClose}>
			<TextField
				control={form.control}
				name='lastInvoiceNumber'
				kind='code'
				hint={t('restore.numberHint')}
			/>
			<Row label={t('restore.lastExport')} value={lastExport} />
			<DateField control={form.control} name='exportedUntil' hint={t('restore.exportHint')} />
		</FormDialog>
	);
}
