import { eq } from 'drizzle-orm';

import { atomically } from '@/db/connection';
import { members } from '@/db/tables/accounts';
import { customers } from '@/db/tables/customers';
import { assignments, timeEntries } from '@/db/tables/team';
import { checkAssignment } from '@/domain/team/assignments';
import type { AssignmentFields } from '@/domain/team/schemas';
import { refuse, refuseIfAny } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import {
	checkVersion,
	deleteRecord,
	getRecord,
	insertRecord,
	updateRecord,
} from '@/server/records/records';
import type { Scope } from '@/server/records/scope';
import { searchText } from '@/server/records/search';

import type { Assignment } from './assignments';
import { acceptedQuote } from './fromQuote';

/** The event that the members named in it are notified of. */
export const SCHEDULED = 'assignmentScheduled';

const NOTIFIED_FIELDS = [
	'title',
	'start',
	'end',
	'siteAddress',
	'lat',
	'lng',
	'notes',
	'status',
] as const;

function checkedValues(scope: Scope, fields: AssignmentFields, before?: Assignment) {
	refuseIfAny(checkAssignment(fields));
	if (fields.customerId) getRecord(scope, customers, fields.customerId, 'customerId');
	if (fields.quoteId && fields.quoteId !== before?.quoteId) acceptedQuote(scope, fields.quoteId);
	const memberIds = [...new Set(fields.memberIds)];
	for (const id of memberIds.filter((id) => !before?.memberIds.includes(id))) {
		if (!getRecord(scope, members, id, 'memberIds').active) refuse('memberIds', 'deactivated');
	}
	return { ...fields, memberIds, search: searchText(fields.title, fields.siteAddress) };
}

function announce(scope: Scope, { id, title, start, status }: Assignment, memberIds: string[]) {
	logEvent(scope, id, SCHEDULED, { title, start, status, memberIds });
}

function announceChange(scope: Scope, before: Assignment, after: Assignment): void {
	const isChanged = NOTIFIED_FIELDS.some((name) => before[name] !== after[name]);
	const dropped = before.memberIds.filter((id) => !after.memberIds.includes(id));
	if (dropped.length > 0) announce(scope, { ...before, status: 'cancelled' }, dropped);
	announce(
		scope,
		after,
		after.memberIds.filter((id) => isChanged || !before.memberIds.includes(id)),
	);
}

export function addAssignment(scope: Scope, fields: AssignmentFields, id: string): Assignment {
	const assignment = insertRecord(scope, assignments, checkedValues(scope, fields), id);
	announce(scope, assignment, assignment.memberIds);
	return assignment;
}

export const changeAssignment = (
	scope: Scope,
	id: string,
	{ version, ...fields }: Partial<AssignmentFields> & { version?: number },
): Assignment =>
	atomically(scope, () => {
		const before = getRecord(scope, assignments, id);
		checkVersion(before, version);
		// A position that was set for the old address would send people to the wrong place.
		const hasMoved = fields.siteAddress !== undefined && fields.siteAddress !== before.siteAddress;
		const draft = { ...before, ...(hasMoved && { lat: null, lng: null }), ...fields };
		const after = updateRecord(scope, assignments, before, checkedValues(scope, draft, before));
		announceChange(scope, before, after);
		return after;
	});

export const removeAssignment = (scope: Scope, id: string): void =>
	atomically(scope, () => {
		const assignment = getRecord(scope, assignments, id);
		const worked = scope.db
			.select()
			.from(timeEntries)
			.where(eq(timeEntries.assignmentId, id))
			.get();
		if (worked) refuse('id', 'assignmentHasHours', { status: 409 });
		announce(scope, { ...assignment, status: 'cancelled' }, assignment.memberIds);
		deleteRecord(scope, assignments, id);
	});
