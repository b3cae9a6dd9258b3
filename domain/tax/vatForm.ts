import type { TaxCase } from '@/domain/ledger/postings';
import { type Cents, sum, vatOnNet } from '@/domain/money';

import { addUp, type EffectSum, figureOf, type Figures, type Kz, type Shares } from './figures';

/** The fields of the Umsatzsteuer-Voranmeldung that the journal can fill, in the form's order. */
const VAT_SECTIONS = {
	sales: ['kz81', 'kz86', 'kz87', 'kz41', 'kz43', 'kz48', 'kz60', 'kz21', 'kz45'],
	purchases: ['kz89', 'kz93', 'kz46', 'kz47', 'kz84', 'kz85'],
	deductions: ['kz66', 'kz61', 'kz67', 'kz39'],
} as const;

const VAT_KEYS = Object.values(VAT_SECTIONS).flat();
export type VatKz = (typeof VAT_KEYS)[number];

/** The form works out the tax on these bases itself. */
export const RATE_OF_BASE: Partial<Record<Kz, number>> = { kz81: 19, kz86: 7, kz89: 19, kz93: 7 };

/** A § 13b base and its tax are declared together or not at all. */
export const VAT_PAIRS: Kz[][] = [
	['kz46', 'kz47'],
	['kz84', 'kz85'],
];

const OWED: Kz[] = ['kz47', 'kz85'];
const DEDUCTED: readonly Kz[] = VAT_SECTIONS.deductions;

/** Bases are whole euros; the other fields are tax and keep their cents. */
export const isBase = (kz: Kz): boolean => ![...OWED, ...DEDUCTED, 'kz83'].includes(kz);

interface Fields {
	base?: VatKz;
	owed?: VatKz;
	deducted?: VatKz;
}

const FIELDS: Record<TaxCase, Fields> = {
	vat19: { base: 'kz81' },
	vat7: { base: 'kz86' },
	photovoltaic: { base: 'kz87' },
	exempt: { base: 'kz48' },
	// Since 2025, § 19 (1) UStG makes these sales exempt, with no deduction of input VAT.
	smallBusiness: { base: 'kz48' },
	reverseCharge: { base: 'kz60' },
	euService: { base: 'kz21' },
	euGoods: { base: 'kz41' },
	export: { base: 'kz43' },
	nonEuService: { base: 'kz45' },
	input19: { deducted: 'kz66' },
	input7: { deducted: 'kz66' },
	noInput: {},
	boughtBuildingWork: { base: 'kz84', owed: 'kz85', deducted: 'kz67' },
	boughtBuildingWorkNoDeduction: { base: 'kz84', owed: 'kz85' },
	boughtForeignService: { base: 'kz84', owed: 'kz85', deducted: 'kz67' },
	boughtForeignServiceNoDeduction: { base: 'kz84', owed: 'kz85' },
	boughtEuService: { base: 'kz46', owed: 'kz47', deducted: 'kz67' },
	boughtEuServiceNoDeduction: { base: 'kz46', owed: 'kz47' },
	boughtEuGoods19: { base: 'kz89', deducted: 'kz61' },
	boughtEuGoods19NoDeduction: { base: 'kz89' },
	boughtEuGoods7: { base: 'kz93', deducted: 'kz61' },
	boughtEuGoods7NoDeduction: { base: 'kz93' },
};

export const vatShares: Shares = ({ taxCase, net, vat }) => {
	const { base, owed, deducted } = FIELDS[taxCase ?? 'noInput'];
	return [base, owed, deducted].flatMap((kz) => (kz ? [[kz, kz === base ? net : vat]] : []));
};

const isTaxedByRate = (taxCase: TaxCase | null) => {
	const base = taxCase && FIELDS[taxCase].base;
	return Boolean(base && RATE_OF_BASE[base]);
};

export const taxOnBase = (figures: Figures, kz: Kz): Cents =>
	vatOnNet(figureOf(figures, kz), RATE_OF_BASE[kz] ?? 0);

const taxOnBases = (figures: Figures) => sum(VAT_KEYS.map((kz) => taxOnBase(figures, kz)));

/** Cuts toward zero, so a negative base mirrors a positive one. */
const wholeEuros = (cents: Cents): Cents => cents - (cents % 100);

/** The form's figures for a period's effects. Kz 83 is what is left to pay, or a refund. */
export function vatFigures(effects: EffectSum[], specialPrepayment: Cents = 0): Figures {
	const figures: Figures = { ...addUp(VAT_KEYS, effects, vatShares), kz39: specialPrepayment };
	for (const kz of VAT_KEYS.filter(isBase)) figures[kz] = wholeEuros(figureOf(figures, kz));
	const total = (keys: readonly Kz[]) => sum(keys.map((kz) => figureOf(figures, kz)));
	return { ...figures, kz83: taxOnBases(figures) + total(OWED) - total(DEDUCTED) };
}

/** How much more VAT the documents hold than the form works out from its whole-euro bases. */
export function roundingGap(effects: EffectSum[]): Cents {
	const booked = effects.filter(({ taxCase }) => isTaxedByRate(taxCase)).map(({ vat }) => vat);
	return sum(booked) - taxOnBases(vatFigures(effects));
}

/** Whether any VAT is owed or taken back, which makes even a small business file (§ 18 (4a) UStG). */
export const holdsVat = (figures: Figures): boolean =>
	VAT_KEYS.some((kz) => (RATE_OF_BASE[kz] || !isBase(kz)) && figureOf(figures, kz) !== 0);

/** The return as it is shown: only the fields with an amount, under their headings. */
export const vatSections = (figures: Record<Kz, Cents | string>) =>
	(['sales', 'purchases', 'deductions'] as const)
		.map((name) => ({ name, lines: VAT_SECTIONS[name].filter((kz) => Number(figures[kz]) !== 0) }))
		.filter(({ lines }) => lines.length > 0);
