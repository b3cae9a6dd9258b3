import { readFileSync } from 'node:fs';

import { openBooks } from '@/__tests__/support/datev';
import { bookingsOf } from '@/__tests__/support/datevFiles';
import { line } from '@/__tests__/support/samples';
import { sharedPath } from '@/__tests__/support/shared';

import { judge } from './judges';

const march = (day) => `2026-03-${String(day).padStart(2, '0')}`;
const paid = (day, via) => ({ paid: { date: march(day), via } });
const untaxed = (gross) => [{ vatRate: 0, gross }];
const abroad = (country) => ({ street: 'Ring 1', postcode: '1010', city: 'Stadt', country });

async function sales(books) {
	const customer = (fields = {}) => books.addCustomer(fields);
	const lines = [line('1', '200'), line('1', '100', { vatRate: 7 })];
	const skonto = { percent: '2', days: 10 };
	const first = await books.invoice(await customer(), march(2), lines, { skonto });
	await books.pay(first, march(6), '338.10', { settleRest: 'skonto' });

	const second = await books.invoice(await customer(), march(3), '1000');
	await books.derive(second, 'credit', { lines: [line('1', '100')] }, march(9));
	await books.pay(second, march(31), '0', { settleRest: 'writeOff' });

	const quote = await books.acceptedQuote(await customer(), march(1), [line('1', '10000')]);
	const half = await books.derive(
		quote,
		'convert',
		{ kind: 'downPayment', percent: '50' },
		march(4),
	);
	await books.pay(half, march(10), '5950.00');
	await books.derive(quote, 'convert', { kind: 'final' }, march(27));

	await books.invoice(await customer(), march(11), '5000', { taxMode: 'reverseCharge' });
	const solar = line('1', '12000', { vatRate: 0, zeroReason: 'photovoltaic' });
	await books.invoice(await customer(), march(12), [solar]);
	const austrian = await customer({ vatId: 'ATU13585627', address: abroad('AT') });
	await books.invoice(austrian, march(13), '2000', { taxMode: 'euService' });
	const swiss = await customer({ address: abroad('CH') });
	await books.invoice(swiss, march(16), '800', { taxMode: 'nonEuService' });
}

/** Example 8 is another business, whose first debtor the worked file numbers 10008. */
async function smallBusiness(books) {
	const customer = await books.addCustomer();
	await books.put(`/adviser/partners/${customer.id}`, { role: 'debtor', account: '10008' });
	await books.invoice(customer, march(17), '500');
	await books.expense(march(17), 'goods', '119.00', paid(17, 'bank'));
}

async function purchases(books) {
	await books.expense(march(5), 'goods', '595.00', { number: '88123', ...paid(19, 'bank') });
	const subcontractor = { supplier: 'Trockenbau Süd', taxMode: 'reverseCharge' };
	await books.expense(march(18), 'subcontractor', untaxed('3000.00'), subcontractor);
	const irish = { supplier: 'Cloud Ltd', taxMode: 'euService' };
	await books.expense(march(20), 'software', untaxed('50.00'), irish);
	await books.expense(march(23), 'entertainment', '119.00', paid(23, 'cash'));
	await books.expense(march(24), 'lowValueAsset', '476.00', paid(24, 'bank'));
	await books.post('/movements', { kind: 'bankToCash', date: march(20), amount: '200.00' });
	await books.post('/movements', { kind: 'privateWithdrawal', date: march(30), amount: '1000.00' });
	await books.expense(march(30), 'fuel', '59.50', paid(30, 'private'));
}

const essence = (rows) =>
	rows.map((row) => [row.short, row.field(10), row.field(43)].join(' ')).sort();

it.each([
	['03', { 1776: '-1937.24', 1771: '-6.86', 1576: '199.50', 1787: '-579.50', 1718: '0.00' }],
	['04', { 3806: '-1937.24', 3801: '-6.86', 1406: '199.50', 3837: '-579.50', 3272: '0.00' }],
])('gives the rows of the twelve worked examples in SKR%s', async (chart, taxBalances) => {
	const options = { today: march(31), adviser: { chart } };
	const books = await openBooks(options);
	const small = await openBooks({ ...options, business: { smallBusiness: true } });
	await sales(books);
	await purchases(books);
	await smallBusiness(small);
	const [main, exempt] = [await books.exportTo(march(31)), await small.exportTo(march(31))];

	const worked = readFileSync(sharedPath(`data/datev/worked/EXTF_Beispiele_SKR${chart}.csv`));
	expect(essence([...main.rows, ...exempt.rows])).toEqual(essence(bookingsOf(worked)));
	expect(main.rows.map((row) => row.field(40)).filter(Boolean)).toEqual(['ATU13585627']);
	expect(judge(main).afterTax).toMatchObject(taxBalances);
	expect(judge(exempt).taxNotSplit).toEqual([]);
});
