import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { MemberFilter } from '@/components/Employees/MemberFilter';
import { PeriodCard } from '@/components/PeriodCard';
import { Screen } from '@/components/Screen';
import { Switcher } from '@/components/Switcher';
import { useSession } from '@/context/SessionContext';
import { addDays, type Day } from '@/domain/days';
import { weekOf } from '@/domain/team/weeks';
import { useFormat } from '@/hooks/useFormat';
import { WEEKDAY } from '@/utils/teamTimes';

import { Calendar } from './Calendar';

const VIEWS = ['day', 'week'] as const;
const SHORT = { day: 'numeric', month: 'short' } as const;
const YEAR = { year: 'numeric' } as const;

const showDay = (day?: Day) => router.setParams({ day });

interface ScheduleScreenProps {
	day: Day;
}

export function ScheduleScreen({ day }: ScheduleScreenProps) {
	const { t } = useTranslation(['team', 'common']);
	const format = useFormat();
	const { isOffice } = useSession();
	const [view, setView] = useState<(typeof VIEWS)[number]>('week');
	const [memberId, setMemberId] = useState<string>();
	const { from, to } = weekOf(day);
	const [step, title] =
		view === 'day'
			? [1, format.day(day, { ...WEEKDAY, ...YEAR })]
			: [7, `${format.day(from, SHORT)} – ${format.day(to, { ...SHORT, ...YEAR })}`];

	const period = (
		<PeriodCard
			title={title}
			onPrevious={() => showDay(addDays(day, -step))}
			onNext={() => showDay(addDays(day, step))}>
			<View className='flex-row items-center justify-center gap-2'>
				<View className='max-w-md flex-1'>
					<Switcher
						label={t('common:modules.schedule')}
						options={VIEWS.map((value) => ({ value, label: t(`schedule.${value}`) }))}
						value={view}
						onChange={setView}
					/>
				</View>
				<Button variant='plain' label={t('common:today')} onPress={() => showDay()} />
			</View>
		</PeriodCard>
	);
	const planning = (
		<>
			<Button icon='add' label={t('schedule.new')} href={`/schedule/new?day=${day}`} />
			<MemberFilter value={memberId} onChange={setMemberId} />
		</>
	);

	return (
		<Screen title={t('common:modules.schedule')}>
			{isOffice ? <Columns main={period} side={planning} /> : period}
			<Calendar view={view} day={day} memberId={memberId} />
		</Screen>
	);
}
