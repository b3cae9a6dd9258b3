import type { Day } from '@/domain/days';
import { type Cents, toDecimal } from '@/domain/money';

import { toWindows1252 } from './text';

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

/** Most of DATEV's columns stay empty, so all that lies between two filled fields is encoded once. */
function layoutOf<Item>(columns: Column[], fields: Fields<Item>) {
	const cells: { before: Uint8Array; read: (item: Item) => Value }[] = [];
	let rest = '';
	columns.forEach(({ isText }, index) => {
		const quote = isText ? '"' : '';
		const read = fields[index + 1];
		rest += index === 0 ? quote : `;${quote}`;
		if (read) cells.push({ before: toWindows1252(rest), read });
		rest = read ? quote : rest + quote;
	});
	return { cells, end: toWindows1252(rest + LINE_END) };
}

const CHUNK_BYTES = 2 ** 18;

/** Every field has a length limit, which keeps a line far below this. */
const LINE_BYTES = 2 ** 13;

const QUOTE = '"'.charCodeAt(0);

/** Gives the place after the value. Up to U+00FF, printable text has its own code in Windows-1252. */
function writeValue(bytes: Uint8Array, start: number, value: string): number {
	let at = start;
	for (let index = 0; index < value.length; index++) {
		const code = value.charCodeAt(index);
		if (code === QUOTE) bytes[at++] = QUOTE;
		bytes[at++] = code <= 0xff ? code : (toWindows1252(value.charAt(index))[0] ?? 0);
	}
	return at;
}

/** Writes the lines of a file straight to bytes: joining and encoding strings takes far longer. */
export function openLines<Item>(columns: Column[], fields: Fields<Item>) {
	const { cells, end } = layoutOf(columns, fields);
	const chunks: Uint8Array[] = [];
	let bytes = new Uint8Array(CHUNK_BYTES);
	let at = 0;
	return {
		add(item: Item): void {
			if (at > CHUNK_BYTES - LINE_BYTES) {
				chunks.push(bytes.subarray(0, at));
				[bytes, at] = [new Uint8Array(CHUNK_BYTES), 0];
			}
			for (const { before, read } of cells) {
				bytes.set(before, at);
				at = writeValue(bytes, at + before.length, String(read(item) ?? ''));
			}
			bytes.set(end, at);
			at += end.length;
		},
		/** The whole file, with `head` before its lines. */
		close: (head: string): Uint8Array =>
			Buffer.concat([toWindows1252(head), ...chunks.splice(0), bytes.subarray(0, at)]),
	};
}

export const unsignedAmount = (cents: Cents): string =>
	toDecimal(Math.abs(cents)).replace('.', ',');

export const dayAndMonth = (day: Day): string => day.slice(8) + day.slice(5, 7);

export const dayFirst = (day: Day | null): string | null =>
	day && dayAndMonth(day) + day.slice(0, 4);
