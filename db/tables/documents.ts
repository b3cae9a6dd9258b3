import { sql } from 'drizzle-orm';
import {
	index,
	integer,
	primaryKey,
	sqliteTable,
	text,
	uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { boolean, json, recordColumns } from '@/db/columns';
import type { DocumentKind, DocumentStatus, ReadingFault } from '@/domain/documents/schemas';
import type { Booking, MovementKind, PaidVia } from '@/domain/expenses/schemas';
import type { Language } from '@/domain/languages';
import type { Category } from '@/domain/ledger/purchases';
import type { Deadline, Reading } from '@/domain/reading/reading';

/** A posting's `partnerId` names one of these where the account is `creditor`. */
export const suppliers = sqliteTable(
	'suppliers',
	{
		...recordColumns(),
		name: text().notNull(),
		/** `supplierKey` of the name. */
		key: text().notNull(),
		vatId: text(),
		lastCategory: text().$type<Category>(),
		search: text().notNull(),
	},
	({ businessId, key, vatId, search }) => [
		uniqueIndex('suppliers_key').on(businessId, key),
		index('suppliers_vat_id').on(businessId, vatId),
		index('suppliers_list').on(businessId, search),
	],
);

/** Incoming paper. A booked one is an expense; its columns then repeat the booking. */
export const documents = sqliteTable(
	'documents',
	{
		...recordColumns(),
		/** Who uploaded it. */
		memberId: text(),
		/** Null until a person or the reader says what it is. */
		kind: text().$type<DocumentKind>(),
		status: text().$type<DocumentStatus>().notNull(),
		failure: text().$type<ReadingFault>(),
		fileKey: text(),
		fileName: text(),
		supplier: text(),
		supplierId: text().references(() => suppliers.id),
		number: text(),
		docDate: text(),
		/** The document's date, or else the day of its upload. */
		listDate: text().notNull(),
		currency: text().notNull().default('EUR'),
		gross: integer(),
		vat: integer(),
		/** What is still to pay of a booked expense; negative where a refund is due. */
		openTotal: integer().notNull().default(0),
		/** Counts the expenses of a business. Once set, the document is under retention. */
		serial: integer(),
		/** As the business was taxed on the document's date, when it was booked. */
		isSmallBusiness: boolean().notNull().default(false),
		/** The till's transaction, or else the hash of the file. */
		fingerprint: text(),
		lastDeadline: text(),
		booking: json<Booking>(),
		deadlines: json<Deadline[]>().notNull().default([]),
		search: text().notNull(),
	},
	({ businessId, listDate, status, ...table }) => [
		index('documents_list').on(businessId, listDate),
		index('documents_status').on(businessId, status, listDate),
		index('documents_sums').on(businessId, status, listDate, table.gross),
		index('documents_kind').on(businessId, table.kind, listDate),
		index('documents_member').on(businessId, table.memberId, listDate),
		index('documents_unpaid')
			.on(businessId, listDate, table.openTotal)
			.where(sql`open_total <> 0`),
		index('documents_supplier').on(businessId, table.supplierId, table.number),
		index('documents_amount').on(businessId, table.gross, table.docDate),
		index('documents_fingerprint').on(businessId, table.fingerprint),
		index('documents_deadline').on(businessId, table.lastDeadline),
		uniqueIndex('documents_serial').on(businessId, table.serial),
	],
);

const ofDocument = () =>
	text()
		.notNull()
		.references(() => documents.id, { onDelete: 'cascade' });

/** Apart from `documents`, so that a list never reads the text. */
export const documentReadings = sqliteTable('document_readings', {
	documentId: ofDocument().primaryKey(),
	businessId: text().notNull(),
	reading: json<Reading>().notNull(),
});

/** What the language model made of a document, kept per language. */
export const documentTranslations = sqliteTable(
	'document_translations',
	{
		documentId: ofDocument(),
		language: text().$type<Language>().notNull(),
		businessId: text().notNull(),
		status: text().$type<'working' | 'done' | 'failed'>().notNull(),
		summary: text(),
		text: text(),
		/** False where passages were left in the original, or the text was too long. */
		isComplete: boolean().notNull().default(false),
	},
	(table) => [primaryKey({ columns: [table.documentId, table.language] })],
);

/** Every payment of an expense, also one made on the spot. */
export const expensePayments = sqliteTable(
	'expense_payments',
	{
		...recordColumns(),
		documentId: ofDocument(),
		date: text().notNull(),
		/** Negative for a supplier's refund. */
		amount: integer().notNull(),
		via: text().$type<PaidVia>().notNull(),
		/** It came as the booking's `paid`, so correcting the booking replaces it. */
		isWithBooking: boolean().notNull(),
		/** The bank transaction that it is matched to. */
		bankTxId: text(),
	},
	(table) => [
		index('expense_payments_document').on(table.documentId),
		index('expense_payments_amount').on(table.businessId, table.amount),
	],
);

/** Money that moves without an invoice. An undone one stays, so that its number is not reused. */
export const movements = sqliteTable(
	'movements',
	{
		...recordColumns(),
		serial: integer().notNull(),
		kind: text().$type<MovementKind>().notNull(),
		date: text().notNull(),
		amount: integer().notNull(),
		via: text().$type<'bank' | 'cash'>().notNull(),
		description: text(),
		bankTxId: text(),
		undoneAt: text(),
	},
	(table) => [
		index('movements_list').on(table.businessId, table.date),
		uniqueIndex('movements_serial').on(table.businessId, table.serial),
	],
);
