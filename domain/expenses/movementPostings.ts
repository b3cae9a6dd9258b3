import type { Day } from '@/domain/days';
import type { AccountRole, Effect, Posting } from '@/domain/ledger/postings';
import type { Cents } from '@/domain/money';

import type { MovementInput, MovementKind } from './schemas';

export interface Movement extends Omit<MovementInput, 'amount'> {
	amount: Cents;
	/** Counts the movements of one business. */
	serial: number;
}

interface Rule {
	prefix: string;
	text: string;
	contra: AccountRole;
	/** 1 where money comes in, -1 where it leaves. A transfer is seen from the bank. */
	direction: 1 | -1;
}

// prettier-ignore
const RULES: Record<MovementKind, Rule> = {
	privateWithdrawal: { prefix: 'P', text: 'Privatentnahme', contra: 'privateWithdrawal', direction: -1 },
	privateDeposit: { prefix: 'P', text: 'Privateinlage', contra: 'privateDeposit', direction: 1 },
	bankToCash: { prefix: 'T', text: 'Barabhebung', contra: 'transit', direction: -1 },
	cashToBank: { prefix: 'T', text: 'Bareinzahlung', contra: 'transit', direction: 1 },
	bankFee: { prefix: 'G', text: 'Bankgebühren', contra: 'bankFees', direction: -1 },
	vatPayment: { prefix: 'U', text: 'Umsatzsteuer-Zahlung', contra: 'vatPrepayment', direction: -1 },
	vatRefund: { prefix: 'U', text: 'Umsatzsteuer-Erstattung', contra: 'vatPrepayment', direction: 1 },
};

export const isTransfer = (kind: MovementKind): boolean => RULES[kind].contra === 'transit';

/** Positive where the bank account or the till gains. */
export const directionOf = (kind: MovementKind): 1 | -1 => RULES[kind].direction;

export const movementReference = ({ kind, serial }: Pick<Movement, 'kind' | 'serial'>): string =>
	`${RULES[kind].prefix}-${serial}`;

function effectOf(role: AccountRole, amount: Cents, cashDate: Day): Effect {
	const net = role === 'privateDeposit' ? amount : -amount;
	const taxCase = role === 'bankFees' ? 'noInput' : null;
	return { role, taxCase, net, vat: 0, taxDate: null, cashDate };
}

export function movementPostings(movement: Movement): Posting[] {
	const { text, contra, direction } = RULES[movement.kind];
	const amount = direction * movement.amount;
	const effect = effectOf(contra, amount, movement.date);
	const row: Posting = {
		kind: 'movement',
		bookingDate: movement.date,
		taxDate: movement.date,
		amount,
		account: movement.via,
		contra,
		taxCase: effect.taxCase,
		partnerId: null,
		reference: movementReference(movement),
		text: [text, movement.description].filter(Boolean).join(', '),
		salesDocId: null,
		documentId: null,
		effects: [effect],
	};
	if (!isTransfer(movement.kind)) return [row];
	return [
		{ ...row, account: 'bank', effects: [] },
		{ ...row, account: 'cash', amount: -amount, effects: [] },
	];
}
