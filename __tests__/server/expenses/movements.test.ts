import { effectsBy, journal } from '@/__tests__/support/expenses';
import { openOffice } from '@/__tests__/support/office';

const DAY = '2027-02-20';

it.each([
	['privateWithdrawal', [[-20000, 'bank', 'privateWithdrawal', null]], 20000],
	['privateDeposit', [[20000, 'bank', 'privateDeposit', null]], 20000],
	['bankFee', [[-20000, 'bank', 'bankFees', 'noInput']], 20000],
	['vatPayment', [[-20000, 'bank', 'vatPrepayment', null]], 20000],
	['vatRefund', [[20000, 'bank', 'vatPrepayment', null]], -20000],
	[
		'bankToCash',
		[
			[-20000, 'bank', 'transit', null],
			[20000, 'cash', 'transit', null],
		],
		undefined,
	],
])('posts a %s, and undoes it once', async (kind, rows, net) => {
	const office = await openOffice();
	const { id } = await office.post('/movements', { kind, date: DAY, amount: '200.00' });
	expect(journal(office)).toEqual(rows);
	expect(effectsBy(office, 'cash_date')[0]?.[3]).toBe(net);

	await office.delete(`/movements/${id}`);
	await office.delete(`/movements/${id}`);
	expect(journal(office).slice(rows.length)).toEqual(
		rows.map(([cents, ...rest]) => [-cents, ...rest]),
	);
	expect((await office.get('/movements')).items).toEqual([]);
});

it('is for the owner alone', async () => {
	const office = await openOffice();
	expect((await office.addMember('office').refusal('GET', '/movements')).status).toBe(403);
});
