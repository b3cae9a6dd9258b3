import type { Day } from '@/domain/days';
import type { Cents } from '@/domain/money';
import type { Letter } from '@/domain/sales/letter';
import { amountToPay, asksForPayment } from '@/domain/sales/letterFacts';
import { type Fact, fact } from '@/templates/letter/head';
import { bankDetailsOf } from '@/templates/letter/payment';
import { totalsOf } from '@/templates/letter/totals';
import { letterName, letterTitle, present, wordingOf } from '@/templates/letter/wording';

import { composeMail, type MailContent } from './salesLayout';
import { MAIL_WORDS } from './salesWords';

export interface MailOptions {
	/** Replaces the standard text, greeting and signature included. */
	message?: string | null;
	/** The customer's page of a quote. */
	link?: string | null;
}

export interface ReminderOptions extends Pick<MailOptions, 'message'> {
	level: 1 | 2 | 3;
	open: Cents;
	payBy: Day;
}

const wordsOf = ({ buyer }: Letter) => MAIL_WORDS[buyer.language];

/** Puts greeting and signature around the paragraphs. */
export function addressed(letter: Letter, ...paragraphs: string[]): string {
	const { greeting, regards } = wordsOf(letter);
	const { buyer, seller } = letter;
	const name = buyer.contactName ?? (buyer.kind === 'b2c' ? buyer.name : '');
	const signature = new Set(present(regards, seller.contactName, seller.name));
	return [greeting(name), ...paragraphs, [...signature].join('\n')].join('\n\n');
}

function citeSelf(letter: Letter): string {
	const { issueDate } = letter.content;
	return wordingOf(letter).cite({ number: letter.number ?? '', issueDate });
}

function keyFacts(letter: Letter): Fact[] {
	const { words, format } = wordingOf(letter);
	const { validUntil, dueDate } = letter.content;
	const grand = totalsOf(letter).find(({ isGrand }) => isGrand);
	const isDue = asksForPayment(letter);
	const isPartKept = isDue && letter.figures.retention > 0;
	return [
		...fact(letterName(letter), letter.number),
		...fact(grand?.label ?? '', grand?.amount),
		...fact(wordsOf(letter).open, isPartKept && format.money(amountToPay(letter))),
		...fact(words.info.validUntil, letter.kind === 'quote' && validUntil && format.day(validUntil)),
		...fact(words.info.dueDate, isDue && dueDate && format.day(dueDate)),
	];
}

function documentMail(letter: Letter, subject: string, text: string, options: MailOptions) {
	return composeMail(letter, {
		subject,
		message: options.message || addressed(letter, text),
		facts: keyFacts(letter),
		link: options.link ? { url: options.link, label: wordsOf(letter).answer } : undefined,
		bank: asksForPayment(letter) ? bankDetailsOf(letter) : undefined,
	});
}

/** Goes with a quote, invoice or credit note. */
export function letterMail(letter: Letter, options: MailOptions = {}): MailContent {
	const { from, attached } = wordsOf(letter);
	const title = letterTitle(letter);
	return documentMail(letter, from(title, letter.seller.name), attached(title), options);
}

/** Asks after a quote that has had no answer. */
export function followUpMail(letter: Letter, options: MailOptions = {}): MailContent {
	const { followUpSubject, followUp } = wordsOf(letter);
	const subject = followUpSubject(letterTitle(letter));
	return documentMail(letter, subject, followUp(citeSelf(letter)), options);
}

export function reminderMail(letter: Letter, options: ReminderOptions): MailContent {
	const words = wordsOf(letter);
	const { format } = wordingOf(letter);
	const [open, payBy] = [format.money(options.open), format.day(options.payBy)];
	const demand = words.reminders[options.level](citeSelf(letter), open, payBy);
	return composeMail(letter, {
		subject: `${words.levels[options.level]}: ${letterTitle(letter)}`,
		message: options.message || addressed(letter, demand, words.crossed),
		facts: [...fact(letterName(letter), letter.number), [words.open, open], [words.payBy, payBy]],
		bank: bankDetailsOf(letter),
	});
}
