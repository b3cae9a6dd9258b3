import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { NumberField, SwitchField, TextField } from '@/components/Fields';
import { yearOf } from '@/domain/days';
import { useToday } from '@/hooks/useToday';

import type { BusinessCardProps } from './types';

interface NumbersCardProps extends BusinessCardProps {
	hasIssued?: boolean;
}

export function NumbersCard({ control, isSetup, hasIssued }: NumbersCardProps) {
	const { t } = useTranslation('account');
	const [prefix, serial] = useWatch({ control, name: ['numberPrefix', 'nextInvoiceNo'] });
	const number = `${prefix.trim()}${yearOf(useToday())}-${serial ?? 1}`;
	return (
		<Card title={t('business.numbers')} icon='document-text-outline'>
			<TextField control={control} name='numberPrefix' kind='code' />
			<NumberField
				control={control}
				name='nextInvoiceNo'
				isInteger
				isDisabled={hasIssued}
				hint={t('business.nextNumber', { number })}
			/>
			{!isSetup && (
				<>
					<SwitchField control={control} name='restartNumbersYearly' />
					<TextField control={control} name='quotePrefix' kind='code' />
					<NumberField control={control} name='paymentDays' isInteger />
					<NumberField control={control} name='quoteValidDays' isInteger />
				</>
			)}
		</Card>
	);
}
