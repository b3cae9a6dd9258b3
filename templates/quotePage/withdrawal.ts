import { html } from 'hono/html';

import type { Letter } from '@/domain/sales/letter';
import { type Fact, fact } from '@/templates/letter/head';
import { withdrawalOf } from '@/templates/letter/statements';
import { letterTitle, wordingOf } from '@/templates/letter/wording';
import { composeMail, type MailContent } from '@/templates/mail/salesLayout';

import { field, frame, prose } from './frame';
import type { QuotePage } from './model';
import { pageWordsOf } from './words';

export function declarationOf(letter: Letter): string {
	const { words, format } = wordingOf(letter);
	const quote = words.dated(letterTitle(letter), format.day(letter.content.issueDate));
	return pageWordsOf(letter).declaration(quote, letter.seller.name);
}

/** Who answered, and when. */
export function answerFacts({ letter, answer }: Pick<QuotePage, 'letter' | 'answer'>): Fact[] {
	const words = pageWordsOf(letter);
	return [
		...fact(words.answeredBy, answer?.name),
		...fact(words.answeredAt, answer && wordingOf(letter).format.moment(answer.at)),
		...fact(words.mailedTo, answer?.mailedTo),
	];
}

export function withdrawalNotice(letter: Letter) {
	const notice = withdrawalOf(letter);
	if (!notice) return null;
	return html`<details>
		<summary>${notice.title}</summary>
		${notice.paragraphs.map(({ text, isHeading }) => (isHeading ? html`<h3>${text}</h3>` : prose(text)))}
		${prose(pageWordsOf(letter).withdrawOnline)}
		<h3>${notice.formTitle}</h3>
		${prose(notice.formHint, notice.to, notice.blanks.join('\n'), notice.footnote)}
	</details>`;
}

/** The second step of the withdrawal function (§ 356a BGB). */
export function withdrawalPage(page: QuotePage): string {
	const words = pageWordsOf(page.letter);
	return frame(
		page,
		words.withdraw,
		html`<section>
			<h1>${words.withdraw}</h1>
			${prose(declarationOf(page.letter))}
			<form method="post" action="${page.path}/withdraw">
				${field(page, 'name', words.name)}
				${page.hasMail && field(page, 'email', words.receiptEmail)}
				<button class="main">${words.confirmWithdrawal}</button>
			</form>
			<a class="button" href="${page.path}">${words.back}</a>
		</section>`,
	);
}

/** The receipt repeats the declaration, with the day and time at which it came in. */
export function withdrawalReceipt(page: Pick<QuotePage, 'letter' | 'answer'>): MailContent {
	const words = pageWordsOf(page.letter);
	return composeMail(page.letter, {
		subject: `${words.receipt}: ${letterTitle(page.letter)}`,
		message: `${words.received}\n\n${declarationOf(page.letter)}`,
		facts: answerFacts(page),
	});
}
