import { berlinDay, type Day, yearOf } from '@/domain/days';
import { toDecimal } from '@/domain/money';
import {
	type DeadlineRules,
	isSmallThroughout,
	specialPrepaymentDueDate,
	vatDueDate,
} from '@/domain/tax/deadlines';
import { changedKeys, figureOf } from '@/domain/tax/figures';
import { type Period, rangeOf, vatPeriodsOf } from '@/domain/tax/periods';
import { holdsVat } from '@/domain/tax/vatForm';
import { type Business, getBusiness } from '@/server/business/business';
import type { Scope } from '@/server/records/scope';

import { filedPeriodsOf, type TaxReturn, vatReturns } from './returns';
import { getTaxSettings } from './settings';
import { journalFigures } from './sums';

export const deadlineRules = (scope: Scope, { profile }: Business): DeadlineRules => ({
	state: profile.state,
	hasExtension: getTaxSettings(scope).hasExtension,
});

/** A period before the founding, or of a small business, needs a return only if it holds VAT. */
export function isOwed(scope: Scope, { profile, regimes }: Business, period: Period): boolean {
	const isFounded = (profile.foundedYear ?? 0) <= yearOf(period);
	if (isFounded && !isSmallThroughout(regimes, period)) return true;
	return holdsVat(journalFigures(scope, period));
}

function stateOf(own: TaxReturn[], isDifferent: boolean) {
	const latest = own.at(-1);
	if (latest?.sendingSince) return 'unknown';
	if (latest?.status === 'rejected') return 'rejected';
	if (isDifferent) return 'changed';
	return own.some(({ status }) => status === 'submitted') ? 'submitted' : null;
}

/** A year's VAT periods, newest first, but for empty ones in the future or due before the setup. */
export function vatYear(scope: Scope, year: number) {
	const business = getBusiness(scope);
	const rules = deadlineRules(scope, business);
	const returns = vatReturns(scope);
	const periods = vatPeriodsOf(year, business.profile.vatPeriod, filedPeriodsOf(returns));
	const items = periods.flatMap((period) => {
		const now = journalFigures(scope, period);
		const own = returns.filter((record) => record.period === period);
		const filed = own.findLast(({ status }) => status === 'submitted');
		const { from, to } = rangeOf(period);
		const dueDate = vatDueDate(period, rules);
		const isOutside = from > scope.today || dueDate < berlinDay(new Date(business.createdAt));
		if (isOutside && own.length === 0 && changedKeys({}, now).length === 0) return [];
		const isDifferent = !!filed && changedKeys(filed.figures, now).length > 0;
		const unfiled = to >= scope.today ? 'running' : 'open';
		return {
			period,
			dueDate,
			amount: toDecimal(figureOf(filed?.figures ?? now, 'kz83')),
			state: stateOf(own, isDifferent) ?? (isOwed(scope, business, period) ? unfiled : 'notOwed'),
		} as const;
	});
	return { items: items.reverse(), nextCursor: null };
}

export type VatPeriodRow = ReturnType<typeof vatYear>['items'][number];

export interface TaxDeadline {
	kind: 'vat_advance' | 'specialPrepayment';
	/** For the special prepayment, its year. */
	period: Period;
	dueDate: Day;
	isOverdue: boolean;
}

/**
 * Only the period that follows the last one filed here can be overdue, and only until the next is
 * due as well: otherwise the tax adviser or another program is taken to be filing.
 */
function nextReturn(scope: Scope, business: Business, rules: DeadlineRules): TaxDeadline | null {
	const filed = filedPeriodsOf(vatReturns(scope));
	const year = yearOf(scope.today);
	const periods = [year - 1, year, year + 1].flatMap((each) =>
		vatPeriodsOf(each, business.profile.vatPeriod, filed),
	);
	const lastFiled = periods.findLastIndex((period) => filed.includes(period));
	for (const [index, period] of periods.entries()) {
		if (filed.includes(period)) continue;
		const dueDate = vatDueDate(period, rules);
		const isOverdue = dueDate < scope.today;
		const follows = lastFiled >= 0 && index === lastFiled + 1;
		const isMissed = follows && vatDueDate(periods[index + 1] ?? period, rules) >= scope.today;
		if (isOverdue && !isMissed) continue;
		if (isOwed(scope, business, period)) return { kind: 'vat_advance', period, dueDate, isOverdue };
	}
	return null;
}

function nextSpecialPrepayment(scope: Scope, business: Business, rules: DeadlineRules) {
	const year = yearOf(scope.today);
	const period = String(year);
	const dueDate = specialPrepaymentDueDate(year, rules);
	const isDue =
		rules.hasExtension &&
		business.profile.vatPeriod === 'month' &&
		dueDate >= scope.today &&
		!isSmallThroughout(business.regimes, period) &&
		!(period in getTaxSettings(scope).specialPrepayments);
	return isDue ? ({ kind: 'specialPrepayment', period, dueDate, isOverdue: false } as const) : null;
}

/** What the tax office expects next, for Home and reminders. Null if the business owes no return. */
export function nextTaxDeadline(scope: Scope): TaxDeadline | null {
	const business = getBusiness(scope);
	const rules = deadlineRules(scope, business);
	const vatReturn = nextReturn(scope, business, rules);
	const prepayment = nextSpecialPrepayment(scope, business, rules);
	return prepayment && (!vatReturn || prepayment.dueDate < vatReturn.dueDate)
		? prepayment
		: vatReturn;
}
