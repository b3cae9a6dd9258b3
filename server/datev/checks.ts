import { and, between, count, eq, isNull, lte, ne, or, type SQL, sql } from 'drizzle-orm';

import { bankTxs } from '@/db/tables/bank';
import { partnerAccounts } from '@/db/tables/datev';
import { documents } from '@/db/tables/documents';
import { postings } from '@/db/tables/ledger';
import { fiscalYearEnd, fiscalYearOf, fiscalYearStart } from '@/domain/datev/fiscalYears';
import { fitsLength } from '@/domain/datev/personNumbers';
import {
	allowsPaymentsOnly,
	type Arrangement,
	chartOfYear,
	fixedYears,
	modesOf,
} from '@/domain/datev/yearBooks';
import { type Finding, findingIf } from '@/domain/findings';
import { getBusiness } from '@/server/business/business';
import { isAwaiting } from '@/server/documents/documents';
import { type BusinessTable, type Scope, visible } from '@/server/records/scope';

import { arrangementOf } from './adviser';
import { isDue, isPending, liesBefore, type Selection } from './pending';

/** Only a year that was fixed with shorter accounts can be too short for a number chosen since. */
function hasTooLongNumber(scope: Scope, selection: Selection, arrangement: Arrangement): boolean {
	const { accountLength, fiscalYearStart: startMonth } = arrangement.settings;
	const shorter = fixedYears(arrangement).filter((fixed) => fixed.accountLength < accountLength);
	return shorter.some(({ year, accountLength: length }) => {
		const [first, last] = [fiscalYearStart(year, startMonth), fiscalYearEnd(year, startMonth)];
		const isInYear = and(isDue(scope, selection), between(postings.bookingDate, first, last));
		return scope.db
			.selectDistinct({ number: partnerAccounts.number })
			.from(postings)
			.innerJoin(
				partnerAccounts,
				visible(scope, partnerAccounts, eq(partnerAccounts.partnerId, postings.partnerId)),
			)
			.where(isInYear)
			.all()
			.some(({ number }) => !fitsLength(number, length));
	});
}

/** Rows of payments alone are wrong for a day on which VAT arises with the invoice. */
function hasWrongMode(scope: Scope, selection: Selection, arrangement: Arrangement): boolean {
	if (!modesOf(arrangement).has('paymentsOnly')) return false;
	const { regimes } = getBusiness(scope);
	const modeOn = (day: string) =>
		chartOfYear(arrangement, fiscalYearOf(day, arrangement.settings.fiscalYearStart)).mode;
	return scope.db
		.selectDistinct({ day: postings.bookingDate })
		.from(postings)
		.where(isDue(scope, selection))
		.all()
		.some(({ day }) => !allowsPaymentsOnly(regimes, day) && modeOn(day) === 'paymentsOnly');
}

/** What forbids an export. */
export function obstacles(scope: Scope, selection: Selection): Finding[] {
	const arrangement = arrangementOf(scope);
	return [
		...findingIf(hasWrongMode(scope, selection, arrangement), 'mode', 'needsCashAccounting'),
		...findingIf(
			hasTooLongNumber(scope, selection, arrangement),
			'account',
			'numberTooLongForYear',
		),
	];
}

const countOf = (scope: Scope, table: BusinessTable, ...where: (SQL | undefined)[]) =>
	scope.db
		.select({ count: count() })
		.from(table)
		.where(visible(scope, table, ...where))
		.get()?.count ?? 0;

const MOST_LISTED = 20;

function withoutFile(scope: Scope, selection: Selection) {
	const isInExport = sql`${documents.id} in (select document_id from ${postings} where ${isDue(scope, selection)})`;
	const where = [isInExport, isNull(documents.fileKey), eq(documents.status, 'booked')];
	const first = scope.db
		.select({ id: documents.id, supplier: documents.supplier, date: documents.listDate })
		.from(documents)
		.where(visible(scope, documents, ...where))
		.orderBy(documents.listDate)
		.all();
	return { count: first.length, items: first.slice(0, MOST_LISTED) };
}

function leftBefore(scope: Scope, selection: Selection): number {
	if (!selection.from) return 0;
	const where = sql`${isPending(scope, selection)} and ${liesBefore(selection.from)}`;
	return scope.db.select({ count: count() }).from(postings).where(where).get()?.count ?? 0;
}

/** What would trouble the adviser, but does not forbid the export. */
export function remarks(scope: Scope, selection: Selection) {
	const { to } = selection;
	const mayBeExpense = or(isNull(documents.kind), ne(documents.kind, 'letter'));
	// A document that has not been read yet may be of any date.
	const mayBeInPeriod = or(isNull(documents.docDate), lte(documents.docDate, to));
	const isUnmatched = eq(bankTxs.matchStatus, 'unmatched');
	return {
		awaitingReview: countOf(scope, documents, isAwaiting, mayBeExpense, mayBeInPeriod),
		unmatchedBank: countOf(scope, bankTxs, isUnmatched, lte(bankTxs.bookingDate, to)),
		withoutFile: withoutFile(scope, selection),
		leftBefore: leftBefore(scope, selection),
	};
}
