import { type DecimalMark, isAmbiguousNumber, parseTypedNumber } from './typedNumbers';

/** A number comes only from a workbook, where it is beyond doubt. Its dates are `YYYY-MM-DD`. */
export type Cell = string | number;

export interface SheetRow {
	/** As a spreadsheet program numbers it, from 1. */
	number: number;
	cells: Cell[];
}

export const MAX_IMPORT_ROWS = 50_000;

const EXPONENT = /^-?\d([.,]\d+)?e[-+]?\d+$/i;

export const cellText = (cell: Cell | undefined): string => String(cell ?? '');

const markIn = (text: string): DecimalMark | undefined => {
	if (isAmbiguousNumber(text) || !parseTypedNumber(text)?.includes('.')) return undefined;
	return text.lastIndexOf(',') > text.lastIndexOf('.') ? ',' : '.';
};

/** The decimal mark that a column's numbers prove, if they prove exactly one. */
export function decimalMarkOf(cells: readonly (Cell | undefined)[]): DecimalMark | undefined {
	const marks = cells.flatMap((cell) => (typeof cell === 'string' && markIn(cell)) || []);
	const [mark, other] = new Set(marks);
	return other ? undefined : mark;
}

/** A decimal string. Null for what is no number, and for "1.250" unless `mark` settles it. */
export function cellNumber(cell: Cell | undefined, mark?: DecimalMark): string | null {
	if (typeof cell === 'number') return parseTypedNumber(String(cell), '.');
	if (cell && EXPONENT.test(cell)) return cellNumber(Number(cell.replace(',', '.')));
	return cell === undefined || (!mark && isAmbiguousNumber(cell))
		? null
		: parseTypedNumber(cell, mark);
}
