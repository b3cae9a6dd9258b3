import { eq } from 'drizzle-orm';

import { suppliers } from '@/db/tables/documents';
import type { Booking } from '@/domain/expenses/schemas';
import { supplierKey } from '@/domain/expenses/supplierKey';
import { getRecord, insertRecord, updateRecord } from '@/server/records/records';
import { type Scope, visible } from '@/server/records/scope';
import { searchText } from '@/server/records/search';

export type Supplier = typeof suppliers.$inferSelect;

export const supplierNamed = (scope: Scope, name: string): Supplier | undefined =>
	scope.db
		.select()
		.from(suppliers)
		.where(visible(scope, suppliers, eq(suppliers.key, supplierKey(name))))
		.get();

export const supplierWithVatId = (scope: Scope, vatId: string): Supplier | undefined =>
	scope.db
		.select()
		.from(suppliers)
		.where(visible(scope, suppliers, eq(suppliers.vatId, vatId)))
		.get();

/** A name that is known already gives the supplier who has it. */
export const addSupplier = (scope: Scope, name: string, vatId?: string | null): Supplier =>
	supplierNamed(scope, name) ??
	insertRecord(scope, suppliers, { name, vatId, key: supplierKey(name), search: searchText(name) });

/** The booking's supplier, who remembers its category for the next receipt. */
export function supplierFor(scope: Scope, booking: Booking): Supplier {
	const supplier = booking.supplierId
		? getRecord(scope, suppliers, booking.supplierId, 'supplierId')
		: addSupplier(scope, booking.supplier);
	const vatId = booking.vatId ?? supplier.vatId;
	return updateRecord(scope, suppliers, supplier, { vatId, lastCategory: booking.category });
}

export const supplierView = ({ id, version, name, vatId, lastCategory }: Supplier) => ({
	id,
	version,
	name,
	vatId,
	lastCategory,
});
