import { apiFetch } from '@/utils/api/client';
import { ApiError, errorText, NetworkError } from '@/utils/api/errors';
import { uploadFile } from '@/utils/api/files';

import { afterFirstStep, holds, withFirstStep } from './entries';
import { withKeptFile } from './keptFiles';
import { changeEntry, readEntry } from './storage';
import type { Step, StoredEntry } from './types';

/** Whose outbox it is. `signedIn` aborts the moment that sign-in ends. */
export interface Sender {
	account: string;
	signedIn: AbortSignal;
}

const CALL_WAIT_MS = 20_000;
const UPLOAD_WAIT_MS = 180_000;

/** Nothing is wrong with the entry: it goes out once there is a connection and a sign-in. */
export const isTemporary = (error: unknown) =>
	error instanceof NetworkError || (error instanceof ApiError && [401, 429].includes(error.status));

const within = ({ signedIn }: Sender, wait: number) =>
	AbortSignal.any([signedIn, AbortSignal.timeout(wait)]);

async function call(sender: Sender, method: string, path: string, body?: object) {
	const headers = { 'Content-Type': 'application/json' };
	const response = await apiFetch(path, {
		method,
		headers,
		body: JSON.stringify(body),
		signal: within(sender, CALL_WAIT_MS),
	});
	return response.json().catch(() => Promise.reject(new NetworkError()));
}

/** A change whose answer was lost looks stale when repeated, because it moved the version itself. */
async function send(sender: Sender, { method, path, body }: Step, isRepeat?: boolean) {
	try {
		return await call(sender, method, path, body);
	} catch (error) {
		if (!isRepeat || !(error instanceof ApiError) || error.code !== 'stale') throw error;
		const record = await call(sender, 'GET', path);
		if (holds(record, { ...body, version: undefined })) return record;
		throw error;
	}
}

async function attachFile(sender: Sender, { id, file, steps }: StoredEntry) {
	if (!file || steps[0].method !== 'POST' || steps[0].body.fileKey) return;
	const fileKey = await withKeptFile(id, file, (kept) =>
		uploadFile(kept, within(sender, UPLOAD_WAIT_MS)),
	);
	await changeEntry(sender.account, id, (entry) =>
		withFirstStep(entry, { body: { ...entry.steps[0].body, fileKey } }),
	);
}

async function sendSteps(sender: Sender, waiting: StoredEntry): Promise<unknown> {
	const { id, followUp, steps } = waiting;
	await attachFile(sender, waiting);
	const sending = await changeEntry(sender.account, id, (entry) =>
		withFirstStep(entry, { mayHaveArrived: true }),
	);
	if (!sending) return undefined;
	const record = await send(sender, sending.steps[0], steps[0].mayHaveArrived);
	const rest = await changeEntry(sender.account, id, (entry) =>
		afterFirstStep(entry, record.version),
	);
	if (rest) return sendSteps(sender, rest);
	if (followUp) await call(sender, 'POST', followUp, {}).catch(() => null);
	return record;
}

/** Sends all that waits for a record and gives the server's copy. A refusal is noted, then thrown. */
export async function deliver(sender: Sender, id: string): Promise<unknown> {
	const waiting = await readEntry(sender.account, id);
	try {
		return waiting && (await sendSteps(sender, waiting));
	} catch (error) {
		if (isTemporary(error)) throw error;
		const refusal = {
			code: error instanceof ApiError ? error.code : 'invalid',
			message: errorText(error),
		};
		await changeEntry(sender.account, id, (entry) => ({
			...withFirstStep(entry, { mayHaveArrived: false }),
			refusal,
		}));
		throw error;
	}
}
