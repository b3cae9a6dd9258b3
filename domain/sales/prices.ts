import { divideRounded, fromScaled, toScaled } from '@/domain/money';

import type { Content } from './content';

export type PriceMode = Content['priceMode'];

function scale(price: string, numerator: number, denominator: number, places: 2 | 4): string {
	const exact = toScaled(price, 4) * BigInt(numerator);
	return fromScaled(divideRounded(exact, BigInt(denominator * 10 ** (4 - places))), places);
}

/** In cents, except for a price below one euro that is itself finer than a cent. */
function grossPrice(net: string, rate: number): string {
	const isFine = Math.abs(Number(net)) < 1 && toScaled(net, 4) % 100n !== 0n;
	return scale(net, 100 + rate, 100, isFine ? 4 : 2);
}

/** In cents where those lead back to the same gross price; no net in cents yields 79.20. */
function netPrice(gross: string, rate: number): string {
	const inCents = scale(gross, 100, 100 + rate, 2);
	const isExact = toScaled(grossPrice(inCents, rate), 4) === toScaled(gross, 4);
	return isExact ? inCents : scale(gross, 100, 100 + rate, 4);
}

/** A unit price with VAT at `rate` added or taken out. */
export function convertPrice(price: string, rate: number, from: PriceMode, to: PriceMode): string {
	if (from === to || rate === 0) return price;
	return to === 'gross' ? grossPrice(price, rate) : netPrice(price, rate);
}
