import { randomUUID } from 'node:crypto';

import { at, hours, openTeam } from '@/__tests__/support/team';

const PATH = '/time-entries';
const MORNING = hours('2027-02-26', '08:00', '12:00');

describe('time entries', () => {
	it('start and stop, with one clock a person', async () => {
		const { office, anna, bora } = await openTeam();
		const { id } = await anna.post(PATH, { start: at('2027-03-01 07:00') });
		await bora.post(PATH, { start: at('2027-03-01 07:00') });
		const second = await anna.refusal('POST', PATH, { start: at('2027-03-01 11:30') });
		expect(second.code).toBe('alreadyRunning');
		const during = await anna.refusal('POST', PATH, hours('2027-03-01', '08:00', '09:00'));
		expect(during.code).toBe('overlap');
		expect((await anna.get(`${PATH}?from=2027-01-01&to=2027-01-31`)).running).toMatchObject([
			{ id },
		]);
		const stopped = await anna.patch(`${PATH}/${id}`, {
			end: at('2027-03-01 11:00'),
			breakMin: 15,
		});
		expect(stopped.minutes).toBe(225);
		expect((await office.get(PATH)).running).toMatchObject([{ memberName: 'Bora' }]);
	});

	it('refuse an overlap, also by an edit, and name the other entry', async () => {
		const { anna } = await openTeam();
		await anna.post(PATH, MORNING);
		const { id } = await anna.post(PATH, hours('2027-02-26', '12:00', '16:00'));
		expect(
			await anna.refusal('PATCH', `${PATH}/${id}`, { start: at('2027-02-26 11:59') }),
		).toMatchObject({
			status: 409,
			field: 'start',
			message: expect.stringContaining('26.02.2027, 08:00 to 12:00'),
		});
		const night = { start: at('2027-02-25 22:00'), end: at('2027-02-26 08:01') };
		expect(await anna.refusal('POST', PATH, night)).toMatchObject({
			field: 'end',
			code: 'overlap',
		});
	});

	it('count a night towards both months', async () => {
		const { anna } = await openTeam();
		await anna.post(PATH, { start: at('2027-01-31 22:00'), end: at('2027-02-01 06:00') });
		const totals = async (from, to) => (await anna.get(`${PATH}?from=${from}&to=${to}`)).totals;
		expect(await totals('2027-01-01', '2027-01-31')).toEqual({ minutes: 120, days: 1 });
		expect(await totals('2027-02-01', '2027-02-28')).toEqual({ minutes: 360, days: 1 });
	});

	it('log every state with who made it', async () => {
		const { office, anna, ownerId } = await openTeam();
		await office.patch(`/members/${ownerId}`, { name: 'Deniz' });
		const { id } = await anna.post(PATH, MORNING);
		await office.patch(`${PATH}/${id}`, { breakMin: 30 });
		expect((await anna.get(`${PATH}/${id}`)).events).toMatchObject([
			{ action: 'timeRecorded', by: 'Anna', detail: { ...MORNING, breakMin: 0 } },
			{ action: 'timeChanged', by: 'Deniz', detail: { ...MORNING, breakMin: 30 } },
		]);
	});

	it('are stored once when a create is repeated', async () => {
		const { anna } = await openTeam();
		const entry = { id: randomUUID(), ...MORNING };
		await anna.post(PATH, entry);
		await anna.post(PATH, entry);
		expect((await anna.get(PATH)).items).toHaveLength(1);
	});

	it('are closed to everyone but their member and the owner', async () => {
		const { office, anna, bora, clerk, plan } = await openTeam();
		const { id } = await office.post(PATH, { ...MORNING, memberId: anna.id });
		expect((await anna.get(PATH)).items).toMatchObject([{ id }]);
		for (const other of [bora, clerk]) {
			const list = await other.get(`${PATH}?memberId=${anna.id}&from=2027-02-01&to=2027-02-28`);
			expect(list).toMatchObject({ items: [], totals: { minutes: 0 } });
			expect((await other.refusal('GET', `${PATH}/${id}`)).status).toBe(404);
			expect((await other.refusal('PATCH', `${PATH}/${id}`, {})).status).toBe(404);
			expect((await other.refusal('DELETE', `${PATH}/${id}`)).status).toBe(404);
			expect((await other.refusal('POST', PATH, { ...MORNING, memberId: anna.id })).status).toBe(
				403,
			);
		}
		const assignmentId = (await plan({ memberIds: [anna.id] })).id;
		expect((await bora.refusal('POST', PATH, { ...MORNING, assignmentId })).field).toBe(
			'assignmentId',
		);
	});
});
