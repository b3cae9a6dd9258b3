import { atomically } from '@/db/connection';
import { movements } from '@/db/tables/documents';
import { movementPostings, movementReference } from '@/domain/expenses/movementPostings';
import type { MovementInput } from '@/domain/expenses/schemas';
import { toCents, toDecimal } from '@/domain/money';
import { freeMatchOf } from '@/server/bank/freeMatch';
import { post, reverse } from '@/server/ledger/journal';
import { logEvent } from '@/server/records/events';
import { getRecord, insertRecord, updateRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

import { nextSerial } from './nextSerial';

export type Movement = typeof movements.$inferSelect;

export function addMovement(
	scope: Scope,
	{ id, ...input }: MovementInput & { id?: string; bankTxId?: string },
): Movement {
	return atomically(scope, () => {
		const values = {
			...input,
			amount: toCents(input.amount),
			serial: nextSerial(scope, movements),
		};
		const movement = insertRecord(scope, movements, values, id);
		post(scope, movement.id, movementPostings(movement));
		logEvent(scope, movement.id, 'moved');
		return movement;
	});
}

export function undoMovement(scope: Scope, id: string): Movement {
	return atomically(scope, () => {
		const movement = getRecord(scope, movements, id);
		if (movement.undoneAt) return movement;
		reverse(scope, id);
		freeMatchOf(scope, id);
		logEvent(scope, id, 'movementUndone');
		return updateRecord(scope, movements, movement, { undoneAt: scope.now, bankTxId: null });
	});
}

export function movementView(movement: Movement) {
	const { id, version, kind, date, via, description, undoneAt } = movement;
	return {
		...{ id, version, kind, date, via, description, undoneAt },
		amount: toDecimal(movement.amount),
		reference: movementReference(movement),
		isMatched: movement.bankTxId !== null,
	};
}

export type MovementView = ReturnType<typeof movementView>;
