import type { Cents } from '@/domain/money';

import { tableTotal, VAT_WORD, vatRows } from './findShares';
import { amountsIn, plain } from './printed';
import { strongest, type Vote } from './votes';

// The labels are matched with all blanks taken out, since tills space their letters.
const TOTAL_LABELS: [RegExp, number][] = [
	[/zwischen|subtotal|uebertrag|positions|gespart|ersparnis|rabatt|skonto|punkte|anzahlung/, 0],
	[/brutto(summe|betrag)|(summe|betrag|gesamt)\W?brutto|(rechnungs|end)(betrag|summe)/, 6],
	[/gesamt(betrag|summe|forderung)|gutschrifts?betrag|grandtotal|totalamount/, 5],
	[/zuzahlen|zahlbetrag|zahlenderbetrag|amountdue|totaldue|amountpaid/, 5],
	[/su[mn]{1,3}e|total|gesamt/, 4],
	[/betrag|inhoehevon|forderung|nachzahlung|geldbusse|gebuehrvon/, 2],
];
const WITH_VAT = /inkl|incl|einschl|brutto/;
const WITHOUT_VAT = /netto|\bnet\b|ohne|exkl|excl|zzgl/;
const CARD = /karte|card|\bec\b|visa|maestro|lastschrift|\belv\b|kontaktlos|unbar/;
const HANDED_OVER = /gegeben|\bgeg\b|\bbar(geld|zahlung)?\b|\bcash\b/;
const CHANGE = /r[uü]e?ckgeld|zur[uü]e?ck|wechselgeld|\bchange\b/;

function labelWeight(line: string): number {
	const words = plain(line);
	const isPart = WITHOUT_VAT.test(words) || VAT_WORD.test(words.replace(/\w+steuer/, vatOnly));
	if (isPart && !WITH_VAT.test(words)) return 0;
	const squeezed = words.replaceAll(' ', '');
	return TOTAL_LABELS.find(([label]) => label.test(squeezed))?.[1] ?? 0;
}

/** "Einkommensteuer" on a line does not make its amount VAT. */
const vatOnly = (tax: string) => (/^(umsatz|mehrwert)/.test(tax) ? tax : '');

/** A label's amount stands at the end of its line, or alone on the next. */
function labelledAmounts(lines: string[], index: number): Cents[] {
	const own = amountsIn(lines[index] ?? '');
	const next = lines[index + 1] ?? '';
	return own.length || /\p{L}{4}/u.test(next) ? own : amountsIn(next);
}

const largest = (amounts: Cents[]) => amounts.toSorted((a, b) => Math.abs(b) - Math.abs(a))[0];

function labelVotes(lines: string[]): Vote<Cents>[] {
	return lines.flatMap((line, index): Vote<Cents>[] => {
		const weight = labelWeight(line);
		const value = weight ? largest(labelledAmounts(lines, index)) : undefined;
		return value ? [[value, weight]] : [];
	});
}

const amountsOn = (lines: string[], label: RegExp) =>
	lines.filter((line) => label.test(plain(line))).flatMap((line) => amountsIn(line).slice(-1));

function paymentVotes(lines: string[]): Vote<Cents>[] {
	const [handedOver] = amountsOn(lines, HANDED_OVER);
	const [change] = amountsOn(lines, CHANGE);
	const byCard = amountsOn(lines, CARD).map((value): Vote<Cents> => [Math.abs(value), 3]);
	if (!handedOver || change === undefined) return byCard;
	return [...byCard, [Math.abs(handedOver) - Math.abs(change), 3]];
}

/** An invoice prints net, VAT and their sum one below the other. */
function additionVotes(lines: string[], candidates: Cents[]): Vote<Cents>[] {
	const taxLines = lines.filter(
		(line) => VAT_WORD.test(plain(line)) && !WITH_VAT.test(plain(line)),
	);
	const vats = taxLines.flatMap((line) => amountsIn(line).slice(-1)).slice(-3);
	const sums = [...vats, (vats.at(-1) ?? 0) + (vats.at(-2) ?? 0)].filter(Boolean);
	const printed = new Set(lines.flatMap((line) => amountsIn(line)));
	const isSum = (gross: Cents) => sums.some((vat) => gross / vat > 5 && printed.has(gross - vat));
	return candidates.filter(isSum).map((gross) => [gross, 2]);
}

/** Votes for the total. The largest number will not do: it is often the cash handed over. */
export function totalVotes(lines: string[]): Vote<Cents>[] {
	const labelled = strongest(labelVotes(lines));
	const rows = vatRows(lines);
	const table = tableTotal(rows);
	const votes: Vote<Cents>[] = [
		...labelled,
		...strongest(paymentVotes(lines)),
		...additionVotes(
			lines,
			labelled.map(([value]) => value),
		),
		[table ?? 0, rows.every(({ isComplete }) => isComplete) ? 3 : 2],
	];
	return votes.filter(([value]) => value !== 0);
}

export function findPaidVia(lines: string[]): 'bank' | 'cash' | null {
	if (amountsOn(lines, CARD).length || lines.some((line) => /kartenzahlung/i.test(line))) {
		return 'bank';
	}
	return amountsOn(lines, HANDED_OVER).length ? 'cash' : null;
}

const CURRENCY = /\b(EUR|USD|GBP|CHF|PLN|CZK|DKK|SEK|NOK|HUF|RON|TRY|CAD|AUD)\b|€|[$£](?= ?\d)/g;
const SYMBOLS: Record<string, string> = { '€': 'EUR', $: 'USD', '£': 'GBP' };

/** Votes for the currency that stands beside the total. */
export const currencyVotes = (lines: string[], total: Cents | null): Vote<string>[] =>
	lines.flatMap((line) => {
		const isNamed = /w(ä|ae)hrung|currency/i.test(line);
		const weight = isNamed || (total && amountsIn(line).includes(total)) ? 5 : 1;
		return (line.match(CURRENCY) ?? []).map((sign): Vote<string> => [
			SYMBOLS[sign] ?? sign,
			weight,
		]);
	});
