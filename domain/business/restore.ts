import * as z from 'zod';

import { day, optional, singleLine } from '@/domain/fields';

export const restoreInput = z.object({
	/** Null where no invoice has ever been issued. */
	lastInvoiceNumber: optional(singleLine(60)),
	/** The end of a DATEV export that was made after the backup. */
	exportedUntil: optional(day),
});

export type RestoreInput = z.infer<typeof restoreInput>;

/** Reads the end of `prefix + year + "-" + serial`, whatever the prefix is. */
export function parseInvoiceNumber(text: string) {
	const [, year, serial] = /(20\d\d)\s*-\s*(\d{1,9})$/.exec(text) ?? [];
	return year && serial ? { year: Number(year), serial: Number(serial) } : null;
}
