import type { Day } from '@/domain/days';
import {
	type Cents,
	divideRounded,
	percentOf,
	split,
	sum,
	toCents,
	toScaled,
} from '@/domain/money';

import { type Block, fromGross, fromNet, shareOfBlock, subtractBlocks, toBlock } from './blocks';
import { type Content, type DocumentDiscount, isItem, type ItemLine, type Line } from './content';
import { SALE_CASES, type SaleCase, saleCaseOf } from './taxCases';

export type Priced = Pick<
	Content,
	'lines' | 'taxMode' | 'priceMode' | 'documentDiscount' | 'skonto' | 'retention'
>;

/** Taken off a total: a down payment received, or on a cancellation an earlier correction. */
export interface Deduction {
	kind: 'downPayment' | 'correction';
	docId: string;
	number: string;
	issueDate: Day;
	amounts: Block;
}

export interface LineFigures {
	/** As priced: net, or gross with gross prices. A section has its subtotal, a text 0. */
	amount: Cents;
	/** The line's net before the document discount. */
	net: Cents;
}

export interface Figures {
	/** One per line of the content. */
	lines: LineFigures[];
	/** The counted lines as priced, before the document discount. */
	subtotal: Cents;
	/** The document discount per tax case, as priced and net. */
	discounts: { taxCase: SaleCase; amount: Cents; net: Cents }[];
	/** The whole job. */
	total: Block;
	deductions: Deduction[];
	/** The total less the deductions: what the document asks for. Negative means a refund. */
	due: Block;
	skonto: Block | null;
	retention: Cents;
	/** The labour share of the whole job (§ 35a EStG). */
	labour: Block | null;
}

export const lineAmount = (line: Pick<ItemLine, 'qty' | 'unitPrice' | 'discountPercent'>): Cents =>
	divideRounded(
		toScaled(line.qty, 3) *
			toScaled(line.unitPrice, 4) *
			(10_000n - toScaled(line.discountPercent ?? '0', 2)),
		1_000_000_000n,
	);

export const isCounted = (line: Line): line is ItemLine => isItem(line) && !line.optional;

/** A percentage is rounded per rate; a fixed amount is split over the rates. */
export function sharesPerRate(sums: Cents[], { percent, net }: DocumentDiscount): Cents[] {
	return percent
		? sums.map((value) => percentOf(value, percent))
		: split(toCents(net ?? '0'), sums);
}

interface Row extends LineFigures {
	line: Line;
}

function labourOf(rows: Row[], before: Cents, after: Cents): Cents {
	const weighted = rows.map(({ line, amount }) =>
		isItem(line) ? BigInt(amount) * toScaled(line.labourPercent ?? '0', 2) : 0n,
	);
	const labour = weighted.reduce((a, b) => a + b, 0n);
	return before === 0 ? 0 : divideRounded(labour * BigInt(after), 10_000n * BigInt(before));
}

function fillSectionSubtotals(rows: Row[]): void {
	let section: Row | undefined;
	for (const row of rows) {
		if (row.line.kind === 'section') section = row;
		else if (section && isCounted(row.line)) {
			section.amount += row.amount;
			section.net += row.net;
		}
	}
}

/** The one calculation. Screens, PDF, XML and the journal show its result and compute nothing. */
export function calculate(doc: Priced, deductions: Deduction[] = []): Figures {
	const withVat = doc.priceMode === 'gross' ? fromGross : fromNet;
	const rows = doc.lines.map((line): Row => {
		if (!isItem(line)) return { line, amount: 0, net: 0 };
		const amount = lineAmount(line);
		return { line, amount, net: withVat(saleCaseOf(doc.taxMode, line), amount).net };
	});
	const groups = SALE_CASES.map((taxCase) => {
		const own = rows.filter(
			({ line }) => isCounted(line) && saleCaseOf(doc.taxMode, line) === taxCase,
		);
		return { taxCase, own, before: sum(own.map(({ amount }) => amount)) };
	}).filter(({ own }) => own.length > 0);
	const sums = groups.map(({ before }) => before);
	const cuts = doc.documentDiscount ? sharesPerRate(sums, doc.documentDiscount) : [];

	const rates = groups.map(({ taxCase, own, before }, index) => {
		const cut = cuts[index] ?? 0;
		const netBefore = withVat(taxCase, before).net;
		if (doc.priceMode === 'gross') shareNet(own, netBefore, before);
		const after = withVat(taxCase, before - cut);
		const labour = withVat(taxCase, labourOf(own, before, before - cut));
		return { after, labour, discount: { taxCase, amount: cut, net: netBefore - after.net } };
	});
	fillSectionSubtotals(rows);

	const total = toBlock(rates.map(({ after }) => after));
	const due = subtractBlocks(total, ...deductions.map(({ amounts }) => amounts));
	const labour = toBlock(rates.map((rate) => rate.labour).filter(({ gross }) => gross !== 0));
	const partOfDue = (terms?: { percent: string } | null) =>
		terms && due.gross > 0 ? percentOf(due.gross, terms.percent) : 0;
	const skonto = partOfDue(doc.skonto);
	return {
		lines: rows.map(({ amount, net }) => ({ amount, net })),
		subtotal: sum(sums),
		discounts: doc.documentDiscount ? rates.map(({ discount }) => discount) : [],
		total,
		deductions,
		due,
		skonto: skonto > 0 ? shareOfBlock(due, skonto) : null,
		retention: partOfDue(doc.retention),
		labour: labour.gross > 0 ? labour : null,
	};
}

/** Splits a rate's net over its gross lines, so that the line nets add up to it. */
function shareNet(rows: Row[], net: Cents, gross: Cents): void {
	const amounts = rows.map(({ amount }) => amount);
	// Proportions mean nothing once lines cancel each other out: only the odd cents are shared then.
	const isMixed = gross === 0 || amounts.some((amount) => amount * gross < 0);
	const odd = net - sum(rows.map((row) => row.net));
	const shares = isMixed ? split(odd, amounts.map(Math.abs)) : split(net, amounts);
	rows.forEach((row, index) => {
		row.net = (isMixed ? row.net : 0) + (shares[index] ?? 0);
	});
}
