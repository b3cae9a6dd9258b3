import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { line } from '@/__tests__/support/samples';
import { openSales } from '@/__tests__/support/sales';
import { sum, toCents, toDecimal } from '@/domain/money';

it('keeps an overpayment as a refund due, and refunds no more than that', async () => {
	const office = await openSales({ business: { vatMethod: 'cash' } });
	const invoice = await office.invoice();
	expect(await office.pay(invoice, '2027-03-05', '357.00')).toMatchObject({
		status: 'paid',
		openTotal: '-119.00',
	});
	const refund = { date: '2027-04-01', amount: '119.00' };
	const tooMuch = await office.refused(invoice, 'refunds', { ...refund, amount: '119.01' });
	expect(tooMuch.message).toBe('Amount: At most €119.00 is to be refunded.');
	expect(await office.act(invoice, 'refunds', refund)).toMatchObject({
		paidTotal: '238.00',
		openTotal: '0.00',
	});
	expect(office.vatByMonth()).toEqual({ '2027-03': 5700, '2027-04': -1900 });
});

it('records a repeated payment once', async () => {
	const office = await openSales();
	const invoice = await office.invoice();
	const once = { id: randomUUID(), version: invoice.version };
	await office.pay(invoice, '2027-03-05', '100.00', once);
	expect((await office.pay(invoice, '2027-03-05', '100.00', once)).paidTotal).toBe('100.00');
});

it('taxes money again that comes after a write-off', async () => {
	const office = await openSales();
	const invoice = await office.invoice();
	await office.pay(invoice, '2027-06-30', '0.00', { settleRest: 'writeOff' });
	expect((await office.pay(invoice, '2027-09-01', '119.00')).openTotal).toBe('0.00');
	expect(office.vatByMonth()).toEqual({ '2027-03': 3800, '2027-06': -3800, '2027-09': 1900 });
});

it('refunds only the money when an invoice paid with Skonto is cancelled', async () => {
	const office = await openSales();
	const invoice = await office.invoice();
	await office.pay(invoice, '2027-03-01', '233.24', { settleRest: 'skonto' });
	await office.finalise(office.act(invoice, 'credit'));
	expect(await office.reload(invoice)).toMatchObject({ status: 'cancelled', openTotal: '-233.24' });
	expect([office.balances(), office.vatByMonth()]).toEqual([{ bank: 23324, debtor: -23324 }, {}]);
});

it('leaves a reissued invoice paid if the first was paid with Skonto', async () => {
	const office = await openSales();
	const invoice = await office.invoice();
	await office.pay(invoice, '2027-03-01', '233.24', { settleRest: 'skonto' });
	expect(await office.finalise(office.act(invoice, 'reissue'))).toMatchObject({
		status: 'paid',
		paidTotal: '233.24',
	});
});

it('undoes a payment that has moved to a reissue, but none that was refunded', async () => {
	const office = await openSales();
	const paidInvoice = async () => {
		const paid = await office.pay(await office.invoice(), '2027-03-01', '100.00');
		return { ...paid, undo: `/docs/${paid.id}/payments/${paid.payments[0].id}` };
	};
	const first = await paidInvoice();
	const second = await office.finalise(office.act(first, 'reissue'));
	const third = await office.finalise(office.act(second, 'reissue'));
	await office.delete(first.undo);
	const docs = await Promise.all([first, second, third].map(office.reload));
	expect(docs.map(({ openTotal }) => openTotal)).toEqual(['0.00', '0.00', '238.00']);
	expect(office.balances()).toEqual({ debtor: 23800, revenue: -23800 });

	const refunded = await paidInvoice();
	await office.finalise(office.act(refunded, 'credit'));
	await office.act(refunded, 'refunds', { date: '2027-03-02', amount: '100.00' });
	expect((await office.refusal('DELETE', refunded.undo)).code).toBe('undoRefund');
});

it('credits no more than is left of the invoice', async () => {
	const office = await openSales();
	const invoice = await office.invoice();
	for (const wrong of [line('1', '200.01'), line('1', '10.00', { vatRate: 7 })]) {
		const draft = await office.act(invoice, 'credit', { lines: [wrong] });
		expect((await office.refused(draft, 'finalise')).code).toBe('exceedsInvoice');
	}
});

it.each(['accrual', 'cash'])(
	'under %s accounting, any job that ends settled has taxed exactly its total',
	async (vatMethod) => {
		const euros = fc.integer({ min: 100, max: 900_000 }).map(toDecimal);
		const shares = fc.array(fc.integer({ min: 1, max: 70 }), { maxLength: 3 });
		const job = fc.record({
			lines: fc.array(fc.tuple(euros, fc.constantFrom(19, 7)), { minLength: 1, maxLength: 3 }),
			priceMode: fc.constantFrom('net', 'gross'),
			downPayments: fc.array(fc.tuple(fc.integer({ min: 1, max: 45 }), shares), { maxLength: 2 }),
			instalments: shares,
		});
		await fc.assert(
			fc.asyncProperty(job, async ({ lines, priceMode, downPayments, instalments }) => {
				const office = await openSales({ business: { vatMethod } });
				const payShares = async (doc, percents) => {
					for (const percent of percents) {
						const amount = Math.floor((toCents(doc.grossTotal) * percent) / 100);
						if (amount > 0) await office.pay(doc, '2027-03-01', toDecimal(amount));
					}
				};
				const quote = await office.order({
					priceMode,
					lines: lines.map(([price, vatRate]) => line('1', price, { vatRate })),
				});
				for (const [percent, paid] of downPayments) {
					await payShares(
						await office.finalise(
							office.act(quote, 'convert', { kind: 'downPayment', percent: `${percent}` }),
						),
						paid,
					);
				}
				const final = await office.finalise(office.act(quote, 'convert'));
				await payShares(final, instalments);
				const open = toCents((await office.reload(final)).openTotal);
				if (open !== 0)
					await office.act(final, open > 0 ? 'payments' : 'refunds', {
						date: '2027-04-01',
						amount: toDecimal(Math.abs(open)),
					});

				const gross = toCents(quote.grossTotal);
				expect(office.balances()).toEqual({ bank: gross, revenue: -gross });
				expect(sum(Object.values(office.vatByMonth()))).toBe(toCents(quote.vatTotal));
				expect(office.rows('select sum(net) net from effects where cash_date is not null')).toEqual(
					[{ net: toCents(quote.netTotal) }],
				);
			}),
			{ seed: 14, numRuns: 25 },
		);
	},
);
