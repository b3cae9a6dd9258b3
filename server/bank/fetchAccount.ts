import { atomically } from '@/db/connection';
import { bankAccounts } from '@/db/tables/bank';
import { consentEndAfter, consentState } from '@/domain/bank/consent';
import type { ConnectInput } from '@/domain/bank/schemas';
import { addDays } from '@/domain/days';
import { refuse } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import { updateRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

import { type BankAccount, ensureAccount, findAccount } from './accounts';
import type { Conversation, Fetched, FetchRequest } from './connector';
import { type ImportResult, storeStatements } from './storeStatements';

/** Older bookings need an approval of their own, or a statement file. */
const FIRST_DAYS = 89;

/** Banks add bookings to past days, so each fetch reaches back into the last one. */
const OVERLAP_DAYS = 14;

function converse(scope: Scope, request: Omit<FetchRequest, 'from' | 'to'>): Conversation<Fetched> {
	const bank = scope.bank ?? refuse('', 'bankNotSetUp', { status: 409 });
	const from = (iban: string) => {
		const mark = findAccount(scope, iban)?.fetchedUntil;
		return mark ? addDays(mark, -OVERLAP_DAYS) : addDays(scope.today, -FIRST_DAYS);
	};
	return bank.fetch({ ...request, from, to: scope.today });
}

/** Connects an account or reconnects it; either way its consent starts anew. */
export async function* connectAccount(
	scope: Scope,
	{ pin, ...access }: ConnectInput,
): Conversation<Fetched> {
	return { ...(yield* converse(scope, { access, pin })), wasApproved: true };
}

export function fetchAccount(
	scope: Scope,
	account: BankAccount,
	pin: string,
): Conversation<Fetched> {
	const { access, providerAccountId, consentExpires } = account;
	if (!access || !providerAccountId || consentState(consentExpires, scope.now) === 'ended') {
		refuse('', 'bankNotConnected', { status: 409 });
	}
	return converse(scope, { access, providerAccountId, pin });
}

export function saveFetched(scope: Scope, fetched: Fetched): ImportResult {
	const { iban, access, providerAccountId, bankName, wasApproved } = fetched;
	return atomically(scope, () => {
		const account = ensureAccount(scope, iban);
		const download = fetched.statements.map((statement) => ({ ...statement, account: iban }));
		const result = storeStatements(scope, [download]);
		updateRecord(scope, bankAccounts, account, {
			access,
			providerAccountId,
			bankName,
			consentExpires: wasApproved ? consentEndAfter(scope.now) : account.consentExpires,
			// Where the balances show a gap, the same days are asked for again next time.
			fetchedUntil: result.isBalanced ? scope.today : account.fetchedUntil,
		});
		logEvent(scope, account.id, wasApproved ? 'connected' : 'fetched');
		return result;
	});
}
