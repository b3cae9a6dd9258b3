import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Disclosure } from '@/components/Disclosure';
import { NumberField, SelectField, TextField } from '@/components/Fields';
import type { itemInput } from '@/domain/catalogue/schemas';
import { vatRate } from '@/domain/fields';
import { ZERO_REASONS } from '@/domain/sales/taxCases';
import { useFormat } from '@/hooks/useFormat';
import type { FormControl } from '@/hooks/useZodForm';

interface ItemFieldsProps {
	control: FormControl<typeof itemInput>;
}

export function ItemFields({ control }: ItemFieldsProps) {
	const { t } = useTranslation(['customers', 'common']);
	const format = useFormat();
	const isZeroRated = useWatch({ control, name: 'vatRate' }) === 0;
	const rates = Array.from(vatRate.values, (value) => ({ value, label: format.percent(value) }));
	const reasons = ZERO_REASONS.map((value) => ({ value, label: t(`zeroReasons.${value}`) }));
	return (
		<>
			<TextField control={control} name='name' />
			<View className='flex-row gap-3'>
				<NumberField control={control} name='netPrice' className='flex-1' />
				<TextField
					control={control}
					name='unit'
					placeholder={t('items.unitExamples')}
					className='flex-1'
				/>
			</View>
			<SelectField control={control} name='vatRate' options={rates} asChips />
			{isZeroRated && <SelectField control={control} name='zeroReason' options={reasons} />}
			<Disclosure title={t('common:details')}>
				<TextField control={control} name='description' multiline />
				<NumberField control={control} name='labourPercent' />
			</Disclosure>
		</>
	);
}
