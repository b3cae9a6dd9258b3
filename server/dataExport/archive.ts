import { PassThrough, Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';

import type ZipStream from 'zip-stream';

import { openSnapshot } from '@/db/connection';
import type { Scope } from '@/server/records/scope';

import { entriesOf, type Entry } from './entries';

/** Other requests are served between two pieces. */
async function* inTurns(content: Entry['content']) {
	for (const piece of content) {
		yield piece;
		await nextTurn();
	}
}

const append = (zip: ZipStream, { name, content, isCompressed }: Entry) =>
	new Promise<void>((resolve, reject) => {
		const source = Readable.from(inTurns(content), { objectMode: false }).on('error', reject);
		zip.entry(source, { name, store: !isCompressed }, (error) =>
			error ? reject(error) : resolve(),
		);
	});

async function pack(scope: Scope, output: PassThrough): Promise<void> {
	const { default: Zip } = await import('zip-stream');
	const zip = new Zip();
	zip.on('error', (error) => output.destroy(error)).pipe(output);
	for (const entry of entriesOf(scope)) await append(zip, entry);
	zip.finalize();
}

/** All of a business at one moment, as a ZIP that is made only as fast as it is read. */
export function archiveOf(scope: Scope): Readable {
	const db = openSnapshot(scope.db);
	const output = new PassThrough().once('close', () => db.$client.close());
	pack({ ...scope, db }, output).catch((error: Error) => output.destroy(error));
	return output;
}
