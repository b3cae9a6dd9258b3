import type { ReadingFault } from '@/domain/documents/schemas';
import type { Reading, ReadingContext } from '@/domain/reading/reading';
import { workerQueue } from '@/server/workerQueue';

export interface ReadingJob {
	bytes: Uint8Array;
	context: ReadingContext;
}

export type ReadingResult =
	| {
			reading: Reading;
			/** What a PDF or an image really is, whatever the file is called. */
			contentType?: string;
			fileHash?: string;
			fault?: undefined;
	  }
	| { fault: ReadingFault; detail?: string };

/** The adapter that reads files. It never rejects: a failure is a `fault`. */
export type DocumentReader = (makeJob: () => ReadingJob) => Promise<ReadingResult>;

export class Unreadable extends Error {
	constructor(readonly fault: ReadingFault) {
		super(fault);
	}
}

/** Reads in a child process, so that no file can stall or crash the server. */
export function localReader(timeoutMs = 90_000): DocumentReader {
	const read = workerQueue<ReadingJob, ReadingResult>('reading/reading', {
		timeoutMs,
		idleMs: 120_000,
	});
	return (makeJob) =>
		read(makeJob).catch((error: Error) => ({
			fault: error.name === 'AbortError' ? 'readingTooSlow' : 'readingStopped',
		}));
}
