import type { Address } from '@/domain/fields';
import type { Content, ItemLine, Line } from '@/domain/sales/content';
import { newId } from '@/utils/newId';

/** A line as typed: numbers may be blank or unreadable. */
export interface LineValues extends Omit<ItemLine, 'kind' | 'qty' | 'unitPrice'> {
	kind: Line['kind'];
	qty: string | null;
	unitPrice: string | null;
}

type Blankable<Shape> = { [Key in keyof Shape]: Shape[Key] | null };
type Grouped = 'lines' | 'documentDiscount' | 'skonto' | 'retention' | 'siteAddress';

/**
 * Lines are held by key and not in an array, so that adding or moving one renames no field and
 * redraws no other line. A removed line stays in `rows`, from where it can be brought back.
 */
export interface EditorValues extends Omit<Content, Grouped> {
	documentDiscount: Blankable<{ percent: string; net: string }>;
	skonto: Blankable<{ percent: string; days: number }>;
	retention: Blankable<{ percent: string; releaseDate: string }>;
	siteAddress: Address;
	order: string[];
	rows: Record<string, LineValues>;
}

/** Not the line's id, which other programs may have chosen and which may hold a dot. */
export const newRowKey = () => `r${newId().replaceAll('-', '')}`;

export const newLine = (fields: Partial<LineValues>): LineValues => ({
	kind: 'item',
	text: '',
	qty: '1',
	unitPrice: null,
	vatRate: 19,
	...fields,
	id: fields.id ?? newId(),
});

export const isBlankLine = ({ text, description, unitPrice }: LineValues) =>
	!text.trim() && !description?.trim() && !unitPrice;

export const rowsInOrder = ({ order, rows }: Pick<EditorValues, 'order' | 'rows'>) =>
	order.flatMap((key) => {
		const line = rows[key];
		return line ? [{ key, line }] : [];
	});

export function toValues({ lines, ...content }: Content): EditorValues {
	const rows = (lines.length > 0 ? lines : [{}]).map(
		(line) => [newRowKey(), newLine(line)] as const,
	);
	return {
		...content,
		documentDiscount: { percent: null, net: null, ...content.documentDiscount },
		skonto: { percent: null, days: null, ...content.skonto },
		retention: { percent: null, releaseDate: null, ...content.retention },
		siteAddress: content.siteAddress ?? { street: '', postcode: '', city: '', country: 'DE' },
		order: rows.map(([key]) => key),
		rows: Object.fromEntries(rows),
	};
}
