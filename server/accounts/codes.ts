import { randomInt } from 'node:crypto';

import { and, eq, gt } from 'drizzle-orm';
import type * as z from 'zod';

import { atomically } from '@/db/connection';
import { loginCodes, users } from '@/db/tables/accounts';
import type { codeVerifyInput } from '@/domain/accounts/schemas';
import { refuse } from '@/server/http/refusal';
import { i18nFor } from '@/server/i18n';
import { requireMailer, sendMail } from '@/server/mail/mailer';
import type { Services } from '@/server/services';

import { minutesFromNow, timeNow } from './expiry';
import { invitationTo, redeem } from './invitations';
import { hashPassword, isPassword } from './secrets';
import { endAllSessions, findCaller } from './sessions';
import { admit } from './signIn';
import { createUser, findUser, isSignupOpen, memberOf, type User } from './users';

const VALID_MINUTES = 10;

const mayEnter = (services: Services, email: string) =>
	findUser(services, email) ?? invitationTo(services, email) ?? isSignupOpen(services);

/** Answers alike whether or not the address may sign in. */
export async function sendCode(services: Services, email: string, language: string) {
	requireMailer(services);
	const code = String(randomInt(1_000_000)).padStart(6, '0');
	const stored = {
		codeHash: await hashPassword(code),
		expiresAt: minutesFromNow(services, VALID_MINUTES),
	};
	if (!mayEnter(services, email)) return;
	services.db
		.insert(loginCodes)
		.values({ email, ...stored })
		.onConflictDoUpdate({ target: loginCodes.email, set: stored })
		.run();
	const t = i18nFor(language).getFixedT(null, 'checks');
	const text = t('codeMail.text', { code, minutes: VALID_MINUTES });
	await sendMail(services, { to: email, subject: t('codeMail.subject'), text });
}

/**
 * Anyone can sign up under any address, so its first proof ends the password and sign-ins made
 * before, unless the proof comes from one of those sign-ins.
 */
export function markProved(services: Services, user: User, token: string): void {
	if (user.verifiedAt) return;
	const isSamePerson = findCaller(services, token)?.user.id === user.id;
	if (!isSamePerson) endAllSessions(services, user.id);
	services.db
		.update(users)
		.set({ verifiedAt: timeNow(services), passwordHash: isSamePerson ? user.passwordHash : null })
		.where(eq(users.id, user.id))
		.run();
}

/** Gives a function that uses the code up, and says whether it was right and still unused. */
export async function checkCode(services: Services, email: string, code: string) {
	const { db } = services;
	const isCurrent = and(eq(loginCodes.email, email), gt(loginCodes.expiresAt, timeNow(services)));
	const hash = db.select().from(loginCodes).where(isCurrent).get()?.codeHash;
	const isRight = await isPassword(code.replaceAll(' ', ''), hash);
	const isThisCode = eq(loginCodes.codeHash, hash ?? '');
	return () => isRight && db.delete(loginCodes).where(isThisCode).run().changes > 0;
}

export async function logInByCode(
	services: Services,
	{ email, code, inviteToken }: z.infer<typeof codeVerifyInput>,
	currentToken: string,
): Promise<string> {
	const spendCode = await checkCode(services, email, code);
	return atomically(services, () => {
		if (!spendCode()) refuse('code', 'wrongCode', { status: 401 });
		if (!mayEnter(services, email)) refuse('email', 'signupClosed', { status: 403 });
		const user = findUser(services, email) ?? createUser(services, { email });
		markProved(services, user, currentToken);
		const invitation = invitationTo(services, email);
		if (invitation && !inviteToken && !memberOf(services, user)) redeem(services, invitation, user);
		return admit(services, user, inviteToken);
	});
}
