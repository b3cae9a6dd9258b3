import type * as z from 'zod';

import { atomically } from '@/db/connection';
import type { loginInput, signupInput } from '@/domain/accounts/schemas';
import { refuse } from '@/server/http/refusal';
import type { Services } from '@/server/services';

import { invitationByToken, redeem } from './invitations';
import { hashPassword, isPassword } from './secrets';
import { startSession } from './sessions';
import { createUser, findUser, isSignupOpen, memberOf, type User } from './users';

/** The last step of every way in: joins the inviting business, if any, and starts a session. */
export function admit(services: Services, user: User, inviteToken?: string): string {
	const invitation = invitationByToken(services, inviteToken);
	if (invitation) redeem(services, invitation, user);
	if (memberOf(services, user)?.active === false) refuse('email', 'deactivated', { status: 403 });
	return startSession(services, user.id);
}

export async function signUp(services: Services, input: z.infer<typeof signupInput>) {
	const { email, name, inviteToken } = input;
	const passwordHash = await hashPassword(input.password);
	return atomically(services, () => {
		if (!invitationByToken(services, inviteToken) && !isSignupOpen(services)) {
			refuse('email', 'signupClosed', { status: 403 });
		}
		if (findUser(services, email)) refuse('email', 'emailTaken', { status: 409 });
		return admit(services, createUser(services, { email, name, passwordHash }), inviteToken);
	});
}

export async function logIn(services: Services, input: z.infer<typeof loginInput>) {
	const hash = findUser(services, input.email)?.passwordHash;
	const isRight = await isPassword(input.password, hash);
	return atomically(services, () => {
		// Read again: the password may have been ended while it was being checked.
		const user = findUser(services, input.email);
		if (!isRight || !user || user.passwordHash !== hash) {
			refuse('password', 'wrongLogin', { status: 401 });
		}
		return admit(services, user, input.inviteToken);
	});
}
