import { type Content, contentInput, type Line } from './content';

export interface LineChange {
	change: 'added' | 'removed' | 'changed';
	before: Line | null;
	after: Line | null;
}

/** Left out, null and false all mean "not set". */
const fingerprint = (value: unknown): string =>
	JSON.stringify(value || null, (_, inner: unknown) =>
		inner && typeof inner === 'object'
			? Object.fromEntries(
					Object.entries(inner)
						.filter(([, part]) => part || part === 0)
						.sort(),
				)
			: inner,
	);

const differs = (a: unknown, b: unknown) => fingerprint(a) !== fingerprint(b);

const COMPARED = contentInput
	.keyof()
	.options.filter((key) => key !== 'lines' && key !== 'issueDate');

/** What a revision changed. It keeps its predecessor's line ids, which pair the lines. */
export function changesBetween(before: Content, after: Content) {
	const earlier = new Map(before.lines.map((line) => [line.id, line]));
	const kept = new Set(after.lines.map(({ id }) => id));
	const touched = after.lines.flatMap((line): LineChange[] => {
		const old = earlier.get(line.id);
		if (!old) return [{ change: 'added', before: null, after: line }];
		return differs(old, line) ? [{ change: 'changed', before: old, after: line }] : [];
	});
	const removed = before.lines
		.filter(({ id }) => !kept.has(id))
		.map((line): LineChange => ({ change: 'removed', before: line, after: null }));
	return {
		fields: COMPARED.filter((key) => differs(before[key], after[key])),
		lines: [...touched, ...removed],
	};
}

/** `AN2027-4` is followed by `AN2027-4.2`. */
export const revisedNumber = (previous: string): string => {
	const [base, revision = '1'] = previous.split('.');
	return `${base}.${Number(revision) + 1}`;
};
