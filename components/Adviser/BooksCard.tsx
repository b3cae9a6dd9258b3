import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { SelectField } from '@/components/Fields';
import { fiscalYearName, fiscalYearStart } from '@/domain/datev/fiscalYears';
import { EXPORT_MODES } from '@/domain/datev/schemas';
import { useFormat } from '@/hooks/useFormat';
import type { Adviser } from '@/utils/api/datev';

import type { AdviserFieldsProps } from './IdentityFields';

interface BooksCardProps extends AdviserFieldsProps {
	adviser: Adviser;
}

const LENGTHS = [4, 5, 6, 7, 8].map((value) => ({ value, label: String(value) }));
const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

export function BooksCard({ control, adviser }: BooksCardProps) {
	const { t } = useTranslation('datev');
	const format = useFormat();
	const { chart, accountLength, mode } = useWatch({ control });
	const fixed = adviser.fixedYears.at(-1);
	const isDifferent =
		fixed &&
		(fixed.chart !== chart || fixed.accountLength !== accountLength || fixed.mode !== mode);
	const months = MONTHS.map((value) => ({
		value,
		label: format.day(fiscalYearStart(adviser.openYear, value), { month: 'long' }),
	}));
	const modes = EXPORT_MODES.map((value) => ({ value, label: t(`modes.${value}`) }));
	return (
		<Card title={t('adviser.books')} icon='book-outline'>
			<SelectField control={control} name='mode' options={modes} asChips />
			<SelectField control={control} name='accountLength' options={LENGTHS} asChips />
			<SelectField control={control} name='fiscalYearStart' options={months} />
			{isDifferent && (
				<Banner
					tone='warning'
					text={t('adviser.fixedYear', {
						year: fiscalYearName(fixed.year, adviser.fiscalYearStart),
						chart: fixed.chart,
						digits: fixed.accountLength,
						mode: t(`modes.${fixed.mode}`),
					})}
				/>
			)}
		</Card>
	);
}
