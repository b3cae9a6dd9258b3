import { and, eq, getTableName, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { members } from '@/db/tables/accounts';
import { documents } from '@/db/tables/documents';
import { files } from '@/db/tables/files';
import { assignments, devices, timeEntries } from '@/db/tables/team';
import type { Role } from '@/domain/accounts/schemas';
import { berlinDay, type Day, type Instant } from '@/domain/days';
import type { Services } from '@/server/services';

/** Who acts, for which business, and when. Every action takes one. */
export interface Scope extends Services {
	businessId: string;
	/** Null when the server acts by itself or for a customer on the quote page. */
	memberId: string | null;
	role: Role;
	now: Instant;
	today: Day;
}

export interface MemberScope extends Scope {
	memberId: string;
}

export function businessScope(services: Services, businessId: string): Scope {
	const moment = services.clock();
	const time = { now: moment.toISOString(), today: berlinDay(moment) };
	return { ...services, ...time, businessId, memberId: null, role: 'owner' };
}

export const scopeFor = (
	services: Services,
	member: { id: string; businessId: string; role: Role },
): MemberScope => ({
	...businessScope(services, member.businessId),
	memberId: member.id,
	role: member.role,
});

export type BusinessTable = SQLiteTable & { businessId: SQLiteColumn };

type Limits = Record<string, (memberId: string) => SQL>;

export const isAssignedTo = (memberId: string): SQL =>
	sql`exists (select 1 from json_each(${assignments.memberIds}) where value = ${memberId})`;

/** What narrows a table for office staff; they see the whole of any other. */
const OFFICE_SEES: Limits = {
	[getTableName(files)]: () => eq(files.isOwnerOnly, false),
	[getTableName(timeEntries)]: (memberId) => eq(timeEntries.memberId, memberId),
};

/** All that a field employee sees; any other table is empty to them. */
const FIELD_SEES: Limits = {
	[getTableName(assignments)]: isAssignedTo,
	[getTableName(devices)]: (memberId) => eq(devices.memberId, memberId),
	[getTableName(documents)]: (memberId) => eq(documents.memberId, memberId),
	[getTableName(files)]: (memberId) => eq(files.memberId, memberId),
	[getTableName(members)]: (memberId) => eq(members.id, memberId),
	[getTableName(timeEntries)]: (memberId) => eq(timeEntries.memberId, memberId),
};

function limitByRole({ role, memberId }: Scope, table: BusinessTable): SQL | undefined {
	if (role === 'owner' || !memberId) return undefined;
	const name = getTableName(table);
	if (role === 'office') return OFFICE_SEES[name]?.(memberId);
	return FIELD_SEES[name]?.(memberId) ?? sql`0`;
}

/** The `where` of every query: the rows of `table` that the caller may see, narrowed by `more`. */
export const visible = (scope: Scope, table: BusinessTable, ...more: (SQL | undefined)[]) =>
	and(eq(table.businessId, scope.businessId), limitByRole(scope, table), ...more);
