import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, SelectField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { Text } from '@/components/Text';
import { contractInput } from '@/domain/sales/schemas';
import { useToday } from '@/hooks/useToday';
import { useZodForm } from '@/hooks/useZodForm';
import { contractsApi, type DocSummary } from '@/utils/api/sales';
import { newId } from '@/utils/newId';

interface ContractDialogProps {
	doc: DocSummary;
	onClose: () => void;
}

/** Turns an accepted quote into a contract. */
export function ContractDialog({ doc, onClose }: ContractDialogProps) {
	const { t } = useTranslation('sales');
	const [id] = useState(newId);
	const form = useZodForm(contractInput, {
		defaultValues: {
			id,
			quoteId: doc.id,
			interval: 'month',
			billAt: 'end',
			startDate: useToday(),
			endDate: null,
		},
	});
	const { control } = form;
	const { interval, billAt } = contractInput.shape;
	const handleSubmit = form.submit(async (json) => {
		await contractsApi.index.$post({ json });
		onClose();
		router.push('/contracts');
	});
	return (
		<FormDialog title={t('steps.contract')} form={form} onSubmit={handleSubmit} onClose={onClose}>
			<Text>{t('contract.hint')}</Text>
			<SelectField
				control={control}
				name='interval'
				asChips
				options={interval.options.map((value) => ({ value, label: t(`contract.${value}`) }))}
			/>
			<SelectField
				control={control}
				name='billAt'
				asChips
				options={billAt.unwrap().options.map((value) => ({ value, label: t(`contract.${value}`) }))}
			/>
			<DateField control={control} name='startDate' />
			<DateField control={control} name='endDate' hint={t('contract.endHint')} />
		</FormDialog>
	);
}
