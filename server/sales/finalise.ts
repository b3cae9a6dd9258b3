import { salesDocs } from '@/db/tables/sales';
import { newToken } from '@/server/accounts/secrets';
import { refuseWhileRestored } from '@/server/backup/afterRestore';
import { refuse } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import { updateRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

import { getDoc, type SalesDoc } from './docs';
import { issue, type IssueRules } from './issue';
import { CREDIT_RULES } from './issueCredit';
import { INVOICE_RULES } from './issueInvoice';
import { isOrdered } from './orders';

export function refuseUnlessRevisable(quote: SalesDoc): void {
	if (isOrdered(quote)) refuse('status', 'alreadyAnswered', { status: 409 });
	if (quote.status === 'replaced') refuse('status', 'quoteReplaced', { status: 409 });
}

const QUOTE_RULES: IssueRules = {
	admit(scope, { replacesId }) {
		if (replacesId) refuseUnlessRevisable(getDoc(scope, replacesId));
		return {};
	},

	afterwards(scope, quote) {
		updateRecord(scope, salesDocs, quote, { linkToken: newToken() });
		if (!quote.replacesId) return;
		updateRecord(scope, salesDocs, getDoc(scope, quote.replacesId), { status: 'replaced' });
		logEvent(scope, quote.replacesId, 'replaced', { number: quote.number });
	},
};

export const issueQuote = (scope: Scope, id: string, version?: number): Promise<SalesDoc> =>
	issue(scope, id, version, QUOTE_RULES);

/** Issues an invoice or a credit note. A quote is issued by sending it. */
export async function finalise(scope: Scope, id: string, version?: number): Promise<SalesDoc> {
	const { type } = getDoc(scope, id);
	if (type === 'quote') refuse('type', 'wrongType', { status: 409 });
	refuseWhileRestored(scope);
	return issue(scope, id, version, type === 'credit' ? CREDIT_RULES : INVOICE_RULES);
}
