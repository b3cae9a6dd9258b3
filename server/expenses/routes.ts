import { and, isNull } from 'drizzle-orm';
import { Hono } from 'hono';

import { documents, movements, suppliers } from '@/db/tables/documents';
import { documentInput, documentsQuery, period } from '@/domain/documents/schemas';
import {
	bookingInput,
	duplicateQuery,
	movementInput,
	supplierInput,
} from '@/domain/expenses/schemas';
import { listQuery, withId } from '@/domain/fields';
import { toCents } from '@/domain/money';
import { addDocument, inPeriod } from '@/server/documents/documents';
import { documentDetail, documentView } from '@/server/documents/documentView';
import { allowOffice, allowOwner, type ApiEnv } from '@/server/http/access';
import { body, query } from '@/server/http/input';
import { listPage, mapPage } from '@/server/records/pages';
import { createOnce, findRecord } from '@/server/records/records';

import { bookDocument } from './bookDocument';
import { findDuplicate } from './duplicates';
import { addMovement, movementView, undoMovement } from './movements';
import { addSupplier, supplierView } from './suppliers';
import { expenseTotals } from './totals';

const newExpense = bookingInput.extend({ ...withId, fileKey: documentInput.shape.fileKey });

/** An expense is a booked document: `/documents` lists, corrects and pays it. */
export const expenseRoutes = new Hono<ApiEnv>()
	.post('/', allowOffice, body(newExpense), (c) => {
		const { scope } = c.var;
		const { id: _, fileKey, ...booking } = c.req.valid('json');
		const document = createOnce(scope, documents, c.req.valid('json'), (id) =>
			bookDocument(scope, addDocument(scope, { fileKey }, id), booking),
		);
		return c.json(documentDetail(scope, document), 201);
	})
	.get('/totals', allowOffice, query(period), (c) =>
		c.json(expenseTotals(c.var.scope, c.req.valid('query'))),
	)
	.get('/duplicate', allowOffice, query(duplicateQuery), (c) => {
		const { documentId: id = '', number = null, gross, ...purchase } = c.req.valid('query');
		const fingerprint = findRecord(c.var.scope, documents, id)?.fingerprint ?? null;
		const known = { ...purchase, id, number, fingerprint, gross: toCents(gross) };
		const duplicate = findDuplicate(c.var.scope, known);
		return c.json({ duplicateOf: duplicate ? documentView(duplicate) : null });
	});

const BY_NAME = { sort: suppliers.search, search: suppliers.search };

export const supplierRoutes = new Hono<ApiEnv>()
	.get('/', allowOffice, query(listQuery), (c) =>
		c.json(mapPage(listPage(c.var.scope, suppliers, c.req.valid('query'), BY_NAME), supplierView)),
	)
	.post('/', allowOffice, body(supplierInput), (c) => {
		const { name, vatId } = c.req.valid('json');
		return c.json(supplierView(addSupplier(c.var.scope, name, vatId)), 201);
	});

export const movementRoutes = new Hono<ApiEnv>()
	.get('/', allowOwner, query(documentsQuery.omit({ kind: true, status: true })), (c) => {
		const input = c.req.valid('query');
		const where = and(isNull(movements.undoneAt), inPeriod(movements.date, input));
		const order = { sort: movements.date, descending: true, where };
		return c.json(mapPage(listPage(c.var.scope, movements, input, order), movementView));
	})
	.post('/', allowOwner, body(movementInput.extend(withId)), (c) => {
		const { scope } = c.var;
		const input = c.req.valid('json');
		const movement = createOnce(scope, movements, input, (id) =>
			addMovement(scope, { ...input, id }),
		);
		return c.json(movementView(movement), 201);
	})
	.delete('/:id', allowOwner, (c) =>
		c.json(movementView(undoMovement(c.var.scope, c.req.param('id')))),
	);
