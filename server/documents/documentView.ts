import { explain } from '@/domain/assistant/explain';
import { type Cents, toDecimal } from '@/domain/money';
import { findingText } from '@/locales/describeFinding';
import { factsOf, translationsOf } from '@/server/assistant/explanations';
import { getBusiness } from '@/server/business/business';
import { findDuplicate } from '@/server/expenses/duplicates';
import { paymentsOf } from '@/server/expenses/expenseJournal';
import { i18nFor } from '@/server/i18n';
import type { Scope } from '@/server/records/scope';

import { type Document, readingOf } from './documents';
import { proposalOf } from './proposal';

const decimalOrNull = (cents: Cents | null) => (cents === null ? null : toDecimal(cents));

/** A document in a list. */
export function documentView(document: Document) {
	const { id, version, createdAt, status, failure, fileKey, fileName, supplier } = document;
	const { supplierId, number, docDate, currency, deadlines, booking, gross, openTotal } = document;
	return {
		...{ id, version, createdAt, status, failure, fileKey, fileName, supplier },
		...{ supplierId, number, docDate, currency, deadlines },
		kind: document.kind ?? 'other',
		category: booking?.category ?? null,
		gross: decimalOrNull(gross),
		vat: decimalOrNull(document.vat),
		paidTotal: toDecimal(booking && gross !== null ? gross - openTotal : 0),
		openTotal: toDecimal(openTotal),
		isRetained: document.serial !== null,
	};
}

export type DocumentView = ReturnType<typeof documentView>;

/** The summary is in the business's language; `/explanation` gives it in any. */
function readingView(scope: Scope, document: Document) {
	const reading = readingOf(scope, document);
	const { locale } = getBusiness(scope).profile;
	const done = translationsOf(scope, document).filter(({ status }) => status === 'done');
	return {
		summary: reading && explain(factsOf(document, reading), locale).summary,
		translations: Object.fromEntries(done.map(({ language, text }) => [language, text])),
		failureMessage: document.failure && findingText(i18nFor(locale), { code: document.failure }),
		proposal: reading && proposalOf(scope, document, reading),
		/** The content of an e-invoice's XML, which is binding where a PDF page differs. */
		invoice: reading?.invoice ?? null,
		hasPage: reading?.hasPage ?? true,
	};
}

export function documentDetail(scope: Scope, document: Document) {
	const duplicate = findDuplicate(scope, document);
	return {
		...documentView(document),
		...readingView(scope, document),
		booking: document.booking,
		payments: paymentsOf(scope, document).map(({ id, date, amount, via, ...payment }) => ({
			...{ id, date, via, amount: toDecimal(amount) },
			isWithBooking: payment.isWithBooking,
			isMatched: payment.bankTxId !== null,
		})),
		/** A booked expense that looks like the same purchase. It warns, and blocks nothing. */
		duplicateOf: duplicate ? documentView(duplicate) : null,
	};
}

export type DocumentDetail = ReturnType<typeof documentDetail>;
