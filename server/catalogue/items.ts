import { items } from '@/db/tables/catalogue';
import type { ItemFields } from '@/domain/catalogue/schemas';
import { insertRecord, updateRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';
import { searchText } from '@/server/records/search';

export type Item = typeof items.$inferSelect;

export const searchOf = ({ name, description }: ItemFields) =>
	searchText(name, description).slice(0, 400);

export const addItem = (scope: Scope, fields: ItemFields, id?: string): Item =>
	insertRecord(scope, items, { ...fields, search: searchOf(fields) }, id);

export const changeItem = (scope: Scope, item: Item, fields: Partial<ItemFields>): Item =>
	updateRecord(scope, items, item, { ...fields, search: searchOf({ ...item, ...fields }) });

export const itemView = ({ search, ...item }: Item) => item;

export type ItemView = ReturnType<typeof itemView>;
