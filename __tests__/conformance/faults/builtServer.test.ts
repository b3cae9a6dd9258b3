import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import sharp from 'sharp';

import { clientFor } from '@/__tests__/support/office';
import { BUSINESS, CUSTOMER, line } from '@/__tests__/support/samples';
import { BOOKING, csvOf, importFile } from '@/__tests__/support/statements';
import { startBuiltServer } from '@/bench/support/builtServer';

const DAY = '2027-03-01';
const PASSWORD = 'correct horse battery';
// Packed before any connection is open, which would time out meanwhile.
const BOMB = zipSync({ 'xl/workbook.xml': new Uint8Array(210 * 2 ** 20) }, { level: 1 });

let dataDir, server, office, customerId;

const overHttp = { request: (path, init) => fetch(server.origin + path, init) };

async function signUp(more = {}) {
	const { token } = await clientFor(overHttp).post('/auth/signup', {
		email: `${randomUUID()}@example.org`,
		password: PASSWORD,
		...more,
	});
	return clientFor(overHttp, token);
}

function rows(query) {
	const db = new Sqlite(join(dataDir, 'office.db'));
	const found = db.prepare(query).raw().all();
	db.close();
	return found;
}

async function issue(client) {
	const body = { type: 'invoice', customerId, issueDate: DAY, lines: [line('2', '100.00')] };
	return client.post(`/docs/${(await client.post('/docs', body)).id}/finalise`);
}

function expectSoundBooks() {
	const numbers = rows('select number from sales_docs where number is not null').flat();
	expect(new Set(numbers)).toEqual(new Set(numbers.map((_, index) => `RE2027-${index + 1}`)));
	const [[open, paid]] = rows('select sum(open_total), sum(paid_total) from sales_docs');
	const balance = (role) =>
		rows(
			`select total(amount * ((account = '${role}') - (contra = '${role}'))) from postings`,
		)[0][0];
	expect([balance('debtor'), balance('bank'), balance('revenue')]).toEqual([
		open,
		paid,
		-23800 * numbers.length,
	]);
	expect(
		rows(
			'select id from sales_docs where number is not null and file_key not in (select file_key from file_bytes)',
		),
	).toEqual([]);
	expect(rows('pragma integrity_check')).toEqual([['ok']]);
	return numbers;
}

beforeEach(async () => {
	dataDir = mkdtempSync(join(tmpdir(), 'office-faults-'));
	// Under this cap, reading anything oversized whole would end the process.
	server = await startBuiltServer(dataDir, ['--max-old-space-size=256']);
	office = await signUp();
	await office.put('/business', BUSINESS);
	await office.put('/adviser', { consultantNo: '1001', clientNo: '1', chart: '03' });
	customerId = (await office.post('/customers', CUSTOMER)).id;
});

afterEach(async () => {
	await server.stop();
	rmSync(dataDir, { recursive: true });
});

it('loses nothing it acknowledged, killed 100 times at work', async () => {
	const done = { numbers: [], payments: [], bookings: [], exports: [] };
	const untilKilled = async (work) => {
		// Only a broken connection may end the work: a refusal has another name and fails the test.
		for (;;) {
			const error = await work().then(
				() => null,
				(failure) => failure,
			);
			if (error?.name === 'TypeError') return;
			if (error) throw error;
		}
	};
	const bill = async () => {
		const invoice = await issue(office);
		done.numbers.push(invoice.number);
		const paid = await office.post(`/docs/${invoice.id}/payments`, { date: DAY, amount: '100.00' });
		done.payments.push(paid.payments[0].id);
	};
	const importPair = async () => {
		const purpose = randomUUID();
		await importFile(office, csvOf([1, 2].map(() => ({ ...BOOKING, purpose }))));
		done.bookings.push(purpose);
	};
	const handOver = async () => {
		const { id, count } = await office.post('/exports/datev', { to: DAY });
		if (count > 0) done.exports.push(id);
	};

	for (const lifetime of fc.sample(fc.noBias(fc.integer({ min: 50, max: 1200 })), {
		seed: 9,
		numRuns: 100,
	})) {
		const working = Promise.all([bill, bill, importPair, handOver].map(untilKilled));
		await Promise.race([working, setTimeout(lifetime)]);
		await server.stop('SIGKILL');
		await working;
		server = await startBuiltServer(dataDir);
	}

	await handOver();
	for (const acknowledged of Object.values(done)) expect(acknowledged.length).toBeGreaterThan(1);
	expect(expectSoundBooks()).toEqual(expect.arrayContaining(done.numbers));
	expect(rows('select id from settlements').flat()).toEqual(expect.arrayContaining(done.payments));
	expect(rows('select purpose from bank_txs').flat()).toEqual(
		expect.arrayContaining(done.bookings),
	);
	expect(rows('select purpose from bank_txs group by 1 having count(*) <> 2')).toEqual([]);
	const stored = rows('select id, count from datev_exports where file_key is not null');
	expect(stored.map(([id]) => id)).toEqual(expect.arrayContaining(done.exports));
	expect(stored.reduce((all, [, count]) => all + count, 0)).toBe(
		rows('select count(*) from postings')[0][0],
	);
});

