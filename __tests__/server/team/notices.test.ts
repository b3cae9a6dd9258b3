import { openSales } from '@/__tests__/support/sales';
import { openTeam } from '@/__tests__/support/team';
import { bankAccounts } from '@/db/tables/bank';
import { documents } from '@/db/tables/documents';
import { insertRecord, updateRecord } from '@/server/records/records';

async function deviceOf(client, settings = {}) {
	const token = 'device';
	await client.post('/devices', { token, ...settings });
	const collect = () => client.post('/devices/notices', { token });
	return {
		collect,
		due: async (topic?) =>
			(await collect()).due.filter((notice) => !topic || notice.topic === topic),
	};
}

describe('notices', () => {
	it('tell those assigned of a new, changed and dropped assignment, once each', async () => {
		const { office, anna, bora, plan } = await openTeam();
		const [hers, his] = [await deviceOf(anna), await deviceOf(bora)];
		const { id } = await plan({ memberIds: [anna.id] });
		expect(await hers.due()).toMatchObject([
			{
				topic: 'assignment',
				subject: 'Flur streichen',
				day: '2027-03-02',
				link: `/schedule/${id}`,
			},
		]);
		expect([await hers.due(), await his.due()]).toEqual([[], []]);
		await office.patch(`/assignments/${id}`, { siteAddress: 'Nebenweg 2' });
		expect(await hers.due()).toMatchObject([{ topic: 'assignment' }]);
		await office.patch(`/assignments/${id}`, { title: 'Keller', memberIds: [bora.id] });
		expect(await hers.due()).toMatchObject([{ topic: 'cancelled', subject: 'Flur streichen' }]);
		expect(await his.due()).toMatchObject([{ topic: 'assignment', subject: 'Keller' }]);
	});

	it('can be switched off, which registering again does not undo', async () => {
		const { anna, plan } = await openTeam();
		await deviceOf(anna, { muted: ['assignment'] });
		const device = await deviceOf(anna);
		await plan({ memberIds: [anna.id] });
		expect(await device.due()).toEqual([]);
	});

	it('report an accepted quote and an overdue invoice to the office only', async () => {
		const office = await openSales();
		const [clerk, field] = [
			await deviceOf(office.addMember('office')),
			await deviceOf(office.addMember('field')),
		];
		const quote = await office.order();
		const invoice = await office.invoice({ dueDate: '2027-03-05' });
		await office.pay(await office.invoice({ dueDate: '2027-03-05' }), '2027-03-01', '238.00');
		office.setClock('2027-03-05');
		expect(await clerk.due()).toMatchObject([{ topic: 'quote', link: `/sales/${quote.id}` }]);
		office.setClock('2027-03-06');
		expect(await clerk.due()).toMatchObject([{ topic: 'overdue', link: `/sales/${invoice.id}` }]);
		expect(await field.collect()).toEqual({ due: [], upcoming: [] });
	});

	it('warn of the bank consent seven days ahead, and let Android schedule that', async () => {
		const { office, clerk, anna } = await openTeam();
		await office.patch(`/members/${anna.id}`, { role: 'owner' });
		insertRecord(office.scope(), bankAccounts, {
			iban: 'DE02120300000000202051',
			consentExpires: '2027-03-20T10:00:00.000Z',
		});
		const [browser, phone] = [
			await deviceOf(office),
			await deviceOf(anna, { platform: 'android' }),
		];
		expect((await phone.collect()).upcoming).toContainEqual(
			expect.objectContaining({ topic: 'consent', at: '2027-03-13T07:00:00.000Z' }),
		);
		office.setClock('2027-03-12');
		expect(await browser.due('consent')).toEqual([]);
		office.setClock('2027-03-13');
		expect(await browser.due('consent')).toMatchObject([{ day: '2027-03-20', link: '/bank' }]);
		expect(await phone.due('consent')).toEqual([]);
		expect(await (await deviceOf(clerk)).due()).toEqual([]);
	});

	it("warn of the VAT return and a letter's deadline three days ahead", async () => {
		const { office, anna } = await openTeam({ business: { vatPeriod: 'month' } });
		const letter = await office.post('/documents', {
			kind: 'letter',
			fileKey: await office.upload('x', 'letter.pdf'),
		});
		const date = '2027-03-10';
		const deadlines = [
			{ date, text: 'Bis zum 10.03.2027', purpose: 'other' as const, isEstimate: false },
		];
		updateRecord(office.scope(), documents, letter, { deadlines, lastDeadline: date });
		const [owner, field] = [await deviceOf(office), await deviceOf(anna)];
		office.setClock('2027-03-06');
		expect(await owner.due()).toEqual([]);
		office.setClock('2027-03-07');
		expect(await owner.due()).toMatchObject([
			{ topic: 'tax', day: date, link: '/taxes/vat/2027-02' },
			{ topic: 'deadline', day: date, link: `/documents/${letter.id}` },
		]);
		expect(await field.due()).toEqual([]);
	});
});
