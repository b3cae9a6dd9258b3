import { count, gte, ne, or } from 'drizzle-orm';

import { documents } from '@/db/tables/documents';
import { addDays } from '@/domain/days';
import { type Scope, visible } from '@/server/records/scope';

import { isAwaiting, isUnpaid } from './documents';

const SHOWN = 5;
/** A missed deadline stays in view this long, unless its document has been dealt with. */
const OVERDUE_DAYS = 30;

function nextDeadlines(scope: Scope) {
	const since = addDays(scope.today, -OVERDUE_DAYS);
	const { id, supplier, fileName, status, deadlines } = documents;
	const rows = scope.db
		.select({ id, supplier, fileName, status, deadlines })
		.from(documents)
		.where(
			visible(
				scope,
				documents,
				gte(documents.lastDeadline, since),
				or(ne(status, 'booked'), isUnpaid),
			),
		)
		.all();
	return rows
		.flatMap((row) =>
			row.deadlines
				.filter(
					({ date, purpose }) =>
						date >= (row.status === 'filed' || purpose !== 'pay' ? scope.today : since),
				)
				.map((deadline) => ({
					...deadline,
					documentId: row.id,
					name: row.supplier ?? row.fileName,
				})),
		)
		.sort((a, b) => a.date.localeCompare(b.date))
		.slice(0, SHOWN);
}

/** For Home. */
export function overviewOf(scope: Scope) {
	const awaiting = scope.db.select({ count: count() }).from(documents);
	return {
		awaitingCount: awaiting.where(visible(scope, documents, isAwaiting)).get()?.count ?? 0,
		deadlines: nextDeadlines(scope),
	};
}
