import { salesDocs } from '@/db/tables/sales';
import { type Cents, negate, toDecimal } from '@/domain/money';
import { isCreditNote } from '@/domain/sales/letterFacts';
import type { DocListQuery } from '@/domain/sales/schemas';
import { type Status, statusOn } from '@/domain/sales/status';
import { type Scope, visible } from '@/server/records/scope';
import { matches } from '@/server/records/search';
import type { SalesDoc } from '@/server/sales/docs';
import { docFilter } from '@/server/sales/lists';
import { csvNumber, writeCsv } from '@/server/spreadsheets/csv';
import { formatIn } from '@/templates/format';
import { de } from '@/templates/letter/words/de';

// prettier-ignore
const HEADINGS = [
	'Nummer', 'Art', 'Datum', 'Kunde', 'Betreff', 'Status', 'Fällig am', 'Gültig bis',
	'Netto', 'USt.', 'Brutto', 'Bezahlt', 'Offen',
];

const STATUS_NAMES: Record<Status, string> = {
	draft: 'Entwurf',
	finalised: 'Ausgestellt',
	sent: 'Versendet',
	accepted: 'Angenommen',
	declined: 'Abgelehnt',
	withdrawn: 'Widerrufen',
	expired: 'Abgelaufen',
	converted: 'Abgerechnet',
	replaced: 'Ersetzt',
	partiallyPaid: 'Teilweise bezahlt',
	paid: 'Bezahlt',
	overdue: 'Überfällig',
	cancelled: 'Storniert',
	closed: 'Geschlossen',
};

/** A credit note is negative here, so that a column can be summed. */
function rowOf(doc: SalesDoc, { today }: Scope) {
	const { day } = formatIn('de');
	const signed = (cents: Cents) => (isCreditNote(doc) ? negate(cents) : cents);
	const amounts = [
		...[doc.netTotal, doc.vatTotal, doc.grossTotal].map(signed),
		doc.paidTotal,
		doc.openTotal,
	];
	return [
		doc.number,
		de.titles[doc.kind],
		day(doc.date),
		doc.customerName,
		doc.title,
		STATUS_NAMES[statusOn(doc, today)],
		doc.dueDate && day(doc.dueDate),
		doc.validUntil && day(doc.validUntil),
		...amounts.map((cents) => csvNumber(toDecimal(cents))),
	];
}

/** The sales list under the same filters as on screen, oldest first. */
export function salesCsv(scope: Scope, query: DocListQuery): Buffer {
	const docs = scope.db
		.select()
		.from(salesDocs)
		.where(visible(scope, salesDocs, docFilter(scope, query), matches(salesDocs.search, query.q)))
		.orderBy(salesDocs.date, salesDocs.createdAt)
		.all();
	return writeCsv([HEADINGS, ...docs.map((doc) => rowOf(doc, scope))]);
}
