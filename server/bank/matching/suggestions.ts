import { inArray } from 'drizzle-orm';

import { paymentMatches } from '@/db/tables/bank';
import { type Claim, claimsOn, type Target } from '@/domain/bank/claims';
import { groupBy } from '@/domain/bank/groupBy';
import { toDecimal } from '@/domain/money';
import { type Scope, visible } from '@/server/records/scope';
import { searchText } from '@/server/records/search';

import type { BankTx } from './book';
import { matcherFor } from './matcherFor';

const MAX_CANDIDATES = 50;

/** The accounts of these transactions, each with the parties whose documents it has settled. */
function knownAccounts(scope: Scope, txs: BankTx[]) {
	const ibans = txs.flatMap(({ counterpartyIban }) => counterpartyIban ?? []);
	const known = scope.db
		.selectDistinct({ iban: paymentMatches.iban, partyKey: paymentMatches.partyKey })
		.from(paymentMatches)
		.where(visible(scope, paymentMatches, inArray(paymentMatches.iban, ibans)))
		.all();
	return groupBy(known, ({ iban }) => iban);
}

/** In the shape that confirming takes, with what a person needs to judge it. */
const shareView = ({ target, amount, paymentId, isSkonto }: Claim) => ({
	docId: target.docId,
	amount: toDecimal(Math.abs(amount)),
	paymentId: paymentId ?? null,
	settleRest: isSkonto ? ('skonto' as const) : null,
	kind: target.kind,
	number: target.number,
	party: target.party,
	date: target.date,
	openTotal: toDecimal(Math.abs(target.open)),
});

export type ShareView = ReturnType<typeof shareView>;

/**
 * The suggestions for each transaction, whose `amount` is its unassigned rest. They are never
 * stored, so they always fit the invoices as they stand.
 */
export function suggestionsFor(scope: Scope, txs: BankTx[]) {
	const suggest = txs.length > 0 ? matcherFor(scope, txs).suggest : () => [];
	const known = knownAccounts(scope, txs);
	const viewsOf = (tx: BankTx) =>
		suggest(
			tx,
			known.get(tx.counterpartyIban)?.map(({ partyKey }) => partyKey),
		).map(({ reason, claims }) => ({ reason, matches: claims.map(shareView) }));
	return new Map(txs.map((tx) => [tx.id, viewsOf(tx)]));
}

/** What a person may assign the transaction to, the nearest amounts first. */
export function candidatesFor(scope: Scope, tx: BankTx, q: string | undefined) {
	const words = searchText(q).split(/\s+/).filter(Boolean);
	const isWanted = ({ number, party }: Target) => {
		const text = words.length > 0 ? searchText(number, party) : '';
		return words.every((word) => text.includes(word));
	};
	const fits = ({ amount, isSkonto, paymentId }: Claim) =>
		amount * tx.amount > 0 && !isSkonto && (!paymentId || Math.abs(amount) <= Math.abs(tx.amount));
	return matcherFor(scope, [tx])
		.targets.filter(isWanted)
		.flatMap((target) => claimsOn(target, tx.bookingDate, words.length > 0).filter(fits))
		.sort((a, b) => Math.abs(a.amount - tx.amount) - Math.abs(b.amount - tx.amount))
		.slice(0, MAX_CANDIDATES)
		.map((claim) => ({ id: claim.paymentId ?? claim.target.docId, ...shareView(claim) }));
}
