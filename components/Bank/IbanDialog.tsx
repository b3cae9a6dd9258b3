import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { TextField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { iban } from '@/domain/identifiers';
import { useBusiness } from '@/hooks/useBusiness';
import { useZodForm } from '@/hooks/useZodForm';

const schema = z.object({ iban });

interface IbanDialogProps {
	onSubmit: (iban: string) => Promise<void>;
	onClose: () => void;
}

export function IbanDialog({ onSubmit, onClose }: IbanDialogProps) {
	const { t } = useTranslation('bank');
	const own = useBusiness().data?.iban ?? '';
	const form = useZodForm(schema, {
		values: { iban: own },
		resetOptions: { keepDirtyValues: true },
	});
	return (
		<FormDialog
			title={t('import')}
			subtitle={t('errors.statementAccount')}
			submitLabel={t('import')}
			form={form}
			onSubmit={form.submit((values) => onSubmit(values.iban))}
			onClose={onClose}>
			<TextField control={form.control} name='iban' kind='code' />
		</FormDialog>
	);
}
