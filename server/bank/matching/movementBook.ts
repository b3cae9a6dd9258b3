import { between, eq, isNull } from 'drizzle-orm';

import { movements } from '@/db/tables/documents';
import { RECORDING_SLACK_DAYS } from '@/domain/bank/claims';
import { addDays } from '@/domain/days';
import type { MovementKind } from '@/domain/expenses/schemas';
import { type Cents, toDecimal } from '@/domain/money';
import { addMovement, undoMovement } from '@/server/expenses/movements';
import { getRecord, updateRecord } from '@/server/records/records';
import { type Scope, visible } from '@/server/records/scope';

import type { BankTx, Payments } from './book';

const setTx = (scope: Scope, id: string, bankTxId: string | null) =>
	updateRecord(scope, movements, getRecord(scope, movements, id), { bankTxId });

export const movementBook: Payments = { undo: undoMovement, setTx };

/** Links the same movement if it was recorded by hand on about that day, and else records it. */
export function movementFor(scope: Scope, tx: BankTx, kind: MovementKind, amount: Cents) {
	const { id: bankTxId, bookingDate: date } = tx;
	const conditions = [
		between(
			movements.date,
			addDays(date, -RECORDING_SLACK_DAYS),
			addDays(date, RECORDING_SLACK_DAYS),
		),
		...[eq(movements.kind, kind), eq(movements.amount, amount), eq(movements.via, 'bank')],
		...[isNull(movements.bankTxId), isNull(movements.undoneAt)],
	];
	const recorded = scope.db
		.select()
		.from(movements)
		.where(visible(scope, movements, ...conditions))
		.get();
	const movement = recorded
		? setTx(scope, recorded.id, bankTxId)
		: addMovement(scope, { kind, date, amount: toDecimal(amount), via: 'bank', bankTxId });
	return { movement, isLink: recorded !== undefined };
}
