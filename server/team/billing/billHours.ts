import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { atomically } from '@/db/connection';
import { customers } from '@/db/tables/customers';
import { timeEntries } from '@/db/tables/team';
import { sum } from '@/domain/money';
import { MAX_LINES } from '@/domain/sales/content';
import { toQuantity } from '@/domain/sales/derive';
import { findUnit } from '@/domain/sales/units';
import { hundredthsOf, workedMinutes } from '@/domain/team/hours';
import type { BillHoursInput } from '@/domain/team/schemas';
import { refuse } from '@/server/http/refusal';
import { getRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';
import { contentOf, getDoc, type SalesDoc } from '@/server/sales/docs';
import { changeDraft } from '@/server/sales/drafts';

import { unbilledEntries } from './unbilled';

function invoiceFor(scope: Scope, id: string) {
	const doc = getDoc(scope, id, 'invoice');
	// The final invoice deducts a down payment again, so hours in one would never be paid for.
	if (doc.kind === 'downPayment') refuse('type', 'wrongType', { status: 409 });
	const customer = getRecord(scope, customers, doc.customerId ?? refuse('customerId', 'required'));
	const { lines } = contentOf(scope, doc);
	if (lines.length >= MAX_LINES) refuse('lines', 'tooMany', { params: { max: MAX_LINES } });
	return { customer, lines };
}

/** Adds the customer's unbilled hours to a draft invoice as its last line. */
export const billHours = (scope: Scope, id: string, input: BillHoursInput): SalesDoc =>
	atomically(scope, () => {
		const { assignmentIds, version, ...price } = input;
		const { customer, lines } = invoiceFor(scope, id);
		const entries = unbilledEntries(scope, customer.id).filter(
			({ assignmentId }) => !assignmentIds || assignmentIds.some((one) => one === assignmentId),
		);
		if (entries.length === 0) refuse('', 'noUnbilledHours', { status: 409 });
		const qty = toQuantity(BigInt(hundredthsOf(sum(entries.map(workedMinutes)))) * 10n);
		const unit = findUnit('HUR')?.[customer.language];
		const line = { ...price, id: randomUUID(), kind: 'item', qty, unit } as const;
		const doc = changeDraft(scope, id, { lines: [...lines, line], version });
		const billing = { jobId: doc.jobId, lineId: line.id };
		for (const entry of entries) {
			scope.db.update(timeEntries).set(billing).where(eq(timeEntries.id, entry.id)).run();
		}
		return doc;
	});
