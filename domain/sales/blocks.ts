import type { VatRate } from '@/domain/fields';
import {
	type Cents,
	negate,
	split,
	sum,
	toCents,
	toDecimal,
	unpackGross,
	vatOnNet,
} from '@/domain/money';

import { rateOfSale, SALE_CASES, type SaleCase } from './taxCases';

export interface Amounts {
	net: Cents;
	vat: Cents;
	gross: Cents;
}

export interface RateAmounts extends Amounts {
	taxCase: SaleCase;
	vatRate: VatRate;
}

/** Amounts per tax case, highest rate first, and their sums. */
export interface Block extends Amounts {
	rates: RateAmounts[];
}

export const rateAmounts = (taxCase: SaleCase, net: Cents, vat: Cents): RateAmounts => ({
	taxCase,
	vatRate: rateOfSale(taxCase),
	net,
	vat,
	gross: net + vat,
});

export const fromNet = (taxCase: SaleCase, net: Cents): RateAmounts =>
	rateAmounts(taxCase, net, vatOnNet(net, rateOfSale(taxCase)));

export function fromGross(taxCase: SaleCase, gross: Cents): RateAmounts {
	const { net, vat } = unpackGross(gross, rateOfSale(taxCase));
	return rateAmounts(taxCase, net, vat);
}

/** Adds up the parts per tax case. Stored VAT is carried along, never computed again. */
export function toBlock(parts: readonly RateAmounts[]): Block {
	const rates = SALE_CASES.flatMap((taxCase) => {
		const own = parts.filter((part) => part.taxCase === taxCase);
		if (own.length === 0) return [];
		return rateAmounts(taxCase, sum(own.map(({ net }) => net)), sum(own.map(({ vat }) => vat)));
	});
	const net = sum(rates.map((rate) => rate.net));
	const vat = sum(rates.map((rate) => rate.vat));
	return { rates, net, vat, gross: net + vat };
}

export const addBlocks = (...blocks: Block[]): Block => toBlock(blocks.flatMap((b) => b.rates));

export const negateBlock = (block: Block): Block =>
	toBlock(
		block.rates.map(({ taxCase, net, vat }) => rateAmounts(taxCase, negate(net), negate(vat))),
	);

export const subtractBlocks = (from: Block, ...blocks: Block[]): Block =>
	addBlocks(from, ...blocks.map(negateBlock));

/** The part of `block` that `gross` stands for. All of it is the block itself, to the cent. */
export function shareOfBlock(block: Block, gross: Cents): Block {
	if (gross === block.gross) return block;
	const shares = split(
		gross,
		block.rates.map((rate) => rate.gross),
	);
	return toBlock(block.rates.map(({ taxCase }, index) => fromGross(taxCase, shares[index] ?? 0)));
}

const amountsToWire = ({ net, vat, gross }: Amounts) => ({
	net: toDecimal(net),
	vat: toDecimal(vat),
	gross: toDecimal(gross),
});

/** A block as the API spells it, in decimal strings. */
export const blockToWire = (block: Block) => ({
	rates: block.rates.map((rate) => ({ ...rate, ...amountsToWire(rate) })),
	...amountsToWire(block),
});

export const blockFromWire = ({ rates }: ReturnType<typeof blockToWire>): Block =>
	toBlock(rates.map(({ taxCase, net, vat }) => rateAmounts(taxCase, toCents(net), toCents(vat))));
