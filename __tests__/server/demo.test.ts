import { clientFor, startServer } from '@/__tests__/support/office';
import { fillWithExample } from '@/server/demo/example';
import { EXAMPLE_LOGIN } from '@/server/demo/exampleData';

it('fills the demo with a business that has something to do on every screen', async () => {
	const { app, guest, services } = startServer();
	await fillWithExample(services);
	const owner = clientFor(app, (await guest.post('/auth/login', EXAMPLE_LOGIN)).token);
	expect(await owner.get('/home')).toMatchObject({
		openCount: 3,
		overdueTotal: '678.30',
		quotes: { openCount: 2, expiringCount: 1 },
	});
	const { items } = await owner.get('/bank/tx');
	expect(items.map(({ suggestions }) => suggestions.length)).toEqual([0, 1]);
	expect((await owner.post('/exports/datev', { to: '2027-03-01' })).count).toBeGreaterThan(20);
});
