import { isExists } from 'date-fns/isExists';

import type { Day } from './days';

/** How "01/02/2027" is read. */
export type DateOrder = 'dayFirst' | 'monthFirst';

// prettier-ignore
const MONTHS = [
	/^j[aä]n/, /^feb/, /^m(ar|är|ae|rz)/, /^apr/, /^ma[iy]/, /^jun/,
	/^jul/, /^aug/, /^sep/, /^o[ck]t/, /^nov/, /^de[cz]/,
];

const TIME = /(t|,?\s+)\d{1,2}:\d{2}.*$/;
const YEAR_FIRST = /^(\d{4})[-./](\d{1,2})[-./](\d{1,2})$|^(20\d{2})(\d{2})(\d{2})$/;
const DOTTED = /^(\d{1,2})\. ?(\d{1,2})\. ?(\d{4}|\d{2})$/;
const SLASHED = /^(\d{1,2})[-/](\d{1,2})[-/](\d{4}|\d{2})$/;
const DAY_THEN_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[-. ]*(\p{L}{3,})[-., ]*(\d{4}|\d{2})$/u;
const NAME_THEN_DAY = /^(\p{L}{3,})\.? (\d{1,2})(?:st|nd|rd|th)?,? (\d{4})$/u;

const bare = (text: string) => text.trim().toLowerCase().replace(TIME, '');

const partsOf = (pattern: RegExp, text: string) => pattern.exec(text)?.slice(1).filter(Boolean);

function toDay(year = '', month = '', day = ''): Day | null {
	const y = Number(year) + (year.length === 2 ? 2000 : 0);
	const m = Number(month) || MONTHS.findIndex((name) => name.test(month)) + 1;
	const pad = (value: number | string) => String(value).padStart(2, '0');
	return isExists(y, m - 1, Number(day)) ? `${y}-${pad(m)}-${pad(day)}` : null;
}

function readSlashed([first, second, year]: string[], order?: DateOrder): Day | null {
	const days = { dayFirst: toDay(year, second, first), monthFirst: toDay(year, first, second) };
	if (order) return days[order];
	const [only = null, other] = new Set(Object.values(days).filter(Boolean));
	return other ? null : only;
}

/**
 * Reads a day as people and programs write it ("6.1.27", "2027-01-06 10:15", "6. Januar 2027").
 * Null for anything else, and for a day such as "01/02/2027" unless `order` settles it.
 */
export function parseTypedDate(typed: string, order?: DateOrder): Day | null {
	const text = bare(typed);
	const slashed = partsOf(SLASHED, text);
	if (slashed) return readSlashed(slashed, order);
	const yearFirst = partsOf(YEAR_FIRST, text);
	if (yearFirst) return toDay(...yearFirst);
	const dayFirst = partsOf(DOTTED, text) ?? partsOf(DAY_THEN_NAME, text);
	if (dayFirst) return toDay(...dayFirst.reverse());
	const [month, day, year] = partsOf(NAME_THEN_DAY, text) ?? [];
	return year ? toDay(year, month, day) : null;
}

/** True for "01/02/2027", which is January to some readers and February to others. */
export const isAmbiguousDate = (text: string): boolean =>
	!parseTypedDate(text) && parseTypedDate(text, 'dayFirst') !== null;

/** The order that a column's dates prove, if they prove exactly one. */
export function dateOrderOf(texts: readonly string[]): DateOrder | undefined {
	const readable = texts.filter((text) => parseTypedDate(text));
	const [order, other] = (['dayFirst', 'monthFirst'] as const).filter((one) =>
		readable.every((text) => parseTypedDate(text, one)),
	);
	return other ? undefined : order;
}
