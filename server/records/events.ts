import { eq } from 'drizzle-orm';

import { members } from '@/db/tables/accounts';
import { type EventDetail, events } from '@/db/tables/records';

import type { Scope } from './scope';

/** Logs a change of state. Call it in the transaction that makes the change. */
export function logEvent(
	scope: Scope,
	subjectId: string,
	action: string,
	detail: EventDetail = {},
) {
	const { db, businessId, memberId, now } = scope;
	db.insert(events).values({ businessId, subjectId, action, memberId, at: now, detail }).run();
}

/** The log of a record that the caller has been given, oldest first. */
export const eventsOf = ({ db }: Scope, record: { id: string }) =>
	db
		.select({
			id: events.id,
			action: events.action,
			at: events.at,
			detail: events.detail,
			by: members.name,
		})
		.from(events)
		.leftJoin(members, eq(members.id, events.memberId))
		.where(eq(events.subjectId, record.id))
		.orderBy(events.id)
		.all();
