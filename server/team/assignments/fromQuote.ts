import { eq } from 'drizzle-orm';

import { customers } from '@/db/tables/customers';
import { salesBodies, salesDocs } from '@/db/tables/sales';
import { refuse } from '@/server/http/refusal';
import { findRecord, getRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

export function acceptedQuote(scope: Scope, id: string) {
	const quote = getRecord(scope, salesDocs, id, 'quoteId');
	const isAccepted = quote.type === 'quote' && ['accepted', 'converted'].includes(quote.status);
	return isAccepted ? quote : refuse('quoteId', 'needsAcceptedQuote', { status: 409 });
}

/** What an assignment takes over. Field employees read it, so it holds no prices. */
export function jobOfQuote(scope: Scope, id: string) {
	const quote = acceptedQuote(scope, id);
	const body = scope.db.select().from(salesBodies).where(eq(salesBodies.docId, quote.id)).get();
	const site =
		body?.content.siteAddress ?? findRecord(scope, customers, quote.customerId ?? '')?.address;
	return {
		quoteId: quote.id,
		customerId: quote.customerId,
		title: quote.title ?? quote.customerName,
		site: site ?? null,
	};
}
