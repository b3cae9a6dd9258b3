import { type Finding, findingIf } from '@/domain/findings';
import type { LetterLanguage } from '@/domain/languages';
import { sum, toCents, toDecimal, toScaled } from '@/domain/money';

import { withoutEmptySections } from './choices';
import { type Content, isItem, type Line, type LineInput } from './content';
import {
	copyOf,
	discountOnPart,
	fixedDiscount,
	invoiceFrom,
	type NewContent,
	toQuantity,
} from './derive';
import { calculate, sharesPerRate } from './figures';
import type { ConvertInput } from './schemas';
import { lineTaxOf } from './taxCases';

/** The order's lines with the quantities that the `billed` invoices leave; used-up ones are gone. */
export function linesLeft(order: Content, billed: Content[]): Line[] {
	const used = new Map<string, bigint>();
	for (const { sourceLineId, qty } of billed.flatMap(({ lines }) => lines.filter(isItem))) {
		if (sourceLineId) used.set(sourceLineId, (used.get(sourceLineId) ?? 0n) + toScaled(qty, 3));
	}
	const left = order.lines.flatMap((line): Line[] => {
		const taken = used.get(line.id);
		if (!isItem(line) || taken === undefined) return [line];
		const ordered = toScaled(line.qty, 3);
		return (ordered - taken) * ordered > 0n ? [{ ...line, qty: toQuantity(ordered - taken) }] : [];
	});
	return withoutEmptySections(left);
}

/** Names each line that bills more than is left of it. */
export function checkQuantities(left: Line[], lines: LineInput[]): Finding[] {
	const rest = new Map(left.filter(isItem).map(({ id, qty }) => [id, toScaled(qty, 3)]));
	return lines.flatMap((line, index) => {
		if (line.kind !== 'item' || !line.sourceLineId) return [];
		const [available, wanted] = [rest.get(line.sourceLineId) ?? 0n, toScaled(line.qty, 3)];
		rest.set(line.sourceLineId, available - wanted);
		const params = { left: toQuantity(available) };
		return findingIf(
			wanted > available && wanted > 0n,
			`lines.${index}.qty`,
			'exceedsQuantity',
			params,
		);
	});
}

/** An invoice for `lines`. The one that bills the rest takes what is left of a fixed discount. */
export function linesInvoice(
	order: Content,
	billed: Content[],
	lines: LineInput[],
	isRest: boolean,
): NewContent {
	const fixed = order.documentDiscount?.net;
	const used = sum(billed.map(({ documentDiscount }) => toCents(documentDiscount?.net ?? '0')));
	const documentDiscount =
		fixed && isRest ? fixedDiscount(toCents(fixed) - used) : discountOnPart(order, lines);
	return { ...invoiceFrom(order, lines), documentDiscount };
}

export const restOf = (left: Line[]): LineInput[] => left.map(copyOf);

const DOWN_PAYMENT_TEXT: Record<LetterLanguage, (quote: string, percent?: string) => string> = {
	de: (quote, percent) =>
		`Abschlag ${percent ? `von ${percent.replace('.', ',')} % ` : ''}auf Angebot ${quote}`,
	en: (quote, percent) => `Down payment ${percent ? `of ${percent} % ` : ''}on quote ${quote}`,
};

/** One line per tax case of the order, so that each rate bears its own share. */
export function downPaymentInvoice(
	order: Content,
	{ percent, net }: Pick<ConvertInput, 'percent' | 'net'>,
	quote: { number: string; language: LetterLanguage },
): NewContent {
	const priceMode = percent ? order.priceMode : 'net';
	const { rates } = calculate(order).total;
	const shares = sharesPerRate(
		rates.map((rate) => rate[priceMode]),
		{ percent, net },
	);
	const lines = rates.map(({ taxCase }, index) => ({
		kind: 'item' as const,
		text: DOWN_PAYMENT_TEXT[quote.language](quote.number, percent),
		qty: '1',
		unitPrice: toDecimal(shares[index] ?? 0),
		...lineTaxOf(taxCase),
	}));
	// The discount is already in the shares, and a security is kept from the final invoice.
	return { ...invoiceFrom(order, lines), priceMode, documentDiscount: null, retention: null };
}

/** An order taken as a small business, once that has ended. Lines without a rate get 19 %. */
export function withVatAdded(order: Content, how: 'onTop' | 'included'): Content {
	const lines = order.lines.map((line): Line =>
		isItem(line) && line.vatRate === 0 && !line.zeroReason ? { ...line, vatRate: 19 } : line,
	);
	return { ...order, lines, taxMode: 'standard', priceMode: how === 'included' ? 'gross' : 'net' };
}
