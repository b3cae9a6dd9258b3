import * as z from 'zod';

import {
	amount,
	day,
	decimal,
	email,
	id,
	listQuery,
	optional,
	paragraph,
	patchOf,
	percent,
	positiveAmount,
	requiredText,
	singleLine,
	withId,
	withVersion,
} from '@/domain/fields';
import { says } from '@/domain/findings';
import { LETTER_LANGUAGES } from '@/domain/languages';

import { contentInput, DOC_TYPES, itemLineInput, MAX_LINES } from './content';
import { STATUSES } from './status';

/** A credit note names its invoice in `sourceId`. */
export const docInput = contentInput.extend({
	...withId,
	type: z.enum(DOC_TYPES),
	sourceId: optional(id),
});
export type DocInput = z.infer<typeof docInput>;

export const docPatch = patchOf(contentInput);

export const docListQuery = listQuery.extend({
	/** `billing` is invoices and credit notes together. */
	type: z.enum([...DOC_TYPES, 'billing']).optional(),
	status: z.enum([...STATUSES, 'open', 'expiringSoon']).optional(),
	customerId: id.optional(),
	from: day.optional(),
	to: day.optional(),
});
export type DocListQuery = z.infer<typeof docListQuery>;

/** `manual` records that the user hands the document over by other means. */
export const sendInput = z.object({
	via: z.enum(['email', 'manual']),
	/** The customer's address by default. */
	to: optional(email),
	message: optional(paragraph(10_000)),
	...withVersion,
});
export type SendInput = z.infer<typeof sendInput>;

export const reminderInput = sendInput.extend({
	via: sendInput.shape.via.default('email'),
	payBy: optional(day),
});
export type ReminderInput = z.infer<typeof reminderInput>;

export const answerInput = z.object({
	chosenLineIds: z.array(z.string().max(64)).max(MAX_LINES).optional(),
	/** Who gave the answer on the customer's side. */
	name: optional(singleLine(120)),
	...withVersion,
});
export type AnswerInput = z.infer<typeof answerInput>;

/** A line of the source by its `id`, with whatever differs from it; or else a whole new line. */
const pickedLines = z
	.array(itemLineInput.extend({ kind: z.enum(['item', 'section', 'text']) }).partial())
	.min(1)
	.max(MAX_LINES);
export type PickedLines = z.infer<typeof pickedLines>;

export const convertInput = z
	.object({
		kind: z.enum(['full', 'part', 'downPayment', 'final']).default('full'),
		percent: percent.refine((value) => Number(value) > 0, says('positive')).optional(),
		net: positiveAmount.optional(),
		lines: pickedLines.optional(),
		allowExcess: z.boolean().optional(),
		/** For a quote made as a small business and billed after that has ended. */
		addVat: z.enum(['onTop', 'included']).optional(),
		...withVersion,
	})
	.refine((input) => input.kind !== 'downPayment' || !input.percent !== !input.net, {
		path: ['percent'],
		...says('percentOrAmount'),
	})
	// Ignoring the share would draft an invoice for the whole order.
	.refine((input) => input.kind === 'downPayment' || !(input.percent ?? input.net), {
		path: ['kind'],
		...says('oneOf'),
		params: { values: 'downPayment' },
	})
	.refine((input) => input.kind !== 'part' || input.lines, {
		path: ['lines'],
		...says('required'),
	});
export type ConvertInput = z.infer<typeof convertInput>;

export const creditInput = z.object({ lines: pickedLines.optional(), ...withVersion });

export const refundInput = z.object({
	date: day,
	amount: positiveAmount,
	via: z.enum(['bank', 'cash']).default('bank'),
	...withId,
	...withVersion,
});
export type RefundInput = z.infer<typeof refundInput>;

/** The amount may be zero where only the rest is settled, as in a write-off. */
export const paymentInput = refundInput
	.extend({ amount, settleRest: optional(z.enum(['skonto', 'writeOff', 'taxWithheld'])) })
	.refine((input) => Number(input.amount) > 0 || (input.settleRest && Number(input.amount) === 0), {
		path: ['amount'],
		...says('positive'),
	});
export type PaymentInput = z.infer<typeof paymentInput>;

export const TEXT_SLOTS = ['intro', 'closing', 'terms'] as const;

export const textInput = z.object({
	slot: z.enum(TEXT_SLOTS),
	name: requiredText(80),
	text: paragraph(10_000).min(1),
	/** New documents of this type, in this language, start with the text. */
	defaultFor: optional(z.enum(['quote', 'invoice'])),
	language: z.enum(LETTER_LANGUAGES).default('de'),
});

/** Applies to each period that starts on or after `from`. */
const priceChange = z.object({
	from: day,
	percent: decimal(2).refine((value) => Math.abs(Number(value)) < 100, says('percent')),
});

/** The quote's prices are those of one whole period. */
export const contractInput = z
	.object({
		quoteId: id,
		interval: z.enum(['month', 'quarter', 'year']),
		startDate: day,
		endDate: optional(day),
		billAt: z.enum(['start', 'end']).default('end'),
		...withId,
	})
	.refine(({ startDate, endDate }) => !endDate || startDate <= endDate, {
		path: ['endDate'],
		...says('beforeStart'),
	});
export type ContractInput = z.infer<typeof contractInput>;

export const contractPatch = z.object({
	endDate: optional(day),
	priceChanges: z.array(priceChange).max(50).optional(),
	...withVersion,
});
export type PriceChange = z.infer<typeof priceChange>;
