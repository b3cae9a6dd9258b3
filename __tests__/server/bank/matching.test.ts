import { openBooks } from '@/__tests__/support/datev';
import { at, expense } from '@/__tests__/support/expenses';
import { openOffice } from '@/__tests__/support/office';
import { camtOf, importFile } from '@/__tests__/support/statements';

const PAYER_IBAN = 'DE02120300000000202051';

async function open() {
	const office = await openOffice({ today: '2027-03-31' });
	const { id: customerId } = await office.addCustomer({ name: 'Praxis Müller' });
	const act = (tx, action, body?) => office.post(`/bank/tx/${tx.id}/${action}`, body);
	return {
		...office,
		act,
		async issue(net, more = {}) {
			const lines = [{ text: 'Reinigung', qty: '1', unitPrice: net, vatRate: 19 }];
			const fields = {
				type: 'invoice',
				format: 'pdf',
				issueDate: '2027-03-01',
				customerId,
				lines,
				...more,
			};
			return office.post(`/docs/${(await office.post('/docs', fields)).id}/finalise`);
		},
		async receive(amount, purpose, more = {}) {
			await importFile(office, camtOf([{ date: '2027-03-10', amount, purpose, ...more }]));
			return (await office.get('/bank/tx')).items[0];
		},
		confirm: (tx) => act(tx, 'match', { matches: tx.suggestions[0].matches }),
		refuseMatch: (tx, ...matches) => office.refusal('POST', `/bank/tx/${tx.id}/match`, { matches }),
		doc: ({ id }) => office.get(`/docs/${id}`),
		tx: ({ id }) => office.get(`/bank/tx/${id}`),
		/** The bank account's balance in the journal, in cents. */
		banked: () =>
			office.services.db.$client
				.prepare(
					"select total(iif(account = 'bank', amount, -amount)) from postings where 'bank' in (account, contra)",
				)
				.pluck()
				.get(),
	};
}

const offered = ({ suggestions }) =>
	suggestions.map(({ matches }) => matches.map(({ number }) => number).join('+'));

it('suggests the named invoice, pays it on confirming, and reopens it on undoing', async () => {
	const office = await open();
	await office.issue('200.00');
	const invoice = await office.issue('200.00');
	const tx = await office.receive('238.00', `Rechnung ${invoice.number}`);
	expect(offered(tx)).toEqual([invoice.number]);
	expect(office.banked()).toBe(0);

	expect(await office.confirm(tx)).toMatchObject({
		matchStatus: 'matched',
		unassigned: '0.00',
		suggestions: [],
	});
	expect(await office.doc(invoice)).toMatchObject({ status: 'paid', paidTotal: '238.00' });
	await expect(office.confirm(tx)).rejects.toThrow('409');
	expect(office.banked()).toBe(23800);

	expect(offered(await office.act(tx, 'undo'))).toEqual([invoice.number]);
	expect(await office.doc(invoice)).toMatchObject({ status: 'overdue', openTotal: '238.00' });
	expect(office.banked()).toBe(0);
});

it('offers both debtors of 1,475.60 with the known payer first, and settles two months at once', async () => {
	const office = await open();
	const { id: customerId } = await office.addCustomer({ name: 'Kanzlei Roth' });
	const others = await office.issue('1240.00', { customerId, issueDate: '2027-01-30' });
	const january = await office.issue('560.00', { issueDate: '2027-01-31' });
	const february = await office.issue('1240.00', { issueDate: '2027-02-28' });

	const single = await office.receive('1475.60', 'Reinigung', { name: 'PRAXIS MUELLER' });
	expect(offered(single)).toEqual([february.number, others.number]);
	expect([single.matchStatus, office.banked()]).toEqual(['unmatched', 0]);

	const both = await office.receive('2142.00', 'Januar und Februar', { name: 'Praxis Müller' });
	await office.confirm(both);
	for (const invoice of [january, february])
		expect((await office.doc(invoice)).status).toBe('paid');
	expect(offered(await office.tx(single))).toEqual([others.number]);
});

it('knows a payer by the account of an earlier match', async () => {
	const office = await open();
	const { id: customerId } = await office.addCustomer({ name: 'Kanzlei Roth' });
	const first = await office.issue('50.00');
	const [others, own] = [
		await office.issue('200.00', { customerId }),
		await office.issue('200.00'),
	];
	await office.confirm(await office.receive('59.50', first.number, { iban: PAYER_IBAN }));
	expect(offered(await office.receive('238.00', '', { iban: PAYER_IBAN }))).toEqual([
		own.number,
		others.number,
	]);
});

