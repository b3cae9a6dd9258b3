import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { ADVISER, readPackage } from '@/__tests__/support/datevFiles';
import { PASSWORD, readArchive } from '@/__tests__/support/fullOffice';
import { clientFor } from '@/__tests__/support/office';
import { analyse, pdfOf, photoOf, RECEIPT } from '@/__tests__/support/papers';
import { BUSINESS, CUSTOMER, line } from '@/__tests__/support/samples';
import { version } from '@/package.json';

const ADDON = 'node_modules/better-sqlite3/build/Release/better_sqlite3.node';
const LOGIN = { email: 'owner@example.org', password: PASSWORD };

const root = mkdtempSync(join(tmpdir(), 'office-package-'));
const [prefix, cwd] = [join(root, 'installed'), join(root, 'elsewhere')];
const command = join(prefix, 'node_modules/.bin/freelancer-office');
// Nothing of the test's environment may lead back to the checkout.
const env = { PATH: process.env.PATH, PORT: '0', DATA_DIR: 'data' };

const run = async (file, args, options = {}) =>
	(await promisify(execFile)(file, args, { encoding: 'utf8', ...options })).stdout;
const office = (...args) => run(command, args, { cwd, env });

let server, origin, owner, invoice;

const as = (token?) => clientFor({ request: (path, init) => fetch(origin + path, init) }, token);
const logIn = async (login) => as((await as().post('/auth/login', login)).token);

async function start() {
	server = spawn(command, { cwd, env, stdio: ['ignore', 'pipe', 'inherit'] });
	const [greeting] = await Promise.race([once(server.stdout, 'data'), once(server, 'exit')]);
	[origin] = /http:\S+/.exec(greeting);
}

async function stop(signal) {
	if (server?.kill(signal)) await once(server, 'exit');
}

beforeAll(async () => {
	if (!existsSync('dist/web/index.html')) throw new Error('Run npm run build first.');
	const packed = await run('npm', ['pack', '--ignore-scripts', '--pack-destination', root]);
	const tarball = join(root, packed.trim().split('\n').at(-1));
	const quick = ['--ignore-scripts', '--prefer-offline', '--no-audit', '--no-fund'];
	await run('npm', ['install', '--prefix', prefix, ...quick, tarball], { cwd: root });
	// The same release's addon, since compiling it again takes minutes.
	cpSync(ADDON, join(prefix, ADDON));
	mkdirSync(cwd);
	await start();
	owner = as((await as().post('/auth/signup', LOGIN)).token);
	await owner.put('/business', BUSINESS);
	const customerId = (await owner.post('/customers', CUSTOMER)).id;
	const content = { customerId, format: 'zugferd', lines: [line('2', '100.00')] };
	const draft = await owner.post('/docs', { type: 'invoice', ...content });
	invoice = await owner.post(`/docs/${draft.id}/finalise`);
});

afterAll(async () => {
	await stop('SIGTERM');
	rmSync(root, { recursive: true });
});

it('gives its version, and help that names every documented command and setting', async () => {
	expect(await office('--version')).toBe(`${version}\n`);
	const help = await office('--help');
	const rows = readFileSync('docs/operating.md', 'utf8').matchAll(/^\| `([\w-]+)[` ]/gm);
	const names = Array.from(rows, ([, name]) => name);
	expect(names).toEqual(expect.arrayContaining(['backup', 'restore', 'PORT', 'ERIC_LIBRARY']));
	expect(names.filter((name) => !help.includes(`\n  ${name} `))).toEqual([]);
});

it('serves the app with every file that the build made for it', async () => {
	const page = await (await fetch(`${origin}/settings`)).text();
	expect(page).toBe(readFileSync('dist/web/index.html', 'utf8'));
	const precached = readFileSync('dist/web/sw.js', 'utf8').matchAll(/url"?: ?"([^"]+)"/g);
	const paths = Array.from(precached, ([, path]) => path);
	expect(paths.length).toBeGreaterThan(5);
	for (const path of paths) {
		const served = Buffer.from(await (await fetch(`${origin}/${path}`)).arrayBuffer());
		expect([path, served.equals(readFileSync(join('dist/web', path)))]).toEqual([path, true]);
	}
});

it('finalises a ZUGFeRD invoice', async () => {
	expect(invoice.grossTotal).toBe('238.00');
	const pdf = (await owner.get(`/files/${invoice.fileKey}`)).toString('latin1');
	expect([pdf.slice(0, 5), pdf.includes('factur-x.xml')]).toEqual(['%PDF-', true]);
});

it('reads a photo and a PDF', async () => {
	for (const bytes of [photoOf(RECEIPT, 'a code'), await pdfOf(RECEIPT)]) {
		expect(await analyse(owner, bytes)).toMatchObject({ status: 'review', gross: '49.74' });
	}
});

it('makes a DATEV export', async () => {
	await owner.put('/adviser', ADVISER);
	const { fileKey } = await owner.post('/exports/datev', { to: invoice.issueDate });
	expect(readPackage(await owner.get(`/files/${fileKey}`)).rows).toHaveLength(1);
});

it('exports records by download and by command', async () => {
	const [id] = (await office('list-businesses')).split(' ');
	await office('export-records', id, 'records.zip');
	for (const zip of [readFileSync(join(cwd, 'records.zip')), await owner.get('/data-export')]) {
		expect(readArchive(zip).rows('sales_docs')).toMatchObject([{ number: invoice.number }]);
	}
});

it('backs up while running, restores after a crash and resets a password', async () => {
	const pdf = await owner.get(`/files/${invoice.fileKey}`);
	await office('backup', 'copy.db');
	await expect(office('serve')).rejects.toThrow('already running');
	await expect(office('restore', 'copy.db')).rejects.toThrow('already running');
	await stop('SIGKILL');
	expect(await office('restore', 'copy.db')).toContain('before-restore');
	await start();
	const password = (await office('reset-password', LOGIN.email)).trim().split(' ').at(-1);
	owner = await logIn({ ...LOGIN, password });
	expect((await owner.get(`/files/${invoice.fileKey}`)).equals(pdf)).toBe(true);
	expect((await owner.get('/restore')).unconfirmed.lastInvoiceNumber).toBe(invoice.number);
});
