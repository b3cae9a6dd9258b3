import { unitPrice } from '@/domain/fields';
import { convertPrice, type PriceMode } from '@/domain/sales/prices';
import type { Item } from '@/utils/api/items';

import type { DraftForm } from './draftForm';
import { alternativesOf, basesFor, blockOf, copiesOf, keyAfter, placeBefore } from './lineOrder';
import { isBlankLine, type LineValues, newLine, newRowKey, rowsInOrder } from './values';
import type { EditorView } from './view';

export type LineRole = 'counted' | 'option' | 'alternative';

/** Adding, copying, moving and removing lines. */
export function createLineActions(draft: DraftForm, view: EditorView) {
	const { values, batch, set, setLine } = draft;

	function insert(lines: LineValues[], after?: string) {
		const rows = lines.map((line) => ({ key: newRowKey(), line }));
		const keys = rows.map(({ key }) => key);
		const { order } = values();
		batch(() => {
			for (const { key, line } of rows) draft.form.setValue(`rows.${key}`, line);
			set({ order: placeBefore(order, keys, keyAfter(order, after)) });
		});
		if (keys[0]) view.goTo(`rows.${keys[0]}.text`);
	}

	/** At the end, where new lines take the place of a blank last one. */
	function append(lines: Partial<LineValues>[]) {
		const { order } = values();
		const last = rowsInOrder(values()).at(-1);
		if (last && isBlankLine(last.line)) set({ order: order.slice(0, -1) });
		insert(lines.map(newLine));
	}

	/** A new line is taxed like the one above it. */
	function add(kind: LineValues['kind'], after?: string) {
		const rows = rowsInOrder(values());
		const above = after ? rows.slice(0, values().order.indexOf(after) + 1) : rows;
		const model = above.findLast(({ line }) => line.kind === 'item')?.line;
		const fields = { kind, vatRate: model?.vatRate ?? 19, zeroReason: model?.zeroReason };
		if (after) insert([newLine(fields)], after);
		else append([fields]);
	}

	/** What Enter does in a line's last input. */
	function goOn(key: string) {
		const { order, rows } = values();
		const next = keyAfter(order, key);
		if (next && rows[next]?.kind !== 'section') view.goTo(`rows.${next}.text`);
		else add('item', key);
	}

	/** True if the line was blank and a section has taken its place. */
	function turnIntoSection(key: string) {
		const line = values().rows[key];
		if (!line || !isBlankLine(line)) return false;
		insert([newLine({ kind: 'section' })], key);
		remove(key);
		return true;
	}

	function duplicate(key: string) {
		const block = blockOf(values(), key);
		const lines = rowsInOrder({ ...values(), order: block }).map(({ line }) => line);
		insert(copiesOf(lines), block.at(-1));
	}

	function step(key: string, by: -1 | 1) {
		const { order } = values();
		const index = order.indexOf(key);
		if (order[index + by])
			set({ order: placeBefore(order, [key], order[index + (by < 0 ? -1 : 2)]) });
	}

	function moveBefore(key: string, next: string | undefined) {
		set({ order: placeBefore(values().order, blockOf(values(), key), next) });
		view.goTo(`rows.${key}.text`);
	}

	/** Its alternatives become options. Returns the way back. */
	function remove(key: string) {
		const { order, rows } = values();
		const next = keyAfter(order, key);
		const orphans = alternativesOf(values(), key);
		const link = (alternativeTo: string | null, newOrder: string[]) =>
			batch(() => {
				for (const orphan of orphans) setLine(orphan.key, { alternativeTo });
				set({ order: newOrder });
			});
		link(
			null,
			order.filter((other) => other !== key),
		);
		return () => link(rows[key]?.id ?? null, placeBefore(values().order, [key], next));
	}

	function setBase(key: string, alternativeTo: string | null) {
		const followers = alternativeTo ? alternativesOf(values(), key) : [];
		batch(() => {
			for (const row of [{ key }, ...followers]) setLine(row.key, { alternativeTo });
		});
	}

	/** An alternative starts as one to the line above it. */
	function setRole(key: string, role: LineRole) {
		const { order } = values();
		const bases = role === 'alternative' ? basesFor(values(), key) : [];
		const base = bases.findLast((row) => order.indexOf(row.key) < order.indexOf(key)) ?? bases[0];
		setLine(key, { optional: role !== 'counted' });
		setBase(key, base?.line.id ?? null);
	}

	const priceIn = (price: string, rate: number, from: PriceMode, to: PriceMode) =>
		values().taxMode === 'standard' && unitPrice.safeParse(price).success
			? convertPrice(price, rate, from, to)
			: price;

	/** Copies the item, so that a later change in the catalogue leaves the line as it is. */
	function takeItem(key: string, item: Item) {
		const { id, name, description, unit, netPrice, vatRate, zeroReason, labourPercent } = item;
		const copied = { description, unit, vatRate, zeroReason, labourPercent };
		const price = priceIn(netPrice, vatRate, 'net', values().priceMode);
		setLine(key, { ...copied, itemId: id, text: name, unitPrice: price });
		view.goTo(`rows.${key}.qty`);
	}

	function asItem(key: string) {
		const { text, description, unit, vatRate, zeroReason, labourPercent, ...line } =
			values().rows[key] ?? newLine({});
		const netPrice = priceIn(line.unitPrice ?? '', vatRate, values().priceMode, 'net');
		return {
			name: text,
			description,
			unit: unit ?? '',
			netPrice,
			vatRate,
			zeroReason,
			labourPercent,
		};
	}

	function convertPrices(to: PriceMode) {
		const from = values().priceMode;
		batch(() => {
			for (const { key, line } of rowsInOrder(values())) {
				if (line.unitPrice)
					setLine(key, { unitPrice: priceIn(line.unitPrice, line.vatRate, from, to) });
			}
			set({ priceMode: to });
		});
	}

	return {
		append,
		add,
		goOn,
		turnIntoSection,
		duplicate,
		step,
		moveBefore,
		remove,
		setBase,
		setRole,
		takeItem,
		asItem,
		convertPrices,
	};
}
