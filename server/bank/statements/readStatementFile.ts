import type { Statement } from '@/domain/bank/statement';
import { Refusal, refuse } from '@/server/http/refusal';
import { workerQueue } from '@/server/workerQueue';

import { isArchive, readDownloads } from './readDownloads';

export type WorkerAnswer = { downloads: Statement[][] } | Pick<Refusal, 'findings'>;

/** Up to here, starting a process would cost a good part of what reading does. */
const INLINE_BYTES = 4_000_000;

const inWorker = workerQueue<Uint8Array, WorkerAnswer>('bank/statements/statements', {
	timeoutMs: 120_000,
	idleMs: 5000,
});

/** A large file, or an archive that may unpack to one, is read off the request thread. */
export async function readStatementFile(bytes: Uint8Array): Promise<Statement[][]> {
	if (bytes.length <= INLINE_BYTES && !isArchive(bytes)) return readDownloads(bytes);
	const answer = await inWorker(() => bytes).catch(() => refuse('fileKey', 'statementStopped'));
	if ('findings' in answer) throw new Refusal(answer.findings);
	return answer.downloads;
}
