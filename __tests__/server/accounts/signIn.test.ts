import { clientFor, openOffice, startServer } from '@/__tests__/support/office';
import { createInvitation } from '@/server/accounts/invitations';

const ANNA = { email: 'anna@example.org', password: 'correct horse' };
const lastCode = ({ mails }) => /\d{6}/.exec(mails.at(-1).text)[0];

async function signInByCode(server, email, client = server.guest) {
	await client.post('/auth/code/request', { email });
	const { token } = await client.post('/auth/code/verify', { email, code: lastCode(server) });
	return clientFor(server.app, token);
}

it('signs up, in and out, and stores neither password nor token', async () => {
	const { app, guest, services } = startServer();
	await guest.post('/auth/signup', ANNA);
	const { token } = await guest.post('/auth/login', { ...ANNA, email: ' Anna@Example.org' });
	const anna = clientFor(app, token);
	expect(await anna.get('/me')).toMatchObject({ user: { email: ANNA.email }, business: null });
	const stored = services.db.$client.serialize().toString('latin1');
	expect(stored).not.toContain(token);
	expect(stored).not.toContain(ANNA.password);
	await anna.post('/auth/logout');
	expect((await anna.refusal('GET', '/me')).status).toBe(401);
});

it('ends a sign-in after 30 days without use', async () => {
	const { app, guest, setClock } = startServer({ today: '2027-03-01' });
	const anna = clientFor(app, (await guest.post('/auth/signup', ANNA)).token);
	for (const day of ['2027-03-30', '2027-04-28']) {
		setClock(day);
		await anna.get('/me');
	}
	setClock('2027-05-29');
	expect((await anna.refusal('GET', '/me')).status).toBe(401);
});

it('stops after ten wrong passwords, even for the right one', async () => {
	const { guest } = startServer();
	await guest.post('/auth/signup', ANNA);
	const guess = () => guest.refusal('POST', '/auth/login', { ...ANNA, password: 'wrong' });
	const answers = await Promise.all(Array.from({ length: 12 }, guess));
	expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);
	expect((await guest.refusal('POST', '/auth/login', ANNA)).status).toBe(429);
});

it('takes a code once, and for ten minutes', async () => {
	const server = startServer();
	const { email } = ANNA;
	const retry = () =>
		server.guest.refusal('POST', '/auth/code/verify', { email, code: lastCode(server) });
	await signInByCode(server, email);
	expect((await retry()).code).toBe('wrongCode');
	await server.guest.post('/auth/code/request', { email });
	server.setClock('2027-03-01T10:10:01Z');
	expect((await retry()).code).toBe('wrongCode');
});

it('locks out whoever signed up under an address before its owner proved it', async () => {
	const server = startServer();
	const squatter = clientFor(server.app, (await server.guest.post('/auth/signup', ANNA)).token);
	await signInByCode(server, ANNA.email);
	expect((await squatter.refusal('GET', '/me')).status).toBe(401);
	expect((await server.guest.refusal('POST', '/auth/login', ANNA)).code).toBe('wrongLogin');
});

it('keeps the password of someone who proves their address while signed in', async () => {
	const server = startServer();
	const anna = clientFor(server.app, (await server.guest.post('/auth/signup', ANNA)).token);
	await signInByCode(server, ANNA.email, anna);
	expect(await server.guest.post('/auth/login', ANNA)).toHaveProperty('token');
});

it('redeems an invitation by token or code, never by a matching address alone', async () => {
	const office = await openOffice();
	const invite = (email) => createInvitation(office.scope(), { email, role: 'field' }).inviteToken;
	const signUp = async (body) =>
		clientFor(office.app, (await office.guest.post('/auth/signup', body)).token);
	invite(ANNA.email);
	expect((await (await signUp(ANNA)).get('/me')).member).toBeNull();
	expect((await (await signInByCode(office, ANNA.email)).get('/me')).member.role).toBe('field');

	const ben = { ...ANNA, email: 'ben@example.org', inviteToken: invite('ben@example.org') };
	expect((await (await signUp(ben)).get('/me')).business.id).toBe(office.businessId);
	const again = await office.guest.refusal('POST', '/auth/signup', {
		...ben,
		email: 'c@example.org',
	});
	expect(again.code).toBe('wrongInvite');
});

it.each([{ HOST: '0.0.0.0' }, { PUBLIC_URL: 'https://office.example' }])(
	'lets only the first owner sign up with %j',
	async (env) => {
		const { guest, mails } = startServer({ env });
		await guest.post('/auth/signup', ANNA);
		const ben = { ...ANNA, email: 'ben@example.org' };
		expect((await guest.refusal('POST', '/auth/signup', ben)).code).toBe('signupClosed');
		await guest.post('/auth/code/request', ben);
		expect(mails).toEqual([]);
	},
);
