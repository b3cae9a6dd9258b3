import { checkVersion } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

import { draftCredit, draftReissue } from './derivedDrafts';
import { getDoc, jobDocs, type SalesDoc } from './docs';
import { issue } from './issue';
import { CREDIT_RULES } from './issueCredit';

/** Cancels the invoice and gives the draft that replaces it, both in one transaction. */
export async function cancelAndReissue(
	scope: Scope,
	id: string,
	version?: number,
): Promise<SalesDoc> {
	const invoice = getDoc(scope, id, 'invoice');
	const findReissue = () => jobDocs(scope, invoice).find(({ replacesId }) => replacesId === id);
	if (invoice.status !== 'cancelled') {
		checkVersion(invoice, version);
		const cancellation = draftCredit(scope, id, { purpose: 'reissue' });
		await issue(scope, cancellation.id, undefined, {
			...CREDIT_RULES,
			afterwards(...args) {
				CREDIT_RULES.afterwards(...args);
				draftReissue(scope, invoice);
			},
		});
	}
	return findReissue() ?? draftReissue(scope, invoice);
}
