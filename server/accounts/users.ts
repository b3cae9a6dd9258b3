import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { members, users } from '@/db/tables/accounts';
import { businesses } from '@/db/tables/business';
import type { Role } from '@/domain/accounts/schemas';
import { insertRecord } from '@/server/records/records';
import { businessScope } from '@/server/records/scope';
import type { Services } from '@/server/services';

import { timeNow } from './expiry';

export type User = typeof users.$inferSelect;

export const findUser = ({ db }: Services, email: string): User | undefined =>
	db.select().from(users).where(eq(users.email, email)).get();

export const memberOf = ({ db }: Services, user: User) =>
	db.select().from(members).where(eq(members.userId, user.id)).get();

/** The first owner can always sign up, but not on a server that still holds a closed business. */
export const isSignupOpen = ({ db, config }: Services): boolean =>
	config.isSignupOpen ||
	[users, businesses].every((table) => !db.select({ id: table.id }).from(table).limit(1).get());

export const createUser = (
	services: Services,
	values: Omit<typeof users.$inferInsert, 'id' | 'createdAt'>,
): User =>
	services.db
		.insert(users)
		.values({ ...values, id: randomUUID(), createdAt: timeNow(services) })
		.returning()
		.get();

export const addMember = (services: Services, user: User, businessId: string, role: Role) =>
	insertRecord(businessScope(services, businessId), members, {
		userId: user.id,
		name: user.name ?? user.email,
		email: user.email,
		role,
		active: true,
	});
