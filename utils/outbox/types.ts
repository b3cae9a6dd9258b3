import type { LocalFile } from '@/utils/files/types';

export type OutboxKind = 'salesDoc' | 'timeEntry' | 'capture';

/** A write that may wait on the device. */
export interface Write {
	kind: OutboxKind;
	/** The record's id, made with `newId()` for a new one and also sent in a create's body. */
	id: string;
	/** What the list of waiting entries calls it. */
	label: string;
	method: 'POST' | 'PATCH' | 'PUT';
	/** Under `/api`, such as `/docs`. */
	path: string;
	body: Record<string, unknown>;
	/** Uploaded first; its key joins the body as `fileKey`. */
	file?: LocalFile;
	/** A path to POST to afterwards, such as a document's analysis. Its failure loses nothing. */
	followUp?: string;
}

export interface OutboxEntry extends Write {
	/** Why the server refused it. The entry stays until the user decides. */
	refusal?: { code: string; message: string };
}

export type Saved<Result> =
	{ isQueued: false; record: Result } | { isQueued: true; record?: undefined };
