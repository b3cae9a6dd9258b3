import { type Context, Hono } from 'hono';

import { documents, expensePayments } from '@/db/tables/documents';
import {
	documentInput,
	documentPatch,
	documentsQuery,
	languageChoice,
	recordsQuery,
} from '@/domain/documents/schemas';
import { bookingInput, expensePaymentInput } from '@/domain/expenses/schemas';
import { versionOnly, withId, withVersion } from '@/domain/fields';
import { explanationOf, startTranslation } from '@/server/assistant/explanations';
import { bookDocument, unbookDocument } from '@/server/expenses/bookDocument';
import { payExpense, undoExpensePayment } from '@/server/expenses/payments';
import { allowMembers, allowOffice, allowOwner, type ApiEnv } from '@/server/http/access';
import { body, query } from '@/server/http/input';
import { refuse } from '@/server/http/refusal';
import { mapPage } from '@/server/records/pages';
import { checkVersion, createOnce, getRecord } from '@/server/records/records';

import { startAnalysis } from './analyse';
import { addDocument, listDocuments } from './documents';
import { documentDetail, documentView } from './documentView';
import { deleteDocument, editDocument, fileAway } from './editDocument';
import { overviewOf } from './overview';
import { taxRecords } from './taxRecords';

/** The document that the path names, if it is still at the version that the caller saw. */
function named(c: Context<ApiEnv>, version?: number) {
	const document = getRecord(c.var.scope, documents, c.req.param('id') ?? '');
	checkVersion(document, version);
	return document;
}

const newPayment = expensePaymentInput.extend({ ...withId, ...withVersion });

export const documentRoutes = new Hono<ApiEnv>()
	.get('/', allowMembers, query(documentsQuery), (c) =>
		c.json(mapPage(listDocuments(c.var.scope, c.req.valid('query')), documentView)),
	)
	.post('/', allowMembers, body(documentInput.extend(withId)), (c) => {
		const { scope } = c.var;
		const input = c.req.valid('json');
		const document = createOnce(scope, documents, input, (id) => addDocument(scope, input, id));
		return c.json(documentDetail(scope, document), 201);
	})
	.get('/records', allowOwner, query(recordsQuery), (c) =>
		c.json(taxRecords(c.var.scope, c.req.valid('query'))),
	)
	.get('/overview', allowMembers, (c) => c.json(overviewOf(c.var.scope)))
	.get('/:id', allowMembers, (c) => c.json(documentDetail(c.var.scope, named(c))))
	.patch('/:id', allowOffice, body(documentPatch.extend(withVersion)), (c) => {
		const { version, ...fields } = c.req.valid('json');
		return c.json(
			documentDetail(c.var.scope, editDocument(c.var.scope, named(c, version), fields)),
		);
	})
	.delete('/:id', allowMembers, (c) => {
		deleteDocument(c.var.scope, named(c));
		return c.json({});
	})
	.post('/:id/analyse', allowMembers, (c) =>
		c.json(documentDetail(c.var.scope, startAnalysis(c.var.scope, named(c))), 202),
	)
	.get('/:id/explanation', allowMembers, query(languageChoice), (c) =>
		c.json(explanationOf(c.var.scope, named(c), c.req.valid('query').language)),
	)
	.post('/:id/translate', allowMembers, body(languageChoice), (c) => {
		const { language } = c.req.valid('json');
		startTranslation(c.var.scope, named(c), language);
		return c.json(explanationOf(c.var.scope, named(c), language), 202);
	})
	.post('/:id/file', allowOffice, body(versionOnly), (c) => {
		const document = named(c, c.req.valid('json').version);
		return c.json(documentDetail(c.var.scope, fileAway(c.var.scope, document)));
	})
	.post('/:id/book', allowOffice, body(bookingInput.extend(withVersion)), (c) => {
		const { version, ...input } = c.req.valid('json');
		return c.json(documentDetail(c.var.scope, bookDocument(c.var.scope, named(c, version), input)));
	})
	.post('/:id/unbook', allowOffice, body(versionOnly), (c) => {
		const document = named(c, c.req.valid('json').version);
		return c.json(documentDetail(c.var.scope, unbookDocument(c.var.scope, document)));
	})
	.post('/:id/payments', allowOffice, body(newPayment), (c) => {
		const { scope } = c.var;
		const { version, ...input } = c.req.valid('json');
		const request = { ...input, documentId: c.req.param('id') };
		createOnce(scope, expensePayments, request, (id) =>
			payExpense(scope, named(c, version), { ...input, id }),
		);
		return c.json(documentDetail(scope, named(c)), 201);
	})
	.delete('/:id/payments/:paymentId', allowOffice, (c) => {
		const { scope } = c.var;
		const payment = getRecord(scope, expensePayments, c.req.param('paymentId'));
		if (payment.documentId !== named(c).id) refuse('id', 'notFound', { status: 404 });
		return c.json(documentDetail(scope, undoExpensePayment(scope, payment.id)));
	});
