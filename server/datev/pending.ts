import { desc, eq, max, type SQL, sql } from 'drizzle-orm';

import { datevExports, exportedPostings } from '@/db/tables/datev';
import { postings } from '@/db/tables/ledger';
import type { ExportRange } from '@/domain/datev/schemas';
import { type Scope, visible } from '@/server/records/scope';

/** The postings of one export. The journal only grows, so two ids fix them for as long as it runs. */
export interface Selection extends ExportRange {
	firstId: number;
	lastId: number;
}

export const latestExport = (scope: Scope) =>
	scope.db
		.select()
		.from(datevExports)
		.where(visible(scope, datevExports, eq(datevExports.status, 'done')))
		.orderBy(desc(sql`rowid`))
		.get();

export function select(scope: Scope, { from, to }: ExportRange): Selection {
	const last = scope.db
		.select({ id: max(postings.id) })
		.from(postings)
		.get();
	return { from, to, firstId: latestExport(scope)?.firstPendingId ?? 0, lastId: last?.id ?? 0 };
}

/** In no export yet. The unary plus makes SQLite walk the ids instead of the business's whole index. */
export const isPending = (scope: Scope, { firstId, lastId }: Selection): SQL => sql`
	${postings.id} between ${firstId} and ${lastId}
	and +${postings.businessId} = ${scope.businessId}
	and not exists (select 1 from ${exportedPostings} where posting_id = ${postings.id})`;

export const liesBefore = (day: string): SQL =>
	sql`max(${postings.bookingDate}, ${postings.taxDate}) < ${day}`;

/** A posting is due once its booking date or its tax date is reached. */
export const isDue = (scope: Scope, selection: Selection): SQL => sql`
	${isPending(scope, selection)}
	and min(${postings.bookingDate}, ${postings.taxDate}) <= ${selection.to}
	and not ${liesBefore(selection.from ?? '')}`;

export const firstPending = (scope: Scope, selection: Selection) =>
	scope.db
		.select({ id: postings.id, day: postings.bookingDate })
		.from(postings)
		.where(isPending(scope, selection))
		.orderBy(postings.id)
		.get();

/** Marks what is due as handed over, and gives the id from which the next export has to look. */
export function markExported(scope: Scope, selection: Selection, exportId: string): number {
	scope.db.run(sql`
		insert into ${exportedPostings} (posting_id, export_id)
		select id, ${exportId} from ${postings} where ${isDue(scope, selection)}`);
	return firstPending(scope, selection)?.id ?? selection.lastId + 1;
}
