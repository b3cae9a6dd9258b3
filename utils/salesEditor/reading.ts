import { check, type Finding } from '@/domain/findings';
import type { Cents } from '@/domain/money';
import { type Content, contentInput, type ContentInput } from '@/domain/sales/content';
import { withLineIds } from '@/domain/sales/derive';
import { calculate, type Deduction, type Figures, type Priced } from '@/domain/sales/figures';
import { checkDraft } from '@/domain/sales/issueChecks';
import { positionNumbers } from '@/domain/sales/positions';
import { newId } from '@/utils/newId';

import { type EditorValues, isBlankLine, type LineValues, rowsInOrder } from './values';

/** What the typed values amount to. */
export interface Reading {
	order: string[];
	/** The row of each line of the content, which leaves blank rows out. */
	keys: string[];
	/** Null while something cannot be read; `findings` then says what. */
	content: Content | null;
	findings: Finding[];
	/** Of all that can be read, so that the totals follow while a number is half typed. */
	figures: Figures;
	amounts: Map<string, Cents>;
	positions: Map<string, string>;
}

const unlessBlank = <Group extends object>(group: Group, ...parts: unknown[]) =>
	parts.some((part) => String(part ?? '').trim()) ? group : null;

const typedLine = (line: LineValues) => ({
	...line,
	unitPrice: line.unitPrice ?? '0',
	zeroReason: line.vatRate === 0 ? line.zeroReason : null,
});

function typedContent(values: EditorValues, lines: LineValues[]) {
	const { documentDiscount: cut, skonto, retention, siteAddress: site } = values;
	const discount = { percent: cut.percent ?? undefined, net: cut.net ?? undefined };
	return {
		...values,
		documentDiscount: unlessBlank(discount, cut.percent, cut.net),
		skonto: unlessBlank(skonto, skonto.percent, skonto.days),
		retention: unlessBlank(retention, retention.percent, retention.releaseDate),
		siteAddress: unlessBlank(site, site.street, site.postcode, site.city),
		lines: lines.map(typedLine),
	};
}

const settled = (
	input: ContentInput,
	{ format, taxMode }: Pick<Content, 'format' | 'taxMode'>,
) => ({
	...input,
	format,
	taxMode,
	lines: withLineIds(input.lines, newId),
});

/** The content fields of a stored or waiting document. */
export const contentOf = (doc: Pick<Content, 'format' | 'taxMode'>): Content =>
	settled(contentInput.parse(doc), doc);

/** Equal for equal content, however its empty fields are spelled. */
export const fingerprintOf = (content: Content) =>
	JSON.stringify(content, (_, value) => (value === null || value === false ? undefined : value));

/** Leaves out the lines and terms that have a finding. */
function readablePart(typed: ReturnType<typeof typedContent>, findings: Finding[]): Priced {
	const faulty = new Set(findings.map(({ field }) => /^(lines\.\d+|\w+)/.exec(field)?.[0]));
	const terms = (['documentDiscount', 'skonto', 'retention'] as const)
		.filter((name) => !faulty.has(name))
		.map((name) => [name, typed[name]]);
	const lines = typed.lines.map((line, index) =>
		faulty.has(`lines.${index}`)
			? { kind: line.kind === 'item' ? 'text' : line.kind, text: '' }
			: line,
	);
	const { priceMode } = typed;
	const input = { ...Object.fromEntries(terms), customerId: null, priceMode };
	return settled(contentInput.parse({ ...input, lines: faulty.has('lines') ? [] : lines }), typed);
}

export function readValues(values: EditorValues, deductions: Deduction[]): Reading {
	const rows = rowsInOrder(values);
	const filled = rows.filter(({ line }) => !isBlankLine(line));
	const typed = typedContent(
		values,
		filled.map(({ line }) => line),
	);
	const checked = check(contentInput, typed);
	const content = checked.findings ? null : settled(checked.data, values);
	const figures = calculate(content ?? readablePart(typed, checked.findings ?? []), deductions);
	const findings = content ? checkDraft(content, figures) : (checked.findings ?? []);
	const numbers = positionNumbers(rows.map(({ line }) => line));
	return {
		order: values.order,
		keys: filled.map(({ key }) => key),
		content: findings.length > 0 ? null : content,
		findings,
		figures,
		amounts: new Map(filled.map(({ key }, index) => [key, figures.lines[index]?.amount ?? 0])),
		positions: new Map(rows.map(({ key }, index) => [key, numbers[index] ?? ''])),
	};
}
