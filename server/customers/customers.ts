import { customers } from '@/db/tables/customers';
import type { CustomerFields } from '@/domain/customers/schemas';
import { insertRecord, updateRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';
import { searchText } from '@/server/records/search';

export type Customer = typeof customers.$inferSelect;

const searchOf = ({ name, contactName, address, email }: CustomerFields) =>
	searchText(name, contactName, address.street, address.postcode, address.city, email);

export const addCustomer = (scope: Scope, fields: CustomerFields, id?: string): Customer =>
	insertRecord(scope, customers, { ...fields, search: searchOf(fields) }, id);

export const changeCustomer = (scope: Scope, customer: Customer, fields: Partial<CustomerFields>) =>
	updateRecord(scope, customers, customer, {
		...fields,
		search: searchOf({ ...customer, ...fields }),
	});

export const customerView = ({ search, ...customer }: Customer) => customer;

export type CustomerView = ReturnType<typeof customerView>;
