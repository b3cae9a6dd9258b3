import { html, raw } from 'hono/html';

import { accentOf } from '@/templates/accent';
import { type Fact, footerOf } from '@/templates/letter/head';
import { paragraphsOf } from '@/templates/letter/statements';

import type { Html, QuotePage } from './model';
import { styleSheet } from './style';
import { PAGE_WORDS, pageWordsOf, type Problem } from './words';

export const prose = (...texts: (string | false | null | undefined)[]) =>
	texts
		.flatMap((text) => paragraphsOf(text || null))
		.map((text) => html`<p class="text" dir="auto">${text}</p>`);

export const factList = (facts: Fact[]) =>
	html`<dl>
		${facts.map(
			([label, value]) =>
				html`<div>
					<dt>${label}</dt>
					<dd>${value}</dd>
				</div>`,
		)}
	</dl>`;

export const problemNote = (page: QuotePage, ...kinds: Problem[]) =>
	page.problem &&
	kinds.includes(page.problem) &&
	html`<p class="problem" id="problem" role="alert">
		${pageWordsOf(page.letter).problems[page.problem]}
	</p>`;

export function field(page: QuotePage, name: 'name' | 'email', label: string) {
	const wrong =
		page.problem === name && raw('aria-invalid="true" aria-describedby="problem" autofocus');
	const [type, max] = name === 'email' ? ['email', 254] : ['text', 120];
	return html`<label class="field"
			>${label}<input
				name="${name}"
				type="${type}"
				autocomplete="${name}"
				maxlength="${max}"
				dir="auto"
				value="${page.typed?.[name]}"
				required
				${wrong} /></label
		>${problemNote(page, name)}`;
}

interface Shell {
	language: string;
	title: string;
	nonce: string;
	accent: string;
}

/** Users' text never holds a tab, so this drops only the templates' indentation. */
const compact = (page: Html) => String(page).replace(/\n\t+/g, ' ');

const shell = ({ language, title, nonce, accent }: Shell, body: Html) =>
	compact(
		html`<!doctype html>
			<html lang="${language}">
				<head>
					<meta charset="utf-8" />
					<meta name="viewport" content="width=device-width, initial-scale=1" />
					<title>${title}</title>
					${raw(`<style nonce="${nonce}">${styleSheet(accent)}</style>`)}
				</head>
				<body>
					${body}
				</body>
			</html>`,
	);

/** A whole page under the business's name and colour, with its imprint. */
export function frame({ letter, nonce, path }: QuotePage, title: string, main: Html): string {
	const { seller, buyer } = letter;
	return shell(
		{
			language: buyer.language,
			title: `${title} · ${seller.name}`,
			nonce,
			accent: accentOf(seller).text,
		},
		html`<header>
				<div>
					<bdi>${seller.name}</bdi>${seller.logoKey && html`<img src="${path}/logo" alt="" />`}
				</div>
			</header>
			<main>${main}</main>
			<footer>${footerOf(letter).map((lines) => html`<p>${lines.join(' · ')}</p>`)}</footer>`,
	);
}

/** Whose link it was meant to be is unknown, so it speaks both languages. */
export const unknownLinkPage = (nonce: string): string =>
	shell(
		{ language: 'de', title: '404', nonce, accent: accentOf({}).text },
		html`<header><div></div></header>
			<main>
				<section>
					<h1>404</h1>
					<p>${PAGE_WORDS.de.unknown}</p>
					<p lang="en">${PAGE_WORDS.en.unknown}</p>
				</section>
			</main>`,
	);
