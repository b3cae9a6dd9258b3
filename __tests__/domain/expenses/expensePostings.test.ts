import fc from 'fast-check';

import { expensePostings } from '@/domain/expenses/expensePostings';
import { PURCHASE_MODES } from '@/domain/expenses/schemas';
import { split, sum, toDecimal } from '@/domain/money';

const cents = fc.integer({ min: -50_000, max: 2_000_000 });

const expenses = fc
	.record({
		grosses: fc.tuple(cents, cents, cents).filter((all) => sum(all) !== 0),
		category: fc.constantFrom('goods', 'entertainment'),
		taxMode: fc.constantFrom(...PURCHASE_MODES),
		isSmallBusiness: fc.boolean(),
		weights: fc.array(fc.integer({ min: 1, max: 100 }), { minLength: 1, maxLength: 5 }),
	})
	.map(({ grosses, weights, category, taxMode, isSmallBusiness }) => ({
		...{ documentId: 'd', supplierId: 's', reference: '1', isDirect: false, isSmallBusiness },
		booking: {
			...{ supplier: 'Kern', docDate: '2027-02-05', category, taxMode },
			amounts: [19, 7, 0].map((vatRate, at) => ({ vatRate, gross: toDecimal(grosses[at]) })),
		},
		payments: split(sum(grosses), weights)
			.filter(Boolean)
			.map((amount) => ({ amount, date: '2027-02-19', via: 'bank' })),
	}));

const netsOf = (rows) => {
	const nets = {};
	for (const { role, taxCase, net } of rows.flatMap(({ effects }) => effects)) {
		nets[role + taxCase] = (nets[role + taxCase] ?? 0) + net;
	}
	return Object.fromEntries(Object.entries(nets).filter(([, net]) => net !== 0));
};

it('clears the creditor and every cost to the cent, however it is paid', () => {
	fc.assert(
		fc.property(expenses, (expense) => {
			const { costs, payments } = expensePostings(expense);
			expect(sum(payments.map(({ amount }) => amount))).toBe(
				sum(costs.map(({ amount }) => amount)),
			);
			expect(netsOf(payments)).toEqual(netsOf(costs));
			for (const { amount, effects } of payments) {
				expect(sum(effects.map(({ net, vat }) => net + vat))).toBe(-amount);
			}
		}),
		{ seed: 4, numRuns: 500 },
	);
});
