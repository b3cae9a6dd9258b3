import type { CustomerMessage, Dialog, FinTSClient, FinTSConfig, Message } from 'lib-fints';

import { type Network, postToBank } from './network';

/** A bank that pages for ever must not hold the server for ever. */
const MAX_MESSAGES = 500;

/** Loaded on first use: it cannot be `require`d, which is how the source runs unbundled. */
export const loadFints = () => import('lib-fints');

export interface BankClient {
	fints: FinTSClient;
	/** The bank's messages in the latest dialog, as they came. */
	received: Message[];
}

/** In place of the library's `fetch`, which has no guard or timeout and logs what it cannot decode. */
async function exchange(
	network: Network,
	url: string,
	message: CustomerMessage,
	received: Message[],
) {
	if (received.length >= MAX_MESSAGES) throw new RangeError('The dialog does not end');
	const { CustomerOrderMessage, Message: Decoder } = await loadFints();
	const body = Buffer.from(message.encode(), 'latin1').toString('base64');
	const text = Buffer.from(await postToBank(network, url, body), 'base64').toString('latin1');
	received.push(Decoder.decode(text));
	// The library follows further pages only for the segment that it is told to hold back.
	const isPaged = message instanceof CustomerOrderMessage && message.supportsPartedResponseSegments;
	return Decoder.decode(text, isPaged ? message.orderResponseSegId : undefined);
}

export async function createClient(config: FinTSConfig, network: Network): Promise<BankClient> {
	const fints = new (await loadFints()).FinTSClient(config);
	const received: Message[] = [];
	let current: Dialog | undefined;
	// The client offers no way to set its transport, so each dialog gets ours as it is stored.
	if (!Object.hasOwn(fints, 'currentDialog')) throw new Error('lib-fints has changed its dialogs');
	Object.defineProperty(fints, 'currentDialog', {
		get: () => current,
		set: (dialog: Dialog) => {
			const { httpClient } = dialog;
			httpClient.sendMessage = (message) => exchange(network, httpClient.url, message, received);
			received.length = 0;
			current = dialog;
		},
	});
	return { fints, received };
}
