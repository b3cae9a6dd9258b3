import { type Day, later, monthOf } from '@/domain/days';
import {
	type AccountRole,
	type Effect,
	opposite,
	type Posting,
	type PostingKind,
} from '@/domain/ledger/postings';
import { type Cents, negate } from '@/domain/money';

import { type Block, fromGross, negateBlock } from './blocks';
import type { Letter } from './letter';
import { isMoney, type Receivable, type Settlement } from './receivable';

/** Where and when a row is posted; the invoice supplies the rest. */
interface Entry {
	kind: PostingKind;
	label: string;
	date: Day;
	account: AccountRole;
	contra: AccountRole;
}

const isDownPayment = ({ letter }: Receivable) => letter.kind === 'downPayment';

function plainRow(
	{ docId, letter }: Receivable,
	{ label, date, ...entry }: Entry,
	amount: Cents,
): Posting {
	return {
		...entry,
		bookingDate: date,
		taxDate: date,
		amount,
		taxCase: null,
		partnerId: letter.content.customerId,
		reference: letter.number ?? '',
		text: `${label} ${letter.buyer.name}`,
		salesDocId: docId,
		documentId: null,
		effects: [],
	};
}

/** One gross row per rate. Its VAT is what DATEV takes out of it, so the two cannot differ. */
function taxedRows(invoice: Receivable, entry: Entry, amounts: Block, vatDay: Day): Posting[] {
	const isAccrual = invoice.vatMethod === 'accrual';
	return amounts.rates.map(({ taxCase, gross }) => {
		const { net, vat } = fromGross(taxCase, gross);
		const effect: Effect = { role: 'revenue', taxCase, net, vat, taxDate: vatDay, cashDate: null };
		return {
			...plainRow(invoice, entry, gross),
			taxCase,
			taxDate: isAccrual ? vatDay : entry.date,
			vatId: taxCase === 'euService' || taxCase === 'euGoods' ? invoice.letter.buyer.vatId : null,
			effects: isAccrual ? [effect] : [],
		};
	});
}

const againstDebtor = (
	kind: PostingKind,
	label: string,
	date: Day,
	contra: AccountRole,
): Entry => ({
	kind,
	label,
	date,
	account: 'debtor',
	contra,
});

/** A final invoice releases each payment as it was booked, so that its VAT cancels to the cent. */
function releaseRows(final: Receivable, downPayment: Receivable): Posting[] {
	const label = `Abzug Abschlag ${downPayment.letter.number}`;
	const entry = againstDebtor(
		'downPaymentRelease',
		label,
		final.letter.content.issueDate,
		'downPaymentReceived',
	);
	return downPayment.settlements
		.filter(isMoney)
		.flatMap(({ amounts, date }) =>
			taxedRows(final, entry, negateBlock(amounts), later(final.taxDate, date)),
		);
}

/** What issuing an invoice posts. A down payment bears no VAT until it is paid. */
export function invoicePostings(invoice: Receivable, downPayments: Receivable[]): Posting[] {
	const { kind, content, figures } = invoice.letter;
	const { issueDate, dueDate } = content;
	if (kind === 'downPayment') {
		const entry = againstDebtor(
			'downPaymentRequest',
			'Abschlagsrechnung',
			issueDate,
			'downPaymentRequested',
		);
		return [{ ...plainRow(invoice, entry, figures.due.gross), dueDate }];
	}
	const label = kind === 'finalInvoice' ? 'Schlussrechnung' : 'Rechnung';
	const serviceDate = content.serviceEnd ?? content.serviceDate;
	return [
		...taxedRows(
			invoice,
			againstDebtor('invoice', label, issueDate, 'revenue'),
			figures.total,
			invoice.taxDate,
		),
		...downPayments.flatMap((downPayment) => releaseRows(invoice, downPayment)),
	].map((row) => ({ ...row, dueDate, serviceDate }));
}

