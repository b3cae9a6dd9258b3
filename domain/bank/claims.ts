import type { Day } from '@/domain/days';
import type { Cents } from '@/domain/money';

export type TargetKind = 'invoice' | 'expense';

/** A payment that somebody recorded by hand and that no transaction is linked to yet. */
export interface RecordedPayment {
	id: string;
	date: Day;
	amount: Cents;
}

/** An invoice or expense that a transaction could settle. Amounts have the bank's sign. */
export interface Target {
	kind: TargetKind;
	docId: string;
	number: string;
	/** Equal for all targets of one customer or supplier. */
	partyKey: string;
	party: string;
	date: Day;
	open: Cents;
	/** What settles it if paid by `until`. */
	skonto: { amount: Cents; until: Day } | null;
	recorded: RecordedPayment[];
}

/** An amount that would mean something for a target. */
export interface Claim {
	target: Target;
	amount: Cents;
	paymentId?: string;
	isSkonto?: boolean;
}

/** People record a payment for the day on which they heard of it. */
export const RECORDING_SLACK_DAYS = 14;

const DAY_MS = 86_400_000;

const daysApart = ({ date }: RecordedPayment, day: Day) =>
	Math.abs(Date.parse(date) - Date.parse(day)) / DAY_MS;

/**
 * The recorded payments that a booking of that day may be, nearest first. While something is open,
 * an equal amount weeks later is the next instalment; once nothing is, a booking that is known to
 * belong to the target can only be the same money.
 */
function recordedAround(target: Target, bookingDate: Day, isNamed: boolean): RecordedPayment[] {
	const slack = isNamed && target.open === 0 ? Infinity : RECORDING_SLACK_DAYS;
	return target.recorded
		.filter((payment) => daysApart(payment, bookingDate) <= slack)
		.sort((a, b) => daysApart(a, bookingDate) - daysApart(b, bookingDate));
}

/** Every amount that fits a target on that day, the likeliest first. */
export function claimsOn(target: Target, bookingDate: Day, isNamed: boolean): Claim[] {
	const { open, skonto } = target;
	const claims: Claim[] = recordedAround(target, bookingDate, isNamed).map(({ id, amount }) => ({
		target,
		amount,
		paymentId: id,
	}));
	if (open === 0) return claims;
	claims.push({ target, amount: open });
	if (skonto && bookingDate <= skonto.until) {
		claims.push({ target, amount: skonto.amount, isSkonto: true });
	}
	return claims;
}
