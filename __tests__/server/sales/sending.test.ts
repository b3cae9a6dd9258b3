import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { openSales } from '@/__tests__/support/sales';
import { smtpMailer } from '@/server/mail/mailer';

const FROM = 'Büro <post@office.example>';

async function withSmtp(options, run) {
	const received = [];
	const server = new SMTPServer({
		authOptional: true,
		disabledCommands: ['STARTTLS'],
		disableReverseLookup: true,
		closeTimeout: 100,
		onData: (stream, { envelope }, done) =>
			simpleParser(stream).then((mail) => {
				received.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
				done();
			}),
		...options,
	});
	await once(server.listen(0, '127.0.0.1'), 'listening');
	const url = `smtp://127.0.0.1:${server.server.address().port}?greetingTimeout=${options.greetingTimeout ?? 30_000}`;
	await run(smtpMailer({ url, from: FROM }), received).finally(
		() => new Promise((done) => server.close(done)),
	);
}

it('mails a quote with its PDF and link, and keeps what users typed out of headers and markup', () =>
	withSmtp({}, async (mailer, received) => {
		const business = { name: 'Şahin "Bau"\r\nBcc: x@example.org' };
		const office = await openSales({
			business,
			services: { mailer },
			env: { PUBLIC_URL: 'https://office.example' },
		});
		const quote = await office.act(await office.draft('quote'), 'send', {
			via: 'email',
			message: 'Hallo <b>Welt</b>',
		});
		const [mail] = received;
		expect(quote.status).toBe('sent');
		expect(mail.recipients).toEqual(['rechnung@mueller.example']);
		expect(mail.from.value).toEqual([
			{ name: 'Şahin "Bau" Bcc: x@example.org', address: 'post@office.example' },
		]);
		expect(mail.html).toContain('Hallo &lt;b&gt;Welt&lt;/b&gt;');
		expect(quote.link).toMatch(/^https:\/\/office\.example\/q\/[\w-]{43}$/);
		expect(mail.text).toContain(quote.link);
		expect(mail.attachments.map(({ content }) => content)).toEqual([
			await office.get(`/files/${quote.fileKey}`),
		]);
	}));

it.each([
	[
		'refuses the recipient',
		{ onRcptTo: (_address, _session, done) => done(new Error('No such user')) },
	],
	['hangs', { onConnect: () => {}, greetingTimeout: 200 }],
])('shows nothing as sent when the mail server %s', (_, options) =>
	withSmtp(options, async (mailer) => {
		const office = await openSales({ services: { mailer } });
		const invoice = await office.invoice();
		expect((await office.refused(invoice, 'send', { via: 'email' })).code).toBe('mailFailed');
		expect(await office.reload(invoice)).toEqual(invoice);
	}),
);

it('leaves a quote a draft when there is no mail to send it with', async () => {
	const office = await openSales({ services: { mailer: null } });
	const draft = await office.draft('quote');
	expect((await office.refused(draft, 'send', { via: 'email' })).code).toBe('mailNotSetUp');
	expect((await office.reload(draft)).status).toBe('draft');
});

it('reminds of what is overdue, level by level, and keeps the history', async () => {
	const office = await openSales();
	const invoice = await office.invoice();
	expect((await office.refused(invoice, 'remind')).code).toBe('notOverdue');
	await office.pay(invoice, '2027-03-10', '100.00');
	office.setClock('2027-03-16');
	for (let sent = 0; sent < 4; sent++) await office.act(invoice, 'remind');
	expect(office.mails[0].text).toMatch(/138,00\s€/);
	const { events } = await office.get(`/docs/${invoice.id}/job`);
	expect(events.flatMap(({ detail }) => detail.level ?? [])).toEqual([1, 2, 3, 3]);
});

it('sums open quotes, those about to expire and the share won', async () => {
	const office = await openSales();
	await office.order();
	await office.act(await office.sentQuote(), 'decline');
	for (const validUntil of ['2027-02-28', '2027-03-01', '2027-03-08'])
		await office.sentQuote({ validUntil });
	const { quotes } = await office.get('/docs/overview?type=quote');
	expect(quotes).toEqual({ openCount: 2, openNet: '400.00', expiringCount: 1, wonPercent: 33 });
	const { items } = await office.get('/docs?status=expiringSoon');
	expect(items).toMatchObject([{ validUntil: '2027-03-01', isExpiringSoon: true }]);
	await office.act(items[0], 'follow-up', { via: 'email' });
	expect(office.mails[0].attachments).toHaveLength(1);
});
