import * as z from 'zod';

import {
	address,
	day,
	email,
	optional,
	paragraph,
	requiredText,
	singleLine,
} from '@/domain/fields';
import { leitwegId, vatId } from '@/domain/identifiers';
import { LETTER_LANGUAGES } from '@/domain/languages';

export const CUSTOMER_KINDS = ['b2b', 'b2c', 'public'] as const;
export type CustomerKind = (typeof CUSTOMER_KINDS)[number];

export const customerInput = z.object({
	name: requiredText(160),
	kind: z.enum(CUSTOMER_KINDS),
	address,
	email: optional(email),
	phone: optional(singleLine(40)),
	contactName: optional(singleLine(120)),
	vatId: optional(vatId),
	leitwegId: optional(leitwegId),
	/** Identifies a § 13b customer without a VAT ID in an e-invoice (BT-47). */
	registerNumber: optional(singleLine(40)),
	/** The last day of the customer's § 13b certificate (USt 1 TG). */
	reverseChargeUntil: optional(day),
	language: z.enum(LETTER_LANGUAGES).default('de'),
	paymentDays: optional(z.int().min(0).max(365)),
	notes: optional(paragraph(5000)),
	archived: z.boolean().default(false),
});
export type CustomerFields = z.infer<typeof customerInput>;
