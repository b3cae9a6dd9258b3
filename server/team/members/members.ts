import { eq, ne } from 'drizzle-orm';
import type * as z from 'zod';

import { atomically } from '@/db/connection';
import { members } from '@/db/tables/accounts';
import { toCents, toDecimal } from '@/domain/money';
import type { memberPatch } from '@/domain/team/schemas';
import { endAllSessions } from '@/server/accounts/sessions';
import { refuse } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import { checkVersion, getRecord, updateRecord } from '@/server/records/records';
import { type Scope, visible } from '@/server/records/scope';

import { withdrawInvitationsBy } from './invitations';

export type Member = typeof members.$inferSelect;

/** Left out stays left out, and null stays null. */
const converted = <From, To>(value: From | null | undefined, convert: (value: From) => To) =>
	value === undefined ? undefined : value === null ? null : convert(value);

export const memberView = (member: Member) => ({
	...member,
	hourlyRate: converted(member.hourlyRate, toDecimal),
	personnelNo: converted(member.personnelNo, String),
	wageType: converted(member.wageType, String),
});

export type MemberView = ReturnType<typeof memberView>;

/** Names by id, for records that the caller may see although their members are closed to them. */
export function memberNames({ db, businessId }: Scope): Map<string, string> {
	const rows = db
		.select({ id: members.id, name: members.name })
		.from(members)
		.where(eq(members.businessId, businessId))
		.all();
	return new Map(rows.map(({ id, name }) => [id, name]));
}

export const isOwner = ({ role, active }: Member) => role === 'owner' && active;

function checkChange(scope: Scope, before: Member, after: Member): void {
	const others = scope.db
		.select()
		.from(members)
		.where(visible(scope, members, ne(members.id, after.id)))
		.all();
	if (isOwner(before) && ![after, ...others].some(isOwner)) {
		refuse(after.active ? 'role' : 'active', 'lastOwner', { status: 409 });
	}
	if (after.active && !after.userId) refuse('active', 'accountDeleted', { status: 409 });
	const holder = others.find(({ personnelNo }) => personnelNo && personnelNo === after.personnelNo);
	if (holder)
		refuse('personnelNo', 'personnelNoTaken', { status: 409, params: { name: holder.name } });
}

export const changeMember = (
	scope: Scope,
	id: string,
	input: z.infer<typeof memberPatch>,
): Member =>
	atomically(scope, () => {
		const { version, ...fields } = input;
		const before = getRecord(scope, members, id);
		checkVersion(before, version);
		const after = updateRecord(scope, members, before, {
			...fields,
			hourlyRate: converted(fields.hourlyRate, toCents),
			personnelNo: converted(fields.personnelNo, Number),
			wageType: converted(fields.wageType, Number),
		});
		checkChange(scope, before, after);
		if (!after.active && after.userId) endAllSessions(scope, after.userId);
		if (isOwner(before) && !isOwner(after)) withdrawInvitationsBy(scope, id);
		logEvent(scope, id, 'memberChanged', { role: after.role, active: after.active });
		return after;
	});
