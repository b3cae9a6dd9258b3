import { Hono } from 'hono';

import { settlements } from '@/db/tables/sales';
import { listQuery, versionOnly } from '@/domain/fields';
import { toDecimal } from '@/domain/money';
import {
	answerInput,
	convertInput,
	creditInput,
	docInput,
	docListQuery,
	docPatch,
	paymentInput,
	refundInput,
	reminderInput,
	sendInput,
} from '@/domain/sales/schemas';
import { readFile } from '@/server/files/files';
import { allowOffice, type ApiEnv } from '@/server/http/access';
import { download } from '@/server/http/download';
import { body, query } from '@/server/http/input';
import { refuse } from '@/server/http/refusal';
import { getRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

import { convertQuote } from './convert';
import { createDoc, draftCredit, duplicateDoc, reviseQuote } from './derivedDrafts';
import { contentOf, getDoc, type SalesDoc } from './docs';
import { draftLetter } from './draftLetter';
import { changeDraft, deleteDraft } from './drafts';
import { finalise } from './finalise';
import { jobView } from './jobView';
import { listDocs, listReceivables } from './lists';
import { incomeByMonth, quartersOf, quoteTotals, receivableTotals } from './overview';
import { recordPayment, recordRefund, undoPayment } from './payments';
import { acceptQuote, declineQuote, reopenQuote } from './quoteAnswers';
import { cancelAndReissue } from './reissue';
import { renderFiles } from './render';
import { followUp, nextReminder, remind, sendConfirmation, sendDoc } from './sending';
import { docView } from './views';

interface ActionContext<Input> {
	var: { scope: Scope };
	req: { param: (name: 'id') => string; valid: (target: 'json') => Input };
}

/** Runs an action on the document in the path, and gives the document that results. */
async function act<Input>(
	{ var: { scope }, req }: ActionContext<Input>,
	action: (scope: Scope, id: string, input: Input) => SalesDoc | Promise<SalesDoc>,
) {
	return docView(scope, await action(scope, req.param('id'), req.valid('json')));
}

const byVersion =
	<Result>(action: (scope: Scope, id: string, version?: number) => Result) =>
	(scope: Scope, id: string, { version }: { version?: number }) =>
		action(scope, id, version);

const onInvoice =
	<Input>(action: (scope: Scope, id: string, input: Input) => { docId: string }) =>
	(scope: Scope, id: string, input: Input) =>
		getDoc(scope, action(scope, id, input).docId);

export const docRoutes = new Hono<ApiEnv>()
	.get('/', allowOffice, query(docListQuery), (c) =>
		c.json(listDocs(c.var.scope, c.req.valid('query'))),
	)
	.post('/', allowOffice, body(docInput), (c) =>
		c.json(docView(c.var.scope, createDoc(c.var.scope, c.req.valid('json'))), 201),
	)
	.get('/overview', allowOffice, query(docListQuery.pick({ type: true })), (c) => {
		const { scope } = c.var;
		const { type } = c.req.valid('query');
		const quarters = quartersOf(scope, type);
		return c.json({ quarters, receivables: receivableTotals(scope), quotes: quoteTotals(scope) });
	})
	.get('/income', allowOffice, (c) => c.json({ months: incomeByMonth(c.var.scope) }))
	.get('/:id', allowOffice, (c) =>
		c.json(docView(c.var.scope, getDoc(c.var.scope, c.req.param('id')))),
	)
	.patch('/:id', allowOffice, body(docPatch), async (c) => c.json(await act(c, changeDraft)))
	.delete('/:id', allowOffice, (c) => {
		deleteDraft(c.var.scope, c.req.param('id'));
		return c.json({});
	})
	.get('/:id/job', allowOffice, (c) =>
		c.json(jobView(c.var.scope, getDoc(c.var.scope, c.req.param('id')))),
	)
	.get('/:id/preview', allowOffice, async (c) => {
		const { scope } = c.var;
		const doc = getDoc(scope, c.req.param('id'));
		if (doc.pdfKey) return download(c, readFile(scope, doc.pdfKey));
		return download(
			c,
			(await renderFiles(scope, draftLetter(scope, doc, contentOf(scope, doc)))).pdf,
		);
	})
	.post('/:id/duplicate', allowOffice, body(versionOnly), async (c) =>
		c.json(await act(c, duplicateDoc), 201),
	)
	.post('/:id/send', allowOffice, body(sendInput), async (c) => c.json(await act(c, sendDoc)))
	.post('/:id/revise', allowOffice, body(versionOnly), async (c) =>
		c.json(await act(c, byVersion(reviseQuote)), 201),
	)
	.post('/:id/follow-up', allowOffice, body(sendInput), async (c) => c.json(await act(c, followUp)))
	.post('/:id/accept', allowOffice, body(answerInput), async (c) =>
		c.json(await act(c, acceptQuote)),
	)
	.post('/:id/decline', allowOffice, body(answerInput), async (c) =>
		c.json(await act(c, declineQuote)),
	)
	.post('/:id/reopen', allowOffice, body(versionOnly), async (c) =>
		c.json(await act(c, byVersion(reopenQuote))),
	)
	.post('/:id/confirmation', allowOffice, body(sendInput), async (c) =>
		c.json(await act(c, sendConfirmation)),
	)
	.post('/:id/convert', allowOffice, body(convertInput), async (c) =>
		c.json(await act(c, convertQuote), 201),
	)
	.post('/:id/finalise', allowOffice, body(versionOnly), async (c) =>
		c.json(await act(c, byVersion(finalise))),
	)
	.post('/:id/credit', allowOffice, body(creditInput), async (c) =>
		c.json(await act(c, draftCredit), 201),
	)
	.post('/:id/reissue', allowOffice, body(versionOnly), async (c) =>
		c.json(await act(c, byVersion(cancelAndReissue)), 201),
	)
	.post('/:id/payments', allowOffice, body(paymentInput), async (c) =>
		c.json(await act(c, onInvoice(recordPayment)), 201),
	)
	.post('/:id/refunds', allowOffice, body(refundInput), async (c) =>
		c.json(await act(c, onInvoice(recordRefund)), 201),
	)
	.delete('/:id/payments/:paymentId', allowOffice, (c) => {
		const { scope } = c.var;
		const payment = getRecord(scope, settlements, c.req.param('paymentId'));
		if (payment.docId !== c.req.param('id')) refuse('id', 'notFound', { status: 404 });
		undoPayment(scope, payment.id);
		return c.json(docView(scope, getDoc(scope, payment.docId)));
	})
	.get('/:id/reminder', allowOffice, (c) => {
		const { scope } = c.var;
		const { level, open, payBy, mail } = nextReminder(
			scope,
			getDoc(scope, c.req.param('id'), 'invoice'),
		);
		return c.json({
			level,
			amount: toDecimal(open),
			payBy,
			subject: mail.subject,
			text: mail.text,
		});
	})
	.post('/:id/remind', allowOffice, body(reminderInput), async (c) => c.json(await act(c, remind)));

export const receivableRoutes = new Hono<ApiEnv>().get('/', allowOffice, query(listQuery), (c) =>
	c.json({
		...listReceivables(c.var.scope, c.req.valid('query')),
		...receivableTotals(c.var.scope),
	}),
);
