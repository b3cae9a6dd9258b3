import { givePassword, PASSWORD } from '@/__tests__/support/fullOffice';
import { clientFor, openOffice } from '@/__tests__/support/office';
import { replacePassword } from '@/server/accounts/passwords';

const NEW = 'a whole new password';

let office, email, elsewhere;

const logIn = (password) => office.guest.request('POST', '/auth/login', { email, password });
const isSignedIn = async (client) => (await client.request('GET', '/me')).status === 200;

async function mailedCode() {
	await office.guest.post('/auth/code/request', { email });
	return /\d{6}/.exec(office.mails.at(-1).text)[0];
}

beforeEach(async () => {
	office = await openOffice();
	email = await givePassword(office);
	elsewhere = clientFor(office.app, (await logIn(PASSWORD)).body.token);
});

it('changes the password and ends every other sign-in', async () => {
	await office.post('/me/password', { currentPassword: PASSWORD, newPassword: NEW });
	expect([await isSignedIn(office), await isSignedIn(elsewhere)]).toEqual([true, false]);
	expect([(await logIn(PASSWORD)).status, (await logIn(NEW)).status]).toEqual([401, 200]);
});

it.each([
	[{}, 'currentPassword', 'required'],
	[{ currentPassword: 'wrong' }, 'currentPassword', 'wrongPassword'],
	[{ code: '000000' }, 'code', 'wrongCode'],
	[{ currentPassword: PASSWORD, newPassword: 'short' }, 'newPassword', 'tooShort'],
])('refuses %j and changes nothing', async (body, field, code) => {
	const answer = await office.refusal('POST', '/me/password', { newPassword: NEW, ...body });
	expect(answer).toMatchObject({ status: 422, field, code });
	expect([await isSignedIn(elsewhere), (await logIn(PASSWORD)).status]).toEqual([true, 200]);
});

it('takes a one-time code in place of the password, once', async () => {
	const body = { code: await mailedCode(), newPassword: NEW };
	await office.post('/me/password', body);
	expect((await logIn(NEW)).status).toBe(200);
	expect((await office.refusal('POST', '/me/password', body)).code).toBe('wrongCode');
});

it('limits guesses at the current password', async () => {
	const guess = () =>
		office.refusal('POST', '/me/password', { currentPassword: 'wrong', newPassword: NEW });
	const answers = await Promise.all(Array.from({ length: 11 }, guess));
	expect(answers.filter(({ status }) => status === 429)).toHaveLength(1);
});

it('resets a forgotten password by code, and ends all earlier sign-ins', async () => {
	const body = { email, code: await mailedCode(), newPassword: NEW };
	const wrong = await office.guest.refusal('POST', '/auth/password/reset', { ...body, code: 'x' });
	expect(wrong.code).toBe('wrongCode');
	const { token } = await office.guest.post('/auth/password/reset', body);
	const clients = [clientFor(office.app, token), office, elsewhere];
	expect(await Promise.all(clients.map(isSignedIn))).toEqual([true, false, false]);
	expect([(await logIn(PASSWORD)).status, (await logIn(NEW)).status]).toEqual([401, 200]);
});

it('lets the operator replace a password', async () => {
	const password = await replacePassword(office.services, ` ${email.toUpperCase()}`);
	expect([await isSignedIn(office), (await logIn(password)).status]).toEqual([false, 200]);
	await expect(replacePassword(office.services, 'x@example.org')).rejects.toThrow('No account');
});
