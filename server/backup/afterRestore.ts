import { desc, eq, isNotNull, ne, sql } from 'drizzle-orm';

import { atomically } from '@/db/connection';
import { businesses } from '@/db/tables/business';
import { salesDocs } from '@/db/tables/sales';
import { parseInvoiceNumber, type RestoreInput } from '@/domain/business/restore';
import { yearOf } from '@/domain/days';
import { getBusiness } from '@/server/business/business';
import { nextNumber, takeNumber } from '@/server/business/numbers';
import { latestExport } from '@/server/datev/pending';
import { runExport } from '@/server/datev/runExport';
import { refuse } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import { type Scope, visible } from '@/server/records/scope';

/** A restored database would give out numbers, and hand over bookings, a second time. */
export function refuseWhileRestored(scope: Scope): void {
	if (getBusiness(scope).restoredAt) refuse('', 'restoreUnconfirmed', { status: 409 });
}

/** The highest number of the series. Its serial is the digits at its end. */
function lastNumber(scope: Scope): string | null {
	const { number, date, type } = salesDocs;
	const serial = sql`cast(substr(${number}, length(rtrim(${number}, '0123456789')) + 1) as integer)`;
	const byYear = getBusiness(scope).profile.restartNumbersYearly
		? [sql`substr(${date}, 1, 4)`]
		: [];
	const last = scope.db
		.select({ number })
		.from(salesDocs)
		.where(visible(scope, salesDocs, ne(type, 'quote'), isNotNull(number)))
		.orderBy(...[...byYear, serial].map(desc))
		.get();
	return last?.number ?? null;
}

/** `unconfirmed` is what the backup knows, for as long as the owner has not confirmed it. */
export const restoreView = (scope: Scope) => ({
	unconfirmed: getBusiness(scope).restoredAt
		? { lastInvoiceNumber: lastNumber(scope), exportedUntil: latestExport(scope)?.to ?? null }
		: null,
});

/** The number to continue after, or null where the backup's own is the last. */
function laterNumber(scope: Scope, typed: string | null | undefined) {
	const known = lastNumber(scope);
	if ((typed ?? null) === known) return null;
	if (!typed) refuse('lastInvoiceNumber', 'required');
	const next = (day: string) => nextNumber(scope, getBusiness(scope), 'invoice', day);
	const number = parseInvoiceNumber(typed);
	if (!number || number.year > yearOf(scope.today)) {
		const example = known ?? next(scope.today).text;
		refuse('lastInvoiceNumber', 'wholeInvoiceNumber', { params: { example } });
	}
	const following = next(`${number.year}-01-01`);
	if (number.serial >= following.serial) return { ...following, serial: number.serial };
	if (known && number.serial < following.serial - 1) {
		refuse('lastInvoiceNumber', 'numberAlreadyIssued', { params: { number: known } });
	}
	return null;
}

export async function confirmRestore(scope: Scope, input: RestoreInput): Promise<void> {
	if (!getBusiness(scope).restoredAt) return;
	// A wrong number is refused before anything is exported.
	laterNumber(scope, input.lastInvoiceNumber);
	// Making the lost export again marks what it held as handed over.
	if (input.exportedUntil) await runExport(scope, { to: input.exportedUntil });
	atomically(scope, () => {
		const later = laterNumber(scope, input.lastInvoiceNumber);
		if (later) takeNumber(scope, later);
		const isOwn = eq(businesses.id, scope.businessId);
		scope.db.update(businesses).set({ restoredAt: null }).where(isOwn).run();
		logEvent(scope, scope.businessId, 'restoreConfirmed', input);
	});
}
