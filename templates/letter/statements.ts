import { isItem } from '@/domain/sales/content';
import type { Letter } from '@/domain/sales/letter';
import {
	asksForPayment,
	hasWithdrawalNotice,
	isCreditNote,
	isInvoice,
} from '@/domain/sales/letterFacts';
import { defaultWithdrawalNotice, withdrawalContact } from '@/domain/sales/withdrawalNotice';

import { present, wordingOf } from './wording';

/** Why no VAT is charged (§ 14 (4) no. 8, § 14a UStG). */
export function taxNotesOf(letter: Letter): string[] {
	const { taxNotes } = wordingOf(letter).words;
	const { taxMode } = letter.content;
	const cases = letter.figures.total.rates.map(({ taxCase }) => taxCase);
	const all = new Set(taxMode === 'standard' ? cases : [taxMode]);
	return present(...[...all].map((taxCase) => taxNotes[taxCase]));
}

/** What kind of promise or demand the document is. */
export function kindNoteOf(letter: Letter): string | null {
	const { words, format } = wordingOf(letter);
	const { isEstimate, validUntil } = letter.content;
	if (letter.kind === 'downPayment') return words.downPayment;
	if (letter.kind === 'confirmation') {
		return present(words.confirmed, isEstimate && words.estimate).join(' ');
	}
	if (letter.kind !== 'quote') return null;
	if (isEstimate) return words.estimate;
	return validUntil ? words.binding(format.day(validUntil)) : null;
}

export function labourNoteOf(letter: Letter): string | null {
	const { words, format } = wordingOf(letter);
	const { labour } = letter.figures;
	if (!labour) return null;
	const { money } = format;
	if (isCreditNote(letter)) return words.labourCredited(money(labour.gross));
	return labour.vat === 0
		? words.labourWithoutVat(money(labour.gross))
		: words.labour(money(labour.net), money(labour.vat), money(labour.gross));
}

/** What the law wants a private customer to be told. */
export function consumerNotesOf(letter: Letter): string[] {
	const { words } = wordingOf(letter);
	if (letter.buyer.kind !== 'b2c') return [];
	return present(
		isInvoice(letter) && letter.content.isPropertyWork && words.keepTwoYears,
		asksForPayment(letter) && words.consumerDefault,
	);
}

export const optionsNoteOf = (letter: Letter): string | false =>
	letter.content.lines.some((line) => isItem(line) && line.optional) &&
	wordingOf(letter).words.notCounted;

export const paragraphsOf = (text: string | null | undefined): string[] =>
	present(...(text ?? '').split(/\n\s*\n/));

/** The notice and model form that a consumer's quote carries. */
export function withdrawalOf(letter: Letter) {
	if (!hasWithdrawalNotice(letter)) return null;
	const { seller, buyer } = letter;
	const { to, ...words } = wordingOf(letter).words.withdrawal;
	const notice = seller.withdrawalNotice || defaultWithdrawalNotice(seller, buyer.language);
	return {
		...words,
		to: to(withdrawalContact(seller)),
		paragraphs: paragraphsOf(notice).map((text) => ({
			text,
			isHeading: /^.{1,40}$/.test(text) && !/[.,:!?]$/.test(text),
		})),
	};
}
