import { createHash } from 'node:crypto';

import { serveJobs } from '@/server/workerQueue';

import { readBytes } from './readBytes';
import { type ReadingJob, type ReadingResult, Unreadable } from './reader';

serveJobs<ReadingJob, ReadingResult>(async ({ bytes, context }) => {
	try {
		const fileHash = createHash('sha256').update(bytes).digest('base64url');
		return { ...(await readBytes(Buffer.from(bytes), context)), fileHash };
	} catch (error) {
		if (error instanceof Unreadable) return { fault: error.fault };
		return { fault: 'readingStopped', detail: String(error) };
	}
});
