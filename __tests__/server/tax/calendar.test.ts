import { openOffice } from '@/__tests__/support/office';
import { BUSINESS } from '@/__tests__/support/samples';
import { bookEffect, bookSale, fileReturn } from '@/__tests__/support/taxJournal';

const next = async (office) => (await office.get('/tax/deadline')).next;
const rows = async (office, year) =>
	(await office.get(`/tax/periods?year=${year}`)).items.map((row) => Object.values(row).join(' '));

describe('the next deadline', () => {
	it('moves on when the return is filed or its day has passed', async () => {
		const office = await openOffice({ today: '2027-01-11' });
		expect(await next(office)).toMatchObject({ period: '2026-Q4', dueDate: '2027-01-11' });
		office.setClock('2027-01-12');
		expect(await next(office)).toMatchObject({ period: '2027-Q1', dueDate: '2027-04-12' });
		office.setClock('2027-04-02');
		await fileReturn(office, '2027-Q1');
		expect(await next(office)).toMatchObject({ period: '2027-Q2', isOverdue: false });
	});

	it('stays, as overdue, for a business that filed the period before it here', async () => {
		const office = await openOffice({ today: '2027-04-02' });
		await fileReturn(office, '2027-Q1');
		office.setClock('2027-07-13');
		expect(await next(office)).toMatchObject({ period: '2027-Q2', isOverdue: true });
	});

	it('passes over the time before the founding', async () => {
		const office = await openOffice({ today: '2027-01-06', business: { foundedYear: 2027 } });
		expect((await next(office)).period).toBe('2027-Q1');
	});

	it('comes a month later with an extension, and asks a monthly filer for the prepayment', async () => {
		const office = await openOffice({ today: '2027-01-12', business: { vatPeriod: 'month' } });
		await office.patch('/tax/settings', { hasExtension: true });
		expect(await next(office)).toMatchObject({ period: '2026-12', dueDate: '2027-02-10' });
		await fileReturn(office, '2026-12');
		expect(await next(office)).toMatchObject({ kind: 'specialPrepayment', dueDate: '2027-02-10' });
		await office.patch('/tax/settings', { specialPrepayments: { 2027: '900.00' } });
		expect(await next(office)).toMatchObject({ period: '2027-01', dueDate: '2027-03-10' });
	});
});

describe('a small business', () => {
	const small = () => openOffice({ today: '2027-05-03', business: { smallBusiness: true } });

	it('has a deadline only for a period with a § 13b purchase', async () => {
		const office = await small();
		bookEffect(office, '2027-04-20', 'revenue', 'smallBusiness', 118_750);
		expect(await next(office)).toBeNull();
		bookEffect(office, '2027-04-21', 'software', 'boughtEuServiceNoDeduction', 5000, 950);
		expect(await next(office)).toMatchObject({ period: '2027-Q2', dueDate: '2027-07-12' });
		bookEffect(office, '2027-03-20', 'revenue', 'smallBusiness', 50_000);
		expect(await rows(office, 2027)).toEqual([
			'2027-Q2 2027-07-12 9.50 running',
			'2027-Q1 2027-04-12 0.00 notOwed',
		]);
	});

	it('files from the period in which it loses the exemption', async () => {
		const office = await small();
		await office.put('/business', { ...BUSINESS, regimeFrom: '2028-01-01' });
		expect(await next(office)).toMatchObject({ period: '2028-Q1', dueDate: '2028-04-10' });
	});
});

it("deducts the special prepayment in its year's December alone", async () => {
	const office = await openOffice({ today: '2028-01-05', business: { vatPeriod: 'month' } });
	for (const day of ['2026-12-05', '2027-11-05', '2027-12-05']) bookSale(office, day, 1000);
	await office.patch('/tax/settings', { specialPrepayments: { 2027: '250.00' } });
	expect((await rows(office, 2027)).slice(0, 2)).toEqual([
		'2027-12 2028-01-10 -60.00 open',
		'2027-11 2027-12-10 190.00 open',
	]);
	expect((await rows(office, 2026))[0]).toBe('2026-12 2027-01-11 190.00 open');
});

it('lists no empty periods from before the setup or in the future', async () => {
	const office = await openOffice({ today: '2027-07-05' });
	expect(await rows(office, 2026)).toEqual([]);
	expect(await rows(office, 2027)).toEqual([
		'2027-Q3 2027-10-11 0.00 running',
		'2027-Q2 2027-07-12 0.00 open',
	]);
});

it('refuses settings made from an older version', async () => {
	const office = await openOffice();
	await office.patch('/tax/settings', { hasExtension: true, version: 0 });
	const refusal = await office.refusal('PATCH', '/tax/settings', { activity: 'Maler', version: 0 });
	expect(refusal.code).toBe('stale');
});
