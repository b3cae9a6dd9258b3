import type { FieldPath, UseFormReturn } from 'react-hook-form';

import type { Deduction } from '@/domain/sales/figures';
import { createStore } from '@/utils/store';

import { readValues } from './reading';
import type { EditorValues, LineValues } from './values';

export type EditorField = FieldPath<EditorValues>;

/** The form, and its reading kept up to date outside React, so that a key redraws little. */
export function createDraftForm(form: UseFormReturn<EditorValues>, deductions: Deduction[]) {
	const reading = createStore(readValues(form.getValues(), deductions));
	let depth = 0;
	const read = () => {
		if (depth === 0) reading.set(readValues(form.getValues(), deductions));
	};

	/** Makes many changes and reads the document once. */
	function batch(change: () => void) {
		depth += 1;
		try {
			change();
		} finally {
			depth -= 1;
			read();
		}
	}

	const setAll = (prefix: string, fields: object) =>
		batch(() => {
			for (const [name, value] of Object.entries(fields)) {
				form.setValue(`${prefix}${name}` as EditorField, value);
			}
		});

	return {
		form,
		control: form.control,
		reading,
		batch,
		values: () => form.getValues(),
		set: (fields: Partial<EditorValues>) => setAll('', fields),
		setLine: (key: string, fields: Partial<LineValues>) => setAll(`rows.${key}.`, fields),
		watch: (onChange: (field: string) => void) =>
			form.subscribe({
				formState: { values: true },
				callback: ({ name, type }) => {
					if (type === 'blur') return;
					read();
					if (name) onChange(name);
				},
			}),
	};
}

export type DraftForm = ReturnType<typeof createDraftForm>;
