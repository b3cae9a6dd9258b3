import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { json, recordColumns } from '@/db/columns';
import type { OwnChecks } from '@/domain/tax/checks';
import type { Figures } from '@/domain/tax/figures';
import type { ReturnKind } from '@/domain/tax/periods';
import type { ReturnStatus, TaxSettings } from '@/domain/tax/schemas';
import type { ServiceReport } from '@/server/tax/filing';
import type { Filer } from '@/templates/elster/xml';

/** A period has any number of submitted returns, each correcting the last, and at most one open. */
export const taxReturns = sqliteTable(
	'tax_returns',
	{
		...recordColumns(),
		kind: text().$type<ReturnKind>().notNull(),
		period: text().notNull(),
		correctsId: text(),
		status: text().$type<ReturnStatus>().notNull(),
		figures: json<Figures>().notNull(),
		/** The journal's end when the figures were taken. */
		lastPostingId: integer().notNull(),
		checks: json<OwnChecks>(),
		service: json<ServiceReport>(),
		filer: json<Filer>(),
		/** The validated VAT return as a file for Mein ELSTER. */
		fileKey: text(),
		/** Set before the return leaves, and cleared only once the outcome is known. */
		sendingSince: text(),
		transferTicket: text(),
		submittedAt: text(),
	},
	({ businessId, period }) => [
		index('tax_returns_period').on(businessId, period),
		uniqueIndex('tax_returns_open')
			.on(businessId, period)
			.where(sql`status <> 'submitted'`),
		check(
			'tax_returns_ticket',
			sql`(status = 'submitted') = (coalesce(transfer_ticket, '') <> '')`,
		),
	],
);

/** One row per business, under the business's id. */
export const taxSettings = sqliteTable('tax_settings', {
	...recordColumns(),
	settings: json<TaxSettings>().notNull(),
});
