import { and, between, eq, max, sql } from 'drizzle-orm';

import { effects, postings } from '@/db/tables/ledger';
import type { Day } from '@/domain/days';
import { toCents } from '@/domain/money';
import { type EffectSum, figureOf, type Figures } from '@/domain/tax/figures';
import { kindOf, monthsOf, type Period, rangeOf } from '@/domain/tax/periods';
import { profitFigures, profitShares } from '@/domain/tax/profitForm';
import { vatFigures, vatShares } from '@/domain/tax/vatForm';
import { type Scope, visible } from '@/server/records/scope';

import { getTaxSettings } from './settings';

export type DaySum = EffectSum & { date: Day };

/** How each return reads the journal. The groups follow an index, so summing needs no sort. */
export const READINGS = {
	vat_advance: { date: effects.taxDate, groups: { taxCase: effects.taxCase }, sharesOf: vatShares },
	pnl: {
		date: effects.cashDate,
		groups: { role: effects.role, taxCase: effects.taxCase },
		sharesOf: profitShares,
	},
};

/** Summed by day, so that a VAT payment and its undoing cancel while a later refund stands apart. */
function effectSums(scope: Scope, period: Period): DaySum[] {
	const { date, groups } = READINGS[kindOf(period)];
	const { from, to } = rangeOf(period);
	return scope.db
		.select({
			...groups,
			date: sql<Day>`${date}`,
			net: sql<number>`sum(${effects.net})`,
			vat: sql<number>`sum(${effects.vat})`,
		})
		.from(effects)
		.where(visible(scope, effects, between(date, from, to)))
		.groupBy(date, ...Object.values(groups))
		.all();
}

/** Spelt as in the partial index, which SQLite uses only then. */
export function privateDepositsIn(period: Period) {
	const { from, to } = rangeOf(period);
	const isPrivate = sql`(account = 'privateDeposit' or contra = 'privateDeposit')`;
	return and(isPrivate, between(postings.bookingDate, from, to));
}

/** An expense paid from private money is a deposit too, but its only effect is the cost. */
const paidPrivately = (scope: Scope, year: Period): DaySum[] =>
	scope.db
		.select({ date: postings.bookingDate, net: sql<number>`-sum(${postings.amount})` })
		.from(postings)
		.where(
			visible(scope, postings, privateDepositsIn(year), eq(postings.account, 'privateDeposit')),
		)
		.groupBy(postings.bookingDate)
		.all()
		.map((day) => ({ ...day, role: 'privateDeposit', taxCase: null, vat: 0 }));

export const sumsOf = (scope: Scope, period: Period): DaySum[] => [
	...effectSums(scope, period),
	...(kindOf(period) === 'pnl' ? paidPrivately(scope, period) : []),
];

function specialPrepaymentIn(scope: Scope, period: Period) {
	if (!period.endsWith('-12')) return 0;
	return toCents(getTaxSettings(scope).specialPrepayments[period.slice(0, 4)] ?? '0');
}

/** The period's figures as the journal stands now. */
export const journalFigures = (
	scope: Scope,
	period: Period,
	sums = sumsOf(scope, period),
): Figures =>
	kindOf(period) === 'pnl'
		? profitFigures(sums)
		: vatFigures(sums, specialPrepaymentIn(scope, period));

export const monthlyProfit = (year: Period, sums: DaySum[]) =>
	monthsOf(year).map((month) => {
		const figures = profitFigures(sums.filter(({ date }) => date.startsWith(month)));
		return { month, income: figureOf(figures, 'kz159'), costs: figureOf(figures, 'kz199') };
	});

/** Postings are numbered across businesses; the number only marks a moment and is never shown. */
export const lastPostingId = ({ db }: Scope): number =>
	db
		.select({ id: max(postings.id) })
		.from(postings)
		.get()?.id ?? 0;