const RULES = {
	payment: { kind: 'payment', label: 'Zahlung', role: 'bank' },
	refund: { kind: 'refund', label: 'Erstattung', role: 'bank' },
	taxWithheld: { kind: 'taxWithheld', label: 'Bauabzugsteuer', role: 'taxWithheld' },
	offset: { kind: 'offset', label: 'Umbuchung Zahlung', role: 'offset' },
	skonto: { kind: 'skonto', label: 'Skonto', role: 'skontoGranted' },
	writeOff: { kind: 'writeOff', label: 'Forderungsausfall', role: 'badDebt' },
	credit: { kind: 'credit', label: 'Korrektur', role: 'revenue' },
	closing: {
		kind: 'downPaymentClosing',
		label: 'Abschlag geschlossen',
		role: 'downPaymentRequested',
	},
} satisfies Record<Settlement['kind'], { kind: PostingKind; label: string; role: AccountRole }>;

/** Money received before the service makes its VAT due at once (§ 13 (1) no. 1a UStG). */
function advanceRows(invoice: Receivable, { date, amounts }: Settlement): Posting[] {
	const accounts = { account: 'downPaymentRequested', contra: 'downPaymentReceived' } as const;
	const entry: Entry = {
		kind: 'downPaymentReceipt',
		label: 'Anzahlung erhalten',
		date,
		...accounts,
	};
	const received = taxedRows(invoice, entry, amounts, date);
	if (isDownPayment(invoice)) return received;
	const isEarly = invoice.vatMethod === 'accrual' && monthOf(date) < monthOf(invoice.taxDate);
	if (!isEarly || invoice.letter.content.taxMode === 'smallBusiness') return [];
	// The invoice itself counts in full when the service ends, so the advance is released then.
	const release: Entry = {
		kind: 'downPaymentRelease',
		label: 'Anzahlung aufgelöst',
		date: invoice.taxDate,
		...accounts,
	};
	return [...received, ...taxedRows(invoice, release, negateBlock(amounts), invoice.taxDate)];
}

function moneyRows(invoice: Receivable, settlement: Settlement): Posting[] {
	const { date, amounts, via } = settlement;
	const { kind, label, role } = RULES[settlement.kind];
	const taxDate = invoice.vatMethod === 'cash' ? date : null;
	const effects = amounts.rates.map(({ taxCase, net, vat }): Effect => ({
		role: 'revenue',
		taxCase,
		net,
		vat,
		taxDate,
		cashDate: date,
	}));
	const row = plainRow(
		invoice,
		{ kind, label, date, account: via ?? role, contra: 'debtor' },
		amounts.gross,
	);
	const vatId = invoice.letter.content.taxMode.startsWith('eu') ? invoice.letter.buyer.vatId : null;
	return [{ ...row, vatId, effects }, ...advanceRows(invoice, settlement)];
}

export function settlementPostings(invoice: Receivable, settlement: Settlement): Posting[] {
	if (isMoney(settlement)) return moneyRows(invoice, settlement);
	const { date, amounts } = settlement;
	const { kind, label, role } = RULES[settlement.kind];
	if (isDownPayment(invoice)) {
		return [
			plainRow(
				invoice,
				againstDebtor(kind, label, date, 'downPaymentRequested'),
				negate(amounts.gross),
			),
		];
	}
	// Only VAT that has arisen can be reduced.
	return taxedRows(
		invoice,
		againstDebtor(kind, label, date, role),
		negateBlock(amounts),
		later(date, invoice.taxDate),
	);
}

/** A credit note's rows keep the invoice's open-item key, and name and lead to the credit note. */
export const asCreditNote = (rows: Posting[], docId: string, credit: Letter): Posting[] =>
	rows.map((row) => ({
		...row,
		kind: 'credit',
		salesDocId: docId,
		text: `${credit.kind === 'cancellation' ? 'Storno' : 'Korrektur'} ${credit.number} ${credit.buyer.name}`,
		dueDate: null,
	}));

/** A cancellation mirrors each row of the invoice and of its earlier corrections. */
export const mirrored = (rows: Posting[], date: Day): Posting[] =>
	rows.map((row) => ({ ...opposite(row, later(date, row.taxDate)), bookingDate: date }));
