import { eq, max } from 'drizzle-orm';

import type { documents, movements } from '@/db/tables/documents';
import type { Scope } from '@/server/records/scope';

/** Rows with a serial are never deleted, so the highest tells the next. */
export function nextSerial({ db, businessId }: Scope, table: typeof documents | typeof movements) {
	const last = db.select({ serial: max(table.serial) }).from(table);
	return (last.where(eq(table.businessId, businessId)).get()?.serial ?? 0) + 1;
}
