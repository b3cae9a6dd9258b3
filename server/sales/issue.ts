import { isDeepStrictEqual } from 'node:util';

import { Mutex } from 'async-mutex';
import { eq } from 'drizzle-orm';

import { atomically, preparedOnce } from '@/db/connection';
import { salesBodies, salesDocs } from '@/db/tables/sales';
import { checkEInvoice } from '@/domain/sales/einvoiceChecks';
import { checkLetter } from '@/domain/sales/issueChecks';
import type { Letter } from '@/domain/sales/letter';
import { revisedNumber } from '@/domain/sales/revisions';
import { getBusiness } from '@/server/business/business';
import { nextNumber, takeNumber } from '@/server/business/numbers';
import { storeFile } from '@/server/files/files';
import { refuse, refuseIfAny } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import { checkVersion, updateRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

import { contentOf, getDoc, isDraft, type SalesDoc } from './docs';
import { draftLetter } from './draftLetter';
import { listColumns } from './drafts';
import { type LetterFiles, renderFiles } from './render';

/** What differs between issuing a quote, an invoice and a credit note. */
export interface IssueRules {
	/** Refuses what must not be issued, and gives the columns that only this type has. */
	admit: (scope: Scope, draft: SalesDoc, letter: Letter) => Partial<SalesDoc>;
	/** Runs in the transaction that freezes the document. */
	afterwards: (scope: Scope, doc: SalesDoc, letter: Letter) => void;
}

const queueOf = preparedOnce(() => new Mutex());
const MOST_TRIES = 3;

function plan(scope: Scope, draft: SalesDoc, rules: IssueRules) {
	const letter = draftLetter(scope, draft, contentOf(scope, draft));
	refuseIfAny(checkLetter(letter));
	const columns = rules.admit(scope, draft, letter);
	refuseIfAny(checkEInvoice(letter));
	const isQuote = draft.type === 'quote';
	const revised = isQuote && draft.replacesId ? getDoc(scope, draft.replacesId).number : null;
	const next = nextNumber(
		scope,
		getBusiness(scope),
		isQuote ? 'quote' : 'invoice',
		letter.content.issueDate,
	);
	const number = revised ? revisedNumber(revised) : next.text;
	return { draft, columns, letter: { ...letter, number }, taken: revised ? null : next };
}

function freeze(
	scope: Scope,
	planned: ReturnType<typeof plan>,
	{ pdf, xml }: LetterFiles,
): SalesDoc {
	const { draft, columns, letter, taken } = planned;
	const { content, ...frozen } = letter;
	if (taken) takeNumber(scope, taken);
	const pdfKey = storeFile(scope, pdf).id;
	scope.db
		.update(salesBodies)
		.set({ content, frozen })
		.where(eq(salesBodies.docId, draft.id))
		.run();
	logEvent(scope, draft.id, 'finalised', { number: letter.number });
	return updateRecord(scope, salesDocs, draft, {
		...listColumns(scope, { ...letter, customerName: letter.buyer.name }),
		...columns,
		status: 'finalised',
		number: letter.number,
		pdfKey,
		fileKey: xml ? storeFile(scope, xml).id : pdfKey,
	});
}

/**
 * Numbers and freezes a draft with its file in one transaction, or changes nothing. The file must
 * show the number and cannot be rendered inside a transaction, so it is stored only if the plan
 * it was rendered from still holds. A document that is already issued is returned as it is.
 */
export const issue = (scope: Scope, id: string, version: number | undefined, rules: IssueRules) =>
	queueOf(scope.db).runExclusive(async (): Promise<SalesDoc> => {
		for (let tries = 0; tries < MOST_TRIES; tries++) {
			const draft = getDoc(scope, id);
			if (!isDraft(draft)) return draft;
			checkVersion(draft, version);
			const planned = plan(scope, draft, rules);
			const files = await renderFiles(scope, planned.letter);
			const isStored = atomically(scope, () => {
				const current = getDoc(scope, id);
				if (!isDraft(current) || !isDeepStrictEqual(plan(scope, current, rules), planned))
					return false;
				rules.afterwards(scope, freeze(scope, planned, files), planned.letter);
				return true;
			});
			if (isStored) return getDoc(scope, id);
		}
		return refuse('version', 'stale', { status: 409 });
	});
