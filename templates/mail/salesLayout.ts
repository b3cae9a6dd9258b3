import { html } from 'hono/html';

import type { Letter } from '@/domain/sales/letter';
import { accentOf } from '@/templates/accent';
import { type Fact, footerOf } from '@/templates/letter/head';
import { paragraphsOf } from '@/templates/letter/statements';

export interface MailContent {
	subject: string;
	text: string;
	html: string;
}

export interface SalesMail {
	subject: string;
	message: string;
	/** Set off in a box: what the mail is about. */
	facts: Fact[];
	link?: { url: string; label: string };
	bank?: Fact[];
}

const paragraph = (text: string) =>
	html`<p style="margin:0 0 16px">
		${text.split('\n').map((line, index) => html`${index > 0 && html`<br />`}${line}`)}
	</p>`;

const box = (facts: Fact[] | undefined, color: string) =>
	facts?.length
		? html`<table
				role="presentation"
				style="width:100%;margin:0 0 16px;padding:12px 16px;border-radius:8px;background:${color}">
				${facts.map(
					([label, value]) =>
						html`<tr>
							<td style="color:#595f61">${label}</td>
							<td style="text-align:right;font-weight:bold">${value}</td>
						</tr>`,
				)}
			</table>`
		: '';

const button = ({ url, label }: NonNullable<SalesMail['link']>, color: string) =>
	html`<p style="margin:24px 0">
		<a
			href="${url}"
			style="display:inline-block;padding:12px 24px;border-radius:8px;background:${color};color:#fff;font-weight:bold;text-decoration:none"
			>${label}</a
		>
	</p>`;

/** A business mail must name the business as a letter does (§ 35a GmbHG). */
const imprint = (letter: Letter) => footerOf(letter).map((lines) => lines.join(' · '));

function asHtml(letter: Letter, mail: SalesMail): string {
	const accent = accentOf(letter.seller).text;
	return String(
		html`<!doctype html>
			<html lang="${letter.buyer.language}">
				<head>
					<meta charset="utf-8" />
					<meta name="viewport" content="width=device-width" />
					<title>${mail.subject}</title>
				</head>
				<body
					style="margin:0;padding:16px;background:#eeefef;color:#23282b;font:16px/1.5 Helvetica,Arial,sans-serif">
					<div
						style="max-width:600px;margin:auto;background:#fff;border-radius:8px;overflow:hidden">
						<div
							style="padding:20px 24px;background:${accent};color:#fff;font-size:20px;font-weight:bold">
							${letter.seller.name}
						</div>
						<div style="padding:24px 24px 8px">
							${paragraphsOf(mail.message).map(paragraph)} ${box(mail.facts, '#fdf6dd')}
							${mail.link && button(mail.link, accent)} ${box(mail.bank, '#f4f5f5')}
							<div style="margin-top:24px;color:#595f61;font-size:12px">
								${paragraph(imprint(letter).join('\n'))}
							</div>
						</div>
					</div>
				</body>
			</html>`,
	);
}

function asText(letter: Letter, { message, facts, link, bank = [] }: SalesMail): string {
	const list = (pairs: Fact[]) => pairs.map((pair) => pair.join(': ')).join('\n');
	const signature = ['-- ', ...imprint(letter)].join('\n');
	return [message, list(facts), link && `${link.label}:\n${link.url}`, list(bank), signature]
		.filter(Boolean)
		.join('\n\n');
}

/** A mail from the business to its customer, as plain text and as HTML. */
export const composeMail = (letter: Letter, mail: SalesMail): MailContent => ({
	subject: mail.subject,
	text: asText(letter, mail),
	html: asHtml(letter, mail),
});
