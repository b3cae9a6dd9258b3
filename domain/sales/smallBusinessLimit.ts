import type { Cents } from '@/domain/money';

import type { SaleCase } from './taxCases';

/** § 19 (1) UStG: at most 25,000 last year and 100,000 this year, by money received. */
const LAST_YEAR_LIMIT: Cents = 2_500_000;
const THIS_YEAR_LIMIT: Cents = 10_000_000;

/** Services taxed abroad and exempt sales do not count (§ 19 (2) UStG). */
export const UNCOUNTED_CASES: SaleCase[] = ['euService', 'nonEuService', 'exempt'];

interface Turnover {
	lastYear: Cents;
	thisYear: Cents;
	/** Invoiced and not yet paid. */
	open: Cents;
	isFoundingYear: boolean;
}

export interface LimitWarning {
	/** `near`: the limit is in sight. `endsNextYear` and `ended`: it has been passed. */
	level: 'near' | 'endsNextYear' | 'ended';
	limit: Cents;
}

export function limitWarning({
	lastYear,
	thisYear,
	open,
	isFoundingYear,
}: Turnover): LimitWarning | null {
	const hardLimit = isFoundingYear ? LAST_YEAR_LIMIT : THIS_YEAR_LIMIT;
	const isNear = (limit: Cents) => thisYear + open > limit || thisYear * 5 >= limit * 4;
	if (lastYear > LAST_YEAR_LIMIT) return { level: 'ended', limit: LAST_YEAR_LIMIT };
	if (thisYear > hardLimit) return { level: 'ended', limit: hardLimit };
	if (isNear(hardLimit)) return { level: 'near', limit: hardLimit };
	if (thisYear > LAST_YEAR_LIMIT) return { level: 'endsNextYear', limit: LAST_YEAR_LIMIT };
	return isNear(LAST_YEAR_LIMIT) ? { level: 'near', limit: LAST_YEAR_LIMIT } : null;
}
