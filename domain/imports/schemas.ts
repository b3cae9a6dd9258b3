import * as z from 'zod';

import { CUSTOMER_KINDS } from '@/domain/customers/schemas';
import { id, vatRate } from '@/domain/fields';

export const IMPORT_KINDS = ['customers', 'items'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** What a column can be read as. */
// prettier-ignore
export const IMPORT_FIELDS = {
	customers: [
		'name', 'company', 'firstName', 'lastName', 'kind', 'street', 'houseNumber', 'postcode', 'city',
		'country', 'email', 'phone', 'contactName', 'vatId', 'leitwegId', 'registerNumber',
		'reverseChargeUntil', 'language', 'paymentDays', 'notes', 'archived',
	],
	items: [
		'name', 'description', 'unit', 'netPrice', 'grossPrice', 'vatRate', 'zeroReason', 'labourPercent',
	],
} as const;
export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number];

export const MAX_COLUMNS = 200;

/** What becomes of a row that the list, or an earlier row, already has. */
export const DUPLICATE_RULES = ['skip', 'update', 'add'] as const;

export const importInput = z.object({
	kind: z.enum(IMPORT_KINDS),
	fileKey: id,
	/** One field or null per column; matched by the headings when left out. */
	columns: z
		.array(z.enum([...IMPORT_FIELDS.customers, ...IMPORT_FIELDS.items]).nullable())
		.max(MAX_COLUMNS)
		.optional(),
	hasHeader: z.boolean().optional(),
	duplicates: z.enum(DUPLICATE_RULES).default('skip'),
	/** Settles numbers such as "1.250" where their column does not. */
	decimalMark: z.enum([',', '.']).optional(),
	/** For rows that do not tell. */
	customerKind: z.enum(CUSTOMER_KINDS).default('b2c'),
	vatRate: vatRate.default(19),
});
export type ImportInput = z.infer<typeof importInput>;
