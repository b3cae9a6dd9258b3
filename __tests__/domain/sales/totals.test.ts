import fc from 'fast-check';

import { split, sum, toCents, toDecimal } from '@/domain/money';
import { blockToWire, negateBlock, shareOfBlock } from '@/domain/sales/blocks';
import { downPaymentInvoice } from '@/domain/sales/conversion';
import { calculate } from '@/domain/sales/figures';

import { cases } from './totals.json';

const contentOf = ({ lines, ...more }) => ({
	taxMode: 'standard',
	priceMode: 'net',
	...more,
	lines: lines.map((line, index) => ({ id: String(index), kind: 'item', ...line })),
});

function spelt(block) {
	const { rates, ...sums } = blockToWire(block);
	return { ...sums, rates: rates.map(({ taxCase, ...rate }) => rate) };
}

it('has all 25 cases', () => expect(cases).toHaveLength(25));

it.each(cases)('$id: $about', ({ input, expected }) => {
	const skonto = input.skontoPercent && { percent: input.skontoPercent, days: 10 };
	const content = contentOf({ ...input, skonto });
	const downPayments = input.downPayments?.map(({ received, ...terms }) => {
		const invoiced = calculate(
			contentOf(downPaymentInvoice(content, terms, { number: '1', language: 'de' })),
		).total;
		return {
			invoiced,
			amounts: shareOfBlock(invoiced, received ? toCents(received) : invoiced.gross),
		};
	});
	const figures = calculate(content, downPayments);
	expect({
		lineNets: figures.lines.map(({ net }) => toDecimal(net)),
		documentDiscount:
			input.documentDiscount &&
			figures.discounts.map(({ net }, index) => ({
				vatRate: figures.total.rates[index].vatRate,
				net: toDecimal(net),
			})),
		total: spelt(figures.total),
		downPayments: downPayments?.map(({ invoiced, amounts }) => ({
			invoiced: spelt(invoiced),
			deducted: spelt(amounts),
		})),
		due: downPayments && spelt(figures.due),
		skonto: skonto && spelt(figures.skonto),
		payableWithSkonto: skonto && toDecimal(figures.due.gross - figures.skonto.gross),
	}).toEqual(expected);
});

it('bills a gross price that no net price gives', () => {
	const lines = [{ qty: '1', unitPrice: '79.20', vatRate: 19 }];
	expect(spelt(calculate(contentOf({ priceMode: 'gross', lines })).total)).toMatchObject({
		net: '66.55',
		vat: '12.65',
		gross: '79.20',
	});
});

describe('for any lines', () => {
	const SEEDED = { seed: 19, numRuns: 500 };
	const decimal = (min, max, places) =>
		fc.integer({ min, max }).map((n) => (n / 10 ** places).toFixed(places));
	const anyLines = fc.array(
		fc.record({
			qty: decimal(-5000, 500_000, 3),
			unitPrice: decimal(0, 9_000_000, 4),
			vatRate: fc.constantFrom(19, 7, 0),
			discountPercent: fc.option(decimal(0, 10_000, 2)),
		}),
		{ minLength: 1, maxLength: 12 },
	);
	const anyDiscount = fc.option(fc.record({ percent: decimal(1, 5000, 2) }));

	it('gross prices add up to the total, and line nets to the net', () => {
		fc.assert(
			fc.property(anyLines, anyDiscount, (lines, documentDiscount) => {
				const figures = calculate(contentOf({ priceMode: 'gross', lines, documentDiscount }));
				const less = (key) =>
					sum(figures.lines.map((one) => one[key])) - sum(figures.discounts.map((one) => one[key]));
				expect([less('amount'), less('net')]).toEqual([figures.total.gross, figures.total.net]);
			}),
			SEEDED,
		);
	});

	it('flipping every quantity flips every figure', () => {
		fc.assert(
			fc.property(
				anyLines,
				anyDiscount,
				fc.constantFrom('net', 'gross'),
				(lines, documentDiscount, priceMode) => {
					const flipped = lines.map((one) => ({ ...one, qty: `-${one.qty}`.replace('--', '') }));
					const total = (own) =>
						calculate(contentOf({ lines: own, documentDiscount, priceMode })).total;
					expect(total(flipped)).toEqual(negateBlock(total(lines)));
				},
			),
			SEEDED,
		);
	});

	it('a split loses no cent and is within a cent of each exact share', () => {
		const weights = fc
			.array(fc.integer({ min: -1000, max: 1e6 }), { minLength: 1 })
			.filter((all) => sum(all) !== 0);
		fc.assert(
			fc.property(fc.integer({ min: -1e8, max: 1e8 }), weights, (amount, all) => {
				const shares = split(amount, all);
				expect(sum(shares)).toBe(amount);
				shares.forEach((share, index) =>
					expect(Math.abs(share - (amount * all[index]) / sum(all))).toBeLessThan(1),
				);
			}),
			SEEDED,
		);
	});
});
