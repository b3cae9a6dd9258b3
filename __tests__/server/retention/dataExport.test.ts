import { getTableName } from 'drizzle-orm';

import { givePassword, openFullOffice, readArchive } from '@/__tests__/support/fullOffice';
import { openOffice } from '@/__tests__/support/office';
import { archiveOf } from '@/server/dataExport/archive';
import { HOLDINGS } from '@/server/retention/holdings';

let office, neighbour, archive, tables;

const column = (query) => office.services.db.$client.prepare(query).pluck().all();

beforeAll(async () => {
	office = await openFullOffice();
	await givePassword(office);
	await office.upload('text', '..\\..\\a:b.txt');
	column('update bank_accounts set access = \'{"userId":"bank-login"}\' returning id');
	neighbour = await openFullOffice({ server: office.server });
	archive = readArchive(await office.get('/data-export'));
	tables = column("select name from sqlite_master where type = 'table'").filter(
		(name) => !/^(sqlite_|__drizzle)/.test(name),
	);
});

it('says for every table what export and deletion do with it', () => {
	expect(HOLDINGS.map(({ table }) => getTableName(table)).sort()).toEqual(tables.sort());
});

it('holds every table but sign-ins, codes and the bytes of files', () => {
	const missing = tables.filter((name) => !archive.files[`data/${name}.json`]);
	expect(missing.sort()).toEqual(['file_bytes', 'login_codes', 'sessions']);
	expect(archive.rows('sales_docs')).toContainEqual(
		expect.objectContaining({ number: 'RE2027-1', grossTotal: 11900 }),
	);
	expect(archive.rows('sales_bodies')).toHaveLength(3);
	expect(archive.rows('businesses')[0].profile.name).toBe('Malerbetrieb Yılmaz');
});

it('holds every file byte for byte, under a name that is no path', async () => {
	const stored = Object.keys(archive.files).filter((name) => name.startsWith('files/'));
	const keys = column(`select id from files where business_id = '${office.businessId}'`);
	expect(stored.map((name) => name.split('/')[1]).sort()).toEqual(keys.sort());
	for (const name of stored) {
		expect(name).toMatch(/^files\/[\w-]+\/[^/\\:]+$/);
		expect(archive.files[name].equals(await office.get(`/files/${name.split('/')[1]}`))).toBe(true);
	}
});

it('holds no secret and nothing of another business', () => {
	const secrets = [
		...column('select password_hash from users where password_hash is not null'),
		...column('select token_hash from sessions union select token_hash from invitations'),
		...column('select link_token from sales_docs where link_token is not null'),
		...column('select token from devices'),
		...['bank-login', neighbour.businessId, neighbour.firstInvoice.id, neighbour.exported.id],
	];
	const all = Buffer.concat(Object.values(archive.files));
	expect(secrets.filter((secret) => all.includes(secret))).toEqual([]);
	expect(archive.rows('users')).toHaveLength(1);
});

it('shows one moment, however many rows there are and whatever is saved meanwhile', async () => {
	const shop = await openOffice();
	for (let index = 0; index < 450; index++) await shop.addCustomer();
	const stream = archiveOf(shop.scope());
	await shop.addCustomer();
	expect(readArchive(Buffer.concat(await stream.toArray())).rows('customers')).toHaveLength(450);
});
