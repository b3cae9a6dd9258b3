import type { VatRate } from '@/domain/fields';

export const TAX_MODES = [
	'standard',
	'smallBusiness',
	'reverseCharge',
	'euService',
	'euGoods',
	'export',
	'nonEuService',
] as const;
export type TaxMode = (typeof TAX_MODES)[number];

export const ZERO_REASONS = ['photovoltaic', 'exempt'] as const;
export type ZeroReason = (typeof ZERO_REASONS)[number];

/** How a sale is taxed. A rate alone does not say it, since "no VAT" has eight meanings. */
export type SaleCase = 'vat19' | 'vat7' | ZeroReason | Exclude<TaxMode, 'standard'>;

/** In the order in which totals list them. */
export const SALE_CASES: readonly SaleCase[] = [
	'vat19',
	'vat7',
	...ZERO_REASONS,
	...TAX_MODES.filter((mode) => mode !== 'standard'),
];

export const rateOfSale = (taxCase: SaleCase): VatRate =>
	taxCase === 'vat19' ? 19 : taxCase === 'vat7' ? 7 : 0;

export interface LineTax {
	vatRate: VatRate;
	zeroReason?: ZeroReason | null;
}

/** A draft's 0 % line counts as exempt until it has its reason; it cannot be issued without. */
export function saleCaseOf(taxMode: TaxMode, { vatRate, zeroReason }: LineTax): SaleCase {
	if (taxMode !== 'standard') return taxMode;
	return vatRate === 0 ? (zeroReason ?? 'exempt') : `vat${vatRate}`;
}

export const lineTaxOf = (taxCase: SaleCase): LineTax => ({
	vatRate: rateOfSale(taxCase),
	zeroReason: ZERO_REASONS.find((reason) => reason === taxCase) ?? null,
});
