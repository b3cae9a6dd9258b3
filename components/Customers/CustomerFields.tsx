import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Disclosure } from '@/components/Disclosure';
import { AddressFields, DateField, NumberField, SelectField, TextField } from '@/components/Fields';
import { CUSTOMER_KINDS, type customerInput } from '@/domain/customers/schemas';
import { LETTER_LANGUAGES } from '@/domain/languages';
import type { FormControl } from '@/hooks/useZodForm';
import { LANGUAGE_NAMES } from '@/locales/names';

interface CustomerFieldsProps {
	control: FormControl<typeof customerInput>;
}

const LANGUAGE_OPTIONS = LETTER_LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function CustomerFields({ control }: CustomerFieldsProps) {
	const { t } = useTranslation(['customers', 'common']);
	const kind = useWatch({ control, name: 'kind' });
	const kinds = CUSTOMER_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }));
	return (
		<>
			<SelectField control={control} name='kind' options={kinds} asChips />
			<TextField control={control} name='name' />
			<AddressFields control={control} name='address' />
			<TextField control={control} name='email' kind='email' />
			<TextField control={control} name='phone' kind='phone' />
			{kind !== 'b2c' && <TextField control={control} name='vatId' kind='code' />}
			{kind === 'public' && (
				<TextField control={control} name='leitwegId' kind='code' hint={t('leitwegHint')} />
			)}
			<Disclosure title={t('common:details')}>
				<TextField control={control} name='contactName' />
				<SelectField control={control} name='language' options={LANGUAGE_OPTIONS} asChips />
				<NumberField control={control} name='paymentDays' isInteger />
				{kind !== 'b2c' && <TextField control={control} name='registerNumber' />}
				{kind !== 'b2c' && <DateField control={control} name='reverseChargeUntil' />}
				<TextField control={control} name='notes' multiline />
			</Disclosure>
		</>
	);
}
