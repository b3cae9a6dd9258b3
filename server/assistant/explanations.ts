import { and, eq } from 'drizzle-orm';

import { documentTranslations as translations } from '@/db/tables/documents';
import { explain, type Facts } from '@/domain/assistant/explain';
import type { Language } from '@/domain/languages';
import type { Reading } from '@/domain/reading/reading';
import { type Document, readingOf } from '@/server/documents/documents';
import { refuse } from '@/server/http/refusal';
import type { Scope } from '@/server/records/scope';

import { translateText } from './translateText';

/** What a person has corrected or booked wins over what was read. */
export const factsOf = (document: Document, reading: Reading): Facts => ({
	...reading,
	supplier: document.supplier,
	docDate: document.docDate,
	gross: document.gross,
	currency: document.currency,
	payable: document.gross === reading.gross ? reading.payable : null,
});

export const translationsOf = ({ db }: Scope, document: Document) =>
	db.select().from(translations).where(eq(translations.documentId, document.id)).all();

function readOrRefuse(scope: Scope, document: Document): Reading {
	return readingOf(scope, document) ?? refuse('status', 'notRead', { status: 409 });
}

export function explanationOf(scope: Scope, document: Document, language: Language) {
	const stored = translationsOf(scope, document).find((one) => one.language === language);
	return {
		...explain(factsOf(document, readOrRefuse(scope, document)), language),
		hasModel: scope.model.isInstalled(),
		/** What the language model wrote, if it was asked. */
		translation: stored
			? {
					status: stored.status,
					summary: stored.summary,
					text: stored.text,
					isComplete: stored.isComplete,
				}
			: null,
	};
}

export type Explanation = ReturnType<typeof explanationOf>;

/** Asks the model in the background, once a language. */
export function startTranslation(scope: Scope, document: Document, language: Language): void {
	const { db, businessId, model } = scope;
	const { text } = readOrRefuse(scope, document);
	const stored = translationsOf(scope, document).find((one) => one.language === language);
	if (stored && stored.status !== 'failed') return;
	if (!model.isInstalled()) refuse('', 'noModel', { status: 409 });
	const own = and(eq(translations.documentId, document.id), eq(translations.language, language));
	const store = (values: Partial<typeof translations.$inferInsert>) =>
		db.update(translations).set(values).where(own).run();
	if (stored) store({ status: 'working' });
	else
		db.insert(translations)
			.values({ businessId, documentId: document.id, language, status: 'working' })
			.run();
	translateText(model, text, language)
		.then((result) => store({ ...result, status: 'done' }))
		.catch((error) => {
			console.error('The language model failed:', error);
			store({ status: 'failed' });
		})
		.catch(console.error);
}
