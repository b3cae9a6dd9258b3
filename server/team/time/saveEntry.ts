import { atomically } from '@/db/connection';
import { members } from '@/db/tables/accounts';
import { assignments, timeEntries } from '@/db/tables/team';
import { later } from '@/domain/days';
import { dayAt, MINUTE, overlaps, shifted, type Span, timeAt } from '@/domain/team/berlinTime';
import { checkWork, type OpenWork } from '@/domain/team/hours';
import type { TimeEntryFields } from '@/domain/team/schemas';
import { refuse, refuseIfAny } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import {
	checkVersion,
	deleteRecord,
	getRecord,
	insertRecord,
	updateRecord,
} from '@/server/records/records';
import type { MemberScope, Scope } from '@/server/records/scope';
import { billedAmong } from '@/server/team/billing/unbilled';

import { entriesWithin, runningEntries, type TimeEntry } from './entries';

type Draft = TimeEntryFields & { id: string; memberId: string };

/** A running clock has taken the time up to now. */
const spanOf = ({ now }: Scope, { start, end }: OpenWork): Span => ({
	start,
	end: end ?? later(now, shifted(start, MINUTE)),
});

function checkOverlap(scope: Scope, draft: Draft): void {
	const isOther = ({ id }: TimeEntry) => id !== draft.id;
	const running = runningEntries(scope, draft.memberId).filter(isOther);
	if (!draft.end && running.length > 0) refuse('start', 'alreadyRunning', { status: 409 });
	const span = spanOf(scope, draft);
	const clash = [...entriesWithin(scope, span, draft.memberId).filter(isOther), ...running]
		.map((entry) => spanOf(scope, entry))
		.find((other) => overlaps(span, other));
	if (!clash) return;
	const day = dayAt(clash.start).split('-').reverse().join('.');
	const params = { day, start: timeAt(clash.start), end: timeAt(clash.end) };
	refuse(clash.start <= span.start ? 'start' : 'end', 'overlap', { status: 409, params });
}

function checkEntry(scope: MemberScope, draft: Draft, before?: TimeEntry): void {
	if (draft.memberId !== scope.memberId) {
		if (scope.role !== 'owner') refuse('memberId', 'forbidden', { status: 403 });
		getRecord(scope, members, draft.memberId, 'memberId');
	}
	if (draft.assignmentId && draft.assignmentId !== before?.assignmentId) {
		getRecord(scope, assignments, draft.assignmentId, 'assignmentId');
	}
	refuseIfAny(checkWork(draft));
	checkOverlap(scope, draft);
}

const BILLED_FIELDS = ['assignmentId', 'start', 'end', 'breakMin'] as const;

function refuseIfBilled(scope: Scope, entry: TimeEntry): void {
	if (billedAmong(scope, [entry])(entry)) refuse('', 'hoursBilled', { status: 409 });
}

/** Each event holds the entry as it then stood, so the log shows every earlier state. */
function logged(scope: Scope, action: string, entry: TimeEntry): TimeEntry {
	const { memberId, assignmentId, start, end, breakMin, notes } = entry;
	logEvent(scope, entry.id, action, { memberId, assignmentId, start, end, breakMin, notes });
	return entry;
}

export function addEntry(scope: MemberScope, fields: TimeEntryFields, id: string): TimeEntry {
	const draft = { ...fields, id, memberId: fields.memberId ?? scope.memberId };
	checkEntry(scope, draft);
	return logged(scope, 'timeRecorded', insertRecord(scope, timeEntries, draft, id));
}

export const changeEntry = (
	scope: MemberScope,
	id: string,
	{ version, ...fields }: Partial<TimeEntryFields> & { version?: number },
): TimeEntry =>
	atomically(scope, () => {
		const before = getRecord(scope, timeEntries, id);
		checkVersion(before, version);
		const draft = { ...before, ...fields };
		if (BILLED_FIELDS.some((name) => draft[name] !== before[name])) refuseIfBilled(scope, before);
		checkEntry(scope, draft, before);
		const after = updateRecord(scope, timeEntries, before, fields);
		return logged(scope, !before.end && after.end ? 'timeStopped' : 'timeChanged', after);
	});

export const removeEntry = (scope: Scope, id: string): void =>
	atomically(scope, () => {
		const entry = getRecord(scope, timeEntries, id);
		refuseIfBilled(scope, entry);
		logged(scope, 'timeDeleted', entry);
		deleteRecord(scope, timeEntries, id);
	});
