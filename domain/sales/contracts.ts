import { addDays, addMonths, type Day, daysBetween, earlier, yearOf } from '@/domain/days';
import type { LetterLanguage } from '@/domain/languages';
import {
	divideRounded,
	fractionOf,
	fromScaled,
	toCents,
	toDecimal,
	toScaled,
} from '@/domain/money';

import { type Content, isItem, type ItemLine } from './content';
import { copyOf, fixedDiscount, invoiceFrom, type NewContent } from './derive';
import { lineAmount } from './figures';
import type { ContractInput, PriceChange } from './schemas';

const MONTHS = { month: 1, quarter: 3, year: 12 };

export interface ContractTerms extends Pick<
	ContractInput,
	'interval' | 'startDate' | 'endDate' | 'billAt'
> {
	priceChanges: PriceChange[];
	/** The last day that an invoice has been drafted for. */
	draftedUntil: Day | null;
}

export interface Period {
	from: Day;
	to: Day;
	billOn: Day;
	days: number;
	/** The length of the whole calendar month, quarter or year. */
	wholeDays: number;
}

/** Periods follow the calendar, so a short February does not shift the months after it. */
export function nextPeriod(contract: ContractTerms): Period | null {
	const from = contract.draftedUntil ? addDays(contract.draftedUntil, 1) : contract.startDate;
	if (contract.endDate && from > contract.endDate) return null;
	const months = MONTHS[contract.interval];
	const monthIndex = Number(from.slice(5, 7)) - 1;
	const start = addMonths(`${yearOf(from)}-01-01`, monthIndex - (monthIndex % months));
	const end = addDays(addMonths(start, months), -1);
	const to = earlier(end, contract.endDate ?? end);
	const billOn = contract.billAt === 'start' ? from : to;
	return {
		from,
		to,
		billOn,
		days: daysBetween(from, to) + 1,
		wholeDays: daysBetween(start, end) + 1,
	};
}

/** A price in whole cents stays in whole cents. */
function raised(price: string, { percent }: PriceChange): string {
	const places = toScaled(price, 4) % 100n === 0n ? 2 : 4;
	const scaled = toScaled(price, 4) * (10_000n + toScaled(percent, 2));
	return fromScaled(divideRounded(scaled, 10n ** BigInt(8 - places)), places);
}

const PRO_RATA_TEXT: Record<LetterLanguage, (period: Period) => string> = {
	de: ({ days, wholeDays }) => `Anteilig für ${days} von ${wholeDays} Tagen`,
	en: ({ days, wholeDays }) => `Pro rata for ${days} of ${wholeDays} days`,
};

/** The amount is cut, not the quantity: three decimals of 14/31 would be cents off. */
const proRata = (line: ItemLine, period: Period, language: LetterLanguage): ItemLine => ({
	...line,
	qty: '1',
	unit: null,
	discountPercent: null,
	unitPrice: toDecimal(fractionOf(lineAmount(line), period.days, period.wholeDays)),
	description: [line.description, PRO_RATA_TEXT[language](period)].filter(Boolean).join('\n'),
});

export function periodInvoice(
	order: Content,
	{ priceChanges }: ContractTerms,
	period: Period,
	language: LetterLanguage,
): NewContent {
	const changes = priceChanges
		.filter(({ from }) => from <= period.from)
		.sort((a, b) => a.from.localeCompare(b.from));
	const lines = order.lines.map((line) => {
		if (!isItem(line)) return line;
		const priced = { ...line, unitPrice: changes.reduce(raised, line.unitPrice) };
		return period.days < period.wholeDays ? proRata(priced, period, language) : priced;
	});
	const fixed = order.documentDiscount?.net;
	return {
		...invoiceFrom(order, lines.map(copyOf)),
		...(fixed && {
			documentDiscount: fixedDiscount(fractionOf(toCents(fixed), period.days, period.wholeDays)),
		}),
		serviceDate: period.from,
		serviceEnd: period.to,
	};
}
