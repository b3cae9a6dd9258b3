import { toDecimal } from '@/domain/money';
import type { InvoiceView } from '@/domain/reading/reading';
import { all, textAt, textsAt } from '@/server/xmlPaths';

import { centsOf, dayOf, lineOf } from './parseInvoice';
import type { Syntax } from './syntaxes';

const LINE_LIMIT = 2000;

function amountAt(node: unknown, path: string): string | null {
	const cents = centsOf(textAt(node, path));
	return cents === null ? null : toDecimal(cents);
}

function addressOf(party: unknown, { party: paths }: Syntax): string {
	const town = `${textAt(party, paths.postcode)} ${textAt(party, paths.city)}`;
	const parts = [textAt(party, paths.street), town, textAt(party, paths.country)];
	return parts.flatMap((part) => lineOf(part) ?? []).join(', ');
}

/** Skonto is also written as a line for machines (BR-DE-18), which a person need not see. */
const termsOf = (root: unknown, syntax: Syntax) =>
	lineOf(textsAt(root, syntax.terms).join(' ').replace(/#\S+#/g, ''), 1000);

export function invoiceView(root: unknown, syntax: Syntax, isCredit: boolean): InvoiceView {
	const [[seller], [buyer]] = [all(root, syntax.seller), all(root, syntax.buyer)];
	const lines = all(root, syntax.lines).slice(0, LINE_LIMIT);
	return {
		isCredit,
		number: lineOf(textAt(root, syntax.number), 60),
		date: dayOf(textAt(root, syntax.date)),
		currency: /^[A-Z]{3}$/.exec(textAt(root, syntax.currency))?.[0] ?? 'EUR',
		seller: lineOf(textAt(seller, ...syntax.party.name)),
		sellerAddress: addressOf(seller, syntax),
		buyer: lineOf(textAt(buyer, ...syntax.party.name)),
		buyerAddress: addressOf(buyer, syntax),
		notes: textsAt(root, syntax.notes)
			.slice(0, 20)
			.flatMap((note) => lineOf(note.replace(/^#[A-Z]{3}#/, ''), 2000) ?? []),
		lines: lines.map((line) => ({
			text: lineOf(textAt(line, syntax.line.text), 500) ?? '',
			qty: /^-?\d{1,12}(\.\d+)?$/.exec(textAt(line, syntax.line.qty))?.[0] ?? null,
			unit: lineOf(textAt(line, `${syntax.line.qty}/@_unitCode`), 10),
			net: amountAt(line, syntax.line.net),
		})),
		net: amountAt(root, syntax.net),
		taxes: all(root, syntax.taxes)
			.slice(0, 20)
			.map((tax) => ({
				rate: Number(textAt(tax, syntax.tax.rate)) || 0,
				vat: amountAt(tax, syntax.tax.vat),
			})),
		gross: amountAt(root, syntax.gross),
		payable: amountAt(root, syntax.payable),
		terms: termsOf(root, syntax),
		iban: lineOf(textAt(root, syntax.iban), 40),
	};
}
