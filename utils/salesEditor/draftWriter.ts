import type { Content, DocType } from '@/domain/sales/content';
import { unwrap } from '@/utils/api/client';
import { ApiError } from '@/utils/api/errors';
import { docsApi, type SalesDoc } from '@/utils/api/sales';
import { discardWaiting, outboxEntries, saveOrQueue } from '@/utils/outbox';

import type { Base } from './keptInput';
import { contentOf, fingerprintOf } from './reading';

export const fetchDoc = (id: string) => unwrap(docsApi[':id'].$get({ param: { id } }));

export const waitingEntry = (id: string) => outboxEntries.get().find((entry) => entry.id === id);

interface Draft {
	id: string;
	type: DocType;
	base: Base;
	/** What the list of waiting entries calls it. */
	label: () => string;
}

/** Hands a draft to the server or the outbox, and keeps track of its version. */
export function createDraftWriter({ id, type, label, base }: Draft) {
	let { version, ours } = base;
	let isQueued = !!waitingEntry(id);

	async function send(content: Content) {
		const request =
			version === null
				? ({ method: 'POST', path: '/docs', body: { ...content, id, type } } as const)
				: ({ method: 'PATCH', path: `/docs/${id}`, body: { ...content, type, version } } as const);
		const saved = await saveOrQueue<SalesDoc>({ kind: 'salesDoc', id, label: label(), ...request });
		isQueued = saved.isQueued;
		version = saved.record?.version ?? version ?? 1;
	}

	/** A waiting write keeps the version that it started from, so it must make way. */
	async function moveOnTo(stored: SalesDoc) {
		await discardWaiting(id);
		version = stored.version;
	}

	/** A version moved by a write of our own, whose answer we never saw, is no conflict. */
	async function catchUp(error: unknown) {
		if (!(error instanceof ApiError) || !['stale', 'idTaken'].includes(error.code)) throw error;
		const stored = await fetchDoc(id);
		if (!ours.includes(fingerprintOf(contentOf(stored)))) throw error;
		await moveOnTo(stored);
	}

	async function write(content: Content, beforeSending: () => void) {
		const fingerprint = fingerprintOf(content);
		ours = [...ours.slice(0, 1), ...ours.slice(1).slice(-1), fingerprint];
		beforeSending();
		await send(content).catch(async (error: unknown) => {
			await catchUp(error);
			await send(content);
		});
		ours = [fingerprint];
	}

	return {
		id,
		write,
		base: (): Base => ({ version, ours }),
		holds: (fingerprint: string) => ours.length === 1 && ours[0] === fingerprint,
		isWaiting: () => !!waitingEntry(id),
		/** The outbox has sent it, or has been refused. */
		isAnswered: () => !waitingEntry(id) || !!waitingEntry(id)?.refusal,
		restingState() {
			if (version === null) return 'untouched';
			return isQueued ? 'queued' : 'saved';
		},
		async takeLatestVersion() {
			const stored = await fetchDoc(id);
			await moveOnTo(stored);
			ours = [fingerprintOf(contentOf(stored))];
		},
	} as const;
}

export type DraftWriter = ReturnType<typeof createDraftWriter>;
