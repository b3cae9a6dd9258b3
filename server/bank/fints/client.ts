import {
	type CustomerMessage,
	type Dialog,
	FinTSClient,
	type FinTSConfig,
	HttpClient,
	Message,
} from 'lib-fints';

import { type Network, postToBank } from './network';

/** A bank that pages for ever must not hold the server for ever. */
const MAX_MESSAGES = 500;

/** In place of the library's `fetch`, which has no guard or timeout and logs what it cannot decode. */
class GuardedHttp extends HttpClient {
	constructor(
		url: string,
		private network: Network,
		private received: Message[],
	) {
		super(url);
	}

	override async sendMessage(message: CustomerMessage): Promise<Message> {
		if (this.received.length >= MAX_MESSAGES) throw new RangeError('The dialog does not end');
		const body = Buffer.from(message.encode(), 'latin1').toString('base64');
		const answer = await postToBank(this.network, this.url, body);
		const text = Buffer.from(answer, 'base64').toString('latin1');
		this.received.push(Message.decode(text));
		// The library follows further pages only for the segment that it is told to hold back.
		const isPaged = Reflect.get(message, 'supportsPartedResponseSegments');
		return Message.decode(text, isPaged ? Reflect.get(message, 'orderResponseSegId') : undefined);
	}
}

export interface BankClient {
	fints: FinTSClient;
	/** The bank's messages in the latest dialog, as they came. */
	received: Message[];
}

export function createClient(config: FinTSConfig, network: Network): BankClient {
	const fints = new FinTSClient(config);
	const received: Message[] = [];
	let current: Dialog | undefined;
	// The client offers no way to set its transport, so each dialog gets ours as it is stored.
	if (!Object.hasOwn(fints, 'currentDialog')) throw new Error('lib-fints has changed its dialogs');
	Object.defineProperty(fints, 'currentDialog', {
		get: () => current,
		set: (dialog: Dialog) => {
			received.length = 0;
			dialog.httpClient = new GuardedHttp(config.bankingUrl, network, received);
			current = dialog;
		},
	});
	return { fints, received };
}
