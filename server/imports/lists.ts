import { items } from '@/db/tables/catalogue';
import { customers } from '@/db/tables/customers';
import type { ItemFields } from '@/domain/catalogue/schemas';
import type { CustomerFields } from '@/domain/customers/schemas';
import { customerReader } from '@/domain/imports/customers';
import { itemReader } from '@/domain/imports/items';
import type { ListReader } from '@/domain/imports/reader';
import type { ImportInput } from '@/domain/imports/schemas';
import type { Table } from '@/domain/imports/table';
import { changeItem, type Item, searchOf as itemSearch } from '@/server/catalogue/items';
import {
	changeCustomer,
	type Customer,
	searchOf as customerSearch,
} from '@/server/customers/customers';
import { type Scope, visible } from '@/server/records/scope';

import { insertMany } from './insertMany';

/** A list that spreadsheets fill. */
export interface List<Fields, Stored extends Fields> {
	reader: (table: Table, input: ImportInput) => ListReader<Fields>;
	all: (scope: Scope) => Stored[];
	add: (scope: Scope, rows: Fields[]) => void;
	change: (scope: Scope, record: Stored, fields: Fields) => unknown;
}

export const CUSTOMER_LIST: List<CustomerFields, Customer> = {
	reader: customerReader,
	all: (scope) =>
		scope.db
			.select()
			.from(customers)
			.where(visible(scope, customers))
			.orderBy(customers.search)
			.all(),
	add: (scope, rows) =>
		insertMany(
			scope,
			customers,
			rows.map((fields) => ({ ...fields, search: customerSearch(fields) })),
		),
	change: changeCustomer,
};

export const ITEM_LIST: List<ItemFields, Item> = {
	reader: itemReader,
	all: (scope) =>
		scope.db.select().from(items).where(visible(scope, items)).orderBy(items.search).all(),
	add: (scope, rows) =>
		insertMany(
			scope,
			items,
			rows.map((fields) => ({ ...fields, search: itemSearch(fields) })),
		),
	change: changeItem,
};
