import { isExists } from 'date-fns/isExists';

import type { Day } from '@/domain/days';
import type { Cents } from '@/domain/money';

/** Lower case, with umlauts as letters spell them when they have none, so one pattern fits both. */
export const plain = (text: string): string =>
	text
		.toLowerCase()
		.replace(/[äöü]/g, (umlaut) => `${umlaut.normalize('NFD')[0]}e`)
		.replaceAll('ß', 'ss');

/** No real line is longer, and the patterns stay quick. */
const LONGEST_LINE = 400;

export const linesOf = (text: string): string[] =>
	text
		.split('\n')
		.map((line) => line.trim().slice(0, LONGEST_LINE))
		.filter(Boolean);

// Not part of a date, a time, a percentage or a weight. OCR may put a blank beside the mark.
export const AMOUNT =
	/(?<![\d.,:/])([-−–](?=\d))?(\d{1,3}(?:[.,']\d{3}){1,2}|\d{1,7})(?: ?[.,] ?)(\d{2})(?![\d]|[.,:]\d| ?%)(-(?![\d-]))?/g;

export const amountsIn = (line: string): Cents[] =>
	Array.from(line.matchAll(AMOUNT), ([, before, whole = '', cents = '', after]) => {
		const value = Number(whole.replace(/\D/g, '') + cents);
		return before || after ? 0 - value : value;
	});

const MONTHS = [
	'ja',
	'fe',
	'm(?:ä|ae|a)?r',
	'ap',
	'ma[iy]',
	'jun',
	'jul',
	'au',
	'se',
	'o',
	'n',
	'd',
];
const MONTH =
	'(jan(?:uar|uary)?|feb(?:ruar|ruary)?|m(?:ä|ae)rz|mär|mrz|mar(?:ch)?|apr(?:il)?|ma[iy]|jun[ie]?|jul[iy]?|aug(?:ust)?|sep(?:t|tember)?|o[kc]t(?:ober)?|nov(?:ember)?|de[zc](?:ember)?)\\.?';

const SPELLINGS = [
	{
		order: 'dmy',
		pattern: /(?<![\d.,])(\d\d?) ?[.,] ?(\d\d?) ?[.,] ?(20\d\d|\d\d)(?!\d|[.,]\d|:\d)/g,
	},
	{ order: 'dmy', pattern: /(?<![\d/-])(\d\d)[/-](\d\d)[/-](20\d\d|\d\d)(?![\d/-])/g },
	{ order: 'ymd', pattern: /(?<![\w/-])(20\d\d)-(\d\d)-(\d\d)(?![\d/-])/g },
	{ order: 'dmy', pattern: new RegExp(`(?<!\\d)(\\d\\d?)[. -]{1,2}${MONTH}[ -](20\\d\\d)`, 'gi') },
	{ order: 'mdy', pattern: new RegExp(`\\b${MONTH} (\\d\\d?)(?:st|nd|rd|th)?,? (20\\d\\d)`, 'gi') },
];

function toPrintedDay(parts: string[], order: string): Day | null {
	const [day = '', month = '', year = ''] = [...'dmy'].map((part) => parts[order.indexOf(part)]);
	const monthNo =
		Number(month) || MONTHS.findIndex((start) => new RegExp(`^${start}`, 'i').test(month)) + 1;
	const fullYear = year.padStart(4, '20');
	if (!isExists(Number(fullYear), monthNo - 1, Number(day))) return null;
	return `${fullYear}-${String(monthNo).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

export interface PrintedDate {
	day: Day;
	before: string;
	after: string;
}

/** The dates of a line in their order, each with the text around it. */
export function datesIn(line: string): PrintedDate[] {
	const found = SPELLINGS.flatMap(({ order, pattern }) =>
		Array.from(line.matchAll(pattern)).flatMap(({ 0: whole, index, ...match }) => {
			const day = toPrintedDay([match[1] ?? '', match[2] ?? '', match[3] ?? ''], order);
			return day
				? { day, before: line.slice(0, index), after: line.slice(index + whole.length) }
				: [];
		}),
	);
	return found.sort((a, b) => a.before.length - b.before.length);
}

const LABEL = /^[^\d]*(datum|date|nummer|number|nr\.?|no\.?|f(ä|ae)llig[a-z ]*|zeichen):?$/i;

/** A row of labels above a row of values becomes one line a pair. Cells are two blanks apart. */
export function pairLabels(lines: string[]): string[] {
	return lines.flatMap((line, index) => {
		const labels = line.split(/ {2,}/);
		const values = lines[index + 1]?.split(/ {2,}/) ?? [];
		if (labels.length !== values.length || /\d/.test(line)) return line;
		const pairs = labels.flatMap((label, at) =>
			LABEL.test(label) ? `${label} ${values[at]}` : [],
		);
		return [line, ...pairs];
	});
}
