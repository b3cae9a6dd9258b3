import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Disclosure } from '@/components/Disclosure';
import { DateField, SelectField, SwitchField, TextField } from '@/components/Fields';
import type { bookingForm } from '@/domain/expenses/bookingForm';
import { isSelfAssessed } from '@/domain/expenses/costRows';
import { PAID_VIA, PURCHASE_MODES } from '@/domain/expenses/schemas';
import { CATEGORIES } from '@/domain/ledger/purchases';
import type { ZodForm } from '@/hooks/useZodForm';

import { AmountFields } from './AmountFields';
import { SupplierField } from './SupplierField';

interface BookingFieldsProps {
	form: ZodForm<typeof bookingForm>;
}

export function BookingFields({ form }: BookingFieldsProps) {
	const { t, i18n } = useTranslation('expenses');
	const { control } = form;
	const [category, paidVia, isCredit, taxMode = 'standard'] = useWatch({
		control,
		name: ['category', 'paidVia', 'isCredit', 'taxMode'],
	});
	const categories = CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }));
	categories.sort((a, b) => a.label.localeCompare(b.label, i18n.language));
	const ways = ([...PAID_VIA, 'open'] as const).map((value) => ({
		value,
		label: t(`via.${value}`),
	}));
	const modes = PURCHASE_MODES.map((value) => ({ value, label: t(`modes.${value}`) }));
	const isMeal = category === 'entertainment';
	return (
		<>
			<SupplierField form={form} />
			<View className='flex-row gap-2'>
				<DateField control={control} name='docDate' className='flex-1' />
				<TextField control={control} name='number' className='flex-1' />
			</View>
			<SelectField
				control={control}
				name='category'
				options={categories}
				hint={isMeal ? t('mealHint') : undefined}
			/>
			<AmountFields control={control} />
			<SelectField
				control={control}
				name='paidVia'
				label={t('fields.paid')}
				options={ways}
				asChips
			/>
			{paidVia === 'open' ? (
				<DateField key='due' control={control} name='dueDate' />
			) : (
				<DateField key='paid' control={control} name='paidDate' hint={t('paidDateHint')} />
			)}
			<Disclosure title={t('special')} isInitiallyOpen={isCredit || taxMode !== 'standard'}>
				<SwitchField control={control} name='isCredit' />
				<SelectField
					control={control}
					name='taxMode'
					options={modes}
					hint={isSelfAssessed(taxMode) ? t('selfAssessedHint') : undefined}
				/>
				<TextField control={control} name='vatId' kind='code' />
				<DateField control={control} name='receivedDate' hint={t('receivedHint')} />
				<TextField control={control} name='description' />
			</Disclosure>
		</>
	);
}
