import { manyLines } from '@/__tests__/support/letters';
import { line } from '@/__tests__/support/samples';
import { openSales, PAINTING } from '@/__tests__/support/sales';

/** Silicate paint in place of emulsion, and the doors. */
const CHOICE = { line4: '5', line6: '6' };
const ORDER = { ...CHOICE, shown: '252082', name: 'Anna Kowalczyk', answer: 'accept' };

async function linkedQuote({ body = PAINTING, customer = {}, ...options } = {}) {
	const office = await openSales({
		env: { PUBLIC_URL: 'https://office.example' },
		customer: { kind: 'b2c', email: 'anna@example.org', ...customer },
		...options,
	});
	const quote = await office.sentQuote({ validUntil: '2027-03-31', ...body });
	const path = new URL(quote.link).pathname;
	const open = (rest = '') => office.app.request(path + rest);
	return {
		...office,
		quote,
		open,
		read: async (rest?) => (await open(rest)).text(),
		submit: (form, rest = '') =>
			office.app.request(path + rest, { method: 'POST', body: new URLSearchParams(form) }),
		status: async () => (await office.reload(quote)).status,
	};
}

it('changes nothing by being opened or recalculated', async () => {
	const page = await linkedQuote();
	const changes = () => page.rows('select total_changes() n')[0].n;
	const before = changes();
	expect(await page.read('?answer=accept&name=x')).toContain('1.812,99');
	expect(await (await page.submit(CHOICE)).text()).toContain('2.520,82');
	expect((await page.read('/pdf')).slice(0, 5)).toBe('%PDF-');
	await page.open('/withdraw');
	expect(changes()).toBe(before);
});

it('is small, private, and runs only its own script', async () => {
	const text = '<script>alert(1)</script>';
	const page = await linkedQuote({
		body: { intro: text, lines: [line('1', '1', { text }), ...manyLines(200)] },
	});
	const answer = await page.open();
	const html = await answer.text();
	expect(Buffer.byteLength(html)).toBeLessThan(50_000);
	expect(html).not.toMatch(/<script>|false|undefined|\[object/);
	expect(answer.headers.get('Content-Security-Policy')).toMatch(
		/default-src 'none'.*script-src 'nonce-/,
	);
	expect(answer.headers.get('Referrer-Policy')).toBe('no-referrer');
	expect(answer.headers.get('Cache-Control')).toBe('no-store');
});

it('knows no other token', async () => {
	const { open } = await linkedQuote();
	for (const rest of ['x', 'x/pdf', '/confirmation', '/other']) {
		expect((await open(rest)).status).toBe(404);
	}
});

it('keeps who ordered what and when, and confirms it once', async () => {
	const page = await linkedQuote();
	expect(await page.read()).toContain('Zahlungspflichtig bestellen');
	expect((await page.submit(ORDER)).status).toBe(303);
	await page.submit({ ...ORDER, name: 'Jemand anders' });
	expect(page.rows('select name, member_id, chosen_line_ids ids from quote_answers')).toEqual([
		{ name: 'Anna Kowalczyk', member_id: null, ids: '["silicate","doors"]' },
	]);
	expect(page.mails).toMatchObject([
		{ to: 'anna@example.org', attachments: [{ contentType: 'application/pdf' }] },
	]);
	const html = await page.read();
	expect(html).toMatch(/Anna Kowalczyk.*01\.03\.2027, 11:00 MEZ.*anna@example\.org/s);
	expect(html).not.toContain('Dispersionsfarbe');
	expect((await page.open('/confirmation')).status).toBe(200);
});

it.each([
	['a blank name', { name: ' ' }, 'Ihren Namen'],
	['a total that was not shown', { shown: '181299' }, 'Die Summe hat sich'],
])('takes no order with %s, and keeps the choice', async (_, change, message) => {
	const page = await linkedQuote();
	const answer = await page.submit({ ...ORDER, ...change });
	expect(answer.status).toBe(422);
	expect(await answer.text()).toMatch(new RegExp(`value="6"\\s+checked.*${message}`, 's'));
	expect(await page.status()).toBe('sent');
});

it('takes the order when its mail fails, and claims no mail', async () => {
	const mailer = () => Promise.reject(new Error('down'));
	const page = await linkedQuote({ services: { mailer } });
	await page.submit(ORDER);
	expect(await page.status()).toBe('accepted');
	expect(await page.read()).not.toContain('gesendet');
});

it('lets a business decline, in English and with no word of withdrawal', async () => {
	const page = await linkedQuote({ customer: { kind: 'b2b', language: 'en' } });
	expect(await page.read()).not.toMatch(/withdraw|obligation/i);
	await page.submit({ name: 'Sam', answer: 'decline' });
	await page.submit(ORDER);
	expect(await page.status()).toBe('declined');
	expect(await page.read()).toContain('has been declined');
});

it.each([
	['expired', (page) => page.setClock('2027-03-31T22:00:00Z'), 'abgelaufen'],
	[
		'replaced',
		async (page) => page.act(await page.act(page.quote, 'revise'), 'send', { via: 'manual' }),
		'neuere Fassung',
	],
])('cannot accept a quote that is %s', async (status, close, message) => {
	const page = await linkedQuote();
	await close(page);
	await page.submit(ORDER);
	expect(await page.status()).toBe(status);
	expect(await page.read()).toContain(message);
	expect(await page.read()).not.toContain('<form');
});

describe('withdrawing', () => {
	const FORM = { name: 'Anna Kowalczyk', email: 'privat@example.org' };

	it('gives the consumer and the business one receipt with its time', async () => {
		const page = await linkedQuote();
		await page.submit(ORDER);
		page.setClock('2027-03-15');
		expect(await page.read()).toContain('Vertrag widerrufen');
		expect((await page.submit({ ...FORM, email: 'x' }, '/withdraw')).status).toBe(422);
		await page.submit(FORM, '/withdraw');
		await page.submit(FORM, '/withdraw');
		expect(await page.status()).toBe('withdrawn');
		const receipts = page.mails.slice(1);
		expect(receipts.map(({ to }) => to)).toEqual([FORM.email, 'buero@yilmaz.example']);
		expect(receipts[0].text).toMatch(/Hiermit widerrufe ich.*15\.03\.2027, 11:00 MEZ/s);
	});

	it('shows the receipt on the page where the server has no mail', async () => {
		const page = await linkedQuote({ services: { mailer: null } });
		await page.submit(ORDER);
		await page.submit({ name: 'Anna' }, '/withdraw');
		expect(await page.read()).toMatch(/Hiermit widerrufe ich.*keine E-Mail versandt/s);
	});

	it.each([
		['after 14 days', {}, '2027-03-16', 'accepted'],
		['as a business', { customer: { kind: 'b2b' } }, '2027-03-02', 'accepted'],
		[
			'a year on, without a notice',
			{ body: { ...PAINTING, hasWithdrawalNotice: false } },
			'2028-03-15',
			'withdrawn',
		],
	])('%s leaves the order as the law says', async (_, options, day, status) => {
		const page = await linkedQuote(options);
		await page.submit(ORDER);
		page.setClock(day);
		await page.submit(FORM, '/withdraw');
		expect(await page.status()).toBe(status);
	});
});
