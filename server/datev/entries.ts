import { and, between, isNotNull, sql } from 'drizzle-orm';

import { exportedPostings } from '@/db/tables/datev';
import { effects, postings } from '@/db/tables/ledger';
import type { Entry } from '@/domain/datev/rows';
import type { Scope } from '@/server/records/scope';

import { documentsWithoutFile } from './attachments';
import { isDue, type Selection } from './pending';

const PAGE_SIZE = 1000;

/** One JSON text a page: making each cell a JavaScript value would take twice as long. */
const pageQuery = (scope: Scope, selection: Selection) => sql`
	select json_group_array(json_array(
		id, kind, booking_date, tax_date, amount, account, contra, tax_case, partner_id, reference,
		text, sales_doc_id, document_id, due_date, service_date, vat_id,
		iif(reversal_of, (select export_id from ${exportedPostings} where posting_id = reversal_of), null),
		iif(reversal_of, (select booking_date from ${postings} where id = page.reversal_of), null)
	)) as json
	from (select * from ${postings} where ${isDue(scope, selection)} order by id limit ${PAGE_SIZE}) page`;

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
	for (let { firstId } = selection; ;) {
		const { json } = scope.db.get<{ json: string }>(pageQuery(scope, { ...selection, firstId }));
		const entries = (JSON.parse(json) as Cells[]).map((cells) => toEntry(cells, withoutFile));
		const last = entries.at(-1);
		if (!last) return;
		if (withEffects) addCashEffects(scope, entries);
		yield entries;
		firstId = last.id + 1;
	}
}
