import { openOffice } from '@/__tests__/support/office';
import { openTeam } from '@/__tests__/support/team';

const INVITE = { email: 'ali@example.org', role: 'field' };

describe('invitations', () => {
	it('mails a link that brings one person into the business', async () => {
		const office = await openOffice({ env: { PUBLIC_URL: 'https://office.example' } });
		const { inviteToken, link, isMailed } = await office.post('/members/invite', INVITE);
		expect([link, isMailed]).toEqual([
			`https://office.example/sign-up?invite=${inviteToken}`,
			true,
		]);
		expect(office.mails).toMatchObject([{ to: INVITE.email, text: expect.stringContaining(link) }]);
		const signup = { email: INVITE.email, password: 'long enough', inviteToken };
		await office.guest.post('/auth/signup', signup);
		expect((await office.get('/members?q=ali@')).items).toMatchObject([
			{ ...INVITE, active: true },
		]);
		expect((await office.get('/members/invitations')).items).toEqual([]);
		expect((await office.refusal('POST', '/members/invite', INVITE)).code).toBe('alreadyMember');
	});

	it.each([
		['is not set up', null],
		['fails', () => Promise.reject(new Error('550'))],
	])('gives the link and says so when mail %s', async (_, mailer) => {
		const office = await openOffice({ services: { mailer } });
		const { inviteToken, isMailed } = await office.post('/members/invite', INVITE);
		expect(isMailed).toBe(false);
		expect((await office.newUser(inviteToken).get('/me')).member.role).toBe('field');
	});

	it('can be withdrawn', async () => {
		const office = await openOffice();
		const { id, inviteToken } = await office.post('/members/invite', INVITE);
		await office.delete(`/members/invitations/${id}`);
		expect(() => office.newUser(inviteToken)).toThrow('wrongInvite');
	});

	it('end with the access of the owner who made them', async () => {
		const { office, anna } = await openTeam();
		await office.patch(`/members/${anna.id}`, { role: 'owner' });
		const { inviteToken } = await anna.post('/members/invite', { ...INVITE, role: 'owner' });
		await office.patch(`/members/${anna.id}`, { active: false });
		expect(() => office.newUser(inviteToken)).toThrow('wrongInvite');
	});
});

describe('members', () => {
	it('have a rate and a personnel number of their own', async () => {
		const { office, anna, bora } = await openTeam();
		await office.patch(`/members/${anna.id}`, { hourlyRate: '18.5', personnelNo: '0042' });
		expect(await office.patch(`/members/${anna.id}`, { role: 'office' })).toMatchObject({
			hourlyRate: '18.50',
			personnelNo: '42',
		});
		for (const personnelNo of [42, '0', '100000', '4;2']) {
			const refusal = await office.refusal('PATCH', `/members/${bora.id}`, { personnelNo });
			expect(refusal.field).toBe('personnelNo');
		}
		expect((await office.get(`/members/${bora.id}`)).personnelNo).toBeNull();
	});

	it('lose access at once when deactivated', async () => {
		const { office, anna } = await openTeam();
		await office.patch(`/members/${anna.id}`, { active: false });
		expect((await anna.refusal('GET', '/assignments')).status).toBe(401);
	});

	it('keep their last owner', async () => {
		const { office, ownerId, anna } = await openTeam();
		const path = `/members/${ownerId}`;
		expect((await office.refusal('PATCH', path, { active: false })).code).toBe('lastOwner');
		expect((await office.refusal('PATCH', path, { role: 'office' })).code).toBe('lastOwner');
		expect((await office.refusal('DELETE', path)).code).toBe('lastOwner');
		await office.patch(`/members/${anna.id}`, { role: 'owner' });
		expect((await office.delete(path)).active).toBe(false);
	});

	it('are only names to office staff', async () => {
		const { clerk, anna } = await openTeam();
		const { items } = await clerk.get('/members/names?q=anna');
		expect(items).toEqual([{ id: anna.id, name: 'Anna', active: true }]);
	});
});
