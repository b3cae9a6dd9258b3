import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openFullOffice } from '@/__tests__/support/fullOffice';
import { clientFor, startServer } from '@/__tests__/support/office';
import { line } from '@/__tests__/support/samples';
import { openDatabase } from '@/db/connection';
import { startSession } from '@/server/accounts/sessions';
import { backUp } from '@/server/backup/backUp';
import { lockDataDir } from '@/server/backup/lock';
import { restore } from '@/server/backup/restore';
import { readConfig } from '@/server/config';
import { databaseFile } from '@/server/services';

const DAY = '2027-03-01';
const root = mkdtempSync(join(tmpdir(), 'office-backup-'));
const newFolder = () => readConfig({ DATA_DIR: mkdtempSync(join(root, 'data-')) });
const connections = [];

function open(config) {
	connections.push(openDatabase(databaseFile(config)));
	return { db: connections.at(-1) };
}

const config = newFolder();
let office, userId, backup, before, laterPackage;

async function contentsOf(client) {
	const { items } = await client.get('/docs');
	const docs = await Promise.all(items.map(({ id }) => client.get(`/docs/${id}`)));
	const keys = [...docs, office.booked, office.exported].flatMap(({ fileKey }) => fileKey ?? []);
	const files = await Promise.all(keys.map((key) => client.get(`/files/${key}`)));
	return { docs, files: files.map((bytes) => bytes.toString('base64')) };
}

/** The owner, signed in to the backup on another machine. */
async function restored() {
	const target = newFolder();
	expect(await restore(target, backup)).toBeNull();
	const { app, services } = startServer({ services: open(target) });
	const owner = clientFor(app, startSession(services, userId));
	async function finalise() {
		const content = { customerId: office.customer.id, format: 'pdf', lines: [line('1', '1')] };
		const { id } = await owner.post('/docs', { type: 'invoice', ...content });
		return (await owner.request('POST', `/docs/${id}/finalise`)).body;
	}
	return { ...owner, app, finalise };
}

beforeAll(async () => {
	office = await openFullOffice({ services: open(config) });
	userId = (await office.get('/me')).user.id;
	await office.invoice(office.customer, DAY, '200.00');
	before = await contentsOf(office);
	backup = await backUp(config);
	laterPackage = await office.exportTo(DAY);
	await office.invoice(office.customer, DAY, '300.00');
}, 60_000);

afterAll(() => {
	connections.forEach((db) => db.$client.close());
	rmSync(root, { recursive: true });
});

it('gives the same invoices, files and DATEV packages, byte for byte', async () => {
	const owner = await restored();
	expect(before.files).toHaveLength(5);
	expect(await contentsOf(owner)).toEqual(before);
	await owner.post('/restore', { lastInvoiceNumber: 'RE2027-2' });
	const { fileKey } = await owner.post('/exports/datev', { to: DAY });
	const original = await office.get(`/files/${laterPackage.fileKey}`);
	expect((await owner.get(`/files/${fileKey}`)).equals(original)).toBe(true);
}, 60_000);

it('issues and exports nothing until the owner confirms, and ends old sign-ins', async () => {
	const owner = await restored();
	expect((await clientFor(owner.app, office.token).refusal('GET', '/me')).status).toBe(401);
	expect((await owner.get('/restore')).unconfirmed).toEqual({
		lastInvoiceNumber: 'RE2027-2',
		exportedUntil: DAY,
	});
	expect((await owner.finalise()).code).toBe('restoreUnconfirmed');
	expect((await owner.refusal('POST', '/exports/datev', { to: DAY })).code).toBe(
		'restoreUnconfirmed',
	);
	const confirmed = await owner.post('/restore', { lastInvoiceNumber: 'RE2027-2' });
	expect(confirmed).toEqual({ unconfirmed: null });
	expect((await owner.finalise()).number).toBe('RE2027-3');
});

it('continues after the number and the export that were really the last', async () => {
	const owner = await restored();
	const codeFor = async (lastInvoiceNumber) =>
		(await owner.refusal('POST', '/restore', { lastInvoiceNumber })).code;
	expect(await Promise.all([null, '17', 'RE2072-17', 'RE2027-1'].map(codeFor))).toEqual([
		'required',
		'wholeInvoiceNumber',
		'wholeInvoiceNumber',
		'numberAlreadyIssued',
	]);
	await owner.post('/restore', { lastInvoiceNumber: ' re2027-17', exportedUntil: DAY });
	expect((await owner.post('/exports/datev', { to: DAY })).count).toBe(0);
	expect((await owner.finalise()).number).toBe('RE2027-18');
}, 60_000);

it('keeps the database that it replaces', async () => {
	const target = newFolder();
	await restore(target, await backUp(config, join(root, 'later.db')));
	const kept = openDatabase(await restore(target, backup)).$client;
	expect(kept.prepare('select max(last) from counters').pluck().get()).toBe(3);
	kept.close();
});

it('refuses to restore or to start a second server while one runs', async () => {
	const unlock = lockDataDir(config);
	expect(() => lockDataDir(config)).toThrow('already running');
	await expect(restore(config, backup)).rejects.toThrow('already running');
	unlock();
	lockDataDir(config)();
});

it('changes nothing for a file that is no backup, and overwrites no file', async () => {
	const target = newFolder();
	const file = join(root, 'notes.txt');
	await expect(restore(target, file)).rejects.toThrow('no database');
	writeFileSync(file, '');
	await expect(restore(target, file)).rejects.toThrow('not a backup');
	writeFileSync(file, 'This is only some text.');
	await expect(restore(target, file)).rejects.toThrow('cannot be restored');
	await expect(backUp(target)).rejects.toThrow('no database');
	expect(readdirSync(target.dataDir)).toEqual(['server.lock']);
	await expect(backUp(config, backup)).rejects.toThrow('already exists');
});
