import type { Day } from '@/domain/days';

import type { VatMethod } from './schemas';

/** How a business is taxed from a day on. */
export interface Regime {
	from: Day;
	smallBusiness: boolean;
	vatMethod: VatMethod;
}

/** Oldest first. The first one also covers all days before it. */
export type Regimes = [Regime, ...Regime[]];

export const regimeOn = (regimes: Regimes, day: Day): Regime =>
	regimes.findLast((regime) => regime.from <= day) ?? regimes[0];

/** Applies `change` from its day on, in place of whatever was planned from then. */
export function withRegime([first, ...rest]: Regimes, change: Regime): Regimes {
	const kept: Regimes = [first, ...rest.filter((regime) => regime.from < change.from)];
	const before = regimeOn(kept, change.from);
	const isSame =
		before.smallBusiness === change.smallBusiness && before.vatMethod === change.vatMethod;
	return isSame ? kept : [...kept, change];
}
