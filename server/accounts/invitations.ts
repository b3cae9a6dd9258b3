import { and, eq, gt, type SQL } from 'drizzle-orm';

import { invitations } from '@/db/tables/accounts';
import type { Role } from '@/domain/accounts/schemas';
import { refuse } from '@/server/http/refusal';
import { insertRecord } from '@/server/records/records';
import { type Scope, visible } from '@/server/records/scope';
import type { Services } from '@/server/services';

import { MINUTES_A_DAY, minutesFromNow, timeNow } from './expiry';
import { hashToken, newToken } from './secrets';
import { addMember, memberOf, type User } from './users';

const VALID_MINUTES = 7 * MINUTES_A_DAY;

type Invitation = typeof invitations.$inferSelect;

/** Replaces any earlier invitation to that address. Only the token's hash is stored. */
export function createInvitation(scope: Scope, { email, role }: { email: string; role: Role }) {
	const inviteToken = newToken();
	scope.db
		.delete(invitations)
		.where(visible(scope, invitations, eq(invitations.email, email)))
		.run();
	const { id, expiresAt } = insertRecord(scope, invitations, {
		email,
		role,
		tokenHash: hashToken(inviteToken),
		expiresAt: minutesFromNow(scope, VALID_MINUTES),
	});
	return { id, email, role, expiresAt, inviteToken };
}

const findInvitation = (services: Services, condition: SQL) =>
	services.db
		.select()
		.from(invitations)
		.where(and(condition, gt(invitations.expiresAt, timeNow(services))))
		.get();

export function invitationByToken(services: Services, token?: string): Invitation | undefined {
	if (!token) return undefined;
	const invitation = findInvitation(services, eq(invitations.tokenHash, hashToken(token)));
	return invitation ?? refuse('inviteToken', 'wrongInvite');
}

/** To be redeemed only by someone who has just proved the address. */
export const invitationTo = (services: Services, email: string): Invitation | undefined =>
	findInvitation(services, eq(invitations.email, email));

export function redeem(services: Services, invitation: Invitation, user: User): void {
	if (memberOf(services, user)) refuse('inviteToken', 'alreadyMember', { status: 409 });
	services.db.delete(invitations).where(eq(invitations.id, invitation.id)).run();
	addMember(services, user, invitation.businessId, invitation.role);
}
