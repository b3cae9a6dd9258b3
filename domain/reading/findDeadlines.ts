import { addDays, addMonths, type Day } from '@/domain/days';
import { onWorkingDay } from '@/domain/workingDays';

import { DEMAND_WORDS } from './letterKinds';
import { datesIn, plain } from './printed';
import type { Deadline, Demand, LetterType, ReadingContext } from './reading';

const ABBREVIATION_OR_DAY =
	/(\b(abs|nr|art|bzw|ggf|inkl|zzgl|ca|gem|str|dr|[a-z])|(?<![\d.,])\d\d?)\.$/i;

/** Joins lines that a page wrapped, and cuts at the ends of sentences. */
export function sentencesOf(text: string): string[] {
	const lines = text.split('\n').map((line) => line.trim().replace(/ +/g, ' '));
	const isWrapped = (line: string, next = '') =>
		next !== '' &&
		!/^\p{Lu}[\p{L} .-]{0,30}:/u.test(next) &&
		(line.length > 55 || /^\p{Ll}/u.test(next));
	const joined = lines.map((line, at) => line + (isWrapped(line, lines[at + 1]) ? ' ' : '\n'));
	return joined
		.join('')
		.split('\n')
		.flatMap((paragraph) => splitSentences(paragraph.trim()));
}

function splitSentences(paragraph: string): string[] {
	const sentences: string[] = [];
	for (const part of paragraph.split(/(?<=[.!?]) (?=\p{Lu})/u)) {
		const isCut = ABBREVIATION_OR_DAY.test(sentences.at(-1)?.slice(-12) ?? '');
		sentences.push(isCut ? `${sentences.pop()} ${part}` : part);
	}
	return sentences.filter(Boolean).map((sentence) => sentence.slice(0, 600));
}

const DEADLINE_LEAD =
	/(\bbis\b|spaetestens|faellig\w*|zahlbar|zahlungsziel|\w*frist\b|\w*termin\b|\bdue\b|\bby\b|until)[^\d]{0,25}$/;
const DAY_LEAD = /\b(am|zum|den)\W*$/;
const FUTURE_ACT = /faellig|abgebucht|eingezogen|zu (zahlen|entrichten)|termin|erscheinen|beginnt/;
const END_OF_SPAN = /\d ?(bis( zum)?|-|–) ?$/;

function purposeOf(clause: string, sentence: string, type: LetterType): Deadline['purpose'] {
	if (/skonto/.test(clause)) return 'discount';
	const asked = (['object', 'pay', 'submit', 'appear'] as const).find((demand) =>
		DEMAND_WORDS[demand].test(sentence),
	);
	return asked ?? (type === 'invoice' || type === 'reminder' ? 'pay' : 'other');
}

const clauseAround = (before: string, after: string) =>
	`${before.split(/[,;] /).at(-1)} ${after.split(/[,;] /)[0]}`;

interface Letter {
	docDate: Day | null;
	letterType: LetterType;
}

function fixedDeadlines(text: string, { docDate, letterType }: Letter): Deadline[] {
	const words = plain(text);
	return datesIn(words).flatMap(({ day, before, after }) => {
		const isLed = DEADLINE_LEAD.test(before) || (DAY_LEAD.test(before) && FUTURE_ACT.test(words));
		const isSpan = END_OF_SPAN.test(before.replace(/\.$/, '')) || /\d\. ?bis $/.test(before);
		if (!isLed || isSpan || (docDate && day < docDate)) return [];
		const purpose = purposeOf(clauseAround(before, after), words, letterType);
		return { date: day, text, purpose, isEstimate: false };
	});
}

const COUNTS = ['ein', 'zwei', 'drei', 'vier', 'fuenf', 'sechs', 'sieben', 'acht', 'neun', 'zehn'];
const PERIOD =
	/(?:innerhalb|binnen|frist (?:von|betraegt)|zahlungsziel:?|zahlbar in|within)(?: einer frist)?(?: von)? (\d{1,3}|[a-z]+) (?:kalender)?(tag|day|woche|week|monat|month)/g;

/** § 122 AO and § 41 VwVfG: a posted notice counts as received on the fourth day. */
const DAYS_IN_THE_POST = 4;

function periodStart(
	words: string,
	docDate: Day,
	type: LetterType,
	{ state }: ReadingContext,
): Day {
	// Formal service can come the next day, so counting from the letter's date is never too late.
	if (!/bekanntgabe|bekannt gegeben/.test(words)) return docDate;
	const received = addDays(docDate, DAYS_IN_THE_POST);
	return type === 'taxNotice' ? onWorkingDay(received, state) : received;
}

function periodEnd(start: Day, count: number, unit: string): Day {
	if (unit.startsWith('mon')) return addMonths(start, count);
	return addDays(start, unit.startsWith('w') ? count * 7 : count);
}

function estimatedDeadlines(text: string, letter: Letter, context: ReadingContext): Deadline[] {
	const { docDate, letterType } = letter;
	const words = plain(text);
	return Array.from(words.matchAll(PERIOD)).flatMap(({ 1: number = '', 2: unit = '', index }) => {
		const spelt = COUNTS.findIndex((word) => number.startsWith(word)) + 1;
		const count = Number(number) || (number === 'vierzehn' ? 14 : spelt);
		if (!docDate || !count) return [];
		const purpose = purposeOf(
			clauseAround(words.slice(0, index), words.slice(index)),
			words,
			letterType,
		);
		const end = periodEnd(periodStart(words, docDate, letterType, context), count, unit);
		const date = purpose === 'object' ? onWorkingDay(end, context.state) : end;
		return { date, text, purpose, isEstimate: true };
	});
}

/** Printed deadlines, and estimates for periods where the sentence prints no date. */
export function findDeadlines(sentences: string[], letter: Letter, context: ReadingContext) {
	const found = sentences.flatMap((sentence) => {
		const fixed = fixedDeadlines(sentence, letter);
		return fixed.length ? fixed : estimatedDeadlines(sentence, letter, context);
	});
	const isPrinted = ({ purpose }: Deadline) =>
		found.some((other) => !other.isEstimate && other.purpose === purpose);
	return distinctDeadlines(found.filter((one) => !one.isEstimate || !isPrinted(one)));
}

export const distinctDeadlines = (deadlines: Deadline[]): Deadline[] =>
	[...new Map(deadlines.toReversed().map((one) => [one.date + one.purpose, one])).values()]
		.sort((a, b) => a.date.localeCompare(b.date))
		.slice(0, 12);

const PAYABLE_TYPES: LetterType[] = ['reminder', 'feeNotice', 'fine', 'courtOrder', 'enforcement'];
const REQUEST = /\bbitte|fordern|aufgefordert|muessen|sind .* zu|ist .* zu|please/;

/** What the letter wants: what its deadlines are for, and what its requests name. */
export function findDemands(
	sentences: string[],
	type: LetterType,
	deadlines: Deadline[],
): Demand[] {
	const all = sentences.map(plain);
	const requests = all.filter((one) => REQUEST.test(one) && !DEMAND_WORDS.object.test(one));
	const isAsked = (demand: Demand) =>
		deadlines.some(({ purpose }) => purpose === demand) ||
		(demand === 'pay' && PAYABLE_TYPES.includes(type)) ||
		(demand === 'refund' ? all : requests).some((one) => DEMAND_WORDS[demand].test(one));
	return (['pay', 'refund', 'submit', 'appear', 'object'] as const).filter(isAsked);
}
