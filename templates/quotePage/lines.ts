import { html } from 'hono/html';

import { isItem, type Line } from '@/domain/sales/content';
import { isCounted } from '@/domain/sales/figures';
import type { Letter } from '@/domain/sales/letter';
import { type Row, rowsOf } from '@/templates/letter/rows';
import { totalsOf } from '@/templates/letter/totals';
import { present, wordingOf } from '@/templates/letter/wording';

import type { Html, QuotePage } from './model';

/** A checkbox for each option, and radio buttons for a line and its alternatives. */
function controlsOf(lines: Line[], chosenIds: string[]): Map<string, Html> {
	const indexOf = new Map(lines.map(({ id }, index) => [id, index]));
	const counted = new Set(lines.filter(isCounted).map(({ id }) => id));
	const chosen = new Set(chosenIds);
	const offers = lines.filter(isItem).filter((line) => line.optional);
	const replaced = new Set(
		offers.filter(({ id }) => chosen.has(id)).map((line) => line.alternativeTo),
	);
	const controls = new Map<string, Html>();
	const add = (id: string, group: string | null, isChecked: boolean) =>
		controls.set(
			id,
			html`<input
				type="${group ? 'radio' : 'checkbox'}"
				name="line${indexOf.get(group ?? id)}"
				value="${indexOf.get(id)}"
				${isChecked && 'checked'} />`,
		);
	for (const { id, alternativeTo } of offers) {
		const group = alternativeTo && counted.has(alternativeTo) ? alternativeTo : null;
		if (group) add(group, group, !replaced.has(group));
		add(id, group, chosen.has(id));
	}
	return controls;
}

const euros = (letter: Letter, amount: string) =>
	letter.buyer.language === 'de' ? `${amount}\u00a0€` : amount.replace(/^-?/, '$&€');

const description = ({ description }: Row) =>
	description && html`<small class="text">${description}</small>`;

function itemRow(letter: Letter, row: Row, control: Html | undefined): Html {
	const vat =
		letter.figures.total.rates.length > 1 && `${row.vat} ${wordingOf(letter).words.columns.vat}`;
	const pricing = present(`${row.qty} × ${euros(letter, row.price)}`, row.discount, vat).join(', ');
	const amount = euros(letter, row.amount);
	const tag = row.tag && html`<b class="tag">${row.tag}</b>`;
	// prettier-ignore
	const cells = html`<span class="text">${tag}${row.position} ${row.text}${description(row)}<small>${pricing}</small></span><data>${row.tag && !control ? `(${amount})` : amount}</data>`;
	return control
		? html`<label class="line">${control}${cells}</label>`
		: html`<div class="line">${cells}</div>`;
}

/** An order shows what was chosen; an open quote shows all, to choose from. */
export function lineList({ state, letter, order, chosenLineIds }: QuotePage): Html[] {
	const controls = controlsOf(state === 'open' ? letter.content.lines : [], chosenLineIds);
	const ordered = rowsOf(order);
	const sums = new Map(
		ordered.filter(({ kind }) => kind === 'sum').map((row) => [row.id, row.amount]),
	);
	return (state === 'accepted' ? ordered : rowsOf(letter)).map((row, index) => {
		if (row.kind === 'item') return itemRow(letter, row, controls.get(row.id));
		if (row.kind === 'section')
			return html`<h2>${row.position} ${row.text}</h2>
				${description(row)}`;
		if (row.kind === 'text') return html`<p class="text">${row.text}${description(row)}</p>`;
		const amount = euros(letter, sums.get(row.id) ?? row.amount);
		return html`<div class="line sum">
			<span>${row.text}</span><data id="sum${index}" data-live>${amount}</data>
		</div>`;
	});
}

export const totalList = (order: Letter): Html =>
	html`<dl>
		${totalsOf(order).map(
			({ label, amount, isGrand }) =>
				html`<div class="${isGrand && 'grand'}">
					<dt>${label}</dt>
					<dd><data>${amount}</data></dd>
				</div>`,
		)}
	</dl>`;

/** Stays in view while the customer chooses. */
export function totalBar(order: Letter): Html {
	const grand = totalsOf(order).find(({ isGrand }) => isGrand);
	return html`<div class="bar" id="bar" role="status" data-live>
		<span>${grand?.label}</span><data>${grand?.amount}</data>
	</div>`;
}