it.each([
	['in time', '2027-03-11', { status: 'paid', openTotal: '0.00' }],
	['late', '2027-03-12', { status: 'overdue', openTotal: '42.09' }],
])('takes 2,104.68 less 2 %% Skonto, arriving %s', async (_, date, expected) => {
	const office = await open();
	const invoice = await office.issue('1768.64', { skonto: { percent: '2', days: 10 } });
	const tx = await office.receive('2062.59', invoice.number, { date });
	await office.confirm(tx);
	expect(await office.doc(invoice)).toMatchObject({ ...expected, paidTotal: '2062.59' });
	await office.act(tx, 'undo');
	expect((await office.doc(invoice)).openTotal).toBe('2104.68');
});

it('suggests a final invoice less Skonto on what is left after its down payment', async () => {
	const office = await open();
	const { id: customerId } = await office.addCustomer();
	const lines = [{ text: 'Malerarbeiten', qty: '1', unitPrice: '2404.14', vatRate: 19 }];
	const quote = await office.post('/docs', { type: 'quote', customerId, lines });
	await office.post(`/docs/${quote.id}/send`, { via: 'manual' });
	await office.post(`/docs/${quote.id}/accept`);
	const bill = async (conversion, more) => {
		const { id } = await office.post(`/docs/${quote.id}/convert`, conversion);
		await office.patch(`/docs/${id}`, more);
		return office.post(`/docs/${id}/finalise`);
	};
	const down = await bill({ kind: 'downPayment', net: '635.50' }, {});
	await office.confirm(await office.receive('756.25', down.number, { date: '2027-03-31' }));
	const final = await bill({ kind: 'final' }, { skonto: { percent: '2', days: 10 } });
	office.setClock('2027-04-08');
	await office.confirm(await office.receive('2062.59', 'Malerarbeiten', { date: '2027-04-08' }));
	expect(await office.doc(final)).toMatchObject({
		status: 'paid',
		grossTotal: '2104.68',
		paidTotal: '2062.59',
	});
});

it('splits in steps, and never beyond the transaction or the invoice', async () => {
	const office = await open();
	const [a, b] = [await office.issue('200.00'), await office.issue('100.00')];
	const tx = await office.receive('300.00', '');
	const share = ({ id }, amount) => ({ docId: id, amount });
	expect(await office.refuseMatch(tx, share(a, '238.00'), share(b, '62.01'))).toMatchObject({
		code: 'aboveTransaction',
	});
	expect(await office.refuseMatch(tx, share(a, '10.00'), share(b, '119.01'))).toMatchObject({
		field: 'matches.1.amount',
	});
	expect(office.banked()).toBe(0);
	const partly = await office.act(tx, 'match', { matches: [share(a, '238.00')] });
	expect(partly).toMatchObject({ matchStatus: 'unmatched', unassigned: '62.00' });
	expect(await office.refuseMatch(tx, share(b, '62.01'))).toMatchObject({
		code: 'aboveTransaction',
	});
	expect((await office.get(`/bank/tx/${tx.id}/candidates?q=muller`)).items).toMatchObject([
		share(b, '119.00'),
	]);

	await office.act(tx, 'ignore');
	expect(await office.act(tx, 'undo')).toMatchObject({
		matchStatus: 'unmatched',
		unassigned: '62.00',
	});
	expect((await office.act(tx, 'match', { matches: [share(b, '62.00')] })).matchStatus).toBe(
		'matched',
	);
	expect((await office.doc(b)).openTotal).toBe('57.00');
});

it("refuses a draft, the wrong direction and another business's invoice", async () => {
	const office = await open();
	const invoice = await office.issue('200.00');
	const draft = await office.post(`/docs/${invoice.id}/credit`);
	const out = await office.receive('-238.00', invoice.number);
	expect(out.suggestions).toEqual([]);
	expect(await office.refuseMatch(out, { docId: invoice.id, amount: '1.00' })).toMatchObject({
		code: 'wrongDirection',
	});
	expect(await office.refuseMatch(out, { docId: draft.id, amount: '1.00' })).toMatchObject({
		code: 'aboveDocument',
	});

	const other = await openOffice({ server: office.server });
	await importFile(
		other,
		camtOf([{ date: '2027-03-10', amount: '238.00', purpose: invoice.number }]),
	);
	const [foreign] = (await other.get('/bank/tx')).items;
	expect(foreign.suggestions).toEqual([]);
	const matches = [{ docId: invoice.id, amount: '238.00' }];
	expect((await other.refusal('POST', `/bank/tx/${foreign.id}/match`, { matches })).status).toBe(
		404,
	);
});

