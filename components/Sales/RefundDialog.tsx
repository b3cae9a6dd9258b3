import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, NumberField, SelectField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { negate, toCents, toDecimal } from '@/domain/money';
import { refundInput } from '@/domain/sales/schemas';
import { useToday } from '@/hooks/useToday';
import { useZodForm } from '@/hooks/useZodForm';
import { docsApi } from '@/utils/api/sales';
import { newId } from '@/utils/newId';

import type { DocDialogProps } from './StepDialog';
import { useViaOptions } from './useViaOptions';

export function RefundDialog({ doc, onClose }: DocDialogProps) {
	const { t } = useTranslation('sales');
	const [id] = useState(newId);
	const amount = toDecimal(negate(toCents(doc.openTotal)));
	const form = useZodForm(refundInput, {
		defaultValues: { id, date: useToday(), via: 'bank', amount },
	});
	const handleSubmit = form.submit(async (refund) => {
		await docsApi[':id'].refunds.$post({
			param: { id: doc.id },
			json: { ...refund, version: doc.version },
		});
		onClose();
	});
	return (
		<FormDialog title={t('steps.refund')} form={form} onSubmit={handleSubmit} onClose={onClose}>
			<NumberField control={form.control} name='amount' />
			<DateField control={form.control} name='date' />
			<SelectField control={form.control} name='via' asChips options={useViaOptions()} />
		</FormDialog>
	);
}
