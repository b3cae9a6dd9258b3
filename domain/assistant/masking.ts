import type { Language } from '@/domain/languages';
import { AMOUNT, datesIn } from '@/domain/reading/printed';

import { writtenDay } from './explain';

/** A text with its dates and amounts taken out, so that a model cannot change them. */
export interface Masked {
	text: string;
	/** What `[1]`, `[2]`, … stand for. */
	values: string[];
}

const MARK = /\[(\d+)\]/g;

export function mask(source: string, language: Language): Masked {
	const values: string[] = [];
	const hide = (value: string) => `[${values.push(value)}]`;
	let text = source.replace(MARK, '($1)');
	for (let [date] = datesIn(text); date; [date] = datesIn(text)) {
		text = date.before + hide(writtenDay(date.day, language)) + date.after;
	}
	return { text: text.replace(AMOUNT, hide), values };
}

const asLatin = (text: string) =>
	text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));

const NUMBER = /\d+(?:[.,:/]\d+)*/g;
const WITH_CURRENCY = /(\d[\d.,]*) ?(?:€|eur|евро|євро|avro|يورو)|(?:€|eur) ?(\d[\d.,]*)/giu;

function monthNames(language: Language): string {
	const format = new Intl.DateTimeFormat(language, { day: 'numeric', month: 'long' });
	const name = (month: number) =>
		format.formatToParts(new Date(2000, month, 15)).find(({ type }) => type === 'month')?.value;
	return Array.from({ length: 12 }, (_, month) => name(month)).join('|');
}

/** Numbers that read as a day of a month or as money. */
function figuresIn(text: string, language: Language): string[] {
	const months = monthNames(language);
	const withMonth = new RegExp(`(\\d+)\\.? (?:de )?(?:${months})|(?:${months}) (\\d+)`, 'giu');
	return [...text.matchAll(withMonth), ...text.matchAll(WITH_CURRENCY)].map(([, before, after]) =>
		(before ?? after ?? '').replace(/[.,]$/, ''),
	);
}

/** The model's answer with the values put back, or null if it has a figure that the source lacks. */
export function unmask(answer: string, source: Masked, language: Language): string | null {
	const text = asLatin(answer).trim();
	const [free, given] = [text.replace(MARK, '#'), source.text.replace(MARK, '#')];
	const isWithin = (found: string[], known: string[]) => found.every((one) => known.includes(one));
	const isFaithful =
		isWithin(text.match(MARK) ?? [], source.text.match(MARK) ?? []) &&
		isWithin(free.match(NUMBER) ?? [], given.match(NUMBER) ?? []) &&
		isWithin(figuresIn(free, language), figuresIn(given, 'de'));
	if (!text || !isFaithful) return null;
	return text.replace(MARK, (_, number) => source.values[Number(number) - 1] ?? '');
}

export const keepsAllValues = (answer: string, { values }: Masked): boolean =>
	values.every((_, index) => asLatin(answer).includes(`[${index + 1}]`));
