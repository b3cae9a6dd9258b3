import { isDeepStrictEqual } from 'node:util';

import { and, eq, type SQL, sql } from 'drizzle-orm';

import { atomically } from '@/db/connection';
import { taxReturns } from '@/db/tables/tax';
import { changedKeys, type Figures } from '@/domain/tax/figures';
import { kindOf, type Period } from '@/domain/tax/periods';
import type { TaxReturnInput } from '@/domain/tax/schemas';
import { elsterTaxNumber } from '@/domain/tax/taxNumber';
import { getBusiness } from '@/server/business/business';
import { refuse } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import {
	createOnce,
	deleteRecord,
	insertRecord,
	updateRecord,
	type Values,
} from '@/server/records/records';
import { type Scope, visible } from '@/server/records/scope';
import type { Declaration, Filer } from '@/templates/elster/xml';

import { getTaxSettings } from './settings';
import { journalFigures, lastPostingId } from './sums';

export type TaxReturn = typeof taxReturns.$inferSelect;
export type ReturnChange = Partial<Values<typeof taxReturns>>;

/** Oldest first, so the last of a period is the one that counts. */
const returnsWhere = (scope: Scope, where?: SQL): TaxReturn[] =>
	scope.db
		.select()
		.from(taxReturns)
		.where(visible(scope, taxReturns, where))
		.orderBy(sql`rowid`)
		.all();

export const returnsOf = (scope: Scope, period: Period) =>
	returnsWhere(scope, eq(taxReturns.period, period));

export const vatReturns = (scope: Scope, where?: SQL) =>
	returnsWhere(scope, and(eq(taxReturns.kind, 'vat_advance'), where));

export const filedPeriodsOf = (returns: TaxReturn[]): Period[] => [
	...new Set(returns.filter(({ status }) => status === 'submitted').map(({ period }) => period)),
];

/** Null while the business has no tax number that ELSTER takes. */
export function currentFiler(scope: Scope): Filer | null {
	const { profile } = getBusiness(scope);
	const { name, address, state = null } = profile;
	const { activity = null, incomeType = null } = getTaxSettings(scope);
	const taxNumber = elsterTaxNumber(profile);
	return taxNumber ? { name, address, taxNumber, state, activity, incomeType } : null;
}

export const declarationOf = (scope: Scope, record: TaxReturn, filer: Filer): Declaration => ({
	period: record.period,
	figures: record.figures,
	isCorrection: record.correctsId !== null,
	filer,
	createdOn: scope.today,
});

/** Whether the journal has moved on, or for an open return the details it was validated with. */
export function isChanged(scope: Scope, record: TaxReturn, now?: Figures): boolean {
	const figures = now ?? journalFigures(scope, record.period);
	if (changedKeys(record.figures, figures).length > 0) return true;
	return record.status === 'validated' && !isDeepStrictEqual(record.filer, currentFiler(scope));
}

/** Refuses a return that is filed, or that may be on its way. */
export function checkOpen(record: TaxReturn): void {
	if (record.status === 'submitted') refuse('status', 'taxFrozen', { status: 409 });
	if (record.sendingSince) refuse('status', 'taxOutcomeOpen', { status: 409 });
}

export const changeReturn = (
	scope: Scope,
	record: TaxReturn,
	action: string,
	values: ReturnChange,
) =>
	atomically(scope, () => {
		const changed = updateRecord(scope, taxReturns, record, values);
		logEvent(scope, record.id, action, { status: changed.status });
		return changed;
	});

/** A return with today's figures and no validation. */
export const freshDraft = (scope: Scope, period: Period) =>
	({
		status: 'draft',
		figures: journalFigures(scope, period),
		lastPostingId: lastPostingId(scope),
		checks: null,
		service: null,
		filer: null,
		fileKey: null,
	}) satisfies ReturnChange;

function startReturn(scope: Scope, period: Period, more: { id?: string; correctsId?: string }) {
	const values = { ...freshDraft(scope, period), kind: kindOf(period), period };
	const record = insertRecord(
		scope,
		taxReturns,
		{ ...values, correctsId: more.correctsId },
		more.id,
	);
	logEvent(scope, record.id, 'created');
	return record;
}

function upToDate(scope: Scope, record: TaxReturn): TaxReturn {
	if (record.status === 'submitted' || record.sendingSince) return record;
	if (!isChanged(scope, record)) return record;
	return changeReturn(scope, record, 'recomputed', freshDraft(scope, record.period));
}

/** The period's return: a new one, the open one with today's figures, or the frozen one. */
export const openReturn = (scope: Scope, { id, ...input }: TaxReturnInput): TaxReturn =>
	atomically(scope, () => {
		const latest = returnsOf(scope, input.period).at(-1);
		if (latest) return upToDate(scope, latest);
		return createOnce(scope, taxReturns, { id, ...input }, (newId) =>
			startReturn(scope, input.period, { id: newId }),
		);
	});

/** Starts the corrected return (Kz 10) of a submitted one; asked again, it gives the same. */
export const correctReturn = (scope: Scope, record: TaxReturn): TaxReturn =>
	atomically(scope, () => {
		if (record.status !== 'submitted') refuse('status', 'taxNotFiled', { status: 409 });
		const next = returnsOf(scope, record.period).find(({ correctsId }) => correctsId === record.id);
		return next
			? upToDate(scope, next)
			: startReturn(scope, record.period, { correctsId: record.id });
	});

export function discardReturn(scope: Scope, record: TaxReturn): void {
	checkOpen(record);
	atomically(scope, () => {
		deleteRecord(scope, taxReturns, record.id);
		logEvent(scope, record.id, 'deleted');
	});
}
