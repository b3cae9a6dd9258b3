import type { Effect } from '@/domain/ledger/postings';
import { type Cents, toDecimal } from '@/domain/money';

import type { ReturnKind } from './periods';

/** A field of an official form, by its Kennzahl. */
export type Kz = `kz${number}`;
export type Figures = Record<Kz, Cents>;

/** One effect of the journal, or the sum of several with the same tax case and, for the EÜR, role. */
export type EffectSum = Pick<Effect, 'taxCase' | 'net' | 'vat'> & Partial<Pick<Effect, 'role'>>;

/** What one effect adds to which fields. Totals and their lists of documents both use it. */
export type Shares = (effect: EffectSum) => [Kz, Cents][];

export const figureOf = (figures: Figures, kz: Kz): Cents => figures[kz] ?? 0;

/** What a return comes to: the VAT left to pay, or the profit. */
export const resultKeyOf = (kind: ReturnKind): Kz => (kind === 'pnl' ? 'kz219' : 'kz83');

export const numberOf = (kz: Kz): number => Number(kz.slice(2));

export const keysOf = (figures: Figures) => Object.keys(figures) as Kz[];

/** Every field of `keys` is in the result, with zero where nothing falls to it. */
export function addUp(keys: readonly Kz[], effects: EffectSum[], sharesOf: Shares): Figures {
	const totals: Figures = Object.fromEntries(keys.map((kz) => [kz, 0]));
	for (const [kz, cents] of effects.flatMap(sharesOf)) totals[kz] = figureOf(totals, kz) + cents;
	return totals;
}

export const changedKeys = (before: Figures, after: Figures): Kz[] =>
	keysOf({ ...before, ...after }).filter((kz) => figureOf(before, kz) !== figureOf(after, kz));

export const toDecimals = (figures: Figures): Record<Kz, string> =>
	Object.fromEntries(keysOf(figures).map((kz) => [kz, toDecimal(figureOf(figures, kz))]));
