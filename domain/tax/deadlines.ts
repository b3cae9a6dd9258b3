import { regimeOn, type Regimes } from '@/domain/business/regimes';
import type { BusinessProfile } from '@/domain/business/schemas';
import { addMonths, type Day, monthOf } from '@/domain/days';
import { onWorkingDay } from '@/domain/workingDays';

import { type Period, rangeOf } from './periods';

export interface DeadlineRules {
	state?: BusinessProfile['state'];
	/** Dauerfristverlängerung (§ 46 UStDV) */
	hasExtension: boolean;
}

/** The 10th after the period (§ 18 (1) UStG), a month later with an extension, on a working day. */
export function vatDueDate(period: Period, { state, hasExtension }: DeadlineRules): Day {
	const month = monthOf(addMonths(rangeOf(period).to, hasExtension ? 2 : 1));
	return onWorkingDay(`${month}-10`, state);
}

/** A monthly filer with an extension declares and prepays 1/11 of last year's VAT (§ 48 UStDV). */
export const specialPrepaymentDueDate = (year: number, { state }: DeadlineRules): Day =>
	onWorkingDay(`${year}-02-10`, state);

/** Such a period needs a return only if it holds VAT all the same. */
export function isSmallThroughout(regimes: Regimes, period: Period): boolean {
	const { from, to } = rangeOf(period);
	const changes = regimes.filter((regime) => regime.from > from && regime.from <= to);
	return [regimeOn(regimes, from), ...changes].every((regime) => regime.smallBusiness);
}
