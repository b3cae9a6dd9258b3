import { Mutex } from 'async-mutex';

import type { Db } from '@/db/connection';
import { refuse } from '@/server/http/refusal';
import type { Scope } from '@/server/records/scope';

export interface Progress {
	step: 'rows' | 'documents' | 'package';
	/** Of the whole export, from 0 to 100. */
	percent: number;
}

/** One business's exports run one after another. This lives in memory, so a restart empties it. */
interface Lane {
	mutex: Mutex;
	running: { id: string; progress: Progress } | null;
}

const lanes = new WeakMap<Db, Map<string, Lane>>();

export function laneOf({ db, businessId }: Scope): Lane {
	const ofDb = lanes.get(db) ?? new Map<string, Lane>();
	const lane = ofDb.get(businessId) ?? { mutex: new Mutex(), running: null };
	lanes.set(db, ofDb.set(businessId, lane));
	return lane;
}

/** What a running export has read must not change before it is stored. */
export function refuseWhileRunning(scope: Scope): void {
	if (laneOf(scope).running) refuse('', 'exportRunning', { status: 409 });
}
