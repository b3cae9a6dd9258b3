import { type Cents, negate, sum } from '@/domain/money';
import type { Deduction } from '@/domain/sales/figures';
import type { Letter } from '@/domain/sales/letter';
import { isCreditNote } from '@/domain/sales/letterFacts';

import { type Wording, wordingOf } from './wording';

export interface TotalRow {
	label: string;
	detail?: string;
	amount: string;
	/** The one row that is highlighted (§ 3 PAngV). */
	isGrand?: boolean;
}

type Entry = Omit<TotalRow, 'amount'> & { cents: Cents };

const hasVat = ({ content, figures }: Letter) =>
	content.taxMode === 'standard' || figures.due.vat !== 0;

function discountEntries({ content, figures }: Letter, { words, format }: Wording): Entry[] {
	if (figures.discounts.length === 0) return [];
	const percent = content.documentDiscount?.percent;
	return [
		{ label: words.totals.subtotal, cents: figures.subtotal },
		{
			label: `${percent ? format.percent(percent) : ''} ${words.totals.discount}`.trim(),
			cents: negate(sum(figures.discounts.map(({ amount }) => amount))),
		},
	];
}

export const deductionLabel = (deduction: Deduction, { words, cite }: Wording): string =>
	words.totals[deduction.kind](cite(deduction));

/** A Restrechnung: the whole job net, less what was received net, and VAT on the rest alone. */
function netEntries(letter: Letter, wording: Wording): Entry[] {
	const { totals } = wording.words;
	const { total, deductions, due } = letter.figures;
	const isTaxed = hasVat(letter);
	if (deductions.length === 0) return isTaxed ? [{ label: totals.net, cents: total.net }] : [];
	return [
		{ label: isTaxed ? totals.jobNet : totals.job, cents: total.net },
		...deductions.map((deduction) => ({
			label: deductionLabel(deduction, wording),
			detail: isTaxed ? totals.received(wording.format.money(deduction.amounts.gross)) : undefined,
			cents: negate(deduction.amounts.net),
		})),
		...(isTaxed ? [{ label: totals.restNet, cents: due.net }] : []),
	];
}

function vatEntries(letter: Letter, { words, format }: Wording, isIncluded: boolean): Entry[] {
	if (!hasVat(letter)) return [];
	const taxed = isIncluded ? words.totals.includedVat : words.totals.vat;
	return letter.figures.due.rates.map(({ taxCase, vatRate, net, vat }) => ({
		label:
			vatRate > 0 || taxCase === 'photovoltaic'
				? taxed(format.percent(vatRate), format.money(net))
				: words.totals.exempt(format.money(net)),
		cents: vat,
	}));
}

function grandLabel(letter: Letter, { words: { totals } }: Wording): string {
	const { due, deductions } = letter.figures;
	if (isCreditNote(letter) && due.gross >= 0) return totals.credit;
	if (!isCreditNote(letter) && due.gross < 0) return totals.refund;
	if (deductions.length > 0) return totals.rest;
	return due.vat === 0 ? totals.total : totals.totalWithVat;
}

export function totalsOf(letter: Letter): TotalRow[] {
	const wording = wordingOf(letter);
	const { content, figures } = letter;
	const grand = { label: grandLabel(letter, wording), cents: figures.due.gross, isGrand: true };
	const entries =
		content.priceMode === 'gross' && figures.deductions.length === 0
			? [grand, ...vatEntries(letter, wording, true)]
			: [...netEntries(letter, wording), ...vatEntries(letter, wording, false), grand];
	return [...discountEntries(letter, wording), ...entries].map(({ cents, ...row }) => ({
		...row,
		amount: wording.format.money(cents),
	}));
}
