import { lookup } from 'node:dns/promises';
import { request } from 'node:https';
import { isIP, type LookupFunction } from 'node:net';

import { allowedDestination, type Destination, type Resolve } from './addressGuard';
import { bankFailure } from './failure';

const TIMEOUT_MS = 60_000;
const MAX_ANSWER_BYTES = 50_000_000;
const MAX_REDIRECTS = 3;

export interface Reply {
	status: number;
	location?: string;
	body: string;
}

/** All that talking to a bank needs from the outside world. */
export interface Network {
	resolve: Resolve;
	send(destination: Destination, body: string): Promise<Reply>;
}

function pinnedTo(addresses: string[]): LookupFunction {
	const found = addresses.map((address) => ({ address, family: isIP(address) }));
	return (_host, { all }, done) =>
		all ? done(null, found) : done(null, found[0]?.address ?? '', found[0]?.family);
}

async function readLimited(stream: AsyncIterable<Buffer>): Promise<string> {
	let text = '';
	for await (const chunk of stream) {
		text += chunk.toString('latin1');
		if (text.length > MAX_ANSWER_BYTES) throw new RangeError('The answer is too large');
	}
	return text;
}

export const internet: Network = {
	resolve: async (host) => (await lookup(host, { all: true })).map(({ address }) => address),
	send: ({ url, addresses }, body) =>
		new Promise((resolve, reject) => {
			const options = {
				method: 'POST',
				headers: { 'Content-Type': 'text/plain' },
				lookup: pinnedTo(addresses),
				signal: AbortSignal.timeout(TIMEOUT_MS),
			};
			request(url, options, (answer) => {
				const { statusCode: status = 0, headers } = answer;
				readLimited(answer).then(
					(text) => resolve({ status, location: headers.location, body: text }),
					reject,
				);
			})
				.on('error', reject)
				.end(body);
		}),
};

function unreachable(): never {
	throw bankFailure('bankUnreachable', 'url');
}

/** Every address passes the guard: the typed one, the one the bank names, and each redirect. */
export async function postToBank(network: Network, url: string, body: string): Promise<string> {
	let address = url;
	for (let hop = 0; hop <= MAX_REDIRECTS; hop += 1) {
		const destination = await allowedDestination(address, network.resolve).catch(unreachable);
		if (!destination) throw bankFailure('bankAddress', 'url');
		const {
			status,
			location,
			body: answer,
		} = await network.send(destination, body).catch(unreachable);
		if (status === 200) return answer;
		if (![301, 302, 307, 308].includes(status) || !location) break;
		if (!URL.canParse(location, address)) break;
		address = new URL(location, address).href;
	}
	return unreachable();
}
