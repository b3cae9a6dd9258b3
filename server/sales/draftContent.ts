import { randomUUID } from 'node:crypto';

import { inArray } from 'drizzle-orm';

import { items } from '@/db/tables/catalogue';
import { customers } from '@/db/tables/customers';
import { regimeOn } from '@/domain/business/regimes';
import { type Content, type ContentInput, isItem, type Line } from '@/domain/sales/content';
import { withLineIds } from '@/domain/sales/derive';
import { DEFAULT_FORMATS, proposeTaxMode, taxDayOf } from '@/domain/sales/proposals';
import { getBusiness } from '@/server/business/business';
import { getRecord } from '@/server/records/records';
import { type Scope, visible } from '@/server/records/scope';

import { contentOf, getDoc } from './docs';
import type { DraftPlace } from './draftLetter';

/** A line is a copy, so it only loses the link to an item that is gone or is not the caller's. */
function withKnownItems(scope: Scope, lines: Line[]): Line[] {
	const ids = lines.filter(isItem).flatMap(({ itemId }) => itemId ?? []);
	if (ids.length === 0) return lines;
	const rows = scope.db
		.select({ id: items.id })
		.from(items)
		.where(visible(scope, items, inArray(items.id, ids)))
		.all();
	const known = new Set(rows.map(({ id }) => id));
	return lines.map((line) =>
		isItem(line) && line.itemId && !known.has(line.itemId) ? { ...line, itemId: null } : line,
	);
}

/** Settles what the input leaves open, and gives the customer that it names. */
export function completeContent(scope: Scope, draft: DraftPlace, input: ContentInput) {
	const invoice =
		draft.type === 'credit'
			? contentOf(scope, getDoc(scope, draft.sourceId ?? '', 'invoice', 'sourceId'))
			: null;
	const customerId = invoice ? invoice.customerId : input.customerId;
	const customer = customerId ? getRecord(scope, customers, customerId, 'customerId') : null;
	const taxDay = taxDayOf(input, scope.today);
	const { smallBusiness } = regimeOn(getBusiness(scope).regimes, taxDay);
	const wanted = input.taxMode ?? proposeTaxMode(customer, smallBusiness, taxDay);
	const content: Content = {
		...input,
		customerId,
		format: input.format ?? invoice?.format ?? DEFAULT_FORMATS[customer?.kind ?? 'b2c'],
		// A credit note is taxed as its invoice was, whatever has changed since.
		taxMode:
			invoice?.taxMode ?? (smallBusiness && wanted === 'standard' ? 'smallBusiness' : wanted),
		priceMode: invoice?.priceMode ?? input.priceMode,
		...(invoice && { skonto: null, retention: null }),
		lines: withKnownItems(scope, withLineIds(input.lines, randomUUID)),
	};
	return { content, customer };
}
