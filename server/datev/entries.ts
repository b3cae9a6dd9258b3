import { and, between, isNotNull, sql } from 'drizzle-orm';

import { exportedPostings } from '@/db/tables/datev';
import { effects, postings } from '@/db/tables/ledger';
import type { Entry } from '@/domain/datev/rows';
import type { Scope } from '@/server/records/scope';

import { documentsWithoutFile } from './attachments';
import { isDue, type Selection } from './pending';

const IDS_PER_PAGE = 1000;

/** One JSON text a page: making each cell a JavaScript value would take twice as long. */
const pageQuery = (scope: Scope, selection: Selection) => sql`
	select json_group_array(json_array(
		id, kind, booking_date, tax_date, amount, account, contra, tax_case, partner_id, reference,
		text, sales_doc_id, document_id, due_date, service_date, vat_id,
		iif(reversal_of, (select export_id from ${exportedPostings} where posting_id = reversal_of), null),
		iif(reversal_of, (select booking_date from ${postings} original where original.id = postings.reversal_of), null)
	)) as json
	from ${postings} where ${isDue(scope, selection)}`;

// prettier-ignore
type Cells = [
	Entry['id'], Entry['kind'], Entry['bookingDate'], Entry['taxDate'], Entry['amount'],
	Entry['account'], Entry['contra'], Entry['taxCase'], Entry['partnerId'], Entry['reference'],
	Entry['text'], Entry['salesDocId'], Entry['documentId'], Entry['dueDate'], Entry['serviceDate'],
	Entry['vatId'], Entry['reversedIn'], Entry['originalDate'],
];

// prettier-ignore
function toEntry([
	id, kind, bookingDate, taxDate, amount, account, contra, taxCase, partnerId, reference,
	text, salesDocId, documentId, dueDate, serviceDate, vatId, reversedIn, originalDate,
]: Cells, withoutFile: ReadonlySet<string>): Entry {
	const guid = salesDocId ?? (documentId && !withoutFile.has(documentId) ? documentId : null);
	return {
		id, kind, bookingDate, taxDate, amount, account, contra, taxCase, partnerId, reference,
		text, salesDocId, documentId, dueDate, serviceDate, vatId, reversedIn, originalDate,
		guid, effects: [],
	};
}

function addCashEffects(scope: Scope, entries: Entry[]): void {
	const byId = new Map(entries.map((entry) => [entry.id, entry]));
	const inPage = between(effects.postingId, entries[0]?.id ?? 0, entries.at(-1)?.id ?? 0);
	const found = scope.db
		.select()
		.from(effects)
		.where(and(inPage, isNotNull(effects.cashDate)));
	for (const effect of found.all()) byId.get(effect.postingId)?.effects.push(effect);
}

/** The due postings in the journal's order, a page at a time. */
export function* entryPages(scope: Scope, selection: Selection, withEffects: boolean) {
	const withoutFile = new Set(documentsWithoutFile(scope));
	for (let { firstId } = selection; firstId <= selection.lastId; firstId += IDS_PER_PAGE) {
		const lastId = Math.min(firstId + IDS_PER_PAGE - 1, selection.lastId);
		const query = pageQuery(scope, { ...selection, firstId, lastId });
		const page: Cells[] = JSON.parse(scope.db.get<{ json: string }>(query).json);
		const entries = page.map((cells) => toEntry(cells, withoutFile));
		if (withEffects) addCashEffects(scope, entries);
		yield entries;
	}
}
