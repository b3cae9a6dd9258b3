import type { Instant } from '@/domain/days';
import type { LocalFile } from '@/utils/files/types';

export type OutboxKind = 'salesDoc' | 'timeEntry' | 'capture';

export interface Call {
	method: 'POST' | 'PATCH' | 'PUT';
	/** Under `/api`, such as `/docs`. */
	path: string;
	body: Record<string, unknown>;
}

interface Subject {
	kind: OutboxKind;
	/** The record's id, made with `newId()` for a new one and also sent in a create's body. */
	id: string;
	/** What the list of waiting entries calls it. */
	label: string;
	/** Uploaded first; its key joins the body as `fileKey`. */
	file?: LocalFile;
	/** A path to POST to afterwards, such as a document's analysis. Its failure loses nothing. */
	followUp?: string;
}

/** A write that may wait on the device. */
export type Write = Subject & Call;

export interface Step extends Call {
	/** Sent with no answer. It must be repeated unchanged, as the server may hold it already. */
	mayHaveArrived?: boolean;
}

/** All that waits for one record. */
export interface StoredEntry extends Subject {
	queuedAt: Instant;
	steps: [Step, ...Step[]];
	/** Why the server refused it. The entry stays until the user decides. */
	refusal?: { code: string; message: string };
}

/** An entry as screens see it: its steps as one call. */
export type OutboxEntry = Omit<StoredEntry, 'steps'> & Call;

export type Saved<Result> =
	{ isQueued: false; record: Result } | { isQueued: true; record?: undefined };
