import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { Text } from '@/components/Text';
import { paymentInput } from '@/domain/sales/schemas';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useZodForm } from '@/hooks/useZodForm';
import { docsApi } from '@/utils/api/sales';

import type { DocDialogProps } from './StepDialog';

export function WriteOffDialog({ doc, onClose }: DocDialogProps) {
	const { t } = useTranslation('sales');
	const amount = useFormat().money(doc.openTotal);
	const form = useZodForm(paymentInput, {
		defaultValues: { date: useToday(), amount: '0', settleRest: 'writeOff', version: doc.version },
	});
	const handleSubmit = form.submit(async (json) => {
		await docsApi[':id'].payments.$post({ param: { id: doc.id }, json });
		onClose();
	});
	return (
		<FormDialog title={t('steps.writeOff')} form={form} onSubmit={handleSubmit} onClose={onClose}>
			<Text>{t('payment.writeOffHint', { amount })}</Text>
			<DateField control={form.control} name='date' />
		</FormDialog>
	);
}
