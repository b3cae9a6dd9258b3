import { between, count, isNull, notInArray, or } from 'drizzle-orm';

import { atomically } from '@/db/connection';
import { documents } from '@/db/tables/documents';
import { checkReturn, isSoleTrader, type OwnChecks } from '@/domain/tax/checks';
import { isSmallThroughout } from '@/domain/tax/deadlines';
import { type Period, rangeOf } from '@/domain/tax/periods';
import { getBusiness } from '@/server/business/business';
import { isAwaiting } from '@/server/documents/documents';
import { storeFile } from '@/server/files/files';
import { type Scope, visible } from '@/server/records/scope';
import { vatUploadFile } from '@/templates/elster/vatReturn';
import type { Declaration } from '@/templates/elster/xml';

import {
	changeReturn,
	checkOpen,
	currentFiler,
	declarationOf,
	filedPeriodsOf,
	freshDraft,
	type TaxReturn,
	vatReturns,
} from './returns';
import { getTaxSettings } from './settings';

/** Until a document has been read, it may be a receipt and of any date. */
function countUnbooked(scope: Scope, period: Period): number {
	const { from, to } = rangeOf(period);
	const { kind, docDate } = documents;
	const mayBeReceipt = or(isNull(kind), notInArray(kind, ['letter', 'other']));
	const mayBelong = or(isNull(docDate), between(docDate, from, to));
	const where = visible(scope, documents, isAwaiting, mayBeReceipt, mayBelong);
	return scope.db.select({ found: count() }).from(documents).where(where).get()?.found ?? 0;
}

export function ownChecks(scope: Scope, { period, figures }: TaxReturn): OwnChecks {
	const { profile, regimes } = getBusiness(scope);
	return checkReturn({
		period,
		figures,
		today: scope.today,
		business: profile,
		settings: getTaxSettings(scope),
		isSmallBusiness: isSmallThroughout(regimes, period),
		filedPeriods: filedPeriodsOf(vatReturns(scope)),
		unbookedCount: countUnbooked(scope, period),
	});
}

/** ERiC takes our EÜR only from a sole trader who has named the trade and the kind of income. */
function serviceFor(scope: Scope, record: TaxReturn, { filer }: Declaration) {
	const { taxFiling } = scope;
	if (taxFiling?.name !== 'eric' || record.kind !== 'pnl') return { filing: taxFiling };
	if (!isSoleTrader(getBusiness(scope).profile.legalForm)) return {};
	if (filer.activity && filer.incomeType) return { filing: taxFiling };
	return { hint: { field: '', code: 'taxProfitDetails' } as const };
}

const storeUploadFile = (scope: Scope, declaration: Declaration) =>
	storeFile(scope, {
		name: `UStVA_${declaration.period}${declaration.isCorrection ? '_berichtigt' : ''}.xml`,
		contentType: 'application/xml',
		bytes: vatUploadFile(declaration),
		isOwnerOnly: true,
	}).id;

/**
 * Takes today's figures and runs our checks, then the filing service's where there is one.
 * A service that is out of order bars sending from here, but not filing in Mein ELSTER.
 */
export async function validateReturn(scope: Scope, record: TaxReturn): Promise<TaxReturn> {
	checkOpen(record);
	const draft = { ...record, ...freshDraft(scope, record.period) };
	const checks = ownChecks(scope, draft);
	const filer = currentFiler(scope);
	if (!filer || checks.errors.length > 0) {
		return changeReturn(scope, record, 'checked', { ...draft, checks });
	}
	const declaration = declarationOf(scope, draft, filer);
	const { filing, hint } = serviceFor(scope, record, declaration);
	if (hint) checks.hints.push(hint);
	const verdict = await filing?.validate(declaration);
	const isPassed = verdict?.outcome !== 'rejected';
	return atomically(scope, () =>
		changeReturn(scope, record, 'checked', {
			...draft,
			status: isPassed ? 'validated' : 'rejected',
			checks,
			filer,
			service: filing && verdict ? { name: filing.name, step: 'validate', ...verdict } : null,
			fileKey: isPassed && record.kind !== 'pnl' ? storeUploadFile(scope, declaration) : null,
		}),
	);
}
