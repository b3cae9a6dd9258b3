import type { Context } from 'hono';

import { atomically } from '@/db/connection';
import type { Proof } from '@/domain/accounts/schemas';
import { type ApiEnv, bearerToken } from '@/server/http/access';
import { refuse } from '@/server/http/refusal';

import { countAttempt } from './attempts';
import { checkCode, markProved } from './codes';
import { isPassword } from './secrets';
import { type Caller, findCaller } from './sessions';

/** Judges the proof. The function that it gives refuses a wrong one, and uses a code up. */
async function judge(c: Context<ApiEnv>, { currentPassword, code }: Proof) {
	const { services, caller } = c.var;
	const { email, passwordHash } = caller.user;
	if (code) {
		const spendCode = await checkCode(services, email, code);
		return ({ user }: Caller) =>
			spendCode() ? markProved(services, user, bearerToken(c)) : refuse('code', 'wrongCode');
	}
	const isRight = await isPassword(currentPassword ?? '', passwordHash);
	return ({ user }: Caller) => {
		if (!isRight || user.passwordHash !== passwordHash) refuse('currentPassword', 'wrongPassword');
	};
}

/** Runs `work` in a transaction, if the signed-in caller has shown again who they are. */
export async function withProof(c: Context<ApiEnv>, proof: Proof, work: (caller: Caller) => void) {
	const { services, caller } = c.var;
	if (!proof.code && !proof.currentPassword) {
		refuse(proof.code === undefined ? 'currentPassword' : 'code', 'required');
	}
	const forgive = await countAttempt(c, proof.code ? 'code' : 'password', caller.user.email);
	const admit = await judge(c, proof);
	atomically(services, () => {
		// Read again: the sign-in or role may have ended while the proof was being checked.
		const current =
			findCaller(services, bearerToken(c)) ?? refuse('', 'signedOut', { status: 401 });
		admit(current);
		work(current);
	});
	await forgive();
}
