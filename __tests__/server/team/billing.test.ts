import { openSales, PAINTING, three } from '@/__tests__/support/sales';
import { at, hours } from '@/__tests__/support/team';

const PRICE = { text: 'Regiestunden', unitPrice: '58.00', labourPercent: '100' };

/** Two people worked 2:30 less a break of 0:15, and 1:15: together 3.5 hours. */
async function withHours() {
	const office = await openSales({ business: { vatMethod: 'cash' }, customer: { kind: 'b2c' } });
	const painter = office.addMember('field');
	const memberIds = [(await painter.get('/me')).member.id];
	const plan = (customerId) =>
		office.post('/assignments', {
			title: 'Wand',
			customerId,
			memberIds,
			...hours('2027-02-22', '08:00', '16:00'),
		});
	const assignmentId = (await plan(office.customer.id)).id;
	const elsewhere = (await plan((await office.addCustomer()).id)).id;
	const entry = await painter.post(
		'/time-entries',
		hours('2027-02-22', '08:00', '10:30', { assignmentId, breakMin: 15 }),
	);
	await office.post('/time-entries', hours('2027-02-22', '08:00', '09:15', { assignmentId }));
	await office.post(
		'/time-entries',
		hours('2027-02-22', '10:00', '12:00', { assignmentId: elsewhere }),
	);
	await painter.post('/time-entries', { start: at('2027-03-01 08:00'), assignmentId });
	return {
		...office,
		painter,
		entry,
		plan,
		bill: async (doc, more = {}) => office.act(await doc, 'hours', { ...PRICE, ...more }),
		unbilled: async () =>
			(await office.get(`/customers/${office.customer.id}/hours`)).items.map((job) => job.minutes),
	};
}

describe('billing hours', () => {
	it('A4: 3.5 logged hours join the final invoice and cannot be billed again', async () => {
		const office = await withHours();
		const quote = await office.act(await office.sentQuote(PAINTING), 'accept', {
			chosenLineIds: ['silicate', 'doors'],
		});
		const down = await office.finalise(
			office.act(quote, 'convert', { kind: 'downPayment', percent: '30' }),
		);
		await office.pay(down, '2027-03-01', '756.25');
		const lines = [
			{ id: 'masking' },
			{ id: 'filling', qty: '91.250' },
			{ id: 'silicate', qty: '91.250' },
			{ id: 'doors' },
		];
		const draft = await office.act(quote, 'convert', { kind: 'final', allowExcess: true, lines });
		const final = await office.finalise(office.bill(draft));
		expect(final.lines.at(-1)).toMatchObject({ qty: '3.5', unit: 'Std.', net: '203.00' });
		expect(three(final)).toBe('1768.64 / 336.04 / 2104.68');
		expect(three(final.labour)).toBe('1741.97 / 330.97 / 2072.94');
		expect((await office.refused(await office.draft('invoice'), 'hours', PRICE)).code).toBe(
			'noUnbilledHours',
		);
	});

	it.each([
		[
			'its line is deleted',
			(office, doc) => office.patch(`/docs/${doc.id}`, { lines: doc.lines.slice(0, 1) }),
		],
		['its draft is deleted', (office, doc) => office.delete(`/docs/${doc.id}`)],
		[
			'its invoice is cancelled',
			async (office, doc) => office.finalise(office.act(await office.finalise(doc), 'credit')),
		],
	])('frees them when %s', async (_, undo) => {
		const office = await withHours();
		const doc = await office.bill(office.draft('invoice'));
		expect(await office.unbilled()).toEqual([]);
		await undo(office, doc);
		expect(await office.unbilled()).toEqual([210]);
	});

	it('keeps them billed through an edit and a reissue', async () => {
		const office = await withHours();
		const doc = await office.bill(office.draft('invoice'));
		await office.patch(`/docs/${doc.id}`, { lines: doc.lines.reverse() });
		await office.act(await office.finalise(doc), 'reissue');
		expect(await office.unbilled()).toEqual([]);
	});

	it('locks billed hours, but not their note', async () => {
		const { painter, entry, ...office } = await withHours();
		await office.bill(office.draft('invoice'));
		const path = `/time-entries/${entry.id}`;
		expect((await painter.refusal('PATCH', path, { breakMin: 0 })).code).toBe('hoursBilled');
		expect((await painter.refusal('DELETE', path)).code).toBe('hoursBilled');
		expect((await painter.patch(path, { ...entry, notes: 'Decke' })).notes).toBe('Decke');
	});

	it("lets office staff bill chosen assignments, with everyone's hours", async () => {
		const office = await withHours();
		const assignmentId = (await office.plan(office.customer.id)).id;
		await office.post('/time-entries', hours('2027-02-23', '08:00', '08:20', { assignmentId }));
		const { id } = await office.draft('invoice');
		const doc = await office
			.addMember('office')
			.post(`/docs/${id}/hours`, { ...PRICE, assignmentIds: [assignmentId] });
		expect(doc.lines.at(-1)).toMatchObject({ qty: '0.33', net: '19.14' });
		expect(await office.unbilled()).toEqual([210]);
	});

	it('takes only a draft invoice that is no down payment', async () => {
		const office = await withHours();
		const down = await office.act(await office.order(), 'convert', {
			kind: 'downPayment',
			percent: '30',
		});
		for (const doc of [await office.draft('quote'), await office.invoice(), down]) {
			expect((await office.refused(doc, 'hours', PRICE)).status).toBe(409);
		}
		expect(await office.unbilled()).toEqual([210]);
	});
});

describe('an assignment from a quote', () => {
	it('takes customer, subject and site from one that is accepted', async () => {
		const office = await openSales();
		const siteAddress = {
			street: 'Baustelle 2',
			postcode: '80331',
			city: 'München',
			country: 'DE',
		};
		const quote = await office.sentQuote({ title: 'Fassade', siteAddress });
		const path = `/assignments/from-quote/${quote.id}`;
		expect((await office.refusal('GET', path)).code).toBe('needsAcceptedQuote');
		await office.act(quote, 'accept');
		expect(await office.get(path)).toEqual({
			quoteId: quote.id,
			customerId: office.customer.id,
			title: 'Fassade',
			site: siteAddress,
		});
	});
});