it('serves 50 people at once', async () => {
	const hire = async () => {
		const { inviteToken } = await office.post('/members/invite', {
			email: `${randomUUID()}@example.org`,
			role: 'office',
		});
		return signUp({ inviteToken });
	};
	const staff = await Promise.all(Array.from({ length: 50 }, hire));
	await Promise.all(
		staff.map(async (person) => {
			for (let round = 0; round < 3; round++) {
				await Promise.all([person.get('/home'), person.get('/docs')]);
				await person.post(`/docs/${(await issue(person)).id}/payments`, {
					date: DAY,
					amount: '238.00',
				});
			}
		}),
	);
	expect(expectSoundBooks()).toHaveLength(150);
});

it('refuses what is past each limit, names the limit, and goes on', async () => {
	const refusalOf = (path, body) => office.refusal('POST', path, body);
	const withFile = async (path, bytes, more = {}) =>
		refusalOf(path, { fileKey: await office.upload(bytes, 'file'), ...more });
	const upload = new FormData();
	upload.set('file', new Blob([Buffer.alloc(26 * 2 ** 20)]), 'large.pdf');
	const image = await sharp({
		create: { width: 8000, height: 8000, channels: 3, background: 'white' },
	})
		.png()
		.toBuffer();
	const invoice = (lines) => ({ type: 'invoice', customerId, lines });

	const answers = [
		[/2 MB/, await refusalOf('/customers', { notes: 'x'.repeat(2 ** 21) })],
		[/25 MB/, await refusalOf('/files', upload)],
		[
			/60 megapixels/,
			await office.refusal('PUT', '/business', {
				...BUSINESS,
				logoKey: await office.upload(image, 'logo.png'),
			}),
		],
		[/200 MB/, await withFile('/bank/import', BOMB)],
		[/200 MB/, await withFile('/imports', BOMB, { kind: 'items' })],
		[/2,?000/, await refusalOf('/docs', invoice(Array(2001).fill(line('1', '1'))))],
		[
			/50,?000/,
			await withFile('/imports', `Name;Preis\n${'a;1\n'.repeat(3_000_000)}`, { kind: 'items' }),
		],
		[/50,?000/, await withFile('/bank/import', csvOf(Array(150_000).fill(BOOKING)))],
		[/one billion/, await refusalOf('/docs', invoice([line('1', '1000000000')]))],
	];
	for (const [limit, answer] of answers) expect(answer.message).toMatch(limit);
	expect((await issue(office)).number).toBe('RE2027-1');
});

it.each(['/', '/sales/new', '/api/health', '/api/nothing', '/q/unknown', '/pdf/index.html'])(
	'sends security headers with %s',
	async (path) => {
		const { headers } = await fetch(server.origin + path);
		expect(headers.get('X-Content-Type-Options')).toBe('nosniff');
		expect(headers.get('Referrer-Policy')).toMatch(/no-referrer|same-origin/);
		expect(headers.get('Content-Security-Policy')).toMatch(/default-src '(self|none)'/);
		expect(headers.get('Content-Security-Policy')).toMatch(/frame-ancestors '(self|none)'/);
	},
);
