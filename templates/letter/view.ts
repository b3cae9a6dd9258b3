import type { Letter } from '@/domain/sales/letter';
import { asksForPayment, isEInvoice } from '@/domain/sales/letterFacts';
import { accentOf } from '@/templates/accent';

import { footerOf, infoOf, recipientOf, referencesOf } from './head';
import { bankDetailsOf, paymentTermsOf } from './payment';
import { columnsOf, rowsOf } from './rows';
import {
	consumerNotesOf,
	kindNoteOf,
	labourNoteOf,
	optionsNoteOf,
	paragraphsOf,
	taxNotesOf,
	withdrawalOf,
} from './statements';
import { totalsOf } from './totals';
import { letterTitle, present, wordingOf } from './wording';

/** All that `letter.typ` prints, as finished text. */
export function viewOf(letter: Letter) {
	const { words, format } = wordingOf(letter);
	const { seller, buyer, content } = letter;
	const isXmlView = isEInvoice(letter) && content.format === 'xrechnung';
	return {
		language: buyer.language,
		date: content.issueDate,
		accent: accentOf(seller),
		draft: letter.number ? null : words.draft,
		labels: { page: words.page, terms: words.terms, scan: words.payment.scan },
		sender: [seller.name, ...format.addressLines(seller.address, seller.address.country)],
		recipient: recipientOf(letter),
		info: infoOf(letter),
		title: letterTitle(letter),
		subject: content.title ?? null,
		references: referencesOf(letter),
		intro: paragraphsOf(content.intro),
		columns: columnsOf(letter),
		rows: rowsOf(letter),
		totals: totalsOf(letter),
		taxNotes: taxNotesOf(letter),
		statements: present(optionsNoteOf(letter), kindNoteOf(letter), labourNoteOf(letter)),
		payment: paymentTermsOf(letter),
		bank: asksForPayment(letter) ? bankDetailsOf(letter) : null,
		closing: [...paragraphsOf(content.notes), ...paragraphsOf(content.closing)],
		smallPrint: present(...consumerNotesOf(letter), isXmlView && words.xmlView),
		terms: paragraphsOf(content.terms),
		withdrawal: withdrawalOf(letter),
		footer: footerOf(letter),
	};
}
