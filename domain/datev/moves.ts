import type { AccountRole, Effect, Posting } from '@/domain/ledger/postings';
import { negate } from '@/domain/money';

import type { AdviserSettings, PersonRole } from './schemas';

/** A row before it has account numbers. */
export type Move = Pick<Posting, 'amount' | 'account' | 'contra' | 'taxCase'>;

export const isPerson = (role: AccountRole): role is PersonRole =>
	role === 'debtor' || role === 'creditor';

export const isOpenItem = ({ account, contra }: Move): boolean =>
	isPerson(account) || isPerson(contra);

function cashMove(money: AccountRole, { role, taxCase, net, vat }: Effect): Move {
	// Self-assessed VAT is owed to the tax office and never part of the price.
	const gross = taxCase?.startsWith('bought') ? net : net + vat;
	const isIncome = role === 'revenue' || role === 'privateDeposit';
	return { amount: isIncome ? gross : negate(gross), account: money, contra: role, taxCase };
}

/** Money against what it was for; invoices, Skonto and down payment transfers have no row. */
function paymentsOnly(posting: Posting): Move[] {
	if (posting.account === 'downPaymentRequested') return [];
	if (!isOpenItem(posting)) return [posting];
	const moved = posting.effects.filter((effect) => effect.cashDate);
	return moved.map((effect) => cashMove(posting.account, effect));
}

/**
 * The adviser books the bank from the statement. A receipt paid by bank still has to arrive with
 * its account and tax, so it becomes an open item that the statement's row clears.
 */
function withoutBank(posting: Posting): Move[] {
	if (posting.account !== 'bank' && posting.contra !== 'bank') return [posting];
	const isReceipt = posting.kind === 'expense' && posting.account === 'bank';
	return isReceipt ? [{ ...posting, account: 'creditor' }] : [];
}

export type RowStyle = Pick<AdviserSettings, 'mode' | 'withPayments'>;

export function movesOf(posting: Posting, { mode, withPayments }: RowStyle): Move[] {
	if (mode === 'paymentsOnly') return paymentsOnly(posting).filter(({ amount }) => amount !== 0);
	if (posting.amount === 0) return [];
	return withPayments ? [posting] : withoutBank(posting);
}
