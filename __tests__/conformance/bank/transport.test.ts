import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer, globalAgent } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { internet } from '@/server/bank/fints/network';

let server;

// The real transport against a TLS server on loopback, with a certificate made by OpenSSL.
beforeAll(async () => {
	const folder = mkdtempSync(join(tmpdir(), 'bank-tls-'));
	const command = 'req -x509 -newkey rsa:2048 -nodes -keyout key -out cert -subj /CN=bank.test';
	execFileSync('openssl', command.split(' '), { cwd: folder, stdio: 'ignore' });
	const [key, cert] = ['key', 'cert'].map((name) => readFileSync(join(folder, name)));
	rmSync(folder, { recursive: true });
	globalAgent.options.ca = cert;
	server = createServer({ key, cert }, async (request, response) => {
		const body = `${request.headers['content-length']} ${await text(request)}`;
		response.writeHead(307, { Location: '/next' }).end(body);
	}).listen(0, '127.0.0.1');
	await once(server, 'listening');
});

afterAll(() => {
	delete globalAgent.options.ca;
	server.close().closeAllConnections();
});

const sendTo = (host) =>
	internet.send(
		{ url: new URL(`https://${host}:${server.address().port}`), addresses: ['127.0.0.1'] },
		'HNHBK',
	);

it('posts to the checked address without a look-up, and follows no redirect itself', async () => {
	expect(await sendTo('bank.test')).toEqual({ status: 307, location: '/next', body: '5 HNHBK' });
});

it('refuses a certificate for another name', async () => {
	await expect(sendTo('other.test')).rejects.toMatchObject({
		code: 'ERR_TLS_CERT_ALTNAME_INVALID',
	});
});
