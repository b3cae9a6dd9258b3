import { essence } from '@/domain/bank/wording';

/** What the banks call each column, the preferred name first. Case and punctuation do not count. */
const COLUMN_NAMES = {
	date: [
		'Buchungstag',
		'Buchungsdatum',
		'Buchung',
		'Booking Date',
		'Abrechnungsdatum (UTC)',
		'Datum',
		'Date',
	],
	amount: [
		'Betrag',
		'Betrag (EUR)',
		'Betrag in EUR',
		'Umsatz in EUR',
		'Amount (EUR)',
		'Amount',
		'Gesamtbetrag (inkl. MwSt.)',
	],
	debit: ['Soll', 'Soll (EUR)'],
	credit: ['Haben', 'Haben (EUR)'],
	direction: ['Soll/Haben', 'S/H', 'Soll/Haben-Kennzeichen'],
	currency: ['Währung', 'Currency'],
	name: [
		'Begünstigter/Zahlungspflichtiger',
		'Name Zahlungsbeteiligter',
		'Auftraggeber / Begünstigter',
		'Begünstigter / Auftraggeber',
		'Auftraggeber/Empfänger',
		'Partner Name',
		'Name der Gegenpartei',
		'Payee',
		'Name',
	],
	payer: ['Zahlungspflichtige*r', 'Auftraggeber'],
	payee: ['Zahlungsempfänger*in', 'Empfänger'],
	purpose: ['Verwendungszweck', 'Payment Reference', 'Referenz', 'Purpose'],
	text: ['Buchungstext'],
	iban: [
		'IBAN Zahlungsbeteiligter',
		'Kontonummer/IBAN',
		'IBAN / Kontonummer',
		'Partner Iban',
		'IBAN der Gegenpartei',
		'IBAN',
		'Kontonummer',
		'Account number',
	],
	account: ['IBAN Auftragskonto', 'Auftragskonto', 'IBAN Kontoinhaber'],
	status: ['Status', 'Info'],
	balance: ['Saldo nach Buchung', 'Saldo'],
};

export type Column = keyof typeof COLUMN_NAMES;

/** Where each column stands; -1 if the file has none. */
export type Positions = (column: Column) => number;

const SPELLINGS = Object.entries(COLUMN_NAMES).map(
	([column, names]) => [column, names.map(essence)] as const,
);

/** The positions, if this row is a statement's header: it has a date, an amount and some text. */
export function readHeader(row: readonly string[]): Positions | undefined {
	const cells = row.map(essence);
	const found = new Map(
		SPELLINGS.map(([column, names]) => [
			column,
			names.map((name) => cells.indexOf(name)).find((index) => index >= 0) ?? -1,
		]),
	);
	const positions: Positions = (column) => found.get(column) ?? -1;
	const has = (...columns: Column[]) => columns.some((column) => positions(column) >= 0);
	const hasAmount = has('amount') || (has('debit') && has('credit'));
	return has('date') && hasAmount && has('purpose', 'text') ? positions : undefined;
}
