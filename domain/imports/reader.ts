import type { Checked } from '@/domain/findings';

import type { ImportField } from './schemas';
import type { Values } from './table';

/** How the rows of one table become records of a list. */
export interface ListReader<Fields> {
	/** Groups of fields; each needs a column for one of its members. */
	needed: [ImportField, ...ImportField[]][];
	/** A new record or, given the `existing` one, that record with the row's filled cells. */
	read: (values: Values, existing?: Fields) => Checked<Fields>;
	/** Records that share one of these are the same. */
	keysOf: (fields: Fields) => string[];
}

/** Empty cells leave a field as it is. */
export const filled = (fields: object) =>
	Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
