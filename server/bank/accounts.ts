import { eq, isNotNull } from 'drizzle-orm';

import { bankAccounts } from '@/db/tables/bank';
import { consentState, reminderDay } from '@/domain/bank/consent';
import { logEvent } from '@/server/records/events';
import { insertRecord, updateRecord } from '@/server/records/records';
import { type Scope, visible } from '@/server/records/scope';

export type BankAccount = typeof bankAccounts.$inferSelect;

export const findAccount = (scope: Scope, iban: string): BankAccount | undefined =>
	scope.db
		.select()
		.from(bankAccounts)
		.where(visible(scope, bankAccounts, eq(bankAccounts.iban, iban)))
		.get();

export const ensureAccount = (scope: Scope, iban: string): BankAccount =>
	findAccount(scope, iban) ?? insertRecord(scope, bankAccounts, { iban });

/** Forgets the login. The transactions stay. */
export function disconnect(scope: Scope, account: BankAccount): BankAccount {
	logEvent(scope, account.id, 'disconnected');
	return updateRecord(scope, bankAccounts, account, {
		providerAccountId: null,
		access: null,
		consentExpires: null,
		fetchedUntil: null,
	});
}

export const accountView = (scope: Scope, { access, ...account }: BankAccount) => ({
	...account,
	consent: consentState(account.consentExpires, scope.now),
	login: access && { url: access.url, bankCode: access.bankCode, userId: access.userId },
});

export type BankAccountView = ReturnType<typeof accountView>;

/** Every connected account with the day from which its owner is to be reminded. */
export const consentsOf = (scope: Scope) =>
	scope.db
		.select()
		.from(bankAccounts)
		.where(visible(scope, bankAccounts, isNotNull(bankAccounts.consentExpires)))
		.all()
		.flatMap(({ id, iban, consentExpires }) =>
			consentExpires
				? { accountId: id, iban, consentExpires, remindOn: reminderDay(consentExpires) }
				: [],
		);

/** The consents that end within seven days, or have ended. */
export const endingConsents = (scope: Scope) =>
	consentsOf(scope).filter(({ remindOn }) => remindOn <= scope.today);
