import { eq } from 'drizzle-orm';

import { bankTxs, paymentMatches } from '@/db/tables/bank';
import { logEvent } from '@/server/records/events';
import { getRecord, updateRecord } from '@/server/records/records';
import { type Scope, visible } from '@/server/records/scope';

/** Whoever undoes a payment calls this in the same transaction, so its money is unassigned again. */
export function freeMatchOf(scope: Scope, paymentId: string): void {
	const match = scope.db
		.delete(paymentMatches)
		.where(visible(scope, paymentMatches, eq(paymentMatches.paymentId, paymentId)))
		.returning()
		.get();
	if (!match) return;
	updateRecord(scope, bankTxs, getRecord(scope, bankTxs, match.txId), { matchStatus: 'unmatched' });
	logEvent(scope, match.txId, 'unmatched', { docId: match.docId });
}
