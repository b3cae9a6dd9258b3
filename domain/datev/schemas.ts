import * as z from 'zod';

import {
	day,
	email,
	listQuery,
	optional,
	paragraph,
	singleLine,
	withId,
	withVersion,
} from '@/domain/fields';
import { says } from '@/domain/findings';

export const CHARTS = ['03', '04'] as const;
export type Chart = (typeof CHARTS)[number];

/** With debtors and creditors, or only the money against revenue and costs. */
export const EXPORT_MODES = ['openItems', 'paymentsOnly'] as const;
export type ExportMode = (typeof EXPORT_MODES)[number];

/** Advisers write their numbers with spaces and leading zeros; DATEV takes neither. */
const numberBetween = (min: number, max: number, code: 'consultantNo' | 'clientNo') =>
	z
		.string()
		.max(20)
		.overwrite((value) => value.replace(/\s/g, '').replace(/^0+(?=\d)/, ''))
		.refine((value) => /^\d+$/.test(value) && +value >= min && +value <= max, says(code));

const reverseChargeCode = z.int().min(1).max(999);

const identity = {
	consultantNo: numberBetween(1001, 9_999_999, 'consultantNo'),
	clientNo: numberBetween(1, 99_999, 'clientNo'),
	chart: z.enum(CHARTS),
};

const options = z.object({
	email: optional(email),
	accountLength: z.int().min(4).max(8),
	/** The month in which the fiscal year begins. */
	fiscalYearStart: z.int().min(1).max(12),
	mode: z.enum(EXPORT_MODES),
	/** Off for an adviser who fetches the bank statement. */
	withPayments: z.boolean(),
	withDocuments: z.boolean(),
	/** Documents go to the inbox of Unternehmen online instead of being filed. */
	documentsToInbox: z.boolean(),
	/** Fills Leistungsdatum and the tax period where they differ from the booking month. */
	withTaxPeriods: z.boolean(),
	locked: z.boolean(),
	/** "Sachverhalt L+L", which keys 94 and 95 need. */
	reverseChargeCodes: z.object({
		buildingWork: reverseChargeCode,
		euService: reverseChargeCode,
		foreignService: reverseChargeCode,
	}),
});

export const ADVISER_DEFAULTS: z.infer<typeof options> = {
	email: null,
	accountLength: 4,
	fiscalYearStart: 1,
	mode: 'openItems',
	withPayments: true,
	withDocuments: true,
	documentsToInbox: false,
	withTaxPeriods: true,
	locked: false,
	reverseChargeCodes: { buildingWork: 4, euService: 7, foreignService: 1 },
};

/** An option left out keeps its stored value. */
export const adviserInput = options.partial().extend({ ...identity, ...withVersion });
export type AdviserInput = z.infer<typeof adviserInput>;

export type AdviserSettings = z.infer<typeof options> & z.infer<z.ZodObject<typeof identity>>;

/** What the first export of a fiscal year fixes for the rest of it. */
export type Books = Pick<AdviserSettings, 'chart' | 'accountLength' | 'mode'>;

const accountNumber = z
	.string()
	.max(20)
	.overwrite((value) => value.replace(/\s/g, ''))
	.regex(/^\d+$/, says('digitsOnly'));

/** A fiscal year is named by the calendar year in which it begins. */
export const fiscalYearQuery = z.object({
	year: z.coerce.number<string | number>().int().min(1999).max(2099),
});

export const accountInput = fiscalYearQuery.extend({
	account: accountNumber,
	label: optional(singleLine(40)),
});
export type AccountInput = z.infer<typeof accountInput>;

export const PERSON_ROLES = ['debtor', 'creditor'] as const;
export type PersonRole = (typeof PERSON_ROLES)[number];

export const partnerQuery = listQuery.extend({ role: z.enum(PERSON_ROLES) });
export const partnerNumberInput = z.object({ role: z.enum(PERSON_ROLES), account: accountNumber });

const range = z.object({ from: optional(day), to: day });
export type ExportRange = z.infer<typeof range>;

const inOrder = <Schema extends z.ZodType<ExportRange>>(schema: Schema) =>
	schema.refine(({ from, to }) => !from || from <= to, { path: ['to'], ...says('beforeStart') });

export const exportRange = inOrder(range);
export const exportInput = inOrder(range.extend(withId));
export const previewQuery = inOrder(
	range.extend({ ...listQuery.shape, account: accountNumber.optional() }),
);

export const exportMailInput = z.object({ email, text: optional(paragraph(2000)) });
