import { openOffice } from '@/__tests__/support/office';
import { textOf } from '@/__tests__/support/printed';
import { filled } from '@/__tests__/support/taxFigures';
import { bookSale, fileReturn } from '@/__tests__/support/taxJournal';

async function busyYear() {
	const office = await openOffice({ today: '2028-02-01' });
	const spend = (category, gross, docDate, paid) =>
		office.post('/expenses', {
			...{ supplier: `Händler für ${category}`, category, docDate, paid },
			amounts: [{ vatRate: 19, gross }],
		});
	const move = (kind, date, amount) => office.post('/movements', { kind, date, amount });
	bookSale(office, '2027-03-10', 5000);
	const meal = await spend('entertainment', '119.00', '2027-03-11', { date: '2027-03-11' });
	await spend('fuel', '59.50', '2027-04-01', { date: '2027-04-01', via: 'private' });
	await spend('goods', '1190.00', '2027-12-20', { date: '2028-01-04' });
	await move('vatPayment', '2027-04-12', '900.00');
	await move('vatRefund', '2027-07-20', '9.50');
	await move('privateWithdrawal', '2027-05-01', '2000.00');
	await move('privateDeposit', '2027-05-02', '100.00');
	const mistake = await move('vatPayment', '2027-04-12', '77.00');
	await office.delete(`/movements/${mistake.id}`);
	return { ...office, meal };
}

it('counts by the day of payment, by form line and by month', async () => {
	const office = await busyYear();
	const { figures, months } = await office.get('/tax/periods/2027');
	expect(filled(figures)).toEqual({
		...{ kz112: '5000.00', kz140: '950.00', kz141: '9.50', kz159: '5959.50' },
		...{ kz175: '70.00', kz146: '50.00', kz185: '28.50', kz186: '900.00', kz199: '1048.50' },
		...{ kz219: '4911.00', kz165: '30.00', kz122: '2000.00', kz123: '159.50' },
	});
	expect(months.filter(({ income, costs }) => Number(income) || Number(costs))).toEqual([
		{ month: '2027-03', income: '5950.00', costs: '89.00' },
		{ month: '2027-04', income: '0.00', costs: '959.50' },
		{ month: '2027-07', income: '9.50', costs: '0.00' },
	]);
	expect((await office.post('/tax', { kind: 'pnl', period: '2028' })).figures.kz219).toBe(
		'-1190.00',
	);
});

it('lists, page by page, rows that add up to each line', async () => {
	const office = await busyYear();
	async function amounts(figure, cursor = '') {
		const page = await office.get(
			`/tax/periods/2027/entries?figure=${figure}&limit=1&cursor=${cursor}`,
		);
		const rest = page.nextCursor ? await amounts(figure, page.nextCursor) : [];
		return [...page.items.map(({ amount }) => amount), ...rest];
	}
	expect(await amounts('kz185')).toEqual(['13.30', '5.70', '9.50']);
	expect(await amounts('kz186')).toEqual(['900.00', '77.00', '-77.00']);
	expect(await amounts('kz141')).toEqual(['9.50']);
	expect(await amounts('kz123')).toEqual(['59.50', '100.00']);
	expect(await amounts('kz100')).toEqual([]);
	const { items } = await office.get('/tax/periods/2027/entries?figure=kz175');
	expect(items).toMatchObject([{ date: '2027-03-11', documentId: office.meal.id }]);
});

it('exports the lines as CSV', async () => {
	const office = await busyYear();
	const rows = String(await office.get('/tax/periods/2027/csv'))
		.trim()
		.split('\r\n');
	expect(rows.slice(0, 2)).toEqual([
		'Zeile;Kz;Bezeichnung;Betrag',
		'15;112;Umsatzsteuerpflichtige Einnahmen;5000,00',
	]);
	expect(rows).toContain('97;219;Gewinn oder Verlust;4911,00');
	expect((await office.refusal('GET', '/tax/periods/2027-03/csv')).field).toBe('period');
});

it('prints a PDF, which after filing holds the filed figures and their ticket', async () => {
	const office = await busyYear();
	const printed = async () => textOf(await office.get('/tax/periods/2027/pdf'));
	expect(await printed()).toMatch(
		/Nicht abgegeben.*Gewinn oder Verlust 4\.911,00.*März 5\.950,00/s,
	);
	const { transferTicket } = await fileReturn(office, '2027');
	bookSale(office, '2027-12-30', 1000);
	expect(await printed()).toMatch(new RegExp(`${transferTicket}.*Verlust 4.911,00`, 's'));
});

it('hints at receipts that still wait to be booked', async () => {
	const office = await openOffice({ today: '2028-02-01' });
	for (const kind of ['receipt', 'letter']) await office.post('/documents', { kind });
	const { checks } = await fileReturn(office, '2027');
	expect(checks.hints).toContainEqual(
		expect.objectContaining({ code: 'taxUnbooked', params: { number: 1 } }),
	);
});
