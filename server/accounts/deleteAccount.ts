import { eq, ne } from 'drizzle-orm';

import { loginCodes, members, users } from '@/db/tables/accounts';
import { devices } from '@/db/tables/team';
import { refuse } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import { updateRecord } from '@/server/records/records';
import { businessScope, type Scope, visible } from '@/server/records/scope';
import { closeBusiness } from '@/server/retention/closeBusiness';
import { overwriteDeleted } from '@/server/retention/purge';
import type { Services } from '@/server/services';
import { withdrawInvitationsBy } from '@/server/team/members/invitations';
import { isOwner, type Member } from '@/server/team/members/members';

import type { Caller } from './sessions';

export function isLastOwner(services: Services, member: Member | null): boolean {
	if (!member || !isOwner(member)) return false;
	const scope = businessScope(services, member.businessId);
	const isOther = visible(scope, members, ne(members.id, member.id));
	return !scope.db.select().from(members).where(isOther).all().some(isOwner);
}

/** The name stays, since hours and the log must say whose they are. */
function leave(scope: Scope, member: Member): void {
	updateRecord(scope, members, member, { active: false, email: '' });
	scope.db.delete(devices).where(eq(devices.memberId, member.id)).run();
	withdrawInvitationsBy(scope, member.id);
	logEvent(scope, member.id, 'accountDeleted');
}

/** The last owner must say that they mean to close the business. Call it in a transaction. */
export function deleteAccount(
	services: Services,
	{ user, member }: Caller,
	{ closesBusiness }: { closesBusiness?: boolean },
): void {
	const isLast = isLastOwner(services, member);
	if (isLast && !closesBusiness) refuse('', 'closesBusiness', { status: 409 });
	overwriteDeleted(services, () => {
		if (member) {
			const scope = { ...businessScope(services, member.businessId), memberId: member.id };
			leave(scope, member);
			if (isLast) closeBusiness(scope);
		}
		services.db.delete(loginCodes).where(eq(loginCodes.email, user.email)).run();
		services.db.delete(users).where(eq(users.id, user.id)).run();
	});
}
