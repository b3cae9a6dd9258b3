import { eq } from 'drizzle-orm';
import type { Context } from 'hono';
import type * as z from 'zod';

import { atomically } from '@/db/connection';
import { users } from '@/db/tables/accounts';
import type { passwordChangeInput, passwordResetInput } from '@/domain/accounts/schemas';
import { type ApiEnv, bearerToken } from '@/server/http/access';
import type { Services } from '@/server/services';

import { logInByCode } from './codes';
import { withProof } from './proof';
import { hashPassword, newToken } from './secrets';
import { endAllSessions } from './sessions';

const MADE_UP_LENGTH = 16;

/** Ends every sign-in but that of `keptToken`. */
function setPassword(services: Services, email: string, passwordHash: string, keptToken?: string) {
	atomically(services, () => {
		const change = services.db.update(users).set({ passwordHash }).where(eq(users.email, email));
		const [user] = change.returning().all();
		if (!user) throw new Error(`No account has the address ${email}.`);
		endAllSessions(services, user.id, keptToken);
	});
}

export async function changePassword(
	c: Context<ApiEnv>,
	input: z.infer<typeof passwordChangeInput>,
): Promise<void> {
	const hash = await hashPassword(input.newPassword);
	await withProof(c, input, ({ user }) =>
		setPassword(c.var.services, user.email, hash, bearerToken(c)),
	);
}

/** Signs in by one-time code with a new password, and gives the token. */
export async function resetPassword(services: Services, input: z.infer<typeof passwordResetInput>) {
	const token = await logInByCode(services, input, '');
	setPassword(services, input.email, await hashPassword(input.newPassword), token);
	return token;
}

/** For the operator. The password is made up, so that none is typed into a shell's history. */
export async function replacePassword(services: Services, email: string): Promise<string> {
	const password = newToken().slice(0, MADE_UP_LENGTH);
	setPassword(services, email.trim().toLowerCase(), await hashPassword(password));
	return password;
}
