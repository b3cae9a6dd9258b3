import * as z from 'zod';

import {
	amount,
	listQuery,
	optional,
	patchOf,
	singleLine,
	withId,
	withVersion,
} from '@/domain/fields';
import { says } from '@/domain/findings';

import type { Kz } from './figures';
import { kindOf, PERIOD_PATTERN, RETURN_KINDS } from './periods';

export const RETURN_STATUSES = ['draft', 'validated', 'submitted', 'rejected'] as const;
export type ReturnStatus = (typeof RETURN_STATUSES)[number];

export const INCOME_TYPES = ['trade', 'freelance'] as const;
export type IncomeType = (typeof INCOME_TYPES)[number];

export const period = z.string().trim().toUpperCase().regex(PERIOD_PATTERN, says('taxPeriod'));

const year = z.string().regex(/^20\d\d$/, says('taxPeriod'));
export const yearQuery = z.object({ year: year.optional() });

export const taxReturnInput = z
	.object({ kind: z.enum(RETURN_KINDS), period, ...withId })
	.refine((input) => kindOf(input.period) === input.kind, {
		path: ['period'],
		...says('taxPeriod'),
	});
export type TaxReturnInput = z.infer<typeof taxReturnInput>;

export const entriesQuery = listQuery.extend({
	figure: z.templateLiteral(['kz', z.int()]) satisfies z.ZodType<Kz>,
});

export const specialPrepayment = amount.refine((value) => Number(value) >= 0, says('positive'));

export const taxSettings = z.object({
	/** Dauerfristverlängerung */
	hasExtension: z.boolean().default(false),
	/** By year; December's return deducts it as Kz 39. */
	specialPrepayments: z.record(year, specialPrepayment).default({}),
	/** "Art des Betriebs" and the kind of income, which a directly filed EÜR must state. */
	activity: optional(singleLine(25)),
	incomeType: optional(z.enum(INCOME_TYPES)),
});
export type TaxSettings = z.infer<typeof taxSettings>;
export const taxSettingsPatch = patchOf(taxSettings);

const transferTicket = z
	.string()
	.max(200)
	.overwrite((value) => value.replace(/\s/g, ''))
	.regex(/^[A-Za-z\d][\w-]{4,63}$/, says('transferTicket'));

export const ticketInput = z.object({ transferTicket });

/** Either the ticket of a return filed in Mein ELSTER, or what sending it from here needs. */
export const submission = z.object({
	transferTicket: optional(transferTicket),
	/** The ticket is for the figures as they were validated, although the journal has changed. */
	isSentAsValidated: z.boolean().optional(),
	certificate: optional(z.base64().max(200_000)),
	pin: z.string().max(200).optional(),
	isNoticeRead: z.boolean().optional(),
	...withVersion,
});
export type Submission = z.infer<typeof submission>;
