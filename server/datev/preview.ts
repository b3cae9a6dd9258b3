import { setImmediate } from 'node:timers/promises';

import { createBalances } from '@/domain/datev/balances';
import type { Row } from '@/domain/datev/rows';
import type { ExportRange } from '@/domain/datev/schemas';
import type { ListQuery } from '@/domain/fields';
import type { Finding } from '@/domain/findings';
import { toDecimal } from '@/domain/money';
import { refuse } from '@/server/http/refusal';
import type { Page } from '@/server/records/pages';
import type { Scope } from '@/server/records/scope';

import { findAdviser } from './adviser';
import { obstacles, remarks } from './checks';
import { dueRows } from './dueRows';
import { assignNumbers } from './partners';
import { select, type Selection } from './pending';

/** The due rows, letting other requests in between pages. */
async function* pagesOf(scope: Scope, selection: Selection) {
	assignNumbers(scope);
	for (const rows of dueRows(scope, selection).pages()) {
		yield rows;
		await setImmediate();
	}
}

async function totals(scope: Scope, selection: Selection) {
	const balances = createBalances();
	let count = 0;
	for await (const rows of pagesOf(scope, selection)) {
		rows.forEach(balances.add);
		count += rows.length;
	}
	const items = balances.list().map(({ debit, credit, ...account }) => ({
		...account,
		debit: toDecimal(debit),
		credit: toDecimal(credit),
		balance: toDecimal(debit - credit),
	}));
	return { count, balances: items };
}

const NO_ADVISER: Finding[] = [{ field: 'consultantNo', code: 'needsAdviser' }];

/** What an export of this range would hold, and what is wrong with it. It hands nothing over. */
export async function checkExport(scope: Scope, range: ExportRange) {
	const selection = select(scope, range);
	const isSetUp = Boolean(findAdviser(scope));
	return {
		obstacles: isSetUp ? obstacles(scope, selection) : NO_ADVISER,
		...remarks(scope, selection),
		...(isSetUp ? await totals(scope, selection) : { count: 0, balances: [] }),
	};
}

export type ExportCheck = Awaited<ReturnType<typeof checkExport>>;

const rowView = ({ entry, ...row }: Row, index: number) => ({
	id: `${entry.id}.${index}`,
	date: entry.bookingDate,
	text: entry.text,
	reference: row.voucherNo,
	amount: toDecimal(Math.abs(row.amount)),
	side: row.amount > 0 ? 'S' : 'H',
	account: row.account.number,
	accountName: row.account.name,
	contra: row.contra.number,
	contraName: row.contra.name,
	key: row.key,
	taxPeriod: row.taxPeriod,
	isReversal: row.isGeneralReversal,
	salesDocId: entry.salesDocId,
	documentId: entry.documentId,
});

export type RowView = ReturnType<typeof rowView>;

/** A page ends with a whole posting, and its cursor is the id of the next one. */
export async function previewRows(
	scope: Scope,
	{ cursor, limit = 50, account, ...range }: ExportRange & ListQuery & { account?: string },
): Promise<Page<RowView>> {
	if (cursor && !/^\d{1,15}$/.test(cursor)) refuse('cursor', 'invalid');
	const selection = select(scope, range);
	const firstId = Math.max(selection.firstId, Number(cursor ?? 0));
	const shown: Row[] = [];
	const page = (nextCursor: string | null) => ({ items: shown.map(rowView), nextCursor });
	for await (const rows of pagesOf(scope, { ...selection, firstId })) {
		for (const row of rows) {
			if (account && row.account.number !== account && row.contra.number !== account) continue;
			if (shown.length >= limit && shown.at(-1)?.entry !== row.entry)
				return page(`${row.entry.id}`);
			shown.push(row);
		}
	}
	return page(null);
}
