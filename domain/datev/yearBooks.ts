import { regimeOn, type Regimes } from '@/domain/business/regimes';
import type { Day } from '@/domain/days';

import type { Override, Target, YearChart } from './accounts';
import type { AdviserSettings, Books } from './schemas';

/** What an export keeps of each fiscal year that it touched. */
export interface ExportedYear extends Books {
	year: number;
	/** The accounts that it wrote, by role and tax case, for later reversals. */
	targets: Record<string, Target>;
}

export interface PastExport {
	id: string;
	withPayments: boolean;
	years: ExportedYear[];
}

/** All that decides which accounts a posting gets. */
export interface Arrangement {
	settings: AdviserSettings;
	overrides: Override[];
	/** Those that stand: done and not withdrawn. */
	exports: PastExport[];
}

/** The fiscal years whose chart, account length and mode an export has fixed, oldest first. */
export function fixedYears({ exports }: Pick<Arrangement, 'exports'>) {
	const byYear = new Map(exports.flatMap(({ years }) => years).map((each) => [each.year, each]));
	return [...byYear.values()]
		.map(({ year, chart, accountLength, mode }) => ({ year, chart, accountLength, mode }))
		.sort((a, b) => a.year - b.year);
}

export const modesOf = (arrangement: Arrangement) =>
	new Set([arrangement.settings, ...fixedYears(arrangement)].map(({ mode }) => mode));

/** A changed setting applies to the years that no export has touched yet. */
export function chartOfYear(arrangement: Arrangement, year: number): YearChart {
	const { settings, overrides } = arrangement;
	const { chart, accountLength, mode } =
		fixedYears(arrangement).find((fixed) => fixed.year === year) ?? settings;
	const { reverseChargeCodes } = settings;
	return { year, chart, accountLength, mode, overrides, reverseChargeCodes };
}

/** Rows of payments alone give the right VAT only where it arises with the payment, or never. */
export function allowsPaymentsOnly(regimes: Regimes, day: Day): boolean {
	const { vatMethod, smallBusiness } = regimeOn(regimes, day);
	return smallBusiness || vatMethod === 'cash';
}
