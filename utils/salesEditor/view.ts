import { createStore } from '@/utils/store';

import { foldOf, rowOf } from './fieldPlaces';

/** What is unfolded, and where the cursor is to go. */
export function createView(firstActive: string | null) {
	/** On a phone, the one line that shows its inputs. */
	const activeLine = createStore(firstActive);
	const unfolded = createStore<ReadonlySet<string>>(new Set());
	/** Waits until the field is drawn; its `Spot` then takes it. */
	const wanted = createStore<{ field: string; isFault: boolean } | null>(null);

	function toggle(place: string) {
		const next = new Set(unfolded.get());
		if (!next.delete(place)) next.add(place);
		unfolded.set(next);
	}

	function unfoldTo(field: string) {
		const fold = foldOf(field);
		if (fold && !unfolded.get().has(fold)) toggle(fold);
	}

	function goTo(field: string, isFault = false) {
		const row = rowOf(field);
		if (row) activeLine.set(row.key);
		unfoldTo(field);
		wanted.set({ field, isFault });
	}

	/** By keyboard: into the line's details, or back out of them. */
	function toggleLine(key: string) {
		toggle(key);
		goTo(`rows.${key}.${unfolded.get().has(key) ? 'description' : 'text'}`);
	}

	return { activeLine, unfolded, wanted, toggle, toggleLine, unfoldTo, goTo };
}

export type EditorView = ReturnType<typeof createView>;
