import { openOffice } from './office';

/** A winter time on a German clock: `at('2027-03-01 08:00')`. */
export const at = (text) => new Date(`${text.replace(' ', 'T')}:00+01:00`).toISOString();

/** `hours('2027-03-01', '08:00', '12:00')` */
export const hours = (day, start, end, more = {}) => ({
	start: at(`${day} ${start}`),
	end: at(`${day} ${end}`),
	...more,
});

/** A business with its owner, two field employees and a clerk. */
export async function openTeam(options = {}) {
	const office = await openOffice(options);
	async function hire(name, role) {
		const client = office.addMember(role);
		const { id } = (await client.get('/me')).member;
		await office.patch(`/members/${id}`, { name });
		return { ...client, id };
	}
	const plan = (fields = {}) =>
		office.post('/assignments', {
			title: 'Flur streichen',
			...hours('2027-03-02', '08:00', '12:00'),
			...fields,
		});
	return {
		office,
		plan,
		ownerId: (await office.get('/me')).member.id,
		anna: await hire('Anna', 'field'),
		bora: await hire('Bora', 'field'),
		clerk: await hire('Clara', 'office'),
	};
}
