import { eq, isNull, type SQL } from 'drizzle-orm';

import { atomically } from '@/db/connection';
import { customers } from '@/db/tables/customers';
import { salesDocs } from '@/db/tables/sales';
import type { CustomerFields } from '@/domain/customers/schemas';
import { refuse } from '@/server/http/refusal';
import { deleteRecord, insertRecord, updateRecord } from '@/server/records/records';
import { type Scope, visible } from '@/server/records/scope';
import { searchText } from '@/server/records/search';

export type Customer = typeof customers.$inferSelect;

export const searchOf = ({ name, contactName, address, email }: CustomerFields) =>
	searchText(name, contactName, address.street, address.postcode, address.city, email);

export const addCustomer = (scope: Scope, fields: CustomerFields, id?: string): Customer =>
	insertRecord(scope, customers, { ...fields, search: searchOf(fields) }, id);

const docsOf = (scope: Scope, customerId: string, ...more: SQL[]) =>
	scope.db
		.select()
		.from(salesDocs)
		.where(visible(scope, salesDocs, eq(salesDocs.customerId, customerId), ...more));

/** Drafts are listed under the new name; what has been issued keeps the old one. */
export function changeCustomer(scope: Scope, customer: Customer, fields: Partial<CustomerFields>) {
	return atomically(scope, () => {
		const search = searchOf({ ...customer, ...fields });
		const changed = updateRecord(scope, customers, customer, { ...fields, search });
		for (const { id, title } of docsOf(scope, customer.id, isNull(salesDocs.number)).all()) {
			const listed = { customerName: changed.name, search: searchText(changed.name, title) };
			scope.db.update(salesDocs).set(listed).where(eq(salesDocs.id, id)).run();
		}
		return changed;
	});
}

export function deleteCustomer(scope: Scope, id: string): void {
	if (docsOf(scope, id).limit(1).get()) refuse('id', 'customerInUse', { status: 409 });
	deleteRecord(scope, customers, id);
}

export const customerView = ({ search, ...customer }: Customer) => customer;

export type CustomerView = ReturnType<typeof customerView>;
