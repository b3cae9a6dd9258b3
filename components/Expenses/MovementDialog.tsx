import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, NumberField, SelectField, TextField } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { isTransfer } from '@/domain/expenses/movementPostings';
import { MOVEMENT_KINDS, movementInput } from '@/domain/expenses/schemas';
import { useToday } from '@/hooks/useToday';
import { useZodForm } from '@/hooks/useZodForm';
import { movementsApi } from '@/utils/api/documents';
import { newId } from '@/utils/newId';

interface MovementDialogProps {
	onClose: () => void;
}

export function MovementDialog({ onClose }: MovementDialogProps) {
	const { t } = useTranslation('expenses');
	const [id] = useState(newId);
	const form = useZodForm(movementInput, {
		defaultValues: { kind: 'privateWithdrawal', date: useToday(), amount: '', via: 'bank' },
	});
	const { control } = form;
	const kind = useWatch({ control, name: 'kind' });
	const kinds = MOVEMENT_KINDS.map((value) => ({ value, label: t(`movementKinds.${value}`) }));
	const ways = (['bank', 'cash'] as const).map((value) => ({ value, label: t(`via.${value}`) }));
	const handleSubmit = form.submit(async (input) => {
		await movementsApi.index.$post({ json: { ...input, id } });
		onClose();
	});
	return (
		<FormDialog title={t('newMovement')} form={form} onSubmit={handleSubmit} onClose={onClose}>
			<SelectField control={control} name='kind' options={kinds} />
			<NumberField control={control} name='amount' />
			<DateField control={control} name='date' />
			{!isTransfer(kind) && <SelectField control={control} name='via' options={ways} asChips />}
			<TextField control={control} name='description' />
		</FormDialog>
	);
}
