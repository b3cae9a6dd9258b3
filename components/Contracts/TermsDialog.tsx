import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { DateField, NumberField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { IconButton } from '@/components/IconButton';
import { contractPatch } from '@/domain/sales/schemas';
import { useZodForm } from '@/hooks/useZodForm';
import { type Contract, contractsApi } from '@/utils/api/sales';

interface TermsDialogProps {
	contract: Contract;
	onClose: () => void;
}

/** A running contract's end and price changes. */
export function TermsDialog({ contract, onClose }: TermsDialogProps) {
	const { t } = useTranslation(['sales', 'common', 'checks']);
	const { id, version, endDate, priceChanges, next } = contract;
	const form = useZodForm(contractPatch, { defaultValues: { version, endDate, priceChanges } });
	const { control } = form;
	const changes = useFieldArray({ control, name: 'priceChanges' });
	const handleSubmit = form.submit(async (json) => {
		await contractsApi[':id'].$patch({ param: { id }, json });
		onClose();
	});
	return (
		<FormDialog
			title={t('contract.change')}
			subtitle={contract.customerName}
			form={form}
			onSubmit={handleSubmit}
			onClose={onClose}>
			<DateField control={control} name='endDate' hint={t('contract.endHint')} />
			{changes.fields.map((change, index) => (
				<View key={change.id} className='flex-row items-end gap-2'>
					<DateField
						control={control}
						name={`priceChanges.${index}.from`}
						label={t('contract.priceFrom')}
						className='min-w-0 flex-1'
					/>
					<NumberField control={control} name={`priceChanges.${index}.percent`} className='w-16' />
					<IconButton
						icon='close-circle-outline'
						tone='danger'
						label={t('common:remove')}
						onPress={() => changes.remove(index)}
					/>
				</View>
			))}
			<Button
				variant='outlined'
				icon='add'
				label={t('checks:fields.priceChanges')}
				onPress={() => changes.append({ from: next?.from ?? contract.startDate, percent: '' })}
			/>
		</FormDialog>
	);
}
