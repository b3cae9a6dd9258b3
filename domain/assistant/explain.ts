import type { Day } from '@/domain/days';
import type { Language } from '@/domain/languages';
import type { Cents } from '@/domain/money';
import type { Reading } from '@/domain/reading/reading';

import { SENTENCES } from './sentences';

export type Facts = Pick<
	Reading,
	'supplier' | 'letterType' | 'docDate' | 'gross' | 'payable' | 'currency' | 'demands' | 'deadlines'
>;

/** Latin digits in every language, so that a reader finds the same figures in the original. */
const localeOf = (language: Language) => `${language === 'en' ? 'en-GB' : language}-u-nu-latn`;

export const writtenDay = (day: Day, language: Language): string =>
	new Intl.DateTimeFormat(localeOf(language), { dateStyle: 'long', timeZone: 'UTC' }).format(
		new Date(day),
	);

const writtenAmount = (cents: Cents, currency: string, language: Language) =>
	new Intl.NumberFormat(localeOf(language), { style: 'currency', currency }).format(
		Math.abs(cents) / 100,
	);

/** A value that ends in a full stop, as "e. K." or a Russian year does, ends the sentence too. */
const fill = (sentence: string, value: string) =>
	sentence.replace(value.endsWith('.') ? /\{\w+\}\.?/ : /\{\w+\}/, () => value);

function summaryOf(facts: Facts, language: Language): string {
	const say = SENTENCES[language];
	const amount = facts.payable ?? facts.gross;
	const demands = facts.demands.map((demand) => say.demands[demand]);
	const sentences = [
		facts.supplier ? fill(say.from, facts.supplier) : say.fromUnknown,
		say.types[facts.letterType],
		facts.docDate && fill(say.dated, writtenDay(facts.docDate, language)),
		amount !== null && fill(say.amount, writtenAmount(amount, facts.currency, language)),
		...(demands.length || facts.letterType === 'receipt' ? demands : [say.noDemand]),
	];
	return sentences.filter(Boolean).join(' ');
}

/** Who wrote, what it is, what is asked, how much and by when, from the facts that were read. */
export function explain(facts: Facts, language: Language) {
	const say = SENTENCES[language];
	const deadlines = facts.deadlines.map(({ date, text: quote, purpose, isEstimate }) => {
		const sentence = fill(say.deadlines[purpose], writtenDay(date, language));
		return { date, text: isEstimate ? `${sentence} ${say.estimate}` : sentence, quote, isEstimate };
	});
	const lacksDeadline = deadlines.length === 0 && facts.letterType !== 'receipt';
	return {
		language,
		summary: summaryOf(facts, language),
		deadlines,
		notes: [...(lacksDeadline ? [say.noDeadline] : []), say.notTranslation, say.noAdvice],
	};
}
