import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { json, recordColumns } from '@/db/columns';
import type { VatMethod } from '@/domain/business/schemas';
import type { LetterLanguage } from '@/domain/languages';
import type { Block } from '@/domain/sales/blocks';
import type { Content, DocType, Format } from '@/domain/sales/content';
import type { Letter, LetterKind } from '@/domain/sales/letter';
import type { Settlement } from '@/domain/sales/receivable';
import type { ContractInput, PriceChange, TEXT_SLOTS } from '@/domain/sales/schemas';
import type { StoredStatus } from '@/domain/sales/status';

import { customers } from './customers';
import { files } from './files';

/** What lists and sums need of a quote, invoice or credit note. The rest is in `salesBodies`. */
export const salesDocs = sqliteTable(
	'sales_docs',
	{
		...recordColumns(),
		type: text().$type<DocType>().notNull(),
		kind: text().$type<LetterKind>().notNull(),
		status: text().$type<StoredStatus>().notNull(),
		number: text(),
		customerId: text().references(() => customers.id),
		customerName: text().notNull(),
		title: text(),
		/** The issue date, or for a draft without one the day it was last saved. */
		date: text().notNull(),
		dueDate: text(),
		validUntil: text(),
		format: text().$type<Format>().notNull(),
		/** The first document of the chain that this one belongs to. */
		jobId: text().notNull(),
		/** An invoice's quote, or a credit note's invoice. */
		sourceId: text(),
		/** A quote's earlier revision, or the cancelled invoice that this one is the reissue of. */
		replacesId: text(),
		/** The request that made a derived draft, so that a double tap finds it again. */
		origin: text(),
		netTotal: integer().notNull(),
		vatTotal: integer().notNull(),
		grossTotal: integer().notNull(),
		paidTotal: integer().notNull().default(0),
		openTotal: integer().notNull().default(0),
		retentionTotal: integer().notNull().default(0),
		retentionRelease: text(),
		vatMethod: text().$type<VatMethod>(),
		taxDate: text(),
		/** The document in law: the PDF, or the XML of an XRechnung. */
		fileKey: text().references(() => files.id),
		pdfKey: text().references(() => files.id),
		sentAt: text(),
		reminderLevel: integer().notNull().default(0),
		linkToken: text().unique(),
		search: text().notNull(),
	},
	(t) => [
		uniqueIndex('sales_docs_number').on(t.businessId, t.number, t.type),
		index('sales_docs_list').on(
			t.businessId,
			t.date,
			t.type,
			t.status,
			t.openTotal,
			t.grossTotal,
			t.search,
		),
		index('sales_docs_customer').on(t.customerId, t.businessId, t.date),
		index('sales_docs_job').on(t.jobId, t.businessId),
		index('sales_docs_status').on(t.businessId, t.type, t.status, t.validUntil, t.netTotal),
		index('sales_docs_open')
			.on(t.businessId, t.dueDate, t.openTotal, t.retentionTotal, t.retentionRelease, t.search)
			.where(sql`open_total > 0`),
		index('sales_docs_overpaid')
			.on(t.businessId, t.openTotal)
			.where(sql`open_total < 0`),
	],
);

export const salesBodies = sqliteTable('sales_bodies', {
	docId: text()
		.primaryKey()
		.references(() => salesDocs.id, { onDelete: 'cascade' }),
	content: json<Content>().notNull(),
	/** With `content`, the letter as it was issued. Null on a draft. */
	frozen: json<Omit<Letter, 'content'>>(),
});

export const settlements = sqliteTable(
	'settlements',
	{
		...recordColumns(),
		docId: text()
			.notNull()
			.references(() => salesDocs.id),
		kind: text().$type<Settlement['kind']>().notNull(),
		date: text().notNull(),
		via: text().$type<NonNullable<Settlement['via']>>(),
		/** The gross of `amounts`, for finding a payment by its sum. */
		amount: integer().notNull(),
		amounts: json<Block>().notNull(),
		/** The payment that it came with, or the credit note or invoice that brought it about. */
		causeId: text(),
		undoneAt: text(),
		/** The cancellation that undid it, if one did. */
		undoneBy: text(),
	},
	(t) => [
		index('settlements_doc').on(t.docId, t.businessId),
		index('settlements_amount').on(t.businessId, t.amount),
		index('settlements_date').on(t.businessId, t.date),
	],
);

/** Every answer to a quote; the latest one that is not undone stands. */
export const quoteAnswers = sqliteTable(
	'quote_answers',
	{
		...recordColumns(),
		quoteId: text()
			.notNull()
			.references(() => salesDocs.id),
		answer: text().$type<'accepted' | 'declined' | 'withdrawn'>().notNull(),
		name: text(),
		/** Null where the customer answered on the quote page. */
		memberId: text(),
		chosenLineIds: json<string[]>().notNull(),
		confirmationKey: text().references(() => files.id),
		undoneAt: text(),
	},
	(t) => [index('quote_answers_quote').on(t.quoteId, t.businessId)],
);

export const contracts = sqliteTable(
	'contracts',
	{
		...recordColumns(),
		quoteId: text()
			.notNull()
			.unique()
			.references(() => salesDocs.id),
		interval: text().$type<ContractInput['interval']>().notNull(),
		startDate: text().notNull(),
		endDate: text(),
		billAt: text().$type<ContractInput['billAt']>().notNull(),
		priceChanges: json<PriceChange[]>().notNull(),
		draftedUntil: text(),
	},
	(t) => [index('contracts_list').on(t.businessId, t.startDate)],
);

/** Reusable opening, closing and terms texts. */
export const texts = sqliteTable(
	'texts',
	{
		...recordColumns(),
		slot: text().$type<(typeof TEXT_SLOTS)[number]>().notNull(),
		name: text().notNull(),
		text: text().notNull(),
		defaultFor: text().$type<'quote' | 'invoice'>(),
		language: text().$type<LetterLanguage>().notNull(),
	},
	(t) => [index('texts_list').on(t.businessId, t.name)],
);
