import { addDays, type Day } from '@/domain/days';
import { type Cents, negate, sum } from '@/domain/money';
import { distinctDeadlines, findDeadlines, sentencesOf } from '@/domain/reading/findDeadlines';
import { findVatId } from '@/domain/reading/findSender';
import { selfAssessedMode } from '@/domain/reading/letterKinds';
import type { Deadline, RateShare, Reading, ReadingContext } from '@/domain/reading/reading';
import { Unreadable } from '@/server/reading/reader';
import { all, textAt, textOf, textsAt } from '@/server/xmlPaths';

import { invoiceView } from './invoiceView';
import { centsOf, dayOf, parseInvoice } from './parseInvoice';
import type { Syntax } from './syntaxes';

/** UNTDID 1001 codes whose positive amounts are credited. 380 and 384 carry their own sign. */
const CREDIT_TYPES = ['381', '81', '83', '261', '262', '296', '308', '396', '532'];

/** The VAT total may be there a second time, in the currency of the seller's books. */
function vatOf(root: unknown, syntax: Syntax, currency: string): Cents | null {
	const own = all(root, syntax.vat).find((one) =>
		[currency, ''].includes(textAt(one, '@_currencyID')),
	);
	return centsOf(String(textOf(own)));
}

function moneyOf(root: unknown, syntax: Syntax, currency: string, isCredit: boolean) {
	const signed = (cents: Cents) => (isCredit ? negate(cents) : cents);
	const gross = centsOf(textAt(root, syntax.gross));
	if (gross === null) throw new Unreadable('fileDamaged');
	const shares = all(root, syntax.taxes).map((tax): RateShare => {
		const vat = centsOf(textAt(tax, syntax.tax.vat)) ?? 0;
		const basis = centsOf(textAt(tax, syntax.tax.basis)) ?? 0;
		const vatRate = Number(textAt(tax, syntax.tax.rate)) || 0;
		return { vatRate, gross: signed(basis + vat), vat: signed(vat) };
	});
	const isWhole = sum(shares.map((share) => share.gross)) === signed(gross);
	const total = vatOf(root, syntax, currency);
	const payable = centsOf(textAt(root, syntax.payable)) ?? gross;
	const vatOfShares = isWhole ? sum(shares.map(({ vat }) => vat)) : null;
	return {
		gross: signed(gross),
		vat: total === null ? vatOfShares : signed(total),
		shares: isWhole ? shares.slice(0, 20) : [],
		payable: payable === gross ? null : signed(payable),
	};
}

function deadlinesOf(root: unknown, syntax: Syntax, docDate: Day | null, context: ReadingContext) {
	const terms = textsAt(root, syntax.terms).join('\n').slice(0, 2000);
	const sentences = sentencesOf(terms.replace(/#\S+#/g, ''));
	const written = findDeadlines(sentences, { docDate, letterType: 'invoice' }, context);
	const due = dayOf(textAt(root, ...syntax.dueDate));
	const stated: Deadline[] = due
		? [{ date: due, text: `Fälligkeitsdatum (BT-9): ${due}`, purpose: 'pay', isEstimate: false }]
		: [];
	const discounts = Array.from(terms.matchAll(/#SKONTO#TAGE=(\d{1,3})#\S*/g)).flatMap(
		([text, days]): Deadline[] =>
			docDate
				? [{ date: addDays(docDate, Number(days)), text, purpose: 'discount', isEstimate: true }]
				: [],
	);
	const certain = written.filter(
		({ isEstimate, purpose }) => !(due && isEstimate && purpose === 'pay'),
	);
	return distinctDeadlines([...certain, ...stated, ...discounts]);
}

function taxModeOf(root: unknown, syntax: Syntax, seller: unknown): Reading['taxMode'] {
	const categories = textsAt(root, `${syntax.taxes}/${syntax.tax.category}`);
	if (new Set(categories).size !== 1) return null;
	if (categories[0] === 'K') return 'euGoods';
	return categories[0] === 'AE' ? selfAssessedMode(textAt(seller, syntax.party.country)) : null;
}

/** Reads UBL, CII and ZUGFeRD 1, also where an invoice would fail today's rules. */
export function readEInvoice(bytes: Buffer, context: ReadingContext): Reading {
	const { root, syntax, isCreditNote } = parseInvoice(bytes);
	const [seller] = all(root, syntax.seller);
	const isCredit = isCreditNote || CREDIT_TYPES.includes(textAt(root, syntax.typeCode));
	const invoice = invoiceView(root, syntax, isCredit);
	const { seller: supplier, date: docDate, number, currency } = invoice;
	const money = moneyOf(root, syntax, currency, isCredit);
	const owed = money.payable ?? money.gross;
	const texts = [
		supplier,
		...invoice.notes,
		...invoice.lines.map(({ text }) => text),
		invoice.terms,
	];
	return {
		...{ ...money, supplier, docDate, number, currency, invoice },
		hasPage: false,
		source: 'eInvoice',
		kind: 'incoming_invoice',
		letterType: money.gross < 0 ? 'creditNote' : 'invoice',
		vatId: findVatId(textsAt(seller, syntax.party.taxIds).join('\n'), context),
		taxMode: taxModeOf(root, syntax, seller),
		paidVia: null,
		tillId: null,
		demands: owed === 0 ? [] : [owed < 0 ? 'refund' : 'pay'],
		deadlines: owed > 0 ? deadlinesOf(root, syntax, docDate, context) : [],
		text: texts.filter(Boolean).join('\n'),
	};
}
