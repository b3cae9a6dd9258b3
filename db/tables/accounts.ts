import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { boolean, recordColumns } from '@/db/columns';
import type { Role } from '@/domain/accounts/schemas';

export const users = sqliteTable('users', {
	id: text().primaryKey(),
	email: text().notNull().unique(),
	name: text(),
	passwordHash: text(),
	/** When the address was first proved by a one-time code. */
	verifiedAt: text(),
	createdAt: text().notNull(),
});

export const sessions = sqliteTable(
	'sessions',
	{
		tokenHash: text().primaryKey(),
		userId: text()
			.notNull()
			.references(() => users.id, { onDelete: 'cascade' }),
		expiresAt: text().notNull(),
	},
	(table) => [index('sessions_user').on(table.userId)],
);

export const loginCodes = sqliteTable('login_codes', {
	email: text().primaryKey(),
	codeHash: text().notNull(),
	expiresAt: text().notNull(),
});

export const members = sqliteTable(
	'members',
	{
		...recordColumns(),
		/** Null once the account is deleted; the member stays for the records that name it. */
		userId: text()
			.unique()
			.references(() => users.id, { onDelete: 'set null' }),
		name: text().notNull(),
		email: text().notNull(),
		role: text().$type<Role>().notNull(),
		hourlyRate: integer(),
		personnelNo: integer(),
		wageType: integer(),
		isSalaried: boolean().notNull().default(false),
		active: boolean().notNull(),
	},
	(table) => [index('members_business').on(table.businessId)],
);

export const invitations = sqliteTable(
	'invitations',
	{
		...recordColumns(),
		email: text().notNull(),
		role: text().$type<Role>().notNull(),
		tokenHash: text().notNull().unique(),
		expiresAt: text().notNull(),
	},
	(table) => [index('invitations_email').on(table.email)],
);
