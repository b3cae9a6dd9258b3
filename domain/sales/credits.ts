import { type Finding, findingIf } from '@/domain/findings';

import { type Block, subtractBlocks } from './blocks';
import type { Content } from './content';
import { calculate, type Deduction, type Figures } from './figures';
import type { Letter } from './letter';

const leftAfter = (invoice: Letter, corrections: Deduction[]): Block =>
	subtractBlocks(invoice.figures.total, ...corrections.map(({ amounts }) => amounts));

/** Compares what was typed, net or gross, since VAT is rounded on each document by itself. */
const differences = (a: Block, b: Block, { priceMode }: Content) =>
	subtractBlocks(a, b).rates.map((rate) => rate[priceMode]);

const isSame = (a: Block, b: Block, content: Content) =>
	differences(a, b, content).every((difference) => difference === 0);

/** A credit note for the whole invoice cancels it; any other corrects it. */
export function creditFigures(
	content: Content,
	invoice: Letter,
	corrections: Deduction[],
): { kind: 'cancellation' | 'correction'; figures: Figures } {
	const own = calculate(content);
	if (isSame(own.total, invoice.figures.total, content)) {
		const deductions = [...invoice.figures.deductions, ...corrections];
		return { kind: 'cancellation', figures: calculate(content, deductions) };
	}
	// The correction that takes all that is left also takes the VAT that is left, to the cent.
	const left = leftAfter(invoice, corrections);
	const figures = isSame(own.total, left, content) ? { ...own, total: left, due: left } : own;
	return { kind: 'correction', figures };
}

export function checkCorrection(
	credit: Letter,
	invoice: Letter,
	corrections: Deduction[],
): Finding[] {
	const left = leftAfter(invoice, corrections);
	const rest = differences(left, credit.figures.total, credit.content);
	const taxCases = subtractBlocks(left, credit.figures.total).rates.map(({ taxCase }) => taxCase);
	const isOverdrawn = rest.some((amount, index) => {
		const before = left.rates.find(({ taxCase }) => taxCase === taxCases[index]);
		return amount < Math.min(0, before?.[credit.content.priceMode] ?? 0);
	});
	return [
		...findingIf(isOverdrawn || credit.figures.total.gross > left.gross, 'lines', 'exceedsInvoice'),
		...findingIf(credit.figures.total.gross === 0, 'lines', 'positive'),
	];
}
