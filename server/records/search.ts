import anyAscii from 'any-ascii';
import { and, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** What a `search` column holds: "Şahin" is found as "sahin", and "Müller" as "muller". */
export const searchText = (...parts: (string | null | undefined)[]): string =>
	anyAscii(parts.filter(Boolean).join(' ')).toLowerCase();

/** Every word of `q` occurs in the column. */
export function matches(column: SQLWrapper, q: string | undefined): SQL | undefined {
	const words = searchText(q).split(/\s+/).filter(Boolean);
	return and(...words.map((word) => sql`instr(${column}, ${word}) > 0`));
}
