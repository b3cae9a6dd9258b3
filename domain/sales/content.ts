import * as z from 'zod';

import {
	address,
	day,
	id,
	optional,
	paragraph,
	percent,
	positiveAmount,
	quantity,
	singleLine,
	unitPrice,
	vatRate,
} from '@/domain/fields';
import { says } from '@/domain/findings';

import { TAX_MODES, type TaxMode, ZERO_REASONS } from './taxCases';

export const MAX_LINES = 2000;

export const DOC_TYPES = ['quote', 'invoice', 'credit'] as const;
export type DocType = (typeof DOC_TYPES)[number];

export const FORMATS = ['pdf', 'zugferd', 'xrechnung'] as const;
export type Format = (typeof FORMATS)[number];

const lineId = z.string().min(1).max(64);

const lineBase = z.object({
	id: lineId.optional(),
	text: paragraph(20_000),
	description: optional(paragraph(20_000)),
	/** The line of the quote or invoice that this one bills or corrects. */
	sourceLineId: optional(lineId),
});

export const itemLineInput = lineBase.extend({
	kind: z.literal('item').default('item'),
	itemId: optional(id),
	qty: quantity,
	unit: optional(singleLine(20)),
	unitPrice,
	vatRate,
	zeroReason: optional(z.enum(ZERO_REASONS)),
	discountPercent: optional(percent),
	/** Priced but not counted: an option, or an alternative if `alternativeTo` is set. */
	optional: z.boolean().optional(),
	/** The line that this one replaces when the customer chooses it. */
	alternativeTo: optional(lineId),
	/** The share of the price that is labour (§ 35a EStG). */
	labourPercent: optional(percent),
});

/** A `section` heads the lines up to the next one and gets a subtotal; a `text` has no price. */
const proseLineInput = lineBase.extend({ kind: z.enum(['section', 'text']) });

export const lineInput = z.discriminatedUnion('kind', [itemLineInput, proseLineInput]);
export type LineInput = z.infer<typeof lineInput>;

export type ItemLine = z.infer<typeof itemLineInput> & { id: string };
export type Line = ItemLine | (z.infer<typeof proseLineInput> & { id: string });

export const isItem = (line: Line): line is ItemLine => line.kind === 'item';

/** The length is checked first, so that an oversized list is refused without being read. */
export const linesInput = z
	.custom<z.input<typeof lineInput>[]>(
		(lines) => !Array.isArray(lines) || lines.length <= MAX_LINES,
		{
			...says('tooMany'),
			params: { max: MAX_LINES },
		},
	)
	.pipe(z.array(lineInput));

/** With gross prices, `net` is the gross amount taken off. */
const documentDiscount = z
	.object({ percent: percent.optional(), net: positiveAmount.optional() })
	.refine((value) => !value.percent !== !value.net, says('percentOrAmount'));
export type DocumentDiscount = z.infer<typeof documentDiscount>;

/** All that a person types into a quote, invoice or credit note. */
export const contentInput = z.object({
	/** Null only while a draft is being written. */
	customerId: id.nullable(),
	/** A draft without one takes the day on which it is issued. */
	issueDate: optional(day),
	/** The day of the service, or the first day of a period that ends on `serviceEnd`. */
	serviceDate: optional(day),
	serviceEnd: optional(day),
	dueDate: optional(day),
	validUntil: optional(day),
	format: z.enum(FORMATS).optional(),
	buyerReference: optional(singleLine(100)),
	orderNumber: optional(singleLine(60)),
	taxMode: z.enum(TAX_MODES).optional(),
	priceMode: z.enum(['net', 'gross']).default('net'),
	documentDiscount: optional(documentDiscount),
	skonto: optional(z.object({ percent, days: z.int().min(1).max(365) })),
	/** A security that the customer keeps back: open, but not overdue before its release. */
	retention: optional(z.object({ percent, releaseDate: day })),
	title: optional(singleLine(200)),
	intro: optional(paragraph(10_000)),
	closing: optional(paragraph(10_000)),
	terms: optional(paragraph(50_000)),
	notes: optional(paragraph(10_000)),
	siteAddress: optional(address),
	/** A cost estimate (§ 649 BGB) in place of a binding quote. */
	isEstimate: z.boolean().default(false),
	/** Work on a house or land: a private customer must keep the invoice for two years. */
	isPropertyWork: z.boolean().default(false),
	/** Attaches the withdrawal notice to a quote for a consumer. */
	hasWithdrawalNotice: z.boolean().default(true),
	lines: linesInput,
});
export type ContentInput = z.infer<typeof contentInput>;

/** As stored: format and tax mode are settled, and every line has its id. */
export interface Content extends Omit<ContentInput, 'lines'> {
	format: Format;
	taxMode: TaxMode;
	lines: Line[];
}
