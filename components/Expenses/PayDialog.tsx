import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, NumberField, SelectField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { expensePaymentInput, PAID_VIA } from '@/domain/expenses/schemas';
import { useToday } from '@/hooks/useToday';
import { useZodForm } from '@/hooks/useZodForm';
import { documentApi, type DocumentDetail } from '@/utils/api/documents';
import { newId } from '@/utils/newId';

interface PayDialogProps {
	title: string;
	document: DocumentDetail;
	onClose: () => void;
}

export function PayDialog({
	title,
	document: { id, version, openTotal },
	onClose,
}: PayDialogProps) {
	const { t } = useTranslation('expenses');
	const [paymentId] = useState(newId);
	const form = useZodForm(expensePaymentInput, {
		defaultValues: { date: useToday(), amount: openTotal.replace('-', ''), via: 'bank' },
	});
	const ways = PAID_VIA.map((value) => ({ value, label: t(`via.${value}`) }));
	const handleSubmit = form.submit(async (input) => {
		await documentApi.payments.$post({ param: { id }, json: { ...input, id: paymentId, version } });
		onClose();
	});
	return (
		<FormDialog title={title} form={form} onSubmit={handleSubmit} onClose={onClose}>
			<NumberField control={form.control} name='amount' />
			<DateField control={form.control} name='date' />
			<SelectField control={form.control} name='via' options={ways} asChips />
		</FormDialog>
	);
}
