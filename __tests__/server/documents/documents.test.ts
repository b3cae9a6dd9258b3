import { at, expense } from '@/__tests__/support/expenses';
import { openOffice } from '@/__tests__/support/office';
import { analyse, LETTER, pollUntil, RECEIPT } from '@/__tests__/support/papers';
import { openSales } from '@/__tests__/support/sales';
import { readText } from '@/domain/reading/readText';
import { resumeAnalyses } from '@/server/documents/analyse';

/** Takes the file's bytes for its text layer. */
async function reader(makeJob) {
	const { bytes, context } = makeJob();
	return { reading: readText([bytes.toString()], 'textLayer', context) };
}

const open = (services = {}) =>
	openOffice({ today: '2027-01-06', services: { reader, ...services } });

describe('analysis', () => {
	it("names a known supplier by the VAT ID, and proposes that supplier's last category", async () => {
		const office = await open();
		await office.post(
			'/expenses',
			expense({ supplier: 'Lindner', vatId: 'DE812720447', category: 'fuel' }),
		);
		expect(await analyse(office, `${RECEIPT}\nUSt-ID DE 812 720 447`)).toMatchObject({
			supplier: 'Lindner',
			proposal: { category: 'fuel', amounts: [at(19, '47.60'), at(7, '2.14')] },
		});
	});

	it('can be tried again after a failure', async () => {
		const faults = [{ fault: 'readingStopped' }];
		const office = await open({ reader: async (job) => faults.pop() ?? reader(job) });
		const { id, status } = await analyse(office, RECEIPT);
		await office.post(`/documents/${id}/analyse`);
		expect([status, await office.get(`/documents/${id}`)]).toMatchObject([
			'failed',
			{ status: 'review', failure: null },
		]);
	});

	it('goes on after a restart, and leaves alone what was booked meanwhile', async () => {
		const waiting = [];
		const office = await open({
			reader: (job) => new Promise((done) => waiting.push(() => done(reader(job)))),
		});
		const fileKey = await office.upload(RECEIPT, 'bon');
		const [one, other] = [
			await office.post('/documents', { fileKey }),
			await office.post('/documents', { fileKey }),
		];
		for (const { id } of [one, other]) await office.post(`/documents/${id}/analyse`);
		waiting.length = 0;
		resumeAnalyses(office.services);
		await office.post(`/documents/${one.id}/book`, expense());
		for (const finish of waiting) finish();
		await pollUntil(
			() => office.get(`/documents/${other.id}`),
			({ status }) => status === 'review',
		);
		expect(await office.get(`/documents/${one.id}`)).toMatchObject({
			status: 'booked',
			gross: '595.00',
		});
	});
});

it('lists by kind and status, and shows Home what waits and what is due', async () => {
	const office = await open();
	const letter = await analyse(office, LETTER);
	await analyse(office, RECEIPT);
	await office.post(`/documents/${letter.id}/file`);
	expect((await office.get('/documents?kind=letter&status=filed')).items).toMatchObject([
		{ id: letter.id },
	]);
	expect((await office.get('/documents?kind=letter&status=awaiting')).items).toEqual([]);
	expect(await office.get('/documents/overview')).toMatchObject({
		awaitingCount: 1,
		deadlines: [{ date: '2027-02-08' }, { date: '2027-02-08' }],
	});
	office.setClock('2027-02-09');
	expect((await office.get('/documents/overview')).deadlines).toEqual([]);
});

it('lists the sales and expenses of a period together, page by page', async () => {
	const office = await openSales();
	const invoice = await office.invoice();
	await office.finalise(
		office.act(invoice, 'credit', {
			lines: [{ text: 'Nachlass', qty: '1', unitPrice: '50.00', vatRate: 19 }],
		}),
	);
	await office.draft('invoice');
	await office.sentQuote();
	await office.post('/expenses', expense({ docDate: '2027-03-02' }));
	await office.post('/expenses', expense({ docDate: '2027-02-28' }));
	const path = '/documents/records?from=2027-03-01&to=2027-03-31&limit=2';
	const first = await office.get(path);
	const second = await office.get(`${path}&cursor=${first.nextCursor}`);
	const rows = [...first.items, ...second.items].map(
		({ side, gross, vat }) => `${side} ${gross} ${vat}`,
	);
	expect(rows.sort()).toEqual(['expense 595.00 95.00', 'sale -59.50 -9.50', 'sale 238.00 38.00']);
	expect([first.items[0].side, first.totals, second.nextCursor]).toEqual([
		'expense',
		{ sales: '178.50', expenses: '595.00' },
		null,
	]);
});

describe('translation', () => {
	async function translate(answer) {
		const prompts = [];
		const model = {
			isInstalled: () => true,
			answer: async (prompt) => prompts.push(prompt) && { text: answer(prompt.text) },
		};
		const office = await open({ model });
		const path = `/documents/${(await analyse(office, LETTER)).id}`;
		const ask = () => office.post(`${path}/translate`, { language: 'en' });
		await ask();
		const { translation } = await pollUntil(
			() => office.get(`${path}/explanation?language=en`),
			(one) => one.translation.status !== 'working',
		);
		return { translation, prompts, ask, document: await office.get(path) };
	}

	it('says what is missing without a model', async () => {
		const office = await open();
		const { id } = await analyse(office, LETTER);
		const { message } = await office.refusal('POST', `/documents/${id}/translate`, {
			language: 'tr',
		});
		expect(message).toContain('install-model');
	});

	it('keeps the result per language', async () => {
		const { translation, prompts, ask, document } = await translate((text) =>
			text.replace('Bitte zahlen Sie den Betrag spätestens am', 'Please pay by'),
		);
		expect(translation).toMatchObject({
			isComplete: true,
			text: expect.stringContaining('Please pay by 8 February 2027.'),
		});
		expect(document.translations).toEqual({ en: translation.text });
		prompts.length = 0;
		await ask();
		expect(prompts).toEqual([]);
	});

	it('shows no date or amount that the model made up', async () => {
		const { translation } = await translate(
			() => 'The tax office wrote. Pay 999.00 by 1 May 2027.',
		);
		expect(translation).toMatchObject({ summary: 'The tax office wrote.', isComplete: false });
		expect(translation.text).toContain('spätestens am 08.02.2027');
		expect(translation.text).not.toContain('999');
	});
});
