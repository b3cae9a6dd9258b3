import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm';

import { effects, postings } from '@/db/tables/ledger';
import type { Day } from '@/domain/days';
import type { ListQuery } from '@/domain/fields';
import { type Cents, negate, toDecimal } from '@/domain/money';
import type { EffectSum, Kz, Shares } from '@/domain/tax/figures';
import { kindOf, type Period } from '@/domain/tax/periods';
import { listPage, mapPage, type Page } from '@/server/records/pages';
import type { RecordTable } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

import { returnsOf } from './returns';
import { type DaySum, privateDepositsIn, READINGS, sumsOf } from './sums';

interface JournalRow {
	id: string;
	postingId: number;
	date: Day;
	cents: Cents;
}

const shareIn = (figure: Kz, sharesOf: Shares, effect: EffectSum) =>
	sharesOf(effect).find(([kz]) => kz === figure)?.[1];

/** Where the sign decides the figure, a row that undoes another counts against that one's. */
const amountIn = (figure: Kz, sharesOf: Shares, effect: EffectSum) =>
	shareIn(figure, sharesOf, effect) ??
	negate(shareIn(figure, sharesOf, { ...effect, net: negate(effect.net) }) ?? 0);

function isOfAny(groups: DaySum[]) {
	const distinct = new Map(groups.map((group) => [`${group.role} ${group.taxCase}`, group]));
	const conditions = [...distinct.values()].map(({ role, taxCase }) =>
		and(
			role && eq(effects.role, role),
			taxCase ? eq(effects.taxCase, taxCase) : isNull(effects.taxCase),
		),
	);
	return or(...conditions);
}

function postingsById(scope: Scope, ids: number[]) {
	// The unary plus keeps SQLite on the primary key.
	const isOwn = sql`+${postings.businessId} = ${scope.businessId}`;
	const rows = scope.db
		.select()
		.from(postings)
		.where(and(isOwn, inArray(postings.id, ids)))
		.all();
	return new Map(rows.map((posting) => [posting.id, posting]));
}

type EntriesQuery = ListQuery & { figure: Kz };

// `listPage` asks for a record's id and version, but pages without them.
const pageable = <Table>(table: Table) => table as Table & RecordTable;

function effectRows(scope: Scope, period: Period, query: EntriesQuery): Page<JournalRow> {
	const { date, sharesOf } = READINGS[kindOf(period)];
	const groups = sumsOf(scope, period).filter(
		(group) => shareIn(query.figure, sharesOf, group) !== undefined,
	);
	const days = [...new Set(groups.map((group) => group.date))];
	const where = and(inArray(date, days), isOfAny(groups));
	return mapPage(listPage(scope, pageable(effects), query, { sort: date, where }), (effect) => ({
		id: [effect.postingId, effect.role, effect.taxCase, effect.net].join(),
		postingId: effect.postingId,
		date: (kindOf(period) === 'pnl' ? effect.cashDate : effect.taxDate) ?? '',
		cents: amountIn(query.figure, sharesOf, effect),
	}));
}

function depositRows(scope: Scope, year: Period, query: EntriesQuery): Page<JournalRow> {
	const options = { sort: postings.bookingDate, where: privateDepositsIn(year) };
	return mapPage(listPage(scope, pageable(postings), query, options), (posting) => ({
		id: String(posting.id),
		postingId: posting.id,
		date: posting.bookingDate,
		cents: posting.account === 'privateDeposit' ? negate(posting.amount) : posting.amount,
	}));
}

/** The journal's rows behind one figure, by date, each leading to its document. */
export function listEntries(scope: Scope, period: Period, query: EntriesQuery) {
	const page = (query.figure === 'kz123' ? depositRows : effectRows)(scope, period, query);
	const sources = postingsById(
		scope,
		page.items.map(({ postingId }) => postingId),
	);
	const filed = returnsOf(scope, period).findLast(({ status }) => status === 'submitted');
	return mapPage(page, ({ id, postingId, date, cents }) => {
		const { reference = '', text = '', salesDocId, documentId } = sources.get(postingId) ?? {};
		// Booked after the figures of the filed return were taken.
		const isLate = !!filed && postingId > filed.lastPostingId;
		return { id, date, reference, text, amount: toDecimal(cents), salesDocId, documentId, isLate };
	});
}

export type TaxEntry = ReturnType<typeof listEntries>['items'][number];
