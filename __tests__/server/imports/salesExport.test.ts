import { openSales } from '@/__tests__/support/sales';

it('lists invoices and credit notes so that their amounts add up', async () => {
	const office = await openSales({ customer: { name: '@Müller' } });
	await office.sentQuote();
	await office.finalise(office.act(await office.invoice({ dueDate: '2027-03-15' }), 'credit'));
	const rows = (await office.get('/csv/docs?type=billing')).toString().trim().split('\r\n');
	expect(rows.slice(1).sort()).toEqual([
		"RE2027-1;Rechnung;01.03.2027;'@Müller;;Storniert;15.03.2027;;200,00;38,00;238,00;0,00;0,00",
		"RE2027-2;Stornorechnung;01.03.2027;'@Müller;;Ausgestellt;;;-200,00;-38,00;-238,00;0,00;0,00",
	]);
});
