import { openOffice } from '@/__tests__/support/office';
import { at, hours, openTeam } from '@/__tests__/support/team';

const SITE = { siteAddress: 'Hauptstraße 1, 10115 Berlin', lat: 52.53, lng: 13.38 };

describe('assignments', () => {
	it('reach a field employee only if they are their own', async () => {
		const { office, anna, bora, plan } = await openTeam();
		const customerId = (await office.addCustomer()).id;
		const own = await plan({ memberIds: [anna.id], customerId });
		const other = await plan({ memberIds: [bora.id] });
		expect((await anna.get('/assignments')).items).toMatchObject([
			{ id: own.id, customerName: 'Müller Bau GmbH' },
		]);
		expect((await anna.get(`/assignments?memberId=${bora.id}`)).items).toEqual([]);
		expect((await anna.refusal('GET', `/assignments/${other.id}`)).status).toBe(404);
		expect((await anna.refusal('GET', `/assignments/${other.id}/ics`)).status).toBe(404);
	});

	it('are listed on every German day that they touch', async () => {
		const { office, plan } = await openTeam();
		await plan({ start: at('2027-03-02 00:30'), end: at('2027-03-04 00:00') });
		const count = async (day) =>
			(await office.get(`/assignments?from=${day}&to=${day}`)).items.length;
		expect(await Promise.all([1, 2, 3, 4].map((day) => count(`2027-03-0${day}`)))).toEqual([
			0, 1, 1, 0,
		]);
	});

	it('warn of a double booking, and save it', async () => {
		const { office, anna, bora, plan } = await openTeam();
		const first = await plan({ memberIds: [anna.id] });
		const next = await plan({ memberIds: [anna.id], ...hours('2027-03-02', '12:00', '14:00') });
		expect(next.clashes).toEqual([]);
		const double = await plan({ title: 'Zaun', memberIds: [bora.id, anna.id] });
		expect(double.clashes).toMatchObject([{ memberId: anna.id, title: 'Flur streichen' }]);
		await office.patch(`/assignments/${first.id}`, { status: 'cancelled' });
		expect((await office.get(`/assignments/${double.id}`)).clashes).toEqual([]);
	});

	it('show a position only to the owner and those assigned', async () => {
		const { office, anna, clerk, plan } = await openTeam();
		const path = `/assignments/${(await plan({ memberIds: [anna.id], ...SITE })).id}`;
		expect(await clerk.patch(path, { title: 'Decke' })).toMatchObject({ lat: null, lng: null });
		expect((await clerk.get('/assignments')).items).toMatchObject([{ lat: null, lng: null }]);
		expect(await anna.get(path)).toMatchObject(SITE);
		expect(await office.get(path)).toMatchObject(SITE);
		await clerk.patch(path, { siteAddress: 'Nebenweg 2' });
		expect(await anna.get(path)).toMatchObject({ lat: null, lng: null });
	});

	it('refuse bad input by field', async () => {
		const { office, bora, plan } = await openTeam();
		const stranger = await openOffice({ server: office.server });
		await office.patch(`/members/${bora.id}`, { active: false });
		const path = `/assignments/${(await plan()).id}`;
		for (const [field, change] of [
			['end', { end: at('2027-03-02 08:00') }],
			['end', { end: at('2028-03-02 08:00') }],
			['lng', { lat: 52 }],
			['memberIds', { memberIds: [bora.id] }],
			['memberIds', { memberIds: [(await stranger.get('/me')).member.id] }],
			['customerId', { customerId: (await stranger.addCustomer()).id }],
		] as const) {
			expect((await office.refusal('PATCH', path, change)).field).toBe(field);
		}
	});

	it('stay once hours are logged on them', async () => {
		const { office, anna, plan } = await openTeam();
		const { id } = await plan({ memberIds: [anna.id] });
		await anna.post('/time-entries', hours('2027-03-02', '08:00', '09:00', { assignmentId: id }));
		expect((await office.refusal('DELETE', `/assignments/${id}`)).code).toBe('assignmentHasHours');
	});

	it('become a calendar file in which text stays text', async () => {
		const { office, plan } = await openTeam();
		const { id } = await plan({ ...SITE, title: 'Bad; Küche', notes: 'Schlüssel\nEND:VEVENT' });
		const lines = (await office.get(`/assignments/${id}/ics`)).toString().split('\r\n');
		expect(lines).toEqual(
			expect.arrayContaining([
				`UID:${id}`,
				'DTSTART:20270302T070000Z',
				'DTEND:20270302T110000Z',
				'SUMMARY:Bad\\; Küche',
				'LOCATION:Hauptstraße 1\\, 10115 Berlin',
				'DESCRIPTION:Schlüssel\\nEND:VEVENT',
			]),
		);
	});
});
