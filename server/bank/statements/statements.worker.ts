import { Refusal } from '@/server/http/refusal';
import { serveJobs } from '@/server/workerQueue';

import { readDownloads } from './readDownloads';
import type { WorkerAnswer } from './readStatementFile';

serveJobs<Uint8Array, WorkerAnswer>(async (bytes) => {
	try {
		return { downloads: await readDownloads(bytes) };
	} catch (error) {
		if (error instanceof Refusal) return { findings: error.findings };
		throw error;
	}
});
