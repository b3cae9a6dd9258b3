import { and, eq, gt, lte, ne, sql } from 'drizzle-orm';

import { preparedOnce } from '@/db/connection';
import { members, sessions, users } from '@/db/tables/accounts';
import type { Services } from '@/server/services';

import { MINUTES_A_DAY, minutesFromNow, timeNow } from './expiry';
import { hashToken, newToken } from './secrets';

/** A sign-in ends after this long without use. */
const IDLE_MINUTES = 30 * MINUTES_A_DAY;

export interface Caller {
	user: typeof users.$inferSelect;
	member: typeof members.$inferSelect | null;
}

export function startSession(services: Services, userId: string): string {
	const { db } = services;
	const token = newToken();
	const expiresAt = minutesFromNow(services, IDLE_MINUTES);
	db.delete(sessions)
		.where(and(eq(sessions.userId, userId), lte(sessions.expiresAt, timeNow(services))))
		.run();
	db.insert(sessions)
		.values({ tokenHash: hashToken(token), userId, expiresAt })
		.run();
	return token;
}

const callerQuery = preparedOnce((db) =>
	db
		.select({ user: users, member: members, expiresAt: sessions.expiresAt })
		.from(sessions)
		.innerJoin(users, eq(users.id, sessions.userId))
		.leftJoin(members, eq(members.userId, users.id))
		.where(
			and(
				eq(sessions.tokenHash, sql.placeholder('tokenHash')),
				gt(sessions.expiresAt, sql.placeholder('now')),
			),
		)
		.prepare(),
);

export function findCaller(services: Services, token: string): Caller | undefined {
	const tokenHash = hashToken(token);
	const found = callerQuery(services.db).get({ tokenHash, now: timeNow(services) });
	// Renewed once a day at most, so that reading does not write.
	if (found && found.expiresAt < minutesFromNow(services, IDLE_MINUTES - MINUTES_A_DAY)) {
		const expiresAt = minutesFromNow(services, IDLE_MINUTES);
		services.db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash)).run();
	}
	return found;
}

export function endSession({ db }: Services, token: string): void {
	db.delete(sessions)
		.where(eq(sessions.tokenHash, hashToken(token)))
		.run();
}

export function endAllSessions({ db }: Services, userId: string, exceptToken = ''): void {
	db.delete(sessions)
		.where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, hashToken(exceptToken))))
		.run();
}
