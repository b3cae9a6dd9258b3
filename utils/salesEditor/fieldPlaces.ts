import type { Finding } from '@/domain/findings';

/** The parts of the editor that unfold, and the fields in each. */
export const FOLDS = {
	dates: ['title', 'issueDate', 'validUntil', 'dueDate', 'serviceDate', 'serviceEnd', 'isEstimate'],
	payment: ['documentDiscount', 'skonto', 'retention'],
	tax: ['taxMode', 'priceMode'],
	references: ['format', 'buyerReference', 'orderNumber'],
	site: ['siteAddress', 'isPropertyWork', 'hasWithdrawalNotice'],
	texts: ['intro', 'closing', 'terms', 'notes'],
};
export type FoldName = keyof typeof FOLDS;

/** The fields of a line that are in view without unfolding it, in the order of typing. */
export const CELLS = ['text', 'qty', 'unit', 'unitPrice'] as const;

export const isWithin = (field: string, place: string) =>
	field === place || field.startsWith(`${place}.`);

export function rowOf(field: string): { key: string; part: string } | undefined {
	const [root, key, part = 'text'] = field.split('.');
	return root === 'rows' && key ? { key, part } : undefined;
}

/** The fold or the line that must be unfolded for `field` to be seen. */
export function foldOf(field: string): string | undefined {
	const row = rowOf(field);
	if (row) return CELLS.some((cell) => cell === row.part) ? undefined : row.key;
	return Object.entries(FOLDS).find(([, names]) =>
		names.some((name) => isWithin(field, name)),
	)?.[0];
}

export const isInEditor = (field: string) =>
	Boolean(field === 'customerId' || rowOf(field) || foldOf(field));

/** Names the input that a finding is about: `lines.2.qty` is the quantity of some row. */
export function placeFinding(finding: Finding, keys: string[]): Finding {
	const [root, index, part = 'text'] = finding.field.split('.');
	const key = root === 'lines' && index && keys[Number(index)];
	if (key) return { ...finding, field: `rows.${key}.${part}` };
	return finding.field === 'documentDiscount'
		? { ...finding, field: 'documentDiscount.percent' }
		: finding;
}
