import type { Finding } from '@/domain/findings';
import { findingText } from '@/locales/describeFinding';
import { i18n } from '@/utils/i18n';
import { createStore } from '@/utils/store';

import type { DraftForm, EditorField } from './draftForm';
import { isInEditor, placeFinding, rowOf } from './fieldPlaces';
import type { EditorView } from './view';

/** Fields whose faults arise together, so that a change to one takes back the findings of both. */
const subjectOf = (field: string) =>
	field.replace(/^(documentDiscount|service).*/, '$1').replace(/zeroReason$/, 'vatRate');

/** What stands in the way of saving or issuing: in a list, and beside each field. */
export function createProblems({ form, reading }: DraftForm, view: EditorView) {
	const list = createStore<Finding[]>([]);
	const inputsOf = (findings: Finding[]) => findings.filter(({ field }) => isInEditor(field));

	function replace(findings: Finding[]) {
		for (const { field } of inputsOf(list.get())) form.clearErrors(field as EditorField);
		for (const finding of inputsOf(findings)) {
			form.setError(finding.field as EditorField, { message: findingText(i18n, finding) });
		}
		list.set(findings);
	}

	/** Marks the fields and leaves the cursor where it is. */
	function mark(findings: Finding[]) {
		const placed = findings.map((finding) => placeFinding(finding, reading.get().keys));
		replace([...new Map(placed.map((one) => [one.field, one])).values()]);
	}

	/** Unfolds all the fields and goes to the first. */
	function show(findings: Finding[]) {
		mark(findings);
		const inputs = inputsOf(list.get());
		for (const { field } of inputs) view.unfoldTo(field);
		view.goTo(inputs[0]?.field ?? 'problems', true);
	}

	function drop(isMended: (finding: Finding) => boolean) {
		if (list.get().some(isMended)) replace(list.get().filter((finding) => !isMended(finding)));
	}

	const forget = (changed: string) =>
		drop(({ field }) => {
			const row = rowOf(field);
			if (row && !form.getValues('order').includes(row.key)) return true;
			if (field === 'lines') return !!rowOf(changed);
			if (!isInEditor(field)) return ['customerId', 'format', 'taxMode'].includes(changed);
			return changed === 'customerId' ? !row : subjectOf(field) === subjectOf(changed);
		});

	return { list, mark, show, drop, forget };
}
