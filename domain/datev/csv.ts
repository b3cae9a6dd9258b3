import type { Day } from '@/domain/days';
import { type Cents, toDecimal } from '@/domain/money';

export interface Column {
	label: string;
	/** Text is always quoted, also when empty; numbers, accounts and dates never are. */
	isText: boolean;
}

export const text = (...labels: string[]): Column[] =>
	labels.map((label) => ({ label, isText: true }));

export const plain = (...labels: string[]): Column[] =>
	labels.map((label) => ({ label, isText: false }));

export const numbered = (from: number, to: number, columns: (n: number) => Column[]): Column[] =>
	Array.from({ length: to - from + 1 }, (_, index) => columns(from + index)).flat();

export const LINE_END = '\r\n';

export const labelLine = (columns: Column[]): string =>
	columns.map(({ label }) => label).join(';') + LINE_END;

type Value = string | number | null | undefined;

/** The filled fields of a format, by DATEV's field number, which counts from 1. */
export type Fields<Item> = Record<number, (item: Item) => Value>;

/**
 * Makes the writer of one line. Most of DATEV's columns stay empty, so everything between two
 * filled fields is joined once here instead of once a row.
 */
export function lineWriter<Item>(columns: Column[], fields: Fields<Item>): (item: Item) => string {
	const cells: { before: string; read: (item: Item) => Value }[] = [];
	let rest = '';
	columns.forEach(({ isText }, index) => {
		const quote = isText ? '"' : '';
		const read = fields[index + 1];
		rest += index === 0 ? quote : `;${quote}`;
		if (read) cells.push({ before: flattened(rest), read });
		rest = read ? quote : rest + quote;
	});
	const end = flattened(rest + LINE_END);
	return (item) => {
		let line = '';
		for (const { before, read } of cells) line += before + escaped(read(item));
		return line + end;
	};
}

/** V8 keeps a concatenated string as a tree of its pieces, and would walk it for every row. */
const flattened = (pieces: string) => [...pieces].join('');

const escaped = (value: Value) =>
	typeof value === 'string' && value.includes('"') ? value.replaceAll('"', '""') : (value ?? '');

export const unsignedAmount = (cents: Cents): string =>
	toDecimal(Math.abs(cents)).replace('.', ',');

export const dayAndMonth = (day: Day): string => day.slice(8) + day.slice(5, 7);

export const dayFirst = (day: Day | null): string | null =>
	day && dayAndMonth(day) + day.slice(0, 4);
