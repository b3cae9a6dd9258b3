import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { useSession } from '@/context/SessionContext';
import type { Day } from '@/domain/days';
import { onDay } from '@/domain/team/weeks';
import { useAssignments } from '@/hooks/useAssignments';
import { useMemberOptions } from '@/hooks/useMembers';
import type { Assignment } from '@/utils/api/team';

import { DayView } from './DayView';
import { WeekView } from './WeekView';

interface CalendarProps {
	view: 'day' | 'week';
	day: Day;
	memberId?: string;
}

export function Calendar({ view, day, memberId }: CalendarProps) {
	const { t } = useTranslation('team');
	const { isOffice, member } = useSession();
	const team = useMemberOptions();

	function peopleOf(shown: Assignment[]) {
		if (!isOffice) return member ? [{ value: member.id, label: member.name }] : [];
		const hasWork = (id: string) => shown.some(({ memberIds }) => memberIds.includes(id));
		return team.filter(({ value, active }) =>
			memberId ? value === memberId : active || hasWork(value),
		);
	}

	function renderWeek(week: Assignment[]) {
		const chosen = week.filter(({ memberIds }) => !memberId || memberIds.includes(memberId));
		const shown = view === 'day' ? onDay(chosen, day) : chosen;
		if (shown.length === 0) {
			const hint = t(isOffice ? 'schedule.planHint' : 'schedule.waitHint');
			return <EmptyState icon='calendar-outline' title={t('schedule.free')} hint={hint} />;
		}
		if (view === 'week') return <WeekView day={day} assignments={shown} />;
		return <DayView day={day} assignments={shown} people={peopleOf(shown)} />;
	}

	return <QueryView query={useAssignments(day)}>{renderWeek}</QueryView>;
}
