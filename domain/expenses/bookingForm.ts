import * as z from 'zod';

import { day, optional } from '@/domain/fields';
import { negate, toCents, toDecimal } from '@/domain/money';

import { bookingInput, type BookingInput, PAID_VIA } from './schemas';

/** A booking as a person types it: a credit note by a switch, since a keypad may have no minus. */
export const bookingForm = bookingInput.omit({ paid: true }).extend({
	isCredit: z.boolean(),
	paidVia: z.enum([...PAID_VIA, 'open']),
	paidDate: optional(day),
});
export type BookingFormValues = z.input<typeof bookingForm>;

export const signedIf = <Row extends { gross: string }>(isCredit: boolean, rows: Row[]): Row[] =>
	isCredit ? rows.map((row) => ({ ...row, gross: toDecimal(negate(toCents(row.gross))) })) : rows;

export function toBookingInput(form: z.output<typeof bookingForm>): BookingInput {
	const { isCredit, paidVia, paidDate, ...booking } = form;
	// Whoever switches the credit note on and types the minus too still means a credit.
	const isTypedNegative = booking.amounts.every(({ gross }) => gross.startsWith('-'));
	return {
		...booking,
		amounts: signedIf(isCredit && !isTypedNegative, booking.amounts),
		paid: paidVia === 'open' ? null : { via: paidVia, date: paidDate ?? booking.docDate },
	};
}
