import { and, inArray, ne } from 'drizzle-orm';

import { customers } from '@/db/tables/customers';
import { assignments } from '@/db/tables/team';
import { earlier, later } from '@/domain/days';
import { clashesOf } from '@/domain/team/assignments';
import type { Span } from '@/domain/team/berlinTime';
import { MAX_ASSIGNMENT_DAYS, type PeriodQuery } from '@/domain/team/schemas';
import { listPage, mapPage } from '@/server/records/pages';
import { isAssignedTo, type Scope, visible } from '@/server/records/scope';
import { memberNames } from '@/server/team/members/members';
import { spanOfQuery, touching } from '@/server/team/touching';

export type Assignment = typeof assignments.$inferSelect;

const within = (span: Partial<Span>) => touching(assignments, span, MAX_ASSIGNMENT_DAYS * 24);

/** All that could clash with one of `spans`. */
function neighboursOf(scope: Scope, spans: Span[]) {
	if (spans.length === 0) return [];
	const { id, title, start, end, memberIds, status } = assignments;
	const whole = spans.reduce((a, b) => ({
		start: earlier(a.start, b.start),
		end: later(a.end, b.end),
	}));
	return scope.db
		.select({ id, title, start, end, memberIds, status })
		.from(assignments)
		.where(visible(scope, assignments, within(whole), ne(status, 'cancelled')))
		.all();
}

/** A field employee gets the name of their assignment's customer, and nothing else of it. */
function customerNames({ db }: Scope, rows: Assignment[]): Map<string, string> {
	const ids = rows.flatMap(({ customerId }) => customerId ?? []);
	const found = db
		.select({ id: customers.id, name: customers.name })
		.from(customers)
		.where(inArray(customers.id, ids))
		.all();
	return new Map(found.map(({ id, name }) => [id, name]));
}

const seesPosition = ({ role, memberId }: Scope, { memberIds }: Assignment) =>
	role === 'owner' || memberIds.some((id) => id === memberId);

/** Looks names and clashes up once for all of `rows`. */
function viewer(scope: Scope, rows: Assignment[]) {
	const [people, clients] = [memberNames(scope), customerNames(scope, rows)];
	const neighbours = neighboursOf(scope, rows);
	return (row: Assignment) => {
		const { search, lat, lng, ...assignment } = row;
		return {
			...assignment,
			...(seesPosition(scope, row) ? { lat, lng } : { lat: null, lng: null }),
			quoteId: scope.role === 'field' ? null : row.quoteId,
			customerName: clients.get(row.customerId ?? '') ?? null,
			members: row.memberIds.map((id) => ({ id, name: people.get(id) ?? '' })),
			clashes: clashesOf(row, neighbours, people),
		};
	};
}

export const assignmentView = (scope: Scope, row: Assignment) => viewer(scope, [row])(row);

export type AssignmentView = ReturnType<typeof assignmentView>;

export function listAssignments(scope: Scope, query: PeriodQuery) {
	const page = listPage(scope, assignments, query, {
		sort: assignments.start,
		search: assignments.search,
		where: and(
			within(spanOfQuery(query)),
			query.memberId ? isAssignedTo(query.memberId) : undefined,
		),
	});
	return mapPage(page, viewer(scope, page.items));
}
