import { type Finding, findingIf } from '@/domain/findings';
import { type Cell, cellText, type SheetRow } from '@/domain/sheets';

import { findHeader, matchColumns, simplify } from './headings';
import { IMPORT_FIELDS, type ImportField, type ImportInput, MAX_COLUMNS } from './schemas';

/** The filled cells of a row, by field. */
export type Values = Partial<Record<ImportField, Cell>>;

export interface Table {
	hasHeader: boolean;
	columns: { title: string; example: string; field: ImportField | null }[];
	/** `isShifted` marks a row with more cells than headings, as an unquoted separator causes. */
	rows: { number: number; values: Values; isShifted: boolean }[];
}

const TOTAL = /^(summe|gesamt|gesamtsumme|total|sum|grandtotal)$/;

const filledCount = ({ cells }: SheetRow) => cells.filter((cell) => cell !== '').length;

/** Without a known heading, the header is the first row that is as full as those below it. */
function firstFullRow(rows: SheetRow[]): SheetRow | undefined {
	const most = Math.max(...rows.slice(0, 30).map(filledCount));
	return rows.find((row) => filledCount(row) * 2 > most);
}

/** Leaves out the title, the header and its repeats, and a closing line of sums. */
function dataRows(rows: SheetRow[], header: SheetRow | undefined): SheetRow[] {
	const heading = header?.cells.join('\n');
	const below = rows.filter(
		({ number, cells }) => number > (header?.number ?? 0) && cells.join('\n') !== heading,
	);
	const label = below.at(-1)?.cells.find((cell) => cell !== '');
	return TOTAL.test(simplify(cellText(label))) ? below.slice(0, -1) : below;
}

function valuesOf({ cells }: SheetRow, fields: (ImportField | null)[]): Values {
	const values: Values = {};
	fields.forEach((field, index) => {
		const cell = cells[index] ?? '';
		if (field && cell !== '') values[field] = cell;
	});
	return values;
}

/** Finds the header and reads each row by the chosen or matched columns. */
export function toTable(sheet: SheetRow[], { kind, columns, hasHeader }: ImportInput): Table {
	const known = findHeader(kind, sheet);
	const header = (hasHeader ?? known) ? (known ?? firstFullRow(sheet)) : undefined;
	const rows = dataRows(sheet, header);
	const width = header?.cells.length ?? rows.reduce((w, { cells }) => Math.max(w, cells.length), 0);
	const chosen = columns ?? (header ? matchColumns(kind, header) : []);
	const fields = Array.from({ length: Math.min(width, MAX_COLUMNS) }, (_, index) => {
		return IMPORT_FIELDS[kind].find((field) => field === chosen[index]) ?? null;
	});
	return {
		hasHeader: header !== undefined,
		columns: fields.map((field, index) => ({
			field,
			title: cellText(header?.cells[index]).slice(0, 80),
			example: cellText(rows.find(({ cells }) => cells[index])?.cells[index]).slice(0, 80),
		})),
		rows: rows.map((row) => ({
			number: row.number,
			values: valuesOf(row, fields),
			isShifted: row.cells.slice(width).some((cell) => cell !== ''),
		})),
	};
}

/** Each group in `needed` wants a column for one of its fields, and no field takes two. */
export function checkColumns({ columns }: Table, needed: [ImportField, ...ImportField[]][]) {
	const fields = columns.flatMap(({ field }) => field ?? []);
	return [
		...needed.flatMap((group) =>
			findingIf(!group.some((field) => fields.includes(field)), group[0], 'noColumn'),
		),
		...fields.flatMap((field, index): Finding[] =>
			findingIf(fields.indexOf(field) < index, field, 'twoColumns'),
		),
	];
}
