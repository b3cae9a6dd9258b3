import * as z from 'zod';

import {
	amount,
	day,
	id,
	optional,
	positiveAmount,
	requiredText,
	singleLine,
	vatRate,
} from '@/domain/fields';
import { says } from '@/domain/findings';
import { vatId } from '@/domain/identifiers';
import { CATEGORIES } from '@/domain/ledger/purchases';

/** The sales tax modes, seen from the buyer's side. */
export const PURCHASE_MODES = [
	'standard',
	'smallBusiness',
	'reverseCharge',
	'euService',
	'nonEuService',
	'euGoods',
] as const;
export type PurchaseMode = (typeof PURCHASE_MODES)[number];

export const PAID_VIA = ['bank', 'cash', 'private'] as const;
export type PaidVia = (typeof PAID_VIA)[number];

const paidVia = z.enum(PAID_VIA).default('bank');

/** What the supplier billed at one rate. A credit note or a returned deposit is negative. */
const rateAmount = z.object({
	vatRate,
	gross: amount.refine((value) => Number(value) !== 0, says('notZero')),
});
export type RateAmount = z.infer<typeof rateAmount>;

export const bookingInput = z.object({
	supplier: requiredText(160),
	docDate: day,
	number: optional(singleLine(60)),
	category: z.enum(CATEGORIES),
	amounts: z.array(rateAmount).min(1).max(20),
	taxMode: z.enum(PURCHASE_MODES).default('standard'),
	supplierId: optional(id),
	vatId: optional(vatId),
	receivedDate: optional(day),
	dueDate: optional(day),
	description: optional(singleLine(200)),
	paid: optional(z.object({ date: day, via: paidVia })),
});
export type BookingInput = z.infer<typeof bookingInput>;
export type Booking = Omit<BookingInput, 'paid'>;

/** The amount is positive also where a supplier refunds a credit note. */
export const expensePaymentInput = z.object({ date: day, amount: positiveAmount, via: paidVia });
export type ExpensePaymentInput = z.infer<typeof expensePaymentInput>;

export const MOVEMENT_KINDS = [
	'privateWithdrawal',
	'privateDeposit',
	'bankToCash',
	'cashToBank',
	'bankFee',
	'vatPayment',
	'vatRefund',
] as const;
export type MovementKind = (typeof MOVEMENT_KINDS)[number];

export const movementInput = z.object({
	kind: z.enum(MOVEMENT_KINDS),
	date: day,
	amount: positiveAmount,
	via: z.enum(['bank', 'cash']).default('bank'),
	description: optional(singleLine(200)),
});
export type MovementInput = z.infer<typeof movementInput>;

export const supplierInput = z.object({ name: requiredText(160), vatId: optional(vatId) });

/** What tells a document from one that is booked already. */
export const duplicateQuery = z.object({
	documentId: id.optional(),
	supplier: singleLine(160),
	number: singleLine(60).optional(),
	docDate: day,
	gross: amount,
});
export type DuplicateQuery = z.infer<typeof duplicateQuery>;
