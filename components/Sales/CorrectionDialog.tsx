import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { NumberField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { Text } from '@/components/Text';
import { isCounted } from '@/domain/sales/figures';
import { useZodForm } from '@/hooks/useZodForm';
import { unwrap } from '@/utils/api/client';
import { docsApi } from '@/utils/api/sales';

import { pickedLines, quantities } from './quantities';
import { QuantityFields } from './QuantityFields';
import type { DocDialogProps } from './StepDialog';

const schema = z.object({ quantities });

export function CorrectionDialog({ doc, onClose }: DocDialogProps) {
	const { t } = useTranslation('sales');
	const lines = doc.lines.filter(isCounted);
	const form = useZodForm(schema, { defaultValues: { quantities: lines.map(() => null) } });
	const handleSubmit = form.submit(async (values) => {
		const json = { lines: pickedLines(lines, values.quantities), version: doc.version };
		const draft = await unwrap(docsApi[':id'].credit.$post({ param: { id: doc.id }, json }));
		onClose();
		router.push(`/sales/${draft.id}`);
	});
	return (
		<FormDialog
			title={t('steps.correct')}
			form={form}
			submitLabel={t('convert.submit')}
			onSubmit={handleSubmit}
			onClose={onClose}>
			<Text>{t('convert.correctionHint')}</Text>
			<QuantityFields
				lines={lines}
				renderField={(field) => <NumberField key={field.name} control={form.control} {...field} />}
			/>
		</FormDialog>
	);
}
