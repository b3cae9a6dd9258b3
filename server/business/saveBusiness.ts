import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { atomically } from '@/db/connection';
import { businesses } from '@/db/tables/business';
import { regimeOn, type Regimes, withRegime } from '@/domain/business/regimes';
import { type BusinessInput, businessProfile } from '@/domain/business/schemas';
import { addMember, memberOf, type User } from '@/server/accounts/users';
import { refuse } from '@/server/http/refusal';
import { hasPostings } from '@/server/ledger/journal';
import { logEvent } from '@/server/records/events';
import { checkVersion } from '@/server/records/records';
import { businessScope, type Scope, scopeFor } from '@/server/records/scope';
import type { Services } from '@/server/services';

import { type Business, businessView, getBusiness } from './business';
import { prepareLogo } from './logo';

const ALWAYS = '2000-01-01';

/** Makes the user the owner of a new business. */
export function setUpBusiness(services: Services, user: User, input: BusinessInput): Scope {
	return atomically(services, () => {
		if (memberOf(services, user)) refuse('business', 'alreadyMember', { status: 409 });
		if (input.logoKey) refuse('logoKey', 'notFound', { status: 404 });
		const { businessId, now } = businessScope(services, randomUUID());
		const { smallBusiness, vatMethod = 'accrual', nextInvoiceNo = 1 } = input;
		services.db
			.insert(businesses)
			.values({
				id: businessId,
				version: 1,
				createdAt: now,
				profile: businessProfile.parse({ ...input, email: input.email ?? user.email }),
				regimes: [{ from: ALWAYS, smallBusiness, vatMethod }],
				firstInvoiceNo: nextInvoiceNo,
			})
			.run();
		const named = { ...user, name: user.name ?? input.contactName ?? null };
		return scopeFor(services, addMember(services, named, businessId, 'owner'));
	});
}

/** With no date, a change applies from today; before the first posting it corrects the setup. */
function changedRegimes(scope: Scope, { regimes }: Business, input: BusinessInput): Regimes {
	const from = input.regimeFrom ?? scope.today;
	const current = regimeOn(regimes, from);
	const { smallBusiness, vatMethod = current.vatMethod } = input;
	const isSame = smallBusiness === current.smallBusiness && vatMethod === current.vatMethod;
	if (isSame && !input.regimeFrom) return regimes;
	if (!input.regimeFrom && !hasPostings(scope)) return [{ from: ALWAYS, smallBusiness, vatMethod }];
	return withRegime(regimes, { from, smallBusiness, vatMethod });
}

function firstInvoiceNo(scope: Scope, business: Business, wanted: number | undefined): number {
	const { hasIssued, nextInvoiceNo } = businessView(scope);
	if (wanted === undefined || wanted === nextInvoiceNo) return business.firstInvoiceNo;
	if (!hasIssued) return wanted;
	// Sending the setup's body again is no attempt to change the number.
	if (wanted === business.firstInvoiceNo) return wanted;
	return refuse('nextInvoiceNo', 'numberInUse', { status: 409 });
}

export async function changeBusiness(scope: Scope, input: BusinessInput): Promise<Scope> {
	const isNewLogo = input.logoKey && input.logoKey !== getBusiness(scope).profile.logoKey;
	const logo = isNewLogo && input.logoKey && { logoKey: await prepareLogo(scope, input.logoKey) };
	atomically(scope, () => {
		const business = getBusiness(scope);
		checkVersion(business, input.version);
		const regimes = changedRegimes(scope, business, input);
		scope.db
			.update(businesses)
			.set({
				version: business.version + 1,
				profile: businessProfile.parse({ ...business.profile, ...input, ...logo }),
				regimes,
				firstInvoiceNo: firstInvoiceNo(scope, business, input.nextInvoiceNo),
			})
			.where(eq(businesses.id, business.id))
			.run();
		logEvent(scope, business.id, 'businessChanged', { regimes: JSON.stringify(regimes) });
	});
	return scope;
}
