import * as z from 'zod';

import {
	address,
	day,
	email,
	id,
	optional,
	paragraph,
	requiredText,
	singleLine,
	withVersion,
} from '@/domain/fields';
import { says } from '@/domain/findings';
import { bic, iban, vatId } from '@/domain/identifiers';
import { LANGUAGES } from '@/domain/languages';

// prettier-ignore
export const STATES = [
	'DE-BW', 'DE-BY', 'DE-BE', 'DE-BB', 'DE-HB', 'DE-HH', 'DE-HE', 'DE-MV',
	'DE-NI', 'DE-NW', 'DE-RP', 'DE-SL', 'DE-SN', 'DE-ST', 'DE-SH', 'DE-TH',
] as const;

export const VAT_METHODS = ['accrual', 'cash'] as const;
export type VatMethod = (typeof VAT_METHODS)[number];

/** The number is the open-item key at the tax adviser's, so it holds only what Belegfeld 1 takes. */
const numberPrefix = z
	.string()
	.trim()
	.max(20)
	.regex(/^[A-Za-z0-9$&%*+\-/]*$/, says('numberPrefix'));

/** What a business says about itself; its letters print from a copy of this. */
export const businessProfile = z.object({
	name: requiredText(120),
	legalForm: singleLine(60),
	address,
	taxNumber: singleLine(30),
	vatId: optional(vatId),
	iban,
	bic: optional(bic),
	accountHolder: optional(singleLine(70)),
	contactName: optional(singleLine(120)),
	phone: optional(singleLine(40).regex(/\d.*\d.*\d/, says('phone'))),
	email: optional(email),
	website: optional(singleLine(120)),
	/** Seat, register court and number, and directors (§ 35a GmbHG, § 37a HGB). */
	registerCourt: optional(singleLine(80)),
	registerNumber: optional(singleLine(40)),
	directors: optional(singleLine(200)),
	state: optional(z.enum(STATES)),
	logoKey: optional(id),
	accentColor: optional(z.string().regex(/^#[\da-f]{6}$/i, says('color'))),
	locale: z.enum(LANGUAGES),
	numberPrefix,
	quotePrefix: numberPrefix.default('AN'),
	restartNumbersYearly: z.boolean().default(false),
	paymentDays: z.int().min(0).max(365).default(14),
	quoteValidDays: z.int().min(1).max(365).default(30),
	vatPeriod: z.enum(['month', 'quarter']).default('quarter'),
	/** Lowers the small-business limit in the founding year. */
	foundedYear: optional(z.int().min(1800).max(2099)),
	/** Replaces the statutory model text in quotes to consumers. */
	withdrawalNotice: optional(paragraph(10_000)),
});
export type BusinessProfile = z.infer<typeof businessProfile>;

const { shape } = businessProfile;

/** A setting left out keeps its stored value, so the defaults apply only at setup. */
export const businessInput = businessProfile
	.extend({
		quotePrefix: shape.quotePrefix.unwrap().optional(),
		restartNumbersYearly: shape.restartNumbersYearly.unwrap().optional(),
		paymentDays: shape.paymentDays.unwrap().optional(),
		quoteValidDays: shape.quoteValidDays.unwrap().optional(),
		vatPeriod: shape.vatPeriod.unwrap().optional(),
		smallBusiness: z.boolean(),
		vatMethod: z.enum(VAT_METHODS).optional(),
		/** The day from which a changed `smallBusiness` or `vatMethod` applies; today by default. */
		regimeFrom: optional(day),
		nextInvoiceNo: z.int().min(1).max(999_999_999).optional(),
		...withVersion,
	})
	.refine((input) => input.taxNumber || input.vatId, { path: ['taxNumber'], ...says('taxId') });
export type BusinessInput = z.infer<typeof businessInput>;
