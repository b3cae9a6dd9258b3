import { isItem, type ItemLine, type Line } from '@/domain/sales/content';
import type { Letter } from '@/domain/sales/letter';
import { positionNumbers } from '@/domain/sales/positions';

import { type Wording, wordingOf } from './wording';

/** One row of the table, worded for print. A `sum` closes a section. */
export interface Row {
	kind: Line['kind'] | 'sum';
	id: string;
	position: string;
	text: string;
	description: string;
	/** Marks an option or alternative. */
	tag: string;
	discount: string;
	qty: string;
	price: string;
	vat: string;
	amount: string;
}

const BLANK = { position: '', description: '', tag: '', discount: '', qty: '', price: '', vat: '' };

function itemCells(line: ItemLine, { words, format }: Wording, replaced: string | undefined) {
	const hasDiscount = Number(line.discountPercent) > 0;
	return {
		tag: line.optional ? (replaced ? words.alternative(replaced) : words.option) : '',
		discount: hasDiscount ? words.lineDiscount(format.percent(line.discountPercent ?? 0)) : '',
		qty: `${format.number(line.qty)} ${line.unit ?? ''}`.trim(),
		price: format.price(line.unitPrice),
		vat: format.percent(line.vatRate),
	};
}

function withSectionSums(rows: Row[], { words }: Wording): Row[] {
	let section: Row | undefined;
	return rows.flatMap((row, index) => {
		if (row.kind === 'section') section = row;
		const isLast = (rows[index + 1]?.kind ?? 'section') === 'section';
		if (!section || section === row || !isLast) return [row];
		const { id, position, amount } = section;
		return [row, { ...BLANK, kind: 'sum', id, text: words.sectionSum(position), amount }];
	});
}

export function rowsOf(letter: Letter): Row[] {
	const wording = wordingOf(letter);
	const { lines } = letter.content;
	const positions = positionNumbers(lines);
	const positionOf = new Map(lines.map(({ id }, index) => [id, positions[index]]));
	const rows = lines.map((line, index): Row => ({
		...BLANK,
		kind: line.kind,
		id: line.id,
		position: positions[index] ?? '',
		text: line.text,
		description: line.description ?? '',
		amount: wording.format.amount(letter.figures.lines[index]?.amount ?? 0),
		...(isItem(line) && itemCells(line, wording, positionOf.get(line.alternativeTo ?? ''))),
	}));
	return withSectionSums(rows, wording);
}

/** Only a document with VAT has a rate column: a small business must not print one. */
export function columnsOf(letter: Letter) {
	const { gross, plain, amount, vat, ...columns } = wordingOf(letter).words.columns;
	const { taxMode, priceMode } = letter.content;
	if (taxMode !== 'standard') return { ...columns, vat: null, amount: plain };
	return { ...columns, vat, amount: priceMode === 'gross' ? gross : amount };
}
