import * as z from 'zod';

import { optional, quantity } from '@/domain/fields';
import { withoutEmptySections } from '@/domain/sales/choices';
import { isItem, type Line } from '@/domain/sales/content';

/** One quantity for each line shown; an empty one leaves its line out. */
export const quantities = z.array(optional(quantity));

export const allQuantities = (lines: Line[]) =>
	lines.map((line) => (isItem(line) ? line.qty : null));

/** The lines that have a quantity, as the API takes them, under their section heads and texts. */
export function pickedLines(lines: Line[], typed: z.infer<typeof quantities>) {
	const kept = lines.flatMap((line, index): Line[] => {
		const qty = typed[index];
		if (!isItem(line)) return [line];
		return qty && Number(qty) !== 0 ? [{ ...line, qty }] : [];
	});
	if (!kept.some(isItem)) return [];
	return withoutEmptySections(kept).map((line) => ({
		id: line.id,
		qty: isItem(line) ? line.qty : undefined,
	}));
}
