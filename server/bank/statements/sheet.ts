import { groupBy } from '@/domain/bank/groupBy';
import type { Entry, Statement } from '@/domain/bank/statement';
import { type Cents, negate } from '@/domain/money';
import { type Cell, cellNumber, cellText, decimalMarkOf, type SheetRow } from '@/domain/sheets';
import { type DateOrder, dateOrderOf, parseTypedDate } from '@/domain/typedDates';
import type { DecimalMark } from '@/domain/typedNumbers';

import { type Column, type Positions, readHeader } from './columns';
import { unreadable } from './unreadable';
import { asIban, checkedCents, checkedDay, purposeOr, requireEuro, toEntry } from './values';

/** A row beneath a header. */
interface Line {
	row: SheetRow;
	cell(column: Column): Cell;
	text(column: Column): string;
}

/** How this file spells numbers and dates, as far as its columns prove it. */
interface Spelling {
	mark?: DecimalMark;
	order?: DateOrder;
}

const NOT_BOOKED = /vorgemerkt|offen|ausstehend|bearbeitung|abgelehnt|pending|processing|declined/i;
const SUMMARY =
	/^((alter|neuer|letzter) )?(kontostand|(end|anfangs)?saldo|(gesamt)?summe|gesamt|total)\b/i;
const GERMAN_IBAN = /DE\d\d(?: ?\d){18}/;

/** comdirect writes the other party into the text. */
const PARTY_IN_TEXT =
	/^(?:(?:Auftraggeber|Empfänger): (.*?))?\s*(?:Kto\/IBAN: (\S+).*?)?Buchungstext: (.*)$/s;

const hasDate = ({ cells }: SheetRow) =>
	cells.some((cell) => /^\d{1,4}[-./]\d{1,2}[-./]\d/.test(cellText(cell)));

/** A file may hold several tables, each with its own header. */
function splitAtHeaders(rows: SheetRow[]) {
	const preamble: SheetRow[] = [];
	const lines: Line[] = [];
	let header: { positions: Positions; width: number } | undefined;
	for (const row of rows) {
		const found = hasDate(row) ? undefined : readHeader(row.cells.map(cellText));
		if (found) header = { positions: found, width: row.cells.filter(Boolean).length };
		else if (header) lines.push(lineOf(row, header.positions));
		else preamble.push(row);
	}
	if (!header) throw unreadable('statementColumns');
	return { preamble, lines, layout: `csv${header.width}` };
}

function lineOf(row: SheetRow, positions: Positions): Line {
	const cell = (column: Column) => row.cells[positions(column)] ?? '';
	return { row, cell, text: (column) => cellText(cell(column)) };
}

/** Money has no third decimal, so "1.000" is a thousand unless the column proves otherwise. */
function decimalOf(cell: Cell, mark: DecimalMark | undefined): string | null {
	if (typeof cell === 'number') return cellNumber(cell);
	const signed = cell.replace(/^\((.*)\)$|^(.*\d) ?[-S]$/, '-$1$2').replace(/ ?[+H]$/, '');
	return cellNumber(signed, mark ?? (signed.includes(',') ? '.' : ','));
}

const amountColumn = (line: Line) =>
	(['amount', 'debit', 'credit'] as const).find((column) => /[1-9]/.test(line.text(column))) ??
	(['amount', 'debit', 'credit'] as const).find((column) => line.text(column));

function amountOf(line: Line, { mark }: Spelling): Cents {
	const column = amountColumn(line) ?? 'amount';
	const cents = checkedCents(
		decimalOf(line.cell(column), mark),
		line.row.number,
		line.text(column),
	);
	const isDebit = column === 'debit' || /^s/i.test(line.text('direction'));
	return isDebit ? negate(Math.abs(cents)) : cents;
}

function readEntry(line: Line, spelling: Spelling): Entry {
	const { text, row } = line;
	const bookingDate = checkedDay(
		parseTypedDate(text('date'), spelling.order),
		row.number,
		text('date'),
	);
	const amount = amountOf(line, spelling);
	requireEuro(text('currency'));
	const [, name = '', account = '', rest = text('text')] =
		PARTY_IN_TEXT.exec(text('text').slice(0, 2000)) ?? [];
	return toEntry({
		bookingDate,
		amount,
		counterparty: text('name') || text(amount < 0 ? 'payee' : 'payer') || name,
		counterpartyAccount: text('iban') || account,
		purpose: purposeOr(text('purpose'), rest),
	});
}

/** Notes and balances are left out. Any other row with a date or an amount must be readable. */
function isTransaction(line: Line): boolean {
	if (parseTypedDate(line.text('date'), 'dayFirst')) return true;
	const isSummary = line.row.cells.some((cell) => SUMMARY.test(cellText(cell)));
	return !isSummary && amountColumn(line) !== undefined;
}

const isPending = ({ text }: Line) => NOT_BOOKED.test(`${text('status')} ${text('date')}`);

/** Each running balance follows from its neighbour, whichever way the file is sorted. */
function chains(lines: Line[], entries: Entry[], { mark }: Spelling): boolean {
	if (lines.some(({ text }) => !text('balance'))) return true;
	const after = lines.map(({ cell }) => Math.round(Number(decimalOf(cell('balance'), mark)) * 100));
	const before = entries.map(({ amount }, index) => (after[index] ?? 0) - amount);
	const follows = (later: number[], earlier: number[]) =>
		later.slice(1).every((balance, index) => balance === earlier[index]);
	return follows(before, after) || follows(after, before);
}

/** Reads any bank's table by the names of its columns. */
export function readStatementSheet(rows: SheetRow[]): Statement[] {
	const { preamble, lines: all, layout } = splitAtHeaders(rows);
	const lines = all.filter(isTransaction);
	const spelling = {
		mark: decimalMarkOf(lines.map((line) => line.cell(amountColumn(line) ?? 'amount'))),
		order: dateOrderOf(lines.map(({ text }) => text('date'))),
	};
	const named = asIban(GERMAN_IBAN.exec(preamble.map(({ cells }) => cells).join(';'))?.[0] ?? '');
	const byAccount = groupBy(lines, ({ text }) => asIban(text('account')) ?? named);
	return Array.from(byAccount, ([account, own]) => {
		const booked = own.filter((line) => !isPending(line));
		const entries = booked.map((line) => readEntry(line, spelling));
		const pendingCount = own.length - booked.length;
		return {
			account,
			layout,
			entries,
			pendingCount,
			isBalanced: chains(booked, entries, spelling),
		};
	});
}
