import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm';

import { effects, postings } from '@/db/tables/ledger';
import type { ListQuery } from '@/domain/fields';
import { negate, toDecimal } from '@/domain/money';
import type { EffectSum, Kz, Shares } from '@/domain/tax/figures';
import { kindOf, type Period } from '@/domain/tax/periods';
import { listPage, mapPage } from '@/server/records/pages';
import type { RecordTable } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

import { returnsOf } from './returns';
import { type DaySum, READINGS, sumsOf } from './sums';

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

/** The journal's rows behind one figure, by date, each leading to its document. */
export function listEntries(scope: Scope, period: Period, query: ListQuery & { figure: Kz }) {
	const { date, sharesOf } = READINGS[kindOf(period)];
	const groups = sumsOf(scope, period).filter(
		(group) => shareIn(query.figure, sharesOf, group) !== undefined,
	);
	const where = and(
		inArray(date, [...new Set(groups.map((group) => group.date))]),
		isOfAny(groups),
	);
	// Paging needs neither an id nor a version.
	const page = listPage(scope, effects as typeof effects & RecordTable, query, {
		sort: date,
		where,
	});
	const sources = postingsById(
		scope,
		page.items.map(({ postingId }) => postingId),
	);
	const filed = returnsOf(scope, period).findLast(({ status }) => status === 'submitted');
	return mapPage(page, (effect) => {
		const { postingId, role, taxCase, net, taxDate, cashDate } = effect;
		const { reference = '', text = '', salesDocId, documentId } = sources.get(postingId) ?? {};
		return {
			id: [postingId, role, taxCase, net, taxDate, cashDate].join(),
			date: (kindOf(period) === 'pnl' ? cashDate : taxDate) ?? '',
			reference,
			text,
			amount: toDecimal(amountIn(query.figure, sharesOf, effect)),
			salesDocId,
			documentId,
			/** Booked after the figures of the filed return were taken. */
			isLate: !!filed && postingId > filed.lastPostingId,
		};
	});
}

export type TaxEntry = ReturnType<typeof listEntries>['items'][number];