it.each(['238.00', '100.00'])(
	'links %s recorded by hand once, and leaves it on undoing',
	async (amount) => {
		const office = await open();
		const invoice = await office.issue('200.00');
		await office.post(`/docs/${invoice.id}/payments`, { date: '2027-03-08', amount });
		const tx = await office.receive(amount, invoice.number);
		const [suggested] = tx.suggestions[0].matches;
		expect(suggested.paymentId).toEqual(expect.any(String));
		await office.act(tx, 'match', { matches: [{ docId: invoice.id, amount }] });
		expect((await office.doc(invoice)).paidTotal).toBe(amount);

		const second = await office.receive(amount, `${invoice.number} again`);
		expect(await office.refuseMatch(second, suggested)).toMatchObject({ code: 'notRecorded' });
		await office.act(tx, 'undo');
		expect(office.banked()).toBe(Number(amount) * 100);
	},
);

it('matches the refund of an overpayment', async () => {
	const office = await open();
	const invoice = await office.issue('200.00');
	await office.post(`/docs/${invoice.id}/payments`, { date: '2027-03-02', amount: '250.00' });
	await office.confirm(await office.receive('-12.00', `Erstattung ${invoice.number}`));
	expect([(await office.doc(invoice)).openTotal, office.banked()]).toEqual(['0.00', 23800]);
});

it('frees the match when its payment is undone on the invoice', async () => {
	const office = await open();
	const invoice = await office.issue('200.00');
	const tx = await office.receive('238.00', invoice.number);
	const { paymentId } = (await office.confirm(tx)).matches[0];
	await office.delete(`/docs/${invoice.id}/payments/${paymentId}`);
	expect(await office.tx(tx)).toMatchObject({
		matchStatus: 'unmatched',
		matches: [],
		unassigned: '238.00',
	});
});

it('pays an open expense, and is freed when that is undone on the expense', async () => {
	const office = await open();
	const { id } = await office.post('/expenses', expense({ number: 'R-88213' }));
	const tx = await office.receive('-595.00', 'Rg. R 88213');
	const { paymentId } = (await office.confirm(tx)).matches[0];
	expect([(await office.get(`/documents/${id}`)).openTotal, office.banked()]).toEqual([
		'0.00',
		-59500,
	]);
	await office.delete(`/documents/${id}/payments/${paymentId}`);
	expect([(await office.tx(tx)).matchStatus, office.banked()]).toEqual(['unmatched', 0]);
});

it('links a receipt that was booked as paid by card', async () => {
	const office = await open();
	const paid = { date: '2027-03-08', via: 'bank' };
	await office.post('/expenses', expense({ docDate: paid.date, amounts: [at(19, '71.40')], paid }));
	const tx = await office.receive('-71.40', 'Kartenzahlung');
	expect((await office.confirm(tx)).matches).toMatchObject([{ kind: 'expense', isLink: true }]);
	expect((await office.act(tx, 'undo')).suggestions).toHaveLength(1);
	expect(office.banked()).toBe(-7140);
});

it('books a fee once, and links one that was recorded by hand', async () => {
	const office = await open();
	const tx = await office.receive('-9.90', 'Entgelt');
	const wrong = await office.refusal('POST', `/bank/tx/${tx.id}/movement`, {
		kind: 'privateDeposit',
	});
	expect(wrong.code).toBe('wrongDirection');
	await office.act(tx, 'movement', { kind: 'bankFee' });
	expect(office.banked()).toBe(-990);
	await office.act(tx, 'undo');
	const { id } = await office.post('/movements', {
		kind: 'bankFee',
		date: '2027-03-09',
		amount: '9.90',
	});
	await office.act(tx, 'movement', { kind: 'bankFee' });
	expect(office.banked()).toBe(-990);
	await office.delete(`/movements/${id}`);
	expect([(await office.tx(tx)).matchStatus, office.banked()]).toEqual(['unmatched', 0]);
});

it('brings a confirmed match into the DATEV export', async () => {
	const books = await openBooks();
	const invoice = await books.invoice(await books.addCustomer(), '2027-03-01', '200.00');
	await books.exportTo('2027-03-05');
	await importFile(
		books,
		camtOf([{ date: '2027-03-10', amount: '238.00', purpose: invoice.number }]),
	);
	const [{ id, suggestions }] = (await books.get('/bank/tx')).items;
	await books.post(`/bank/tx/${id}/match`, { matches: suggestions[0].matches });
	expect((await books.exportTo('2027-03-31')).short).toEqual(['238,00 S 1200 10001']);
});
