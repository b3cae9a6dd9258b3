import { atomically } from '@/db/connection';
import { bankTxs, paymentMatches } from '@/db/tables/bank';
import { type Claim, claimsOn, type Target } from '@/domain/bank/claims';
import type { Share } from '@/domain/bank/schemas';
import { directionOf, movementReference } from '@/domain/expenses/movementPostings';
import type { MovementKind } from '@/domain/expenses/schemas';
import { type Cents, sum, toCents, toDecimal } from '@/domain/money';
import { refuse } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import { deleteRecord, insertRecord, updateRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

import type { BankTx } from './book';
import { expenseBook } from './expenseBook';
import { invoiceBook } from './invoiceBook';
import { matchesOf, restOf } from './matches';
import { movementBook, movementFor } from './movementBook';

const BOOKS = { invoice: invoiceBook, expense: expenseBook, movement: movementBook };

function restToAssign(scope: Scope, tx: BankTx): Cents {
	if (tx.matchStatus !== 'unmatched') refuse('matchStatus', 'txSettled', { status: 409 });
	return restOf(tx, matchesOf(scope, [tx]));
}

function withStatus(scope: Scope, tx: BankTx, matchStatus: BankTx['matchStatus'], action: string) {
	logEvent(scope, tx.id, action);
	return updateRecord(scope, bankTxs, tx, { matchStatus });
}

/** A payment that is already recorded is linked even if the caller did not name it. */
function claimOf(tx: BankTx, target: Target, share: Share, field: string): Claim {
	const amount = Math.sign(tx.amount) * toCents(share.amount);
	if (share.paymentId) {
		const payment = target.recorded.find(({ id }) => id === share.paymentId);
		if (!payment) refuse(`${field}.paymentId`, 'notRecorded', { status: 404 });
		if (payment.amount !== amount) refuse(`${field}.amount`, 'notRecorded', { status: 409 });
		return { target, amount, paymentId: payment.id };
	}
	const fitting = claimsOn(target, tx.bookingDate, true).find((claim) => claim.amount === amount);
	if (fitting?.paymentId) return fitting;
	if (target.open * amount < 0) refuse(`${field}.amount`, 'wrongDirection');
	if (Math.abs(amount) > Math.abs(target.open)) {
		refuse(`${field}.amount`, 'aboveDocument', {
			params: { open: toDecimal(Math.abs(target.open)) },
		});
	}
	return { target, amount, isSkonto: share.settleRest === 'skonto' };
}

function addMatch(scope: Scope, tx: BankTx, share: Share, field: string): void {
	const target =
		invoiceBook.find(scope, share.docId) ??
		expenseBook.find(scope, share.docId) ??
		refuse(`${field}.docId`, 'notFound', { status: 404 });
	const { kind, docId, number, party, partyKey } = target;
	const claim = claimOf(tx, target, share, field);
	if (claim.paymentId) BOOKS[kind].setTx?.(scope, claim.paymentId, tx.id);
	insertRecord(scope, paymentMatches, {
		...{ txId: tx.id, kind, docId, number, party, partyKey, iban: tx.counterpartyIban },
		amount: claim.amount,
		paymentId: claim.paymentId ?? BOOKS[kind].pay(scope, tx, claim),
		isLink: claim.paymentId !== undefined,
	});
}

/** Assigns a transaction, or part of it, to documents. All shares are booked or none. */
export const matchTx = (scope: Scope, tx: BankTx, shares: Share[]): BankTx =>
	atomically(scope, () => {
		const rest = Math.abs(restToAssign(scope, tx));
		const assigned = sum(shares.map(({ amount }) => toCents(amount)));
		if (assigned > rest)
			refuse('matches', 'aboveTransaction', { params: { rest: toDecimal(rest) } });
		shares.forEach((share, index) => addMatch(scope, tx, share, `matches.${index}`));
		return withStatus(scope, tx, assigned === rest ? 'matched' : 'unmatched', 'matched');
	});

/** Books the rest as money that moves without a document, such as a bank fee. */
export const matchMovement = (scope: Scope, tx: BankTx, kind: MovementKind): BankTx =>
	atomically(scope, () => {
		const amount = restToAssign(scope, tx);
		if (Math.sign(amount) !== directionOf(kind)) refuse('kind', 'wrongDirection');
		const { movement, isLink } = movementFor(scope, tx, kind, Math.abs(amount));
		insertRecord(scope, paymentMatches, {
			...{ txId: tx.id, kind: 'movement', docId: movement.id, paymentId: movement.id },
			...{ amount, isLink, number: movementReference(movement), party: '', partyKey: '' },
		});
		return withStatus(scope, tx, 'matched', 'matched');
	});

/** Sets aside what is not assigned. Earlier matches stay. */
export const ignoreTx = (scope: Scope, tx: BankTx): BankTx =>
	atomically(scope, () => {
		restToAssign(scope, tx);
		return withStatus(scope, tx, 'ignored', 'ignored');
	});

/** Takes back ignoring, or else every match with the payment that it recorded. */
export const undoTx = (scope: Scope, tx: BankTx): BankTx =>
	atomically(scope, () => {
		const matches = tx.matchStatus === 'ignored' ? [] : matchesOf(scope, [tx]);
		for (const { id, kind, paymentId, isLink } of matches.reverse()) {
			deleteRecord(scope, paymentMatches, id);
			if (isLink) BOOKS[kind].setTx?.(scope, paymentId, null);
			else BOOKS[kind].undo(scope, paymentId);
		}
		return withStatus(scope, tx, 'unmatched', 'unmatched');
	});
