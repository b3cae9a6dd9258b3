import { and, eq, inArray, isNotNull, ne, sql } from 'drizzle-orm';

import { salesBodies, salesDocs } from '@/db/tables/sales';
import { assignments, timeEntries } from '@/db/tables/team';
import type { Day } from '@/domain/days';
import { dayAt } from '@/domain/team/berlinTime';
import { isFinished, workedMinutes } from '@/domain/team/hours';
import { type Scope, visible } from '@/server/records/scope';

type Billing = Pick<typeof timeEntries.$inferSelect, 'jobId' | 'lineId'>;

/**
 * Hours are billed while their line stands in an invoice of the job that is not cancelled. So
 * deleting the line or the draft frees them, and a reissue, which keeps the line, does not.
 */
export function billedAmong(scope: Scope, entries: Billing[]): (entry: Billing) => boolean {
	const jobIds = [...new Set(entries.flatMap(({ jobId }) => jobId ?? []))];
	const { jobId, businessId, type, status } = salesDocs;
	const lines = scope.db
		.select({ jobId, id: sql<string>`line.value ->> 'id'` })
		.from(salesDocs)
		.innerJoin(salesBodies, eq(salesBodies.docId, salesDocs.id))
		.innerJoin(sql`json_each(${salesBodies.content}, '$.lines') line`, sql`1`)
		// The plus keeps SQLite on the index of jobs.
		.where(
			and(
				inArray(jobId, jobIds),
				eq(businessId, scope.businessId),
				sql`+${type} = 'invoice'`,
				ne(status, 'cancelled'),
			),
		)
		.all();
	const standing = new Set(lines.map((line) => `${line.jobId} ${line.id}`));
	return (entry) => standing.has(`${entry.jobId} ${entry.lineId}`);
}

/** Everyone's hours, although office staff see only their own entries: they get the sums alone. */
export function unbilledEntries(scope: Scope, customerId: string) {
	const entries = scope.db
		.select({ entry: timeEntries, title: assignments.title })
		.from(assignments)
		.innerJoin(timeEntries, eq(timeEntries.assignmentId, assignments.id))
		.where(
			visible(
				scope,
				assignments,
				eq(assignments.customerId, customerId),
				isNotNull(timeEntries.end),
			),
		)
		.orderBy(timeEntries.start)
		.all()
		.map(({ entry, title }) => ({ ...entry, title }));
	const isBilled = billedAmong(scope, entries);
	return entries.filter(isFinished).filter((entry) => !isBilled(entry) && workedMinutes(entry) > 0);
}

export interface UnbilledJob {
	id: string;
	title: string;
	/** The first day with unbilled hours. */
	day: Day;
	minutes: number;
}

export function unbilledByAssignment(scope: Scope, customerId: string) {
	const sums = new Map<string, UnbilledJob>();
	for (const entry of unbilledEntries(scope, customerId)) {
		const id = entry.assignmentId ?? '';
		const before = sums.get(id) ?? { id, title: entry.title, day: dayAt(entry.start), minutes: 0 };
		sums.set(id, { ...before, minutes: before.minutes + workedMinutes(entry) });
	}
	return [...sums.values()];
}
