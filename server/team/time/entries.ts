import { eq, inArray, isNull } from 'drizzle-orm';

import { assignments, timeEntries } from '@/db/tables/team';
import { sum } from '@/domain/money';
import type { Span } from '@/domain/team/berlinTime';
import { daysWithin, isFinished, MAX_ENTRY_HOURS, workedMinutes } from '@/domain/team/hours';
import type { PeriodQuery } from '@/domain/team/schemas';
import { listPage, mapPage } from '@/server/records/pages';
import { type Scope, visible } from '@/server/records/scope';
import { memberNames } from '@/server/team/members/members';
import { spanOfQuery, touching } from '@/server/team/touching';

export type TimeEntry = typeof timeEntries.$inferSelect;

const within = (span: Partial<Span>, memberId?: string) => [
	touching(timeEntries, span, MAX_ENTRY_HOURS),
	memberId ? eq(timeEntries.memberId, memberId) : undefined,
];

/** The finished entries that reach into the span, oldest first. */
export const entriesWithin = (scope: Scope, span: Partial<Span>, memberId?: string) =>
	scope.db
		.select()
		.from(timeEntries)
		.where(visible(scope, timeEntries, ...within(span, memberId)))
		.orderBy(timeEntries.start)
		.all()
		.filter(isFinished);

export const runningEntries = (scope: Scope, memberId?: string): TimeEntry[] =>
	scope.db
		.select()
		.from(timeEntries)
		.where(visible(scope, timeEntries, isNull(timeEntries.end), ...within({}, memberId)))
		.all();

/** Looks the names up once for all of `entries`. */
export function entryViewer(scope: Scope, entries: TimeEntry[]) {
	const names = memberNames(scope);
	const ids = [...new Set(entries.flatMap((entry) => entry.assignmentId ?? []))];
	const jobs = scope.db
		.select({ id: assignments.id, title: assignments.title })
		.from(assignments)
		.where(inArray(assignments.id, ids))
		.all();
	return ({ lineId, jobId, ...entry }: TimeEntry) => ({
		...entry,
		memberName: names.get(entry.memberId) ?? '',
		assignmentTitle: jobs.find(({ id }) => id === entry.assignmentId)?.title ?? null,
		minutes: isFinished(entry) ? workedMinutes(entry) : null,
	});
}

export const entryView = (scope: Scope, entry: TimeEntry) => entryViewer(scope, [entry])(entry);

export type TimeEntryView = ReturnType<typeof entryView>;

/** Work across midnight counts towards the days on which it was done. */
function totalsOf(scope: Scope, { from, to, memberId }: PeriodQuery) {
	if (!from || !to) return null;
	const entries = entriesWithin(scope, spanOfQuery({ from, to }), memberId);
	const days = entries.flatMap((entry) => daysWithin(entry, from, to));
	return {
		minutes: sum(days.map(({ minutes }) => minutes)),
		days: new Set(days.map(({ day }) => day)).size,
	};
}

/** A period lists finished work; what is still running comes apart, whenever it began. */
export function listEntries(scope: Scope, query: PeriodQuery) {
	const page = listPage(scope, timeEntries, query, {
		sort: timeEntries.start,
		descending: true,
		where: visible(scope, timeEntries, ...within(spanOfQuery(query), query.memberId)),
	});
	const running = runningEntries(scope, query.memberId);
	const toView = entryViewer(scope, [...page.items, ...running]);
	return { ...mapPage(page, toView), running: running.map(toView), totals: totalsOf(scope, query) };
}
