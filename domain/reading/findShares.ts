import { type Cents, sum, unpackGross, vatOnNet } from '@/domain/money';

import { amountsIn, plain } from './printed';
import type { RateShare } from './reading';

const RATES = [19, 7];

const namesRate = (line: string, rate: number) =>
	new RegExp(`(?<![\\d.,])0?${rate}([.,]0+)? ?%|(?<![\\d.,])0?${rate}[.,]00?(?!\\d)`).test(line);

export const VAT_WORD = /m[wuv]{1,2}st|\bust\b|steuer|\bvat\b|\btax\b/;

/** Tills round each in their own way. */
const isNear = (a: Cents, b: Cents) => Math.abs(a - b) <= 1;

export interface VatRow extends RateShare {
	/** Net, VAT and gross were all printed, and agree. */
	isComplete: boolean;
}

function rowsAt(amounts: Cents[], vatRate: number): VatRow[] {
	return amounts.flatMap((vat) =>
		amounts.flatMap((other) => {
			if (vat === 0) return [];
			const grosses = [
				...(isNear(vatOnNet(other, vatRate), vat) ? [other + vat] : []),
				...(isNear(unpackGross(other, vatRate).vat, vat) ? [other] : []),
			];
			const isPrinted = (gross: Cents) => amounts.includes(gross) && amounts.includes(gross - vat);
			return grosses.map((gross) => ({ vatRate, gross, vat, isComplete: isPrinted(gross) }));
		}),
	);
}

/** Rows of a VAT table, in any column order: amounts on one line that fit a rate. */
export function vatRows(lines: string[]): VatRow[] {
	return lines.flatMap((line) => {
		const amounts = amountsIn(line).slice(0, 8);
		return RATES.flatMap((rate) =>
			rowsAt(amounts, rate).filter(({ isComplete }) => isComplete || namesRate(line, rate)),
		);
	});
}

/** The total that the VAT table adds up to, if it has one clear row a rate. */
export function tableTotal(rows: VatRow[]): Cents | null {
	const grosses = RATES.map((rate) => {
		const own = rows.filter(({ vatRate }) => vatRate === rate);
		const complete = own.filter(({ isComplete }) => isComplete);
		return [...new Set((complete.length ? complete : own).map(({ gross }) => gross))];
	});
	return rows.length && grosses.every(({ length }) => length <= 1) ? sum(grosses.flat()) : null;
}

/** The amounts that may be the VAT at a rate: those on lines that name the rate or the tax. */
const vatCandidates = (lines: string[], rate: number): Cents[] =>
	lines
		.filter((line) => namesRate(line, rate) || VAT_WORD.test(plain(line)))
		.flatMap((line) => amountsIn(line));

/** Ways to share the total between 19 % and 7 %, as the gross at 19 %. */
function splits(total: Cents, rows: VatRow[], lines: string[], vats19: Cents[]): Cents[] {
	const fromRows = rows.map(({ vatRate, gross }) => (vatRate === 19 ? gross : total - gross));
	const printed = lines.flatMap((line) => amountsIn(line)).slice(-60);
	const fromNets = vats19.flatMap((vat) =>
		printed.filter((net) => isNear(vatOnNet(net, 19), vat)).map((net) => net + vat),
	);
	return [total, 0, ...fromRows, ...fromNets];
}

/** Gross and printed VAT per rate, only if they add up to the total. */
export function findShares(lines: string[], total: Cents): RateShare[] {
	const rows = vatRows(lines).sort((a, b) => Number(b.isComplete) - Number(a.isComplete));
	const vats = new Map(RATES.map((rate) => [rate, vatCandidates(lines, rate).slice(-40)]));
	const share = (vatRate: number, gross: Cents): (RateShare | null)[] => {
		if (gross === 0) return [];
		const exact = unpackGross(gross, vatRate).vat;
		const row = rows.find((one) => one.vatRate === vatRate && one.gross === gross);
		const near = vats.get(vatRate)?.filter((one) => one !== 0 && isNear(one, exact)) ?? [];
		const vat = row?.vat ?? (near.includes(exact) ? exact : near[0]);
		return [vat === undefined ? null : { vatRate, gross, vat }];
	};
	for (const gross19 of splits(total, rows, lines, vats.get(19) ?? [])) {
		const shares = [...share(19, gross19), ...share(7, total - gross19)];
		if (shares.every((one) => one !== null)) return shares;
	}
	return withUntaxedRest(rows, total, lines);
}

/** Deposits, stamps and tips are listed at 0 %. */
function withUntaxedRest(rows: VatRow[], total: Cents, lines: string[]): RateShare[] {
	const rest = total - (tableTotal(rows) ?? 0);
	if (!lines.some((line) => namesRate(line, 0) && amountsIn(line).includes(rest))) return [];
	const taxed = RATES.flatMap((rate) => rows.find(({ vatRate }) => vatRate === rate) ?? []);
	if (sum(taxed.map(({ gross }) => gross)) + rest !== total) return [];
	return [
		...taxed.map(({ vatRate, gross, vat }) => ({ vatRate, gross, vat })),
		{ vatRate: 0, gross: rest, vat: 0 },
	];
}
