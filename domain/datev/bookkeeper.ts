import type { Day } from '@/domain/days';

import { type Target, targetOf, type YearChart } from './accounts';
import { fiscalYearOf } from './fiscalYears';
import { isPerson } from './moves';
import { toPersonNumber } from './personNumbers';
import { type Entry, itemKey, type Row, rowsOf, type Treatment } from './rows';
import { type Arrangement, chartOfYear, type ExportedYear } from './yearBooks';

/** The creditor for receipts that were paid on the spot, when bank rows are left out. */
export const SUNDRY = { id: 'sundry', name: 'Diverse Kreditoren' };

export interface NumberedPartner {
	number: number;
	name: string;
	vatId?: string | null;
}

export interface Lookups {
	partnerOf: (partnerId: string) => NumberedPartner;
	/** The day of each open item's first posting. Needed only where the years differ in mode. */
	itemStarts?: ReadonlyMap<string, Day>;
}

interface OpenYear {
	books: YearChart;
	targets: Record<string, Target>;
	persons: Map<string, Target>;
	treatment: Treatment;
}

function personTarget({ number, name }: NumberedPartner, { accountLength }: YearChart): Target {
	const account = String(toPersonNumber(number, accountLength));
	return { number: account, name, key: '', reverseChargeCode: null, isNeutral: true };
}

function openYear(arrangement: Arrangement, year: number, { partnerOf }: Lookups): OpenYear {
	const books = chartOfYear(arrangement, year);
	const targets: OpenYear['targets'] = {};
	const persons: OpenYear['persons'] = new Map();
	const person = (id: string) => {
		const known = persons.get(id) ?? personTarget(partnerOf(id), books);
		persons.set(id, known);
		return known;
	};
	const treatment: Treatment = {
		year,
		mode: books.mode,
		withPayments: arrangement.settings.withPayments,
		vatIdOf: (partnerId) => partnerId && partnerOf(partnerId).vatId,
		target: (role, taxCase, partnerId) =>
			isPerson(role)
				? person(partnerId ?? SUNDRY.id)
				: (targets[`${role}.${taxCase}`] ??= targetOf(books, role, taxCase)),
	};
	return { books, targets, persons, treatment };
}

/** A reversal mirrors what was exported, whatever has been overridden or switched since. */
function asExported(arrangement: Arrangement, entry: Entry, { books, treatment }: OpenYear) {
	const past = arrangement.exports.find(({ id }) => id === entry.reversedIn);
	if (!past || !entry.originalDate) return treatment;
	const year = fiscalYearOf(entry.originalDate, arrangement.settings.fiscalYearStart);
	const then = past.years.find((each) => each.year === year);
	// Another chart's numbers would mean other accounts in this year's file.
	const isSameChart = then?.chart === books.chart && then.accountLength === books.accountLength;
	const target: Treatment['target'] = (role, taxCase, partnerId) =>
		(isSameChart && then.targets[`${role}.${taxCase}`]) ||
		treatment.target(role, taxCase, partnerId);
	return { ...treatment, withPayments: past.withPayments, target };
}

/** Turns entries into rows, and remembers the years, accounts and partners that it has used. */
export function createBookkeeper(arrangement: Arrangement, lookups: Lookups) {
	const { fiscalYearStart } = arrangement.settings;
	const years = new Map<number, OpenYear>();

	function yearOf({ bookingDate }: Entry): OpenYear {
		const year = fiscalYearOf(bookingDate, fiscalYearStart);
		const open = years.get(year) ?? openYear(arrangement, year, lookups);
		years.set(year, open);
		return open;
	}

	/** An open item ends in the mode in which it began, or its revenue would count twice or never. */
	function inItemMode(entry: Entry, treatment: Treatment): Treatment {
		const start = entry.partnerId && lookups.itemStarts?.get(itemKey(entry));
		if (!start) return treatment;
		const { mode } = chartOfYear(arrangement, fiscalYearOf(start, fiscalYearStart));
		return { ...treatment, mode };
	}

	return {
		rowsOf(entry: Entry): Row[] {
			const open = yearOf(entry);
			const treatment = entry.reversedIn ? asExported(arrangement, entry, open) : open.treatment;
			return rowsOf(entry, inItemMode(entry, treatment));
		},
		usedYears: (): ExportedYear[] =>
			[...years.values()].map(({ books: { year, chart, accountLength, mode }, targets }) => ({
				year,
				chart,
				accountLength,
				mode,
				targets,
			})),
		usedPartners: (year: number): string[] => [...(years.get(year)?.persons.keys() ?? [])],
	};
}

export type Bookkeeper = ReturnType<typeof createBookkeeper>;
