import type { Finding } from '@/domain/findings';
import { ApiError } from '@/utils/api/errors';
import { notifyError } from '@/utils/notices';
import { discardWaiting, outboxEntries } from '@/utils/outbox';
import { createStore } from '@/utils/store';

import type { DraftForm } from './draftForm';
import type { DraftWriter } from './draftWriter';
import { dropKeptInput, keepInput } from './keptInput';
import { fingerprintOf } from './reading';

const SAVE_AFTER_MS = 900;
const KEEP_AFTER_MS = 150;

/** In these states the input is on this device alone, and waiting will not change that. */
const STUCK_STATES = ['incomplete', 'refused', 'conflict', 'gone'] as const;
export type SaveState = 'untouched' | 'saving' | 'saved' | 'queued' | (typeof STUCK_STATES)[number];

export const isStuck = (state: SaveState): state is (typeof STUCK_STATES)[number] =>
	STUCK_STATES.some((stuck) => stuck === state);

function stateAfter(error: unknown): SaveState {
	if (!(error instanceof ApiError)) return 'refused';
	if (error.code === 'stale' || error.code === 'idTaken') return 'conflict';
	const isDeleted = error.code === 'notFound' && error.field === 'id';
	return isDeleted || error.code === 'frozen' ? 'gone' : 'refused';
}

/** Saves a draft whenever typing pauses, one request at a time. */
export function createAutosave(
	{ reading, values }: DraftForm,
	writer: DraftWriter,
	onFindings: (findings: Finding[]) => void,
) {
	const state = createStore<SaveState>(writer.restingState());
	const timers: Partial<Record<'keep' | 'save', ReturnType<typeof setTimeout>>> = {};
	let running = Promise.resolve();
	let isClosed = false;

	const isBlocked = () => isClosed || state.get() === 'conflict' || state.get() === 'gone';

	function isHandedOver() {
		const { content } = reading.get();
		return !!content && writer.holds(fingerprintOf(content));
	}

	/** Brings the copy on the device up to date. */
	function keep() {
		if (isClosed) return;
		if (isHandedOver()) void dropKeptInput(writer.id);
		else void keepInput(writer.id, { values: values(), base: writer.base() });
	}

	function settle() {
		if (!reading.get().content) state.set('incomplete');
		else state.set(isHandedOver() ? writer.restingState() : 'saving');
	}

	async function write(isForced: boolean) {
		const { content, findings } = reading.get();
		if (isBlocked()) return;
		// A field that is still empty is not a fault yet.
		if (!content) return onFindings(findings.filter(({ code }) => code !== 'required'));
		const isNeeded = !isHandedOver() || (isForced && writer.restingState() !== 'saved');
		try {
			if (isNeeded) await writer.write(content, keep);
			settle();
		} catch (error) {
			state.set(stateAfter(error));
			if (!(error instanceof ApiError)) notifyError(error);
			else if (state.get() === 'refused') onFindings(error.findings);
		}
		keep();
	}

	function run(isForced: boolean) {
		clearTimeout(timers.save);
		running = running.then(() => write(isForced));
		return running;
	}

	function schedule() {
		clearTimeout(timers.keep);
		clearTimeout(timers.save);
		timers.keep = setTimeout(keep, KEEP_AFTER_MS);
		if (isBlocked()) return;
		timers.save = setTimeout(() => run(false), SAVE_AFTER_MS);
		if (!reading.get().content) state.set('incomplete');
		else if (state.get() !== 'saving') settle();
	}

	/** Returns what to call when the editor closes. */
	function start() {
		const stopReading = reading.subscribe(schedule);
		const followOutbox = () => {
			if (state.get() === 'queued' && writer.isAnswered()) void run(true);
		};
		const stopOutbox = outboxEntries.subscribe(followOutbox);
		followOutbox();
		if (!isHandedOver()) schedule();
		return () => {
			stopReading();
			stopOutbox();
			keep();
			void run(false);
		};
	}

	/** Saves at once, an untouched draft too. True if the server then has what is shown. */
	async function saveNow() {
		await run(true);
		return state.get() === 'saved';
	}

	/** Takes note of an action's refusal if it says that the draft has changed elsewhere. */
	function noteConflict(error: ApiError) {
		const next = stateAfter(error);
		if (next !== 'refused') state.set(next);
		return next !== 'refused';
	}

	/** Ends a conflict in favour of what is typed here. */
	async function overwrite() {
		await writer.takeLatestVersion();
		state.set('saving');
		await run(true);
	}

	/** For a draft that is issued, deleted or given up: nothing more is saved or kept. */
	async function close() {
		await dropInput();
		await discardWaiting(writer.id);
	}

	/** Gives up only what could not be saved; what waits in the outbox still goes. */
	async function dropInput() {
		isClosed = true;
		await running;
		state.set(writer.restingState());
		await dropKeptInput(writer.id);
	}

	return {
		state,
		start,
		keep,
		idle: () => run(false),
		saveNow,
		noteConflict,
		overwrite,
		close,
		dropInput,
	};
}
