import { getTableName } from 'drizzle-orm';

import {
	givePassword,
	openFullOffice,
	PASSING,
	PASSWORD,
	readArchive,
} from '@/__tests__/support/fullOffice';
import { openOffice, startServer } from '@/__tests__/support/office';
import { hours } from '@/__tests__/support/team';
import { archiveOf } from '@/server/dataExport/archive';
import { storeFile } from '@/server/files/files';
import { doChores } from '@/server/housekeeping';
import { HOLDINGS } from '@/server/retention/holdings';

const PROOF = { currentPassword: PASSWORD };

const rows = (office, query) => office.services.db.$client.prepare(query).all();

const allRows = (office) =>
	HOLDINGS.flatMap(({ table }) => rows(office, `select * from ${getTableName(table)}`));

async function deleteAccount(office, client, more = {}) {
	await givePassword(office, client);
	return client.post('/me/deletion', { ...PROOF, ...more });
}

const close = (office) => deleteAccount(office, office, { closesBusiness: true });

it.each(['field', 'owner'])('deletes one %s account and leaves the business', async (role) => {
	const office = await openOffice();
	const leaver = office.addMember(role);
	const { user, member } = await leaver.get('/me');
	const entry = await leaver.post('/time-entries', hours('2027-02-26', '08:00', '12:00'));
	expect(await leaver.get('/me/deletion')).toEqual({ closesBusiness: false });
	await deleteAccount(office, leaver, { closesBusiness: true });

	expect((await leaver.refusal('GET', '/me')).status).toBe(401);
	expect(await office.get(`/members/${member.id}`)).toMatchObject({ active: false, email: '' });
	expect(await office.get(`/time-entries/${entry.id}`)).toMatchObject({ memberId: member.id });
	await office.addCustomer();
	await office.guest.post('/auth/signup', { email: user.email, password: PASSWORD });
});

it('needs the password, and the last owner must mean to close the business', async () => {
	const office = await openOffice();
	await givePassword(office);
	const codeFor = async (body) => (await office.refusal('POST', '/me/deletion', body)).code;
	expect(await codeFor({ currentPassword: 'wrong', closesBusiness: true })).toBe('wrongPassword');
	expect(await codeFor(PROOF)).toBe('closesBusiness');
	expect(await office.get('/me/deletion')).toEqual({ closesBusiness: true });
});

it('leaves nothing of an account or business without records', async () => {
	const office = await openOffice();
	await office.addCustomer();
	await deleteAccount(office, office.newUser());
	await close(office);
	expect(allRows(office)).toEqual([]);
});

describe('when the last owner leaves', () => {
	let office, clerk, link, journal, files;

	beforeAll(async () => {
		office = await openFullOffice({ env: { SIGNUP: 'invite' } });
		clerk = office.addMember('office');
		link = `/q/${rows(office, 'select * from sales_docs where link_token > 0')[0].link_token}`;
		expect((await office.app.request(link)).status).toBe(200);
		journal = rows(office, 'select * from postings');
		const keys = [office.firstInvoice, office.quote, office.booked, office.exported];
		files = await Promise.all(keys.map(({ fileKey }) => office.get(`/files/${fileKey}`)));
		await close(office);
	});

	it('ends all accounts, quote links and contracts, and keeps sign-up closed', async () => {
		expect(rows(office, 'select * from users')).toEqual([]);
		expect((await clerk.refusal('GET', '/docs')).status).toBe(401);
		expect((await office.app.request(link)).status).toBe(404);
		expect((await office.guest.get('/health')).isSignupOpen).toBe(false);
		const before = allRows(office);
		office.setClock('2027-09-01');
		doChores(office.services);
		expect(allRows(office)).toEqual(before);
	});

	it('leaves no trace in the file of what is under no retention', () => {
		const stored = office.services.db.$client.serialize().toString('latin1').toLowerCase();
		expect(stored.includes(PASSING.toLowerCase())).toBe(false);
	});

	it('keeps the records for the operator to export', async () => {
		expect(rows(office, 'select * from postings')).toEqual(journal);
		const archive = readArchive(Buffer.concat(await archiveOf(office.scope()).toArray()));
		const kept = Object.values(archive.files);
		expect(files.filter((file) => !kept.some((each) => each.equals(file)))).toEqual([]);
		const tables = ['sales_docs', 'settlements', 'documents', 'bank_txs', 'time_entries'];
		expect(tables.map((table) => archive.rows(table).length)).toEqual([2, 1, 1, 1, 1]);
		expect(archive.rows('businesses')[0].retainedUntil).toBe('2037-12-31');
	});

	it('takes no more writes', () => {
		const file = { name: 'late', contentType: 'text/plain', bytes: Buffer.from('x') };
		expect(() => storeFile(office.scope(), file)).toThrow('refused by closed');
		expect(() => rows(office, 'update sales_docs set paid_total = 0 returning id')).toThrow(
			'refused by closed',
		);
	});
});

// The guards go by the real date, so this business lies in the past.
it('purges a closed business after the tenth year, and no other', async () => {
	const server = startServer({ today: '2014-03-01' });
	await openFullOffice({ server, year: 2014 });
	server.setClock('2025-01-01');
	doChores(server.services);
	const neighbours = allRows(server);
	server.setClock('2014-03-01');
	await close(await openFullOffice({ server, year: 2014 }));

	const withRetained = allRows(server).length;
	server.setClock('2024-12-31');
	doChores(server.services);
	expect(allRows(server).length).toBe(withRetained);
	expect(withRetained).toBeGreaterThan(neighbours.length);
	server.setClock('2025-01-01');
	doChores(server.services);
	expect(allRows(server)).toEqual(neighbours);
});
