import type { Database } from 'better-sqlite3';

export const RETENTION_YEARS = 10;

/** Retention runs to the end of the tenth year after the record's own. */
const isRetained = (dayColumn: string) =>
	`substr(old.${dayColumn}, 1, 4) + ${RETENTION_YEARS} >= strftime('%Y', 'now') + 0`;

const IS_CLOSED = '(select retained_until from businesses where id = new.business_id) is not null';

/** Nobody can sign in to a closed business, but work that began before must not land either. */
const CLOSED_TO = [
	'insert on files',
	'insert on postings',
	'insert on sales_docs',
	'update on documents',
	'update on sales_docs',
];

const ISSUED_COLUMNS = `type, kind, number, customer_id, customer_name, date, due_date, format,
	source_id, net_total, vat_total, gross_total, vat_method, tax_date, file_key, pdf_key`;

type Guard = [name: string, on: string, when?: string];

/** What the database itself refuses, whatever a query says: name, statement, condition. */
const GUARDS: Guard[] = [
	...CLOSED_TO.map((on): Guard => [`closed_${on.replaceAll(' ', '_')}`, on, IS_CLOSED]),
	['postings_frozen', 'update on postings'],
	['postings_retained', 'delete on postings', isRetained('booking_date')],
	['effects_frozen', 'update on effects'],
	['effects_retained', 'delete on effects', 'old.posting_id in (select id from postings)'],
	['documents_retained', 'delete on documents', `old.serial > 0 and ${isRetained('list_date')}`],
	['events_frozen', 'update on events'],
	['file_bytes_frozen', 'update on file_bytes'],
	['file_bytes_retained', 'delete on file_bytes', 'old.file_key in (select id from files)'],
	['tax_returns_frozen', 'update on tax_returns', "old.status = 'submitted'"],
	['tax_returns_retained', 'delete on tax_returns', isRetained('submitted_at')],
	['sales_docs_frozen', `update of ${ISSUED_COLUMNS} on sales_docs`, 'old.number is not null'],
	[
		'sales_docs_retained',
		'delete on sales_docs',
		`old.number is not null and ${isRetained('date')}`,
	],
	['sales_bodies_frozen', 'update on sales_bodies', 'old.frozen is not null'],
	['sales_bodies_retained', 'delete on sales_bodies', 'old.doc_id in (select id from sales_docs)'],
	['settlements_frozen', 'update of doc_id, kind, date, via, amount, amounts on settlements'],
	['settlements_retained', 'delete on settlements', isRetained('date')],
];

/** Runs at every start, because a migration that rebuilds a table drops its triggers unseen. */
export function installGuards(sqlite: Database): void {
	const statements = GUARDS.map(
		([name, on, when = '1']) => `
			drop trigger if exists ${name};
			create trigger ${name} before ${on} when ${when}
			begin select raise(abort, 'refused by ${name}'); end;`,
	);
	sqlite.transaction(() => sqlite.exec(statements.join(''))).immediate();
}
