import { useTranslation } from 'react-i18next';

import { SelectField, TextField } from '@/components/Fields';
import { type adviserInput, CHARTS } from '@/domain/datev/schemas';
import type { FormControl } from '@/hooks/useZodForm';

export interface AdviserFieldsProps {
	control: FormControl<typeof adviserInput>;
}

const CHART_OPTIONS = CHARTS.map((value) => ({ value, label: `SKR${value}` }));

export function IdentityFields({ control }: AdviserFieldsProps) {
	const { t } = useTranslation('datev');
	return (
		<>
			<TextField
				control={control}
				name='consultantNo'
				kind='digits'
				hint={t('hints.consultantNo')}
			/>
			<TextField control={control} name='clientNo' kind='digits' />
			<SelectField control={control} name='chart' options={CHART_OPTIONS} asChips />
		</>
	);
}
