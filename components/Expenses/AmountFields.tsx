import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { NumberField, SelectField } from '@/components/Fields';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import type { bookingForm } from '@/domain/expenses/bookingForm';
import { billedVat, isSelfAssessed, LOW_VALUE_LIMIT, totalOf } from '@/domain/expenses/costRows';
import { bookingInput } from '@/domain/expenses/schemas';
import { useFormat } from '@/hooks/useFormat';
import type { FormControl } from '@/hooks/useZodForm';

const RATES = [19, 7, 0] as const;

interface AmountFieldsProps {
	control: FormControl<typeof bookingForm>;
}

export function AmountFields({ control }: AmountFieldsProps) {
	const { t } = useTranslation('expenses');
	const format = useFormat();
	const { fields, append, remove } = useFieldArray({ control, name: 'amounts' });
	const [typed, category, taxMode = 'standard'] = useWatch({
		control,
		name: ['amounts', 'category', 'taxMode'],
	});
	const amounts = bookingInput.shape.amounts.safeParse(typed).data ?? [];
	const [total, vat] = [totalOf(amounts), billedVat({ amounts, taxMode })];
	const rates = RATES.map((value) => ({ value, label: format.percent(value) }));
	const unusedRate = RATES.find((rate) => !typed.some(({ vatRate }) => vatRate === rate));
	return (
		<View className='gap-2'>
			{fields.map(({ id }, index) => (
				<View key={id} className='flex-row items-start gap-2'>
					<NumberField
						control={control}
						name={`amounts.${index}.gross`}
						label={t(isSelfAssessed(taxMode) ? 'billedAmount' : 'fields.gross')}
						className='flex-1'
					/>
					<SelectField
						control={control}
						name={`amounts.${index}.vatRate`}
						options={rates}
						className='w-28'
					/>
					{fields.length > 1 && (
						<View className='-me-2 pt-5'>
							<IconButton
								icon='close-circle-outline'
								tone='danger'
								label={t('removeAmount')}
								onPress={() => remove(index)}
							/>
						</View>
					)}
				</View>
			))}
			{unusedRate !== undefined && (
				<Button
					variant='plain'
					icon='add-circle-outline'
					label={t('addAmount')}
					className='self-start'
					onPress={() => append({ vatRate: unusedRate, gross: '' })}
				/>
			)}
			<Row label={t('vatIncluded')} value={vat ? format.cents(vat) : null} />
			<Row label={t('total')} value={total ? format.cents(total) : null} isTotal />
			{category === 'lowValueAsset' && total - vat > LOW_VALUE_LIMIT && (
				<Banner
					tone='warning'
					text={t('lowValueLimit', { limit: format.cents(LOW_VALUE_LIMIT) })}
				/>
			)}
		</View>
	);
}
