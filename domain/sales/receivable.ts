import type { VatMethod } from '@/domain/business/schemas';
import type { Day } from '@/domain/days';
import type { Cents } from '@/domain/money';

import { addBlocks, type Block, shareOfBlock, subtractBlocks } from './blocks';
import type { Letter } from './letter';

/** These count as money received. An `offset` moves a payment to a reissued invoice. */
const MONEY_KINDS = ['payment', 'refund', 'taxWithheld', 'offset'] as const;

/** The others lower what is owed. A `closing` is a final invoice taking over a down payment's rest. */
export type SettlementKind =
	(typeof MONEY_KINDS)[number] | 'skonto' | 'writeOff' | 'credit' | 'closing';

/** Anything that lowers an invoice's open amount; a refund's amounts are negative. */
export interface Settlement {
	kind: SettlementKind;
	date: Day;
	via: 'bank' | 'cash' | null;
	amounts: Block;
}

/** An issued invoice and what has settled it so far. */
export interface Receivable {
	docId: string;
	letter: Letter;
	vatMethod: VatMethod;
	/** The day on which its VAT arises under accrual accounting. */
	taxDate: Day;
	settlements: Settlement[];
}

export const isMoney = ({ kind }: Pick<Settlement, 'kind'>): boolean =>
	MONEY_KINDS.some((money) => money === kind);

export const sumOf = (settlements: Settlement[]): Block =>
	addBlocks(...settlements.map(({ amounts }) => amounts));

export const receivedOn = ({ settlements }: Receivable): Block =>
	sumOf(settlements.filter(isMoney));

export const openOn = ({ letter, settlements }: Receivable): Block =>
	subtractBlocks(letter.figures.due, sumOf(settlements));

/**
 * What a payment, or with a negative amount a refund, is per rate. It is the difference between
 * the shares of all money after and before it, so the last payment completes the invoice's VAT.
 */
export function shareOfMoney(receivable: Receivable, amount: Cents): Block {
	const received = receivedOn(receivable);
	const owed = addBlocks(openOn(receivable), received);
	const after = received.gross + amount;
	const basis = owed.gross === 0 && after !== 0 ? receivable.letter.figures.due : owed;
	return subtractBlocks(shareOfBlock(basis, after), received);
}

/** What Skonto or a write-off is per rate. */
export const shareOfOpen = (receivable: Receivable, amount: Cents): Block =>
	shareOfBlock(openOn(receivable), amount);
