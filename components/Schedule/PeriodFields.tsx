import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField, TimeField } from '@/components/Fields';
import { addDays, daysBetween } from '@/domain/days';
import { day } from '@/domain/fields';
import type { AssignmentForm } from '@/domain/team/forms';
import type { ZodForm } from '@/hooks/useZodForm';

const isDay = (value: unknown) => day.safeParse(value).success;

interface PeriodFieldsProps {
	form: ZodForm<AssignmentForm>;
}

export function PeriodFields({ form: { control, getValues, setValue } }: PeriodFieldsProps) {
	const { t } = useTranslation('team');
	const date = useWatch({ control, name: 'date' });
	const previous = useRef(date);

	// Moving the first day moves the last one with it.
	useEffect(() => {
		if (!isDay(date)) return;
		const last = getValues('endDate');
		setValue('endDate', isDay(last) ? addDays(last, daysBetween(previous.current, date)) : date);
		previous.current = date;
	}, [date, getValues, setValue]);

	return (
		<>
			<View className='flex-row gap-3'>
				<DateField control={control} name='date' className='flex-[4]' />
				<TimeField control={control} name='start' className='flex-[3]' />
			</View>
			<View className='flex-row gap-3'>
				<DateField
					control={control}
					name='endDate'
					label={t('schedule.lastDay')}
					className='flex-[4]'
				/>
				<TimeField control={control} name='end' className='flex-[3]' />
			</View>
		</>
	);
}
