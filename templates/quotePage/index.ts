import { html, raw } from 'hono/html';

import { fact, infoOf, referencesOf } from '@/templates/letter/head';
import { paymentTermsOf } from '@/templates/letter/payment';
import { kindNoteOf, labourNoteOf, optionsNoteOf, taxNotesOf } from '@/templates/letter/statements';
import { letterTitle, wordingOf } from '@/templates/letter/wording';

import { factList, field, frame, problemNote, prose } from './frame';
import { lineList, totalBar, totalList } from './lines';
import type { QuotePage } from './model';
import { LIVE_TOTAL } from './script';
import { answerFacts, declarationOf, withdrawalNotice } from './withdrawal';
import { pageWordsOf } from './words';

const hasChoices = ({ state, letter }: QuotePage) => state === 'open' && !!optionsNoteOf(letter);

function stateCard(page: QuotePage) {
	const { state, letter, path, answer } = page;
	if (state === 'open') return null;
	const words = pageWordsOf(letter);
	const isWithdrawn = state === 'withdrawn';
	return html`<section role="status">
		<h2>${words.states[state]}</h2>
		${prose(isWithdrawn && declarationOf(letter))} ${answer && factList(answerFacts(page))}
		${prose(isWithdrawn && !answer?.mailedTo && words.keepPage)}
		${state === 'accepted' && html`<a class="button" href="${path}/confirmation">${words.confirmationPdf}</a>`}
		${page.canWithdraw && html`<a class="button" href="${path}/withdraw">${words.withdraw}</a>`}
	</section>`;
}

function headCard({ letter, path }: QuotePage) {
	const words = pageWordsOf(letter);
	const { title, intro } = letter.content;
	return html`<section>
		<h1>${letterTitle(letter)}</h1>
		${title && html`<p dir="auto"><b>${title}</b></p>`}
		${factList([...fact(words.for, letter.buyer.name), ...infoOf(letter).slice(1)])}
		${prose(...referencesOf(letter), intro)}
		<a class="button" href="${path}/pdf">${words.pdf}</a>
	</section>`;
}

function linesCard(page: QuotePage) {
	const { letter, order } = page;
	const words = pageWordsOf(letter);
	const isNet = letter.content.priceMode === 'net' && order.figures.total.vat !== 0;
	return html`<section>
		${hasChoices(page) && html`<p class="muted">${words.choose}</p>`} ${lineList(page)}
		${isNet && html`<p><small>${words.netPrices}</small></p>`}
		${hasChoices(page) && totalBar(order)}
		<p class="problem" id="offline" role="alert" hidden>${words.problems.offline}</p>
		${page.state === 'open' && updateButton(page)}
	</section>`;
}

/** As the form's first button it is the one that Enter presses, so Enter never orders. */
const updateButton = (page: QuotePage) =>
	html`<button id="update" formnovalidate ${!hasChoices(page) && 'hidden'}>
		${pageWordsOf(page.letter).update}
	</button>`;

function termsCard({ letter, state }: QuotePage) {
	const { notes, closing, terms } = letter.content;
	const texts = prose(state === 'open' && kindNoteOf(letter), notes, closing);
	const notice = withdrawalNotice(letter);
	if (texts.length === 0 && !terms && !notice) return null;
	return html`<section>
		${texts}
		${
			terms &&
			html`<details>
				<summary>${wordingOf(letter).words.terms}</summary>
				${prose(terms)}
			</details>`
		}
		${notice}
	</section>`;
}

/** `shown` tells the server which total stood beside the button when it was pressed. */
const summary = ({ order }: QuotePage) =>
	html`<div id="summary" data-live>
		<input type="hidden" name="shown" value="${order.figures.due.gross}" />
		${totalList(order)}
		${prose(...taxNotesOf(order), ...paymentTermsOf(order), labourNoteOf(order))}
	</div>`;

function answerCard(page: QuotePage) {
	const words = pageWordsOf(page.letter);
	const accept = page.letter.buyer.kind === 'b2c' ? words.order : words.accept;
	return html`<section id="answer">
		<h2>${words.answer}</h2>
		${problemNote(page, 'total', 'choice')} ${summary(page)} ${field(page, 'name', words.name)}
		<button class="main" name="answer" value="accept">${accept}</button>
		<details>
			<summary class="muted">${words.decline}</summary>
			<button name="answer" value="decline">${words.confirmDecline}</button>
		</details>
	</section>`;
}

/** The customer's page of a quote. It works without its script. */
export function quotePage(page: QuotePage): string {
	const body =
		page.state === 'open'
			? html`<form method="post" action="${page.path}#answer">
						${linesCard(page)} ${termsCard(page)} ${answerCard(page)}
					</form>
					${hasChoices(page) && raw(`<script nonce="${page.nonce}">${LIVE_TOTAL}</script>`)}`
			: html`${linesCard(page)}
					<section>${summary(page)}</section>
					${termsCard(page)}`;
	return frame(page, letterTitle(page.letter), html`${stateCard(page)} ${headCard(page)} ${body}`);
}
