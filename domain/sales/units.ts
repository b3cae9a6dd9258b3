import type { LetterLanguage } from '@/domain/languages';

export interface Unit extends Record<LetterLanguage, string> {
	/** From UN/ECE Recommendations 20 and 21, the only units an e-invoice takes (BR-CL-23). */
	code: string;
	/** Other ways in which people type it. */
	also: string;
}

/** The units of the trades, the most used first. */
export const UNITS: readonly Unit[] = [
	{ code: 'HUR', de: 'Std.', en: 'h', also: 'stunde stunden stdn hr hrs hour hours' },
	{ code: 'H87', de: 'Stück', en: 'pcs', also: 'st stk stck stueck pc piece pieces' },
	{ code: 'LS', de: 'pauschal', en: 'lump sum', also: 'psch pausch pauschale flat' },
	{ code: 'MTK', de: 'm²', en: 'm²', also: 'qm quadratmeter sqm' },
	{ code: 'MTR', de: 'm', en: 'm', also: 'meter metre metres' },
	{ code: 'LM', de: 'lfm', en: 'lin. m', also: 'lm lfdm laufmeter' },
	{ code: 'MTQ', de: 'm³', en: 'm³', also: 'cbm kubikmeter' },
	{ code: 'DAY', de: 'Tag', en: 'day', also: 'tage tg pt personentag personentage days' },
	{ code: 'WEE', de: 'Woche', en: 'week', also: 'wochen wo weeks' },
	{ code: 'MON', de: 'Monat', en: 'month', also: 'monate mon mt months' },
	{ code: 'ANN', de: 'Jahr', en: 'year', also: 'jahre years' },
	{ code: 'MIN', de: 'Min.', en: 'min', also: 'minute minuten minutes' },
	{ code: 'KMT', de: 'km', en: 'km', also: 'kilometer kilometre' },
	{ code: 'KGM', de: 'kg', en: 'kg', also: 'kilo kilogramm kilogram' },
	{ code: 'TNE', de: 't', en: 't', also: 'to tonne tonnen tonnes' },
	{ code: 'LTR', de: 'l', en: 'l', also: 'ltr liter litre litres' },
	{ code: 'KWH', de: 'kWh', en: 'kWh', also: 'kilowattstunde kilowattstunden' },
	{ code: 'SET', de: 'Satz', en: 'set', also: 'sätze sets' },
	{ code: 'PR', de: 'Paar', en: 'pair', also: 'paare pairs' },
	{ code: 'XPK', de: 'Paket', en: 'pack', also: 'pakete pkt pck packung packs' },
	{ code: 'XSA', de: 'Sack', en: 'sack', also: 'säcke sacks' },
	{ code: 'XRO', de: 'Rolle', en: 'roll', also: 'rollen rolls' },
	{ code: 'XPX', de: 'Palette', en: 'pallet', also: 'paletten pal pallets' },
	{ code: 'P1', de: '%', en: '%', also: 'prozent percent' },
	{ code: 'C62', de: 'Einheit', en: 'unit', also: 'einheiten units' },
];

/** NFKC reads "m²" as "m2". */
const spelling = (typed: string) => typed.normalize('NFKC').toLowerCase().replace(/[\s.]/g, '');

const BY_SPELLING = new Map(
	UNITS.flatMap((unit) =>
		[unit.de, unit.en, unit.code, ...unit.also.split(' ')].map((name) => [spelling(name), unit]),
	),
);

export const findUnit = (typed: string | null | undefined): Unit | undefined =>
	BY_SPELLING.get(spelling(typed ?? ''));

/** A unit that the list lacks counts as "one". */
export const unitCode = (typed: string | null | undefined): string =>
	findUnit(typed)?.code ?? 'C62';
