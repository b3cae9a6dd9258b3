import type { UseFormReturn } from 'react-hook-form';

import { blockFromWire } from '@/domain/sales/blocks';
import type { Customer } from '@/utils/api/customers';
import { i18n } from '@/utils/i18n';
import { createStore } from '@/utils/store';

import { createAutosave } from './autosave';
import { createDraftForm } from './draftForm';
import { createDraftWriter } from './draftWriter';
import { createLineActions } from './lineActions';
import type { OpenedDraft } from './openDraft';
import { createProblems } from './problems';
import { changesToFollow, isSmallBusinessOn, proposalFor } from './proposals';
import type { EditorValues } from './values';
import { createView } from './view';

const TAX_DAY_FIELDS = ['issueDate', 'serviceDate', 'serviceEnd'];

/** Everything about one open draft. The components only show it and call it. */
export function createEditor(form: UseFormReturn<EditorValues>, opened: OpenedDraft) {
	const { id, type, doc, base, values } = opened;
	const deductions = (doc?.deductions ?? []).map((deduction) => ({
		...deduction,
		amounts: blockFromWire(deduction.amounts),
	}));
	const draft = createDraftForm(form, deductions);
	const view = createView(values.order.length === 1 ? (values.order[0] ?? null) : null);
	const problems = createProblems(draft, view);
	const customer = createStore(opened.customer);
	const proposal = createStore(proposalFor(opened, values));
	const label = () =>
		[i18n.t(`editor:types.${type}`), customer.get()?.name].filter(Boolean).join(' · ');
	const writer = createDraftWriter({ id, type, base, label });
	const autosave = createAutosave(draft, writer, problems.mark);
	if (doc && doc.status !== 'draft') autosave.state.set('gone');

	function propose() {
		const next = proposalFor({ ...opened, customer: customer.get() }, draft.values());
		if (type !== 'credit') draft.set(changesToFollow(draft.values(), proposal.get(), next));
		proposal.set(next);
	}

	/** The server stores no VAT for a small business, so the totals must not show any. */
	function dropVatIfExempt() {
		const isExempt = type !== 'credit' && isSmallBusinessOn(opened, draft.values());
		if (isExempt && draft.values().taxMode === 'standard') draft.set({ taxMode: 'smallBusiness' });
	}

	/** What was chosen for one customer's taxes and references never passes to another. */
	function takeCustomer(next: Customer) {
		const before = customer.get();
		customer.set(next);
		propose();
		const { taxMode, buyerReference } = proposal.get();
		if (before && before.id !== next.id) draft.set({ taxMode, buyerReference });
		problems.forget('customerId');
	}

	/** Returns what to call when the editor closes. */
	function start() {
		const stopWatching = draft.watch((field) => {
			problems.forget(field);
			if (TAX_DAY_FIELDS.includes(field)) propose();
			// Deferred, or the inputs would hear of this change after its correction.
			if ([...TAX_DAY_FIELDS, 'taxMode'].includes(field)) queueMicrotask(dropVatIfExempt);
		});
		const stopSaving = autosave.start();
		dropVatIfExempt();
		return () => {
			stopWatching();
			stopSaving();
		};
	}

	const lines = createLineActions(draft, view);
	const kind = doc?.kind ?? (type === 'quote' ? 'quote' : 'invoice');
	const parts = { view, problems, lines, autosave, customer, proposal };
	const sourceId = type === 'credit' ? doc?.sourceId : undefined;
	const version = () => writer.base().version ?? undefined;
	const isStored = () => !!doc || (version() !== undefined && !writer.isWaiting());
	return { ...draft, ...parts, id, type, kind, sourceId, version, isStored, takeCustomer, start };
}

export type Editor = ReturnType<typeof createEditor>;
