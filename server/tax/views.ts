import { regimeOn } from '@/domain/business/regimes';
import type { Finding } from '@/domain/findings';
import { toDecimal } from '@/domain/money';
import { vatDueDate } from '@/domain/tax/deadlines';
import { changedKeys, figureOf, type Figures, toDecimals } from '@/domain/tax/figures';
import { kindOf, type Period, rangeOf } from '@/domain/tax/periods';
import { roundingGap } from '@/domain/tax/vatForm';
import { findingMessage } from '@/locales/describeFinding';
import { getBusiness } from '@/server/business/business';
import { i18nFor } from '@/server/i18n';
import type { Scope } from '@/server/records/scope';

import { deadlineRules, isOwed } from './calendar';
import { isChanged, returnsOf, type TaxReturn } from './returns';
import { isSendable, transmissionOf } from './submit';
import { type DaySum, journalFigures, monthlyProfit, sumsOf } from './sums';

export function returnView(scope: Scope, record: TaxReturn, language: string, now?: Figures) {
	const { businessId, lastPostingId, filer, sendingSince, figures, checks, ...rest } = record;
	const i18n = i18nFor(language);
	const word = (finding: Finding) => ({ ...finding, message: findingMessage(i18n, finding) });
	const decimals = toDecimals(figures);
	if (record.correctsId && record.kind === 'vat_advance') decimals.kz10 = '1';
	return {
		...rest,
		figures: decimals,
		checks: checks && { errors: checks.errors.map(word), hints: checks.hints.map(word) },
		isChanged: isChanged(scope, record, now),
		isSendable: isSendable(record),
		transmission: transmissionOf(record),
	};
}

export type TaxReturnView = ReturnType<typeof returnView>;

/** What is filed or on its way is shown as it was sent; anything else follows the journal. */
export const shownFigures = (latest: TaxReturn | undefined, now: Figures): Figures =>
	latest && (latest.status === 'submitted' || latest.sendingSince) ? latest.figures : now;

const changesBetween = (before: Figures, after: Figures) =>
	changedKeys(before, after).map((figure) => ({
		figure,
		filed: toDecimal(figureOf(before, figure)),
		now: toDecimal(figureOf(after, figure)),
	}));

const monthView = ({ month, income, costs }: ReturnType<typeof monthlyProfit>[number]) => ({
	month,
	income: toDecimal(income),
	costs: toDecimal(costs),
});

function vatFacts(scope: Scope, period: Period, sums: DaySum[]) {
	const business = getBusiness(scope);
	return {
		dueDate: vatDueDate(period, deadlineRules(scope, business)),
		isOwed: isOwed(scope, business, period),
		vatMethod: regimeOn(business.regimes, rangeOf(period).to).vatMethod,
		roundingGap: toDecimal(roundingGap(sums)),
	};
}

/** All that the screen of one period shows. Looking at a period stores nothing. */
export function periodView(scope: Scope, period: Period, language: string) {
	const sums = sumsOf(scope, period);
	const now = journalFigures(scope, period, sums);
	const returns = returnsOf(scope, period);
	const filed = returns.findLast(({ status }) => status === 'submitted');
	const { taxFiling } = scope;
	const kind = kindOf(period);
	return {
		period,
		kind,
		figures: toDecimals(shownFigures(returns.at(-1), now)),
		changes: filed ? changesBetween(filed.figures, now) : [],
		/** Newest first. */
		returns: returns.map((record) => returnView(scope, record, language, now)).reverse(),
		service: taxFiling && {
			name: taxFiling.name,
			notice: taxFiling.notice,
			needsCertificate: taxFiling.needsCertificate,
		},
		vat: kind === 'vat_advance' ? vatFacts(scope, period, sums) : null,
		months: kind === 'pnl' ? monthlyProfit(period, sums).map(monthView) : [],
	};
}

export type PeriodView = ReturnType<typeof periodView>;
