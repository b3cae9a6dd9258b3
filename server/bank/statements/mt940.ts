import type { Entry, Statement } from '@/domain/bank/statement';
import { type Cents, negate, sum } from '@/domain/money';

import { unreadable } from './unreadable';
import { accountName, checkedCents, checkedDay, purposeOr, requireEuro, toEntry } from './values';

interface Field {
	tag: string;
	lines: string[];
	place: number;
}

const TAG = /^:(20|21|25|28C?|6[02][FM]|61|64|65|86|13D?|34F|90[CD]|NS):/;
const BOOKING = /^(\d\d)(\d\d)(\d\d)(?:(\d\d)(\d\d)| {4})?(R?[CD])[A-Z]?(\d+,\d*)/;
const BALANCE = /^([CD])\d{6}([A-Z]{3})(\d+,\d*)/;
const SUBFIELD_WIDTH = 27;

export const isMt940 = (text: string): boolean =>
	/^:25:/m.test(text) && /^:6[01][FM]?:/m.test(text);

function fieldsOf(text: string): Field[] {
	const fields: Field[] = [];
	text.split(/\r\n?|\n/).forEach((line, index) => {
		const [opening, tag] = TAG.exec(line) ?? [];
		if (opening && tag) fields.push({ tag, lines: [line.slice(opening.length)], place: index + 1 });
		else if (!/^-\s*$|^-\}|^\{/.test(line)) fields.at(-1)?.lines.push(line);
	});
	return fields;
}

function centsOf(written: string, isDebit: boolean, place: number): Cents {
	const cents = checkedCents(written.replace(/,$/, '').replace(',', '.'), place, written);
	return isDebit ? negate(cents) : cents;
}

/** Interest is dated 30 February: such a day is the month's last. */
function clampedDay(year: number, month: string, day: string): string {
	const lastDay = new Date(Date.UTC(year, Number(month), 0)).getUTCDate();
	return `${year}-${month}-${Number(day) > lastDay && day <= '31' ? lastDay : day}`;
}

/** The booking date has no year of its own: it lies in the one nearest to the value date. */
function yearShift(valueMonth: string, month: string): number {
	const months = Number(valueMonth) - Number(month);
	return Math.abs(months) > 6 ? Math.sign(months) : 0;
}

function describe(information: string[]) {
	const text = information.join('');
	if (!/^\d{3}\?\d\d/.test(text)) {
		return { counterparty: '', counterpartyAccount: '', purpose: information.join(' ') };
	}
	const subfields = text.split(/\?(?=\d\d)/).slice(1);
	// A full subfield may end in the middle of a word; a shorter one ends a line.
	const joined = (keys: RegExp) =>
		subfields
			.filter((subfield) => keys.test(subfield))
			.map((subfield) => subfield.slice(2).padEnd(Math.min(SUBFIELD_WIDTH, subfield.length - 1)))
			.join('');
	return {
		counterparty: joined(/^3[23]/),
		counterpartyAccount: joined(/^31/),
		purpose: purposeOr(joined(/^(2\d|6[0-3])/), joined(/^00/)),
	};
}

function readEntry({ lines: [line = ''], place }: Field, next: Field | undefined): Entry {
	const [
		,
		year,
		valueMonth = '',
		valueDay = '',
		month = valueMonth,
		day = valueDay,
		mark,
		written,
	] = BOOKING.exec(line) ?? [];
	if (!written) throw unreadable('statementDamaged', { place });
	const date = clampedDay(2000 + Number(year) + yearShift(valueMonth, month), month, day);
	return toEntry({
		bookingDate: checkedDay(date, place, line.slice(0, 10)),
		// RC takes a credit back, so money leaves; RD takes a debit back.
		amount: centsOf(written, mark === 'D' || mark === 'RC', place),
		...describe(next?.tag === '86' ? next.lines : []),
	});
}

function balanceOf(fields: Field[], tag: '60' | '62'): Cents {
	const field = fields.find((each) => each.tag.startsWith(tag));
	if (!field) throw unreadable('statementCutOff');
	const [, mark, currency = '', written] = BALANCE.exec(field.lines[0] ?? '') ?? [];
	if (!written) throw unreadable('statementDamaged', { place: field.place });
	requireEuro(currency);
	return centsOf(written, mark === 'D', field.place);
}

function readStatement(fields: Field[]): Statement {
	const entries = fields.flatMap((field, index) =>
		field.tag === '61' ? readEntry(field, fields[index + 1]) : [],
	);
	// MT942, which some banks append, lists what is not booked yet.
	const isPending = fields.some(({ tag }) => tag === '34F');
	const change = isPending ? 0 : balanceOf(fields, '62') - balanceOf(fields, '60');
	return {
		account: accountName(fields.find(({ tag }) => tag === '25')?.lines[0] ?? ''),
		layout: 'mt940',
		entries: isPending ? [] : entries,
		pendingCount: isPending ? entries.length : 0,
		isBalanced: isPending || change === sum(entries.map(({ amount }) => amount)),
	};
}

export function readMt940(text: string): Statement[] {
	const statements: Field[][] = [];
	// FinTS allows "@@" in place of a line break.
	for (const field of fieldsOf(text.replace(/@@(?=:\d\d|-)/g, '\n'))) {
		if (field.tag === '25') statements.push([]);
		statements.at(-1)?.push(field);
	}
	if (statements.length === 0) throw unreadable('statementUnknown');
	return statements.map(readStatement);
}
