import { check, type Checked, type Finding } from '@/domain/findings';
import { fractionOf, fromScaled, toCents, toDecimal, toScaled } from '@/domain/money';

import {
	type Content,
	type ContentInput,
	isItem,
	type Line,
	type LineInput,
	lineInput,
} from './content';
import { calculate } from './figures';
import type { PickedLines } from './schemas';

/** A draft's content before its lines have ids. A text left undefined takes the default text. */
export type NewContent = ContentInput;

/**
 * What an invoice takes from its quote. Naming every field makes a new one a compile error here
 * until someone decides whether it is copied or reset.
 */
export const invoiceFrom = (quote: Content, lines: LineInput[]): NewContent =>
	({
		customerId: quote.customerId,
		serviceDate: quote.serviceDate,
		serviceEnd: quote.serviceEnd,
		format: quote.format,
		buyerReference: quote.buyerReference,
		orderNumber: quote.orderNumber,
		taxMode: quote.taxMode,
		priceMode: quote.priceMode,
		documentDiscount: quote.documentDiscount,
		skonto: quote.skonto,
		retention: quote.retention,
		title: quote.title,
		notes: quote.notes,
		siteAddress: quote.siteAddress,
		isPropertyWork: quote.isPropertyWork,
		lines,
		issueDate: null,
		dueDate: null,
		validUntil: null,
		intro: undefined,
		closing: undefined,
		terms: undefined,
		isEstimate: false,
		hasWithdrawalNotice: false,
	}) satisfies Record<keyof Content, unknown>;

/** A credit note asks for no money, so it has no terms of payment. */
export const creditFrom = (invoice: Content, lines: LineInput[]): NewContent => ({
	...invoiceFrom(invoice, lines),
	skonto: null,
	retention: null,
	notes: null,
});

/** The same document to be issued anew. */
export const undated = (content: Content): Content => ({
	...content,
	issueDate: null,
	dueDate: null,
	validUntil: null,
});

/** A copy that points back to `line` and gets an id of its own. */
export const copyOf = (line: Line): LineInput => ({
	...line,
	id: undefined,
	sourceLineId: line.id,
});

/** Flips the quantity's sign, so that a negative line turns positive and no price does. */
export function negated(line: Line): LineInput {
	const copy = { ...line, id: undefined, sourceLineId: null };
	return isItem(line)
		? { ...line, ...copy, kind: 'item', qty: toQuantity(-toScaled(line.qty, 3)) }
		: copy;
}

export const toQuantity = (thousandths: bigint): string =>
	fromScaled(thousandths, 3).replace(/\.?0+$/, '');

/** Completes each picked line from the source line that it names. */
export function resolvePicks(source: Line[], picks: PickedLines): Checked<LineInput[]> {
	const byId = new Map(source.map((line) => [line.id, line]));
	const findings: Finding[] = [];
	const data = picks.flatMap(({ id, sourceLineId, ...given }, index) => {
		const named = sourceLineId ?? id;
		const line = named ? byId.get(named) : undefined;
		const result =
			named && !line && !given.text
				? { findings: [{ field: 'id', code: 'notFound' } satisfies Finding] }
				: check(lineInput, { ...(line && copyOf(line)), ...given });
		if (!result.findings) return [result.data];
		findings.push(...result.findings.map((f) => ({ ...f, field: `lines.${index}.${f.field}` })));
		return [];
	});
	return findings.length > 0 ? { findings } : { data };
}

export const withLineIds = (lines: LineInput[], newId: () => string): Line[] =>
	lines.map((line) => ({ ...line, id: line.id ?? newId() }));

/** A percentage applies as it is; a fixed discount shrinks with the share that `lines` are. */
export function discountOnPart(whole: Content, lines: LineInput[]): Content['documentDiscount'] {
	const fixed = whole.documentDiscount?.net;
	if (!fixed) return whole.documentDiscount;
	const { subtotal } = calculate(whole);
	const part = Math.min(
		calculate({ ...whole, lines: withLineIds(lines, () => '') }).subtotal,
		subtotal,
	);
	return fixedDiscount(subtotal > 0 ? fractionOf(toCents(fixed), part, subtotal) : 0);
}

export const fixedDiscount = (cents: number) => (cents > 0 ? { net: toDecimal(cents) } : null);
