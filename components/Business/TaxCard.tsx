import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { NumberField, SelectField, SwitchField, TextField } from '@/components/Fields';
import { VAT_METHODS } from '@/domain/business/schemas';

import { STATE_OPTIONS } from './options';
import type { BusinessCardProps } from './types';

const VAT_PERIODS = ['month', 'quarter'] as const;

interface TaxCardProps extends BusinessCardProps {
	children?: ReactNode;
}

export function TaxCard({ control, isSetup, children }: TaxCardProps) {
	const { t } = useTranslation(['account', 'common']);
	const isSmall = useWatch({ control, name: 'smallBusiness' });
	const methods = VAT_METHODS.map((value) => ({ value, label: t(`business.vatMethods.${value}`) }));
	const periods = VAT_PERIODS.map((value) => ({ value, label: t(`business.vatPeriods.${value}`) }));
	return (
		<Card title={t('common:modules.taxes')} icon='calculator-outline'>
			<TextField control={control} name='taxNumber' />
			<TextField control={control} name='vatId' kind='code' hint={t('business.taxIdHint')} />
			{!isSetup && <SelectField control={control} name='state' options={STATE_OPTIONS} />}
			<SwitchField control={control} name='smallBusiness' hint={t('business.smallHint')} />
			{!isSmall && (
				<SelectField
					control={control}
					name='vatMethod'
					options={methods}
					hint={t('business.vatMethodHint')}
				/>
			)}
			{children}
			{!isSetup && <SelectField control={control} name='vatPeriod' options={periods} asChips />}
			{isSmall && <NumberField control={control} name='foundedYear' isInteger />}
		</Card>
	);
}
