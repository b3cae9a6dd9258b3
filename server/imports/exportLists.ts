import { headingsOf } from '@/domain/imports/headings';
import { IMPORT_FIELDS, type ImportField, type ImportKind } from '@/domain/imports/schemas';
import {
	KIND_WORDS,
	LANGUAGE_WORDS,
	YES_NO_WORDS,
	ZERO_REASON_WORDS,
} from '@/domain/imports/words';
import type { Scope } from '@/server/records/scope';
import { csvNumber, writeCsv } from '@/server/spreadsheets/csv';
import { formatIn } from '@/templates/format';

import { CUSTOMER_LIST, ITEM_LIST } from './lists';

type Cells = Partial<Record<ImportField, string | number | null>>;

/** Other programs split these up; our records have them in one. */
const IMPORT_ONLY: ImportField[] = [
	'company',
	'firstName',
	'lastName',
	'houseNumber',
	'grossPrice',
];

/** The headings and words are those that the import reads. */
function toCsv(kind: ImportKind, rows: Cells[]): Buffer {
	const fields = IMPORT_FIELDS[kind].filter((field) => !IMPORT_ONLY.includes(field));
	return writeCsv([
		fields.map((field) => headingsOf(kind, field)[0]),
		...rows.map((cells) => fields.map((field) => cells[field])),
	]);
}

export const customersCsv = (scope: Scope): Buffer =>
	toCsv(
		'customers',
		CUSTOMER_LIST.all(scope).map((customer) => ({
			...customer,
			...customer.address,
			kind: KIND_WORDS.write(customer.kind),
			language: LANGUAGE_WORDS.write(customer.language),
			reverseChargeUntil:
				customer.reverseChargeUntil && formatIn('de').day(customer.reverseChargeUntil),
			archived: YES_NO_WORDS.write(`${customer.archived}`),
		})),
	);

export const itemsCsv = (scope: Scope): Buffer =>
	toCsv(
		'items',
		ITEM_LIST.all(scope).map((item) => ({
			...item,
			// With three decimals, "1,255" could be read as a thousand.
			netPrice: csvNumber(item.netPrice.replace(/\.\d{3}$/, '$&0')),
			zeroReason: item.zeroReason && ZERO_REASON_WORDS.write(item.zeroReason),
			labourPercent: item.labourPercent && csvNumber(item.labourPercent),
		})),
	);
