import * as z from 'zod';

import {
	optional,
	paragraph,
	percent,
	requiredText,
	singleLine,
	unitPrice,
	vatRate,
} from '@/domain/fields';
import { ZERO_REASONS } from '@/domain/sales/taxCases';

export const itemInput = z.object({
	name: requiredText(500),
	description: optional(paragraph(20_000)),
	unit: singleLine(20).default(''),
	netPrice: unitPrice,
	vatRate,
	zeroReason: optional(z.enum(ZERO_REASONS)),
	labourPercent: optional(percent),
});
export type ItemFields = z.infer<typeof itemInput>;
