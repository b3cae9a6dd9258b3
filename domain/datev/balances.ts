import type { Cents } from '@/domain/money';

import type { LedgerAccount } from './accounts';
import type { Row } from './rows';

export interface Balance extends LedgerAccount {
	year: number;
	debit: Cents;
	credit: Cents;
}

/** Sums rows per fiscal year and account, gross as they are written. */
export function createBalances() {
	const years = new Map<number, Map<string, Balance>>();
	function book(year: number, { number, name }: LedgerAccount, amount: Cents) {
		let accounts = years.get(year);
		if (!accounts) years.set(year, (accounts = new Map()));
		let balance = accounts.get(number);
		if (!balance) accounts.set(number, (balance = { year, number, name, debit: 0, credit: 0 }));
		if (amount > 0) balance.debit += amount;
		else balance.credit -= amount;
	}
	return {
		add({ year, account, contra, amount }: Row) {
			book(year, account, amount);
			book(year, contra, -amount);
		},
		/** Ledger accounts come first, as debtors and creditors have one digit more. */
		list: (): Balance[] =>
			[...years.values()]
				.flatMap((accounts) => [...accounts.values()])
				.sort((a, b) => a.year - b.year || Number(a.number) - Number(b.number)),
	};
}
