import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { MemberFilter } from '@/components/Employees/MemberFilter';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { PeriodCard } from '@/components/PeriodCard';
import { Screen } from '@/components/Screen';
import { useSession } from '@/context/SessionContext';
import { addMonths, startOfMonth } from '@/domain/days';
import { hoursAndMinutes } from '@/domain/team/hours';
import { useFormat } from '@/hooks/useFormat';
import { type ShownEntry, useRunningEntry, useTimeEntries } from '@/hooks/useTimeEntries';
import { useToday } from '@/hooks/useToday';

import { EntryDialog } from './EntryDialog';
import { EntryRow } from './EntryRow';
import { RunningCard } from './RunningCard';
import { StartClock } from './StartClock';

export function TimeScreen() {
	const { t } = useTranslation(['team', 'common']);
	const format = useFormat();
	const { isOwner, member } = useSession();
	const [monthsAhead, setMonthsAhead] = useState(0);
	const [memberId, setMemberId] = useState<string>();
	const [open, setOpen] = useState<{ entry?: ShownEntry }>();
	const month = addMonths(startOfMonth(useToday()), monthsAhead);
	const list = useTimeEntries(month, memberId);
	const running = useRunningEntry();
	const handleEdit = (entry: ShownEntry) => setOpen({ entry });

	const header = (
		<>
			{running.entry ? (
				<RunningCard key={running.entry.id} entry={running.entry} onEdit={handleEdit} />
			) : (
				<StartClock isDisabled={running.isLoading} />
			)}
			<Button variant='outlined' icon='add' label={t('time.add')} onPress={() => setOpen({})} />
			<PeriodCard
				title={format.month(month)}
				onPrevious={() => setMonthsAhead(monthsAhead - 1)}
				onNext={() => setMonthsAhead(monthsAhead + 1)}
				figures={[
					{
						label: t('time.hours'),
						value: list.totals ? hoursAndMinutes(list.totals.minutes) : '–',
					},
					{ label: t('time.daysWorked'), value: String(list.totals?.days ?? '–') },
				]}
			/>
			{isOwner && <MemberFilter value={memberId} onChange={setMemberId} />}
		</>
	);

	return (
		<Screen title={t('common:modules.time')} width='narrow' isScrolling={false}>
			<PagedList
				isRuled
				list={list}
				header={header}
				empty={
					<EmptyState icon='time-outline' title={t('time.empty')} hint={t('time.emptyHint')} />
				}
				renderItem={(entry) => (
					<EntryRow
						entry={entry}
						hasName={entry.memberId !== member?.id}
						onPress={() => handleEdit(entry)}
					/>
				)}
			/>
			{open && (
				<EntryDialog entry={open.entry} memberId={memberId} onClose={() => setOpen(undefined)} />
			)}
		</Screen>
	);
}
