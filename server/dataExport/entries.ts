import { getTableName, inArray, sql } from 'drizzle-orm';

import { files } from '@/db/tables/files';
import { readFile } from '@/server/files/files';
import { type Scope, visible } from '@/server/records/scope';
import { type Holding, HOLDINGS, rowsOf } from '@/server/retention/holdings';

const ROWS_AT_ONCE = 200;
const MOST_NAME_BYTES = 200;

const README = `Export from Freelancer Office

data/   One JSON file per table. Integer amounts are cents; days are YYYY-MM-DD.
files/  Every stored file, in a folder named by its key (fileKey, pdfKey).

Passwords, sign-ins, links and bank logins are left out.
`;

export interface Entry {
	name: string;
	/** Read only when the archive is ready for it. */
	content: Iterable<string | Uint8Array>;
	isCompressed: boolean;
}

/** A table's rows as a JSON array, a row a line. */
function* tableText({ db, businessId }: Scope, holding: Holding) {
	const { table, unexported = [] } = holding;
	const rowIds = db.$client
		.prepare(`select rowid from ${getTableName(table)} where ${rowsOf(holding)} order by rowid`)
		.pluck()
		.all({ business: businessId });
	const lineOf = (row: object) => {
		const columns = Object.entries(row).filter(([key]) => !unexported.includes(key));
		return `\n${JSON.stringify(Object.fromEntries(columns))}`;
	};
	yield '[';
	for (let start = 0; start < rowIds.length; start += ROWS_AT_ONCE) {
		const isNext = inArray(sql`rowid`, rowIds.slice(start, start + ROWS_AT_ONCE));
		const rows = db.select().from(table).where(isNext).all();
		yield (start > 0 ? ',' : '') + rows.map(lineOf).join();
	}
	yield '\n]\n';
}

/** A name that no system reads as a path. A long one loses its start, to keep its extension. */
function safeName(name: string): string {
	const plain = Buffer.from(name.replace(/[\p{Cc}<>:"/\\|?*]/gu, '_'));
	const short = plain.subarray(-MOST_NAME_BYTES).toString();
	return short.replace(/[. ]+$/, '') || 'file';
}

export function* entriesOf(scope: Scope): Generator<Entry> {
	yield { name: 'README.txt', content: [README], isCompressed: true };
	for (const holding of HOLDINGS.filter(({ unexported }) => unexported !== 'all')) {
		const name = `data/${getTableName(holding.table)}.json`;
		yield { name, content: tableText(scope, holding), isCompressed: true };
	}
	const list = scope.db.select({ id: files.id }).from(files).where(visible(scope, files));
	for (const { id } of list.all()) {
		const { name, bytes } = readFile(scope, id);
		yield { name: `files/${id}/${safeName(name)}`, content: [bytes], isCompressed: false };
	}
}
