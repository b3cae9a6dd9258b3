import type { Instant } from '@/domain/days';

import type { Call, OutboxEntry, Step, StoredEntry, Write } from './types';

/** The later fields over the earlier call, which keeps the version that the user started from. */
const merge = ({ method, path, body }: Call, later: Call): Call => ({
	method,
	path,
	body: { ...body, ...later.body, version: body.version },
});

export const asOneCall = ({ steps: [first, ...rest], ...entry }: StoredEntry): OutboxEntry => ({
	...entry,
	...rest.reduce(merge, first),
});

function withStep([first, ...rest]: StoredEntry['steps'], call: Call): StoredEntry['steps'] {
	if (!first.mayHaveArrived) return [[...rest, call].reduce(merge, first)];
	return [first, [...rest, call].reduce(merge)];
}

/** Adds a write to what already waits for its record. */
export function withWrite(entry: StoredEntry | undefined, write: Write, now: Instant): StoredEntry {
	const { method, path, body, ...subject } = write;
	const call = { method, path, body };
	if (!entry) return { ...subject, queuedAt: now, steps: [call] };
	return { ...entry, ...subject, refusal: undefined, steps: withStep(entry.steps, call) };
}

export const withFirstStep = (entry: StoredEntry, change: Partial<Step>): StoredEntry => {
	const [first, ...rest] = entry.steps;
	return { ...entry, steps: [{ ...first, ...change }, ...rest] };
};

/** What is left once the first step has arrived: a change to the record as the server now has it. */
export function afterFirstStep(entry: StoredEntry, version: unknown): StoredEntry | undefined {
	const [, next, ...rest] = entry.steps;
	if (!next) return undefined;
	const target = next.method === 'POST' && {
		method: 'PATCH' as const,
		path: `${next.path}/${entry.id}`,
	};
	return { ...entry, steps: [{ ...next, ...target, body: { ...next.body, version } }, ...rest] };
}

/** Whether the record holds every value that was sent, whatever the server added. */
export function holds(record: unknown, sent: unknown): boolean {
	if (typeof sent !== 'object' || sent === null)
		return sent === undefined || sent === (record ?? null);
	if (typeof record !== 'object' || record === null) return false;
	if (Array.isArray(sent) && Object.keys(record).length !== sent.length) return false;
	return Object.entries(sent).every(([key, value]) => holds(Reflect.get(record, key), value));
}
