import { onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';

import { refusal, resetDevice, stubServer } from '@/__tests__/app/support';
import {
	discardWaiting,
	openOutbox,
	outboxEntries,
	overwriteWithWaiting,
	saveOrQueue,
	syncOutbox,
} from '@/utils/outbox';
import { setToken } from '@/utils/sessionToken';

const mockFiles = new Map();
jest.mock('expo-file-system', () => ({
	Paths: { document: 'documents' },
	File: class {
		constructor(...parts) {
			this.uri = parts.join('/');
		}
		get exists() {
			return mockFiles.has(this.uri);
		}
		async copy(target) {
			mockFiles.set(target.uri, mockFiles.get(this.uri));
		}
		async bytes() {
			return mockFiles.get(this.uri);
		}
		delete() {
			mockFiles.delete(this.uri);
		}
	},
}));

const draft = { kind: 'salesDoc', id: 'd1', label: 'Draft' };
const create = (title) =>
	saveOrQueue({ ...draft, method: 'POST', path: '/docs', body: { id: 'd1', title } });
const change = (title, version) =>
	saveOrQueue({ ...draft, method: 'PATCH', path: '/docs/d1', body: { title, version } });

/** One record behind the contract's rules for ids and versions, over a line that can fail. */
function flakyServer(record = undefined) {
	const server = { record, createdFrom: undefined, line: 'up' };
	const overLine = (handle) => (body) => {
		if (server.line === 'down') throw new Error('no connection');
		const answer = handle(body);
		if (server.line === 'answerLost') throw new Error('no answer');
		return answer;
	};
	server.calls = stubServer({
		'GET /docs/d1': overLine(() => server.record),
		'POST /docs': overLine((body) => {
			server.createdFrom ??= JSON.stringify(body);
			if (server.createdFrom !== JSON.stringify(body)) return refusal(409, 'idTaken');
			return (server.record ??= { ...body, version: 1 });
		}),
		'PATCH /docs/d1': overLine(({ version = server.record.version, ...fields }) => {
			if (version !== server.record.version) return refusal(409, 'stale');
			return (server.record = { ...server.record, ...fields, version: version + 1 });
		}),
	});
	return server;
}

let close;
async function restart(account = 'anna') {
	close?.();
	close = openOutbox(account);
	await syncOutbox();
}
async function freshDevice() {
	await resetDevice();
	await restart();
}
beforeEach(freshDevice);
afterEach(() => close());

it('ends with the last edit on the server, whichever calls and answers are lost', async () => {
	const lines = fc.array(fc.constantFrom('up', 'down', 'answerLost'), {
		minLength: 1,
		maxLength: 6,
	});
	await fc.assert(
		fc.asyncProperty(lines, async (states) => {
			await freshDevice();
			const server = flakyServer();
			let seen;
			for (const [index, line] of states.entries()) {
				server.line = line;
				const { record } = await (index === 0 ? create('edit 0') : change(`edit ${index}`, seen));
				seen = record?.version ?? seen;
			}
			server.line = 'up';
			await restart();
			expect(server.record.title).toBe(`edit ${states.length - 1}`);
			expect(outboxEntries.get()).toEqual([]);
		}),
		{ seed: 12, numRuns: 120 },
	);
});

it('sends edits made offline as one create', async () => {
	const server = flakyServer();
	onlineManager.setOnline(false);
	await create('first');
	await change('second');
	expect(outboxEntries.get()).toMatchObject([{ method: 'POST', body: { title: 'second' } }]);
	onlineManager.setOnline(true);
	await syncOutbox();
	expect(server.calls).toMatchObject([
		{ route: 'POST /docs', body: { id: 'd1', title: 'second' } },
	]);
});

it('keeps a draft that was changed elsewhere until the user decides', async () => {
	const server = flakyServer({ id: 'd1', title: 'theirs', version: 2 });
	server.line = 'down';
	await change('mine', 1);
	server.line = 'up';
	await restart();
	expect(server.record.title).toBe('theirs');
	expect(outboxEntries.get()).toMatchObject([
		{ body: { title: 'mine' }, refusal: { code: 'stale' } },
	]);
	await overwriteWithWaiting('d1');
	expect(server.record.title).toBe('mine');
	expect(outboxEntries.get()).toEqual([]);
});

it('hands a refusal to the open form and keeps nothing', async () => {
	stubServer({ 'POST /docs': refusal(422, 'required', 'title') });
	await expect(create('')).rejects.toMatchObject({ field: 'title' });
	await restart();
	expect(outboxEntries.get()).toEqual([]);
});

it('outlasts an ended sign-in, and never shows to or syncs as another account', async () => {
	stubServer({ 'POST /docs': refusal(401, 'signedOut') });
	expect(await create('of Anna')).toEqual({ isQueued: true });

	const server = flakyServer();
	await setToken('token-of-ben');
	await restart('ben');
	expect([outboxEntries.get(), server.calls]).toEqual([[], []]);

	await setToken('token-of-anna');
	await restart('anna');
	expect(server.calls).toMatchObject([{ route: 'POST /docs', token: 'Bearer token-of-anna' }]);
});

describe('a capture', () => {
	const capture = {
		kind: 'capture',
		id: 'c1',
		label: 'Receipt',
		method: 'POST',
		path: '/documents',
		body: { id: 'c1' },
		file: { uri: 'cache/photo', name: 'photo.jpg', mimeType: 'image/jpeg' },
		followUp: '/documents/c1/analyse',
	};
	beforeEach(async () => {
		mockFiles.set('cache/photo', new Uint8Array([1, 2, 3]));
		onlineManager.setOnline(false);
		await saveOrQueue(capture);
		mockFiles.delete('cache/photo');
	});

	it('is kept outside the cache, uploaded once, then analysed and removed', async () => {
		expect([...mockFiles.values()]).toEqual([new Uint8Array([1, 2, 3])]);
		let failures = 1;
		const calls = stubServer({
			'POST /files': { fileKey: 'k1' },
			'POST /documents': (body) => (failures-- > 0 ? Promise.reject(new Error('no answer')) : body),
			'POST /documents/c1/analyse': {},
		});
		onlineManager.setOnline(true);
		await syncOutbox();
		const posts = calls.filter(({ route }) => route.startsWith('POST'));
		expect(posts.map(({ route }) => route)).toEqual([
			'POST /files',
			'POST /documents',
			'POST /documents',
			'POST /documents/c1/analyse',
		]);
		expect(posts[2].body).toEqual({ id: 'c1', fileKey: 'k1' });
		expect(mockFiles.size).toBe(0);
	});

	it('takes its file along when it is discarded', async () => {
		await discardWaiting('c1');
		expect([outboxEntries.get(), mockFiles.size]).toEqual([[], 0]);
	});
});
