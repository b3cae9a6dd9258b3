/** Money is always a whole number of cents; decimal strings exist only at the edges. */
export type Cents = number;

/** Amounts stay below one billion euros. */
export const AMOUNT_LIMIT: Cents = 100_000_000_000;

/** Reads a checked decimal string as an integer with `places` implied decimals. */
export function toScaled(decimal: string, places: number): bigint {
	const [whole = '', fraction = ''] = decimal.split('.');
	if (fraction.length > places) throw new RangeError(`${decimal} has over ${places} decimals`);
	return BigInt(whole + fraction.padEnd(places, '0'));
}

export function fromScaled(value: bigint | number, places: number): string {
	const digits = String(value < 0 ? -value : value).padStart(places + 1, '0');
	return `${value < 0 ? '-' : ''}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

export const toCents = (decimal: string): Cents => Number(toScaled(decimal, 2));

/** The API's spelling of an amount: `238.00`. */
export const toDecimal = (cents: Cents): string => fromScaled(cents, 2);

/** Unlike unary minus, this never yields -0. */
export const negate = (cents: Cents): Cents => 0 - cents;

export const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);

/** The only rounding: halves go away from zero, so a credit note mirrors its invoice. */
export function divideRounded(dividend: bigint, divisor: bigint): Cents {
	if (divisor < 0n) return divideRounded(-dividend, -divisor);
	const half = dividend < 0n ? -divisor : divisor;
	return Number((2n * dividend + half) / (2n * divisor));
}

export const fractionOf = (cents: Cents, numerator: number, denominator: number): Cents =>
	divideRounded(BigInt(cents) * BigInt(numerator), BigInt(denominator));

export const percentOf = (cents: Cents, percent: string): Cents =>
	divideRounded(BigInt(cents) * toScaled(percent, 2), 10_000n);

export const vatOnNet = (net: Cents, rate: number): Cents => fractionOf(net, rate, 100);

export function unpackGross(gross: Cents, rate: number): { net: Cents; vat: Cents } {
	const net = fractionOf(gross, 100, 100 + rate);
	return { net, vat: gross - net };
}

/**
 * Shares `amount` in proportion to `weights`: each share is cut down to cents and the missing
 * cents go to the largest remainders, the earlier weight first on a tie.
 */
export function split(amount: Cents, weights: readonly number[]): Cents[] {
	if (amount < 0) return split(negate(amount), weights).map(negate);
	const total = BigInt(sum(weights));
	if (total < 0n) return split(amount, weights.map(negate));
	if (total === 0n) return weights.map((_, index) => (index === 0 ? amount : 0));
	const shares = weights.map((weight) => {
		const exact = BigInt(amount) * BigInt(weight);
		const remainder = ((exact % total) + total) % total;
		return { cents: Number((exact - remainder) / total), remainder };
	});
	const missing = amount - sum(shares.map(({ cents }) => cents));
	const byRemainder = [...shares].sort((a, b) => Number(b.remainder - a.remainder));
	for (const share of byRemainder.slice(0, missing)) share.cents += 1;
	return shares.map(({ cents }) => cents);
}
