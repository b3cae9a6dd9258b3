import { eq } from 'drizzle-orm';

import { atomically } from '@/db/connection';
import { accountOverrides, advisers, datevExports, partnerAccounts } from '@/db/tables/datev';
import { fiscalYearOf } from '@/domain/datev/fiscalYears';
import { fitsLength } from '@/domain/datev/personNumbers';
import { ADVISER_DEFAULTS, type AdviserInput, type AdviserSettings } from '@/domain/datev/schemas';
import { allowsPaymentsOnly, type Arrangement, fixedYears } from '@/domain/datev/yearBooks';
import { earlier } from '@/domain/days';
import { type Finding, findingIf } from '@/domain/findings';
import { getBusiness } from '@/server/business/business';
import { refuse, refuseIfAny } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import { checkVersion, findRecord, insertRecord, updateRecord } from '@/server/records/records';
import { type Scope, visible } from '@/server/records/scope';

import { firstPending, select } from './pending';
import { refuseWhileRunning } from './running';

export const findAdviser = (scope: Scope) => findRecord(scope, advisers, scope.businessId);

export const getAdviser = (scope: Scope): AdviserSettings =>
	findAdviser(scope)?.settings ?? refuse('consultantNo', 'needsAdviser');

const standingExports = (scope: Scope) =>
	scope.db
		.select({
			id: datevExports.id,
			withPayments: datevExports.withPayments,
			years: datevExports.years,
		})
		.from(datevExports)
		.where(visible(scope, datevExports, eq(datevExports.status, 'done')))
		.all();

export const arrangementOf = (scope: Scope, settings = getAdviser(scope)): Arrangement => ({
	settings,
	overrides: scope.db.select().from(accountOverrides).where(visible(scope, accountOverrides)).all(),
	exports: standingExports(scope),
});

/** Before the first save the two numbers are empty, and all else has its default. */
export function adviserView(scope: Scope) {
	const stored = findAdviser(scope);
	const empty: AdviserSettings = {
		...ADVISER_DEFAULTS,
		consultantNo: '',
		clientNo: '',
		chart: '03',
	};
	const settings = stored?.settings ?? empty;
	const oldest = firstPending(scope, select(scope, { to: scope.today }))?.day ?? scope.today;
	return {
		...settings,
		version: stored?.version ?? 0,
		isSetUp: Boolean(stored),
		/** The fiscal year with which the next export begins. */
		openYear: fiscalYearOf(earlier(oldest, scope.today), settings.fiscalYearStart),
		fixedYears: fixedYears({ exports: standingExports(scope) }),
	};
}

export type AdviserView = ReturnType<typeof adviserView>;

function allNumbersFit(scope: Scope, accountLength: number): boolean {
	const { number } = partnerAccounts;
	const numbers = scope.db.select({ number }).from(partnerAccounts);
	return numbers
		.where(visible(scope, partnerAccounts))
		.all()
		.every((partner) => fitsLength(partner.number, accountLength));
}

function checkChange(scope: Scope, next: AdviserSettings, before?: AdviserSettings): Finding[] {
	const { regimes } = getBusiness(scope);
	const isPaymentsOnly = next.mode === 'paymentsOnly';
	const days = [scope.today, ...regimes.map(({ from }) => from).filter((d) => d > scope.today)];
	const isCash = days.some((day) => allowsPaymentsOnly(regimes, day));
	const movesYear = before && before.fiscalYearStart !== next.fiscalYearStart;
	const isShorter = before && next.accountLength < before.accountLength;
	return [
		...findingIf(isPaymentsOnly && !isCash, 'mode', 'needsCashAccounting'),
		...findingIf(isPaymentsOnly && !next.withPayments, 'withPayments', 'needsPayments'),
		...findingIf(movesYear && standingExports(scope).length, 'fiscalYearStart', 'yearFixed'),
		...findingIf(
			isShorter && !allNumbersFit(scope, next.accountLength),
			'accountLength',
			'numbersTooLong',
		),
	];
}

export function saveAdviser(scope: Scope, { version, ...input }: AdviserInput): void {
	refuseWhileRunning(scope);
	atomically(scope, () => {
		const stored = findAdviser(scope);
		checkVersion(stored ?? { version: 0 }, version);
		const settings = { ...ADVISER_DEFAULTS, ...stored?.settings, ...input };
		refuseIfAny(checkChange(scope, settings, stored?.settings));
		if (stored) updateRecord(scope, advisers, stored, { settings });
		else insertRecord(scope, advisers, { settings }, scope.businessId);
		const { consultantNo, clientNo, chart, accountLength, mode } = settings;
		const detail = { consultantNo, clientNo, chart, accountLength, mode };
		logEvent(scope, scope.businessId, 'adviserSaved', detail);
	});
}
