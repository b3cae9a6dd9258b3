import { onlineManager } from '@tanstack/react-query';

import { refreshQueries } from '@/utils/api/queryClient';
import { i18n } from '@/utils/i18n';
import { sessionToken } from '@/utils/sessionToken';
import { createStore } from '@/utils/store';

import { deliver, isTemporary, type Sender } from './deliver';
import { asOneCall, withWrite } from './entries';
import { keepFile } from './keptFiles';
import { inTurn } from './lock';
import { changeEntry, putEntry, readEntries, readEntry } from './storage';
import type { OutboxEntry, OutboxKind, Saved, StoredEntry, Write } from './types';

const KINDS: OutboxKind[] = ['timeEntry', 'salesDoc', 'capture'];
const RETRY_EVERY_MS = 30_000;

export const outboxEntries = createStore<OutboxEntry[]>([]);

let current: Sender | undefined;
let lastAccount = '';

/** Whose input is on the screen. It outlasts the sign-in, since a form closes after that has ended. */
export const inputOwner = () => lastAccount;

/** A form is waiting for these, so they are neither listed nor sent in the background. */
const beingSaved = new Set<string>();

function currentSender(): Sender {
	if (!current) throw new Error(i18n.t('checks:errors.signedOut'));
	return current;
}

async function waitingFor({ account }: Sender) {
	return (await readEntries(account)).filter(({ id }) => !beingSaved.has(id));
}

async function publish(sender: Sender) {
	const entries = (await waitingFor(sender)).map(asOneCall);
	const isChanged = JSON.stringify(entries) !== JSON.stringify(outboxEntries.get());
	if (sender === current && isChanged) outboxEntries.set(entries);
}

/** Sends a kind's entries in the order they were made. A refused one does not hold up the rest. */
async function sendWaiting(sender: Sender, kind: OutboxKind, except?: string) {
	const due = (await waitingFor(sender)).filter(
		(entry) => entry.kind === kind && !entry.refusal && entry.id !== except,
	);
	try {
		for (const { id } of due)
			await deliver(sender, id).catch((error) => isTemporary(error) && Promise.reject(error));
	} finally {
		// The lists are read again first, so that an entry never vanishes between the two.
		if (due.length > 0 && onlineManager.isOnline()) await refreshQueries();
	}
}

export async function syncOutbox() {
	const sender = current;
	if (!sender) return;
	const sync = async (kind: OutboxKind) => {
		if (onlineManager.isOnline())
			await inTurn(kind, () => sendWaiting(sender, kind)).catch(() => null);
		await publish(sender);
	};
	await Promise.all(KINDS.map(sync));
}

/** Opens an account's outbox until the sign-in ends or the returned function is called. */
export function openOutbox(account: string) {
	const signIn = new AbortController();
	const sender = { account, signedIn: signIn.signal };
	const timer = setInterval(syncOutbox, RETRY_EVERY_MS);
	const watches = [onlineManager.subscribe(syncOutbox), sessionToken.subscribe(close)];
	function close() {
		signIn.abort();
		clearInterval(timer);
		watches.forEach((stop) => stop());
		if (current !== sender) return;
		current = undefined;
		outboxEntries.set([]);
	}
	current = sender;
	lastAccount = account;
	void publish(sender).then(syncOutbox);
	return close;
}

const sendNow = (sender: Sender, { kind, id }: Write) =>
	inTurn(kind, async () => {
		await sendWaiting(sender, kind, id);
		return deliver(sender, id);
	});

/** Sends the write now and throws a refusal, or keeps it while the server is out of reach. */
export async function saveOrQueue<Result>(write: Write): Promise<Saved<Result>> {
	const sender = currentSender();
	const { id, file } = write;
	const isNew = !(await readEntry(sender.account, id));
	if (isNew) beingSaved.add(id);
	try {
		if (file) await keepFile(id, file);
		const kept = { ...write, ...(file && { file: { ...file, uri: '' } }) };
		await putEntry(sender.account, id, (entry) => withWrite(entry, kept, new Date().toISOString()));
		const record = onlineManager.isOnline() && (await sendNow(sender, write));
		if (!record) return { isQueued: true };
		void refreshQueries();
		return { isQueued: false, record: record as Result };
	} catch (error) {
		if (isTemporary(error)) return { isQueued: true };
		// The form that made it still holds the input, and shows the refusal.
		if (isNew) await putEntry(sender.account, id, () => undefined);
		throw error;
	} finally {
		beingSaved.delete(id);
		await publish(sender);
	}
}

async function decide(id: string, change: (entry: StoredEntry) => StoredEntry | undefined) {
	const sender = currentSender();
	await changeEntry(sender.account, id, change);
	await publish(sender);
}

export const discardWaiting = (id: string) => decide(id, () => undefined);

export const retryWaiting = (id: string) =>
	decide(id, (entry) => ({ ...entry, refusal: undefined })).then(syncOutbox);

/** Settles a conflict in favour of this device: without a version, the server takes the write. */
export async function overwriteWithWaiting(id: string) {
	await decide(id, (entry) => {
		const { method, path, body } = asOneCall(entry);
		return { ...entry, steps: [{ method, path, body: { ...body, version: undefined } }] };
	});
	await retryWaiting(id);
}
