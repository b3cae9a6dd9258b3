import { getTableName } from 'drizzle-orm';

import { atomically, type Db } from '@/db/connection';
import { getBusiness } from '@/server/business/business';
import type { Scope } from '@/server/records/scope';

import { HOLDINGS, rowsOf } from './holdings';

export const runFor = ({ db, businessId }: Scope, statement: string) =>
	db.$client.prepare(statement).run({ business: businessId });

/** SQLite would leave what `work` deletes readable in the file's free pages. */
export function overwriteDeleted({ db }: { db: Db }, work: () => void): void {
	db.$client.pragma('secure_delete = ON');
	try {
		work();
	} finally {
		db.$client.pragma('secure_delete = OFF');
	}
}

export function purge(scope: Scope): void {
	for (const holding of HOLDINGS.filter(({ cascades }) => !cascades)) {
		runFor(scope, `delete from ${getTableName(holding.table)} where ${rowsOf(holding)}`);
	}
}

export function purgeWhenDue(scope: Scope): void {
	const { retainedUntil } = getBusiness(scope);
	if (!retainedUntil || scope.today <= retainedUntil) return;
	overwriteDeleted(scope, () => atomically(scope, () => purge(scope)));
}
