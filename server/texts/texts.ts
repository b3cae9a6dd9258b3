import { and, eq, ne } from 'drizzle-orm';

import { customers } from '@/db/tables/customers';
import { texts } from '@/db/tables/sales';
import type { ContentInput, DocType } from '@/domain/sales/content';
import { findRecord } from '@/server/records/records';
import { type Scope, visible } from '@/server/records/scope';

type Text = typeof texts.$inferSelect;

/** Fills each text that the input does not mention; null stays empty. */
export function withDefaultTexts(scope: Scope, type: DocType, input: ContentInput): ContentInput {
	if (type === 'credit') return input;
	const customer = input.customerId ? findRecord(scope, customers, input.customerId) : undefined;
	const isDefault = and(eq(texts.defaultFor, type), eq(texts.language, customer?.language ?? 'de'));
	const defaults = scope.db
		.select()
		.from(texts)
		.where(visible(scope, texts, isDefault))
		.all();
	const unset = defaults.filter(({ slot }) => input[slot] === undefined);
	return { ...input, ...Object.fromEntries(unset.map(({ slot, text }) => [slot, text])) };
}

/** Each slot has one default per type and language, so a new one displaces the old. */
export function keepOnlyDefault(scope: Scope, text: Text): Text {
	if (!text.defaultFor) return text;
	const isRival = and(
		ne(texts.id, text.id),
		eq(texts.slot, text.slot),
		eq(texts.defaultFor, text.defaultFor),
		eq(texts.language, text.language),
	);
	scope.db
		.update(texts)
		.set({ defaultFor: null })
		.where(visible(scope, texts, isRival))
		.run();
	return text;
}
