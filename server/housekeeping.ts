import { businesses } from '@/db/tables/business';

import { draftAllDue } from './contracts/contracts';
import { businessScope, type Scope } from './records/scope';
import { purgeWhenDue } from './retention/purge';
import type { Services } from './services';

const HOUR_MS = 3_600_000;

/** What falls due with time alone. Each must do no harm when it is run again. */
const CHORES: ((scope: Scope) => unknown)[] = [draftAllDue];
const CHORES_ONCE_CLOSED = [purgeWhenDue];

export function doChores(services: Services): void {
	for (const { id, retainedUntil } of services.db.select().from(businesses).all()) {
		for (const chore of retainedUntil ? CHORES_ONCE_CLOSED : CHORES) {
			try {
				chore(businessScope(services, id));
			} catch (error) {
				// One business's trouble must not stop the others' chores.
				console.error(`${chore.name} failed for business ${id}`, error);
			}
		}
	}
}

export function startHousekeeping(services: Services): void {
	doChores(services);
	setInterval(() => doChores(services), HOUR_MS).unref();
}
