import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import * as accounts from '@/db/tables/accounts';
import * as bank from '@/db/tables/bank';
import { businesses, counters } from '@/db/tables/business';
import { items } from '@/db/tables/catalogue';
import { customers } from '@/db/tables/customers';
import * as datev from '@/db/tables/datev';
import * as papers from '@/db/tables/documents';
import { fileBytes, files } from '@/db/tables/files';
import { effects, postings } from '@/db/tables/ledger';
import { createRequests, events } from '@/db/tables/records';
import * as sales from '@/db/tables/sales';
import { taxReturns, taxSettings } from '@/db/tables/tax';
import * as team from '@/db/tables/team';

/** What the export, the closing and the purge do with a table. Conditions are SQL on `@business`. */
export interface Holding {
	table: SQLiteTable;
	/** The business's rows, where `business_id` does not say. */
	rows?: string;
	/** Columns that no export holds, or the whole table. */
	unexported?: string[] | 'all';
	/** The rows that closing the business removes. The others are retained. */
	dropped?: string;
	/** What closing the business erases in the retained rows. */
	erased?: string;
	/** Its rows go with their parent's, and the guards let them go no other way. */
	cascades?: true;
}

export const OWN = 'business_id = @business';
const ALL = 'true';

export const rowsOf = ({ rows = OWN }: Holding): string => rows;

const values = (table: string, column = 'id', where = ALL) =>
	`select ${column} from ${table} where ${OWN} and ${column} is not null and (${where})`;

const IS_DRAFT = 'number is null';
const IS_UNBOOKED = "serial is null and status <> 'filed'";
const USER_IDS = values('members', 'user_id');

const RETAINED_FILES = [
	values('sales_docs', 'file_key'),
	values('sales_docs', 'pdf_key'),
	values('quote_answers', 'confirmation_key'),
	values('documents', 'file_key'),
].join(' union ');

const DROPPED_SUBJECTS = [
	values('sales_docs', 'id', IS_DRAFT),
	values('documents', 'id', IS_UNBOOKED),
	values('assignments'),
	values('events', 'subject_id', "action in ('invited', 'documentDeleted')"),
].join(' union ');

/** Every table, in the order of deletion: a row comes before those that it needs or names. */
export const HOLDINGS: Holding[] = [
	{ table: events, dropped: `subject_id in (${DROPPED_SUBJECTS})` },
	{ table: createRequests, dropped: ALL },
	{
		table: accounts.loginCodes,
		rows: `email in (select email from users where id in (${USER_IDS}))`,
		unexported: 'all',
		dropped: ALL,
	},
	{ table: accounts.sessions, rows: `user_id in (${USER_IDS})`, unexported: 'all', dropped: ALL },
	{
		table: accounts.users,
		rows: `id in (${USER_IDS})`,
		unexported: ['passwordHash'],
		dropped: ALL,
	},
	{ table: accounts.invitations, unexported: ['tokenHash'], dropped: ALL },

	{ table: team.devices, unexported: ['token'], dropped: ALL },
	{ table: team.timeEntries, erased: 'assignment_id = null' },
	{ table: team.assignments, dropped: ALL },
	{ table: team.payrollExports },
	{ table: team.payrollSettings },
	{ table: accounts.members, erased: "email = '', active = false" },

	{ table: bank.paymentMatches },
	{ table: bank.bankTxs },
	{ table: bank.bankAccounts, unexported: ['access'], erased: 'access = null' },

	{ table: taxReturns, dropped: "status <> 'submitted' and sending_since is null" },
	{ table: taxSettings },
	{ table: datev.exportedPostings, rows: `export_id in (${values('datev_exports')})` },
	{ table: datev.datevExports },
	{ table: datev.partnerAccounts },
	{ table: datev.accountOverrides },
	{ table: datev.advisers },
	{ table: effects, cascades: true },
	{ table: postings },

	{ table: papers.movements },
	{ table: papers.expensePayments },
	{ table: papers.documentTranslations, dropped: ALL },
	{ table: papers.documentReadings, cascades: true },
	{ table: papers.documents, dropped: IS_UNBOOKED },
	{
		table: papers.suppliers,
		dropped: `id not in (${values('documents', 'supplier_id')} union ${values('postings', 'partner_id')})`,
	},

	{ table: sales.texts, dropped: ALL },
	{ table: sales.contracts, dropped: ALL },
	{ table: sales.quoteAnswers },
	{ table: sales.settlements },
	{ table: sales.salesBodies, rows: `doc_id in (${values('sales_docs')})`, cascades: true },
	{
		table: sales.salesDocs,
		unexported: ['linkToken'],
		dropped: IS_DRAFT,
		erased: 'link_token = null',
	},
	{ table: items, dropped: ALL },
	{
		table: customers,
		dropped: `id not in (${values('sales_docs', 'customer_id')})`,
		erased: 'notes = null, email = null, phone = null, search = lower(name)',
	},

	// The bytes are exported as files.
	{ table: fileBytes, rows: `file_key in (${values('files')})`, unexported: 'all', cascades: true },
	// The owner's files are exports, returns and bank statements.
	{ table: files, dropped: `not is_owner_only and id not in (${RETAINED_FILES})` },
	{ table: counters },
	{ table: businesses, rows: 'id = @business' },
];
