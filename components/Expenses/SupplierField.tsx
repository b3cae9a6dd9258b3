import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chips } from '@/components/Chips';
import { TextField } from '@/components/Fields';
import type { bookingForm } from '@/domain/expenses/bookingForm';
import { useDebounced } from '@/hooks/useDebounced';
import { useSuppliers } from '@/hooks/useExpenses';
import type { ZodForm } from '@/hooks/useZodForm';

interface SupplierFieldProps {
	form: ZodForm<typeof bookingForm>;
}

/** Offers known suppliers while one is typed; picking one brings their last category. */
export function SupplierField({ form: { control, setValue, getValues } }: SupplierFieldProps) {
	const { t } = useTranslation('expenses');
	const typed = useWatch({ control, name: 'supplier' });
	const known = useSuppliers(useDebounced(typed).slice(0, 160)).data?.items ?? [];
	const options = known.map(({ name }) => ({ value: name, label: name }));
	const handlePick = (name: string) => {
		const category = known.find((supplier) => supplier.name === name)?.lastCategory;
		setValue('supplier', name, { shouldDirty: true, shouldValidate: true });
		if (category && !getValues('category'))
			setValue('category', category, { shouldValidate: true });
	};
	return (
		<>
			<TextField control={control} name='supplier' onChange={() => setValue('supplierId', null)} />
			{known.length > 0 && !known.some(({ name }) => name === typed) && (
				<Chips label={t('knownSuppliers')} options={options} value={null} onChange={handlePick} />
			)}
		</>
	);
}
