import type { VatRate } from '@/domain/fields';
import { type Finding, findingIf } from '@/domain/findings';
import type { CostRole, PurchaseCase, SelfAssessedCase } from '@/domain/ledger/purchases';
import {
	AMOUNT_LIMIT,
	type Cents,
	split,
	sum,
	toCents,
	unpackGross,
	vatOnNet,
} from '@/domain/money';

import type { Booking, PurchaseMode, RateAmount } from './schemas';

/** A part of an expense with one account and one tax case. */
export interface CostRow {
	role: CostRole;
	taxCase: PurchaseCase;
	/** What the supplier gets. Where the buyer owes the VAT, that is the net amount. */
	billed: Cents;
	net: Cents;
	vat: Cents;
}

type Costs = Pick<Booking, 'amounts' | 'category' | 'taxMode'>;

const SELF_ASSESSED: Partial<Record<PurchaseMode, SelfAssessedCase>> = {
	reverseCharge: 'boughtBuildingWork',
	euService: 'boughtEuService',
	nonEuService: 'boughtForeignService',
	euGoods: 'boughtEuGoods19',
};

/** § 6 (2) EStG: the most that one low-value asset may cost, net. */
export const LOW_VALUE_LIMIT: Cents = 80_000;

export const isSelfAssessed = (taxMode: PurchaseMode): boolean => taxMode in SELF_ASSESSED;

export const totalOf = (amounts: readonly RateAmount[]): Cents =>
	sum(amounts.map(({ gross }) => toCents(gross)));

/** The VAT printed on the receipt, whether or not it may be deducted. */
export const billedVat = ({ amounts, taxMode }: Omit<Costs, 'category'>): Cents =>
	taxMode === 'standard'
		? sum(byRate(amounts, taxMode).map(({ rate, billed }) => unpackGross(billed, rate).vat))
		: 0;

/** An invoice on which the buyer owes the VAT shows 0 %, which then means the standard rate. */
const rateOwed = (rate: VatRate, taxMode: PurchaseMode): VatRate =>
	isSelfAssessed(taxMode) && rate === 0 ? 19 : rate;

function byRate(amounts: readonly RateAmount[], taxMode: PurchaseMode) {
	return ([19, 7, 0] as const)
		.map((rate) => ({
			rate,
			billed: totalOf(amounts.filter(({ vatRate }) => rateOwed(vatRate, taxMode) === rate)),
		}))
		.filter(({ billed }) => billed !== 0);
}

function taxed(billed: Cents, rate: VatRate, taxMode: PurchaseMode, isSmallBusiness: boolean) {
	const owed = taxMode === 'euGoods' && rate === 7 ? 'boughtEuGoods7' : SELF_ASSESSED[taxMode];
	if (owed) {
		const taxCase = isSmallBusiness ? (`${owed}NoDeduction` as const) : owed;
		return { taxCase, net: billed, vat: vatOnNet(billed, rate) };
	}
	if (isSmallBusiness || rate === 0) return { taxCase: 'noInput' as const, net: billed, vat: 0 };
	return { taxCase: `input${rate}` as const, ...unpackGross(billed, rate) };
}

/** Each row's VAT is what DATEV takes out of that row, so return and export agree to the cent. */
export function costRows({ amounts, category, taxMode }: Costs, isSmallBusiness: boolean) {
	return byRate(amounts, taxMode).flatMap(({ rate, billed: whole }): CostRow[] => {
		const [deductible = 0, rest = 0] =
			category === 'entertainment' ? split(whole, [70, 30]) : [whole];
		const parts: { role: CostRole; billed: Cents }[] = [
			{ role: category, billed: deductible },
			{ role: 'entertainmentNotDeductible', billed: rest },
		];
		return parts
			.filter(({ billed }) => billed !== 0)
			.map((part) => ({ ...part, ...taxed(part.billed, rate, taxMode, isSmallBusiness) }));
	});
}

function isRateAllowed(rate: VatRate, taxMode: PurchaseMode): boolean {
	if (taxMode === 'smallBusiness') return rate === 0;
	return rate !== 7 || taxMode === 'standard' || taxMode === 'euGoods';
}

export function checkBooking({ amounts, taxMode, docDate, receivedDate }: Booking): Finding[] {
	const volume = sum(amounts.map(({ gross }) => Math.abs(toCents(gross))));
	return [
		...findingIf(totalOf(amounts) === 0, 'amounts.0.gross', 'zeroTotal'),
		...findingIf(volume >= AMOUNT_LIMIT, 'amounts.0.gross', 'amountLimit'),
		...findingIf(receivedDate && receivedDate < docDate, 'receivedDate', 'beforeDocDate'),
		...amounts.flatMap(({ vatRate }, index) =>
			findingIf(!isRateAllowed(vatRate, taxMode), `amounts.${index}.vatRate`, 'rateForMode'),
		),
	];
}
