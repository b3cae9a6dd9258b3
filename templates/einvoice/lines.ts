import { type Cents, divideRounded, fromScaled, negate, toDecimal, toScaled } from '@/domain/money';
import type { ItemLine } from '@/domain/sales/content';
import { isCounted, lineAmount } from '@/domain/sales/figures';
import type { Letter } from '@/domain/sales/letter';
import { positionNumbers } from '@/domain/sales/positions';
import { type SaleCase, saleCaseOf } from '@/domain/sales/taxCases';
import { unitCode } from '@/domain/sales/units';
import { deductionLabel } from '@/templates/letter/totals';
import { letterName, wordingOf } from '@/templates/letter/wording';

import { allowance, type Element, note } from './elements';
import { taxOf } from './vat';

/** An invoice line (BG-25). */
export interface InvoiceLine {
	id: string;
	name: string;
	description?: string | null;
	section?: string;
	qty: string;
	unit?: string | null;
	price: string;
	/** The quantity that `price` is for, if not one. */
	per?: string;
	discount?: { amount: Cents; reason: string };
	taxCase: SaleCase;
	net: Cents;
}

type Pricing = Pick<InvoiceLine, 'qty' | 'price' | 'per' | 'discount'>;

const unsigned = (decimal: string) => decimal.replace('-', '');

/** BR-27: a price is never negative, so the quantity carries the sign. */
const signedQty = (qty: string, isNegative: boolean) => `${isNegative ? '-' : ''}${unsigned(qty)}`;

function netPricing(line: ItemLine, net: Cents, reason: string): Pricing {
	const amount = lineAmount({ qty: line.qty, unitPrice: line.unitPrice }) - net;
	return {
		qty: signedQty(line.qty, Number(line.qty) * Number(line.unitPrice) < 0),
		price: unsigned(line.unitPrice),
		discount: amount === 0 ? undefined : { amount, reason },
	};
}

/** The net price behind a gross one. Where four decimals miss the net, it is for the whole line. */
function grossPricing(line: ItemLine, net: Cents): Pricing {
	const qty = signedQty(line.qty, net < 0);
	if (Number(qty) === 0) return { qty, price: '0.00' };
	const price = fromScaled(divideRounded(BigInt(net) * 100_000n, toScaled(qty, 3)), 4);
	if (lineAmount({ qty, unitPrice: price }) === net) return { qty, price };
	return { qty, price: toDecimal(Math.abs(net)), per: unsigned(qty) };
}

function itemLines(letter: Letter): InvoiceLine[] {
	const { words, format } = wordingOf(letter);
	const { lines, taxMode, priceMode } = letter.content;
	const positions = positionNumbers(lines);
	let section: string | undefined;
	return lines.flatMap((line, index) => {
		if (line.kind === 'section') section = line.text;
		if (!isCounted(line)) return [];
		const net = letter.figures.lines[index]?.net ?? 0;
		const reason = `${format.percent(line.discountPercent ?? 0)} ${words.totals.discount}`;
		const { text: name, description, unit } = line;
		const pricing = priceMode === 'gross' ? grossPricing(line, net) : netPricing(line, net, reason);
		const taxCase = saleCaseOf(taxMode, line);
		return {
			id: positions[index] ?? '',
			name,
			description,
			section,
			unit,
			...pricing,
			taxCase,
			net,
		};
	});
}

/** What was received comes off as a line of quantity -1 at each of its rates. */
function deductionLines(letter: Letter): InvoiceLine[] {
	return letter.figures.deductions.flatMap((deduction, index) =>
		deduction.amounts.rates.map(({ taxCase, net }, rateIndex) => ({
			id: `A${index + 1}.${rateIndex + 1}`,
			name: deductionLabel(deduction, wordingOf(letter)),
			qty: net < 0 ? '1' : '-1',
			price: toDecimal(Math.abs(net)),
			taxCase,
			net: negate(net),
		})),
	);
}

/** BR-16 wants a line even of a correction that changes only text. */
export function invoiceLines(letter: Letter): InvoiceLine[] {
	const lines = [...itemLines(letter), ...deductionLines(letter)];
	if (lines.length > 0) return lines;
	const taxCase = saleCaseOf(letter.content.taxMode, { vatRate: 19 });
	return [{ id: '1', name: letterName(letter), qty: '1', price: '0.00', taxCase, net: 0 }];
}

export function lineItem(line: InvoiceLine): Element {
	const quantity = (value?: string) => ({ '@unitCode': unitCode(line.unit), '#text': value });
	const { discount } = line;
	return {
		'ram:AssociatedDocumentLineDocument': {
			'ram:LineID': line.id,
			'ram:IncludedNote': note(line.section),
		},
		'ram:SpecifiedTradeProduct': { 'ram:Name': line.name, 'ram:Description': line.description },
		'ram:SpecifiedLineTradeAgreement': {
			'ram:NetPriceProductTradePrice': {
				'ram:ChargeAmount': line.price,
				'ram:BasisQuantity': quantity(line.per),
			},
		},
		'ram:SpecifiedLineTradeDelivery': { 'ram:BilledQuantity': quantity(line.qty) },
		'ram:SpecifiedLineTradeSettlement': {
			'ram:ApplicableTradeTax': taxOf(line.taxCase),
			'ram:SpecifiedTradeAllowanceCharge':
				discount && allowance(toDecimal(discount.amount), discount.reason),
			'ram:SpecifiedTradeSettlementLineMonetarySummation': {
				'ram:LineTotalAmount': toDecimal(line.net),
			},
		},
	};
}
