import { readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startWorker } from '@/server/background';
import type { Credentials, TaxFiling } from '@/server/tax/filing';
import { elsterDelivery } from '@/templates/elster/envelope';
import type { Declaration } from '@/templates/elster/xml';

import { readReceipt, readVerdict } from './answers';
import type { EricAnswer, EricCall } from './library';
import type { EricSettings } from './settings';

const TIME_LIMIT_MS = 120_000;

/** Null if the child crashed or ran out of time. The call travels by pipe, never in arguments or files. */
function callInChild(call: EricCall, timeout: number): Promise<EricAnswer | null> {
	const child = startWorker('tax/eric/eric', { timeout, killSignal: 'SIGKILL' });
	return new Promise((resolve) => {
		let answer: EricAnswer | null = null;
		child.once('message', (message: EricAnswer) => {
			answer = message;
			child.disconnect();
		});
		child.on('error', () => resolve(answer)).once('exit', () => resolve(answer));
		child.send(call);
	});
}

/** The tax authority's library, as the operator has installed it. */
export function ericFiling(settings: EricSettings, timeout = TIME_LIMIT_MS): TaxFiling {
	const { library, plugins, vendorId, noticeFile } = settings;
	async function run(declaration: Declaration, credentials?: Credentials) {
		// ERiC's log may hold the return, so it goes with the call.
		const logFolder = await mkdtemp(join(tmpdir(), 'eric-'));
		const call = { library, plugins, logFolder, credentials };
		return callInChild({ ...call, ...elsterDelivery(declaration, vendorId) }, timeout).finally(() =>
			rm(logFolder, { recursive: true, force: true }),
		);
	}
	return {
		name: 'eric',
		notice: readFileSync(noticeFile, 'utf8').trim(),
		needsCertificate: true,
		async validate(declaration) {
			const answer = await run(declaration);
			return answer ? readVerdict(answer) : { outcome: 'unavailable', messages: [] };
		},
		async send(declaration, credentials) {
			const answer = await run(declaration, credentials);
			return answer ? readReceipt(answer) : { outcome: 'unknown', messages: [] };
		},
	};
}
