import type { Balance } from '@/domain/datev/balances';
import { fiscalYearName } from '@/domain/datev/fiscalYears';
import type { Day } from '@/domain/days';
import type { TaxCase } from '@/domain/ledger/postings';
import { type Cents, sum } from '@/domain/money';
import { formatIn } from '@/templates/format';

export interface VatSum {
	/** `YYYY-MM` */
	month: string;
	taxCase: TaxCase;
	net: Cents;
	vat: Cents;
}

export interface OpenItem {
	account: number;
	name: string;
	reference: string;
	since: Day;
	/** Positive is owed to the business. */
	open: Cents;
}

export interface ShiftedVat {
	reference: string;
	text: string;
	bookingDate: Day;
	taxDate: Day;
	vat: Cents;
}

const CASE_NAMES: Record<TaxCase, string> = {
	vat19: 'Umsätze 19 %',
	vat7: 'Umsätze 7 %',
	photovoltaic: 'Umsätze 0 % (§ 12 Abs. 3)',
	exempt: 'Steuerfreie Umsätze',
	smallBusiness: 'Umsätze nach § 19',
	reverseCharge: 'Umsätze nach § 13b',
	euService: 'Leistungen in die EU',
	euGoods: 'Lieferungen in die EU',
	export: 'Ausfuhrlieferungen',
	nonEuService: 'Leistungen in Drittländer',
	input19: 'Vorsteuer 19 %',
	input7: 'Vorsteuer 7 %',
	noInput: 'Ausgaben ohne Vorsteuer',
	boughtBuildingWork: '§ 13b Bauleistungen, mit Vorsteuer',
	boughtEuService: '§ 13b aus der EU, mit Vorsteuer',
	boughtForeignService: '§ 13b aus Drittländern, mit Vorsteuer',
	boughtEuGoods19: 'EU-Erwerb 19 %, mit Vorsteuer',
	boughtEuGoods7: 'EU-Erwerb 7 %, mit Vorsteuer',
	boughtBuildingWorkNoDeduction: '§ 13b Bauleistungen, ohne Vorsteuer',
	boughtEuServiceNoDeduction: '§ 13b aus der EU, ohne Vorsteuer',
	boughtForeignServiceNoDeduction: '§ 13b aus Drittländern, ohne Vorsteuer',
	boughtEuGoods19NoDeduction: 'EU-Erwerb 19 %, ohne Vorsteuer',
	boughtEuGoods7NoDeduction: 'EU-Erwerb 7 %, ohne Vorsteuer',
};

const CASE_ORDER = Object.keys(CASE_NAMES);

/** Keeps the sheet short; the totals always cover every line. */
const MOST_LINES = 300;

const { amount, day } = formatIn('de');
const month = (date: string) => `${date.slice(5, 7)}/${date.slice(0, 4)}`;

interface Part {
	title: string;
	intro?: string;
	head: string[];
	/** The columns after these hold amounts. */
	textColumns: number;
	total?: string[];
}

function part<Item>(
	{ intro, total, ...rest }: Part,
	items: Item[],
	toRow: (item: Item) => string[],
	most = MOST_LINES,
) {
	const rows = items.slice(0, most).map(toRow);
	const more = items.length > most ? `… und ${items.length - most} weitere.` : null;
	return rows.length ? [{ ...rest, intro: intro ?? null, total: total ?? null, rows, more }] : [];
}

/** Debtors and creditors are summed, as they would stand on the collective accounts. */
function collected(balances: Balance[], accountLength: number): Balance[] {
	const lines = new Map<string, Balance>();
	for (const balance of balances) {
		const isPerson = balance.number.length > accountLength;
		const group = { number: '', name: balance.number < '7' ? 'Debitoren' : 'Kreditoren' };
		const key = isPerson ? group.name : balance.number;
		const line = lines.get(key) ?? { ...balance, ...(isPerson && group), debit: 0, credit: 0 };
		const [debit, credit] = [line.debit + balance.debit, line.credit + balance.credit];
		lines.set(key, { ...line, debit, credit });
	}
	return [...lines.values()];
}

export function accountsPart(
	balances: Balance[],
	books: { year: number; accountLength: number; fiscalYearStart: number },
) {
	const ofYear = balances.filter(({ year }) => year === books.year);
	const turnover = amount(sum(ofYear.map(({ debit }) => debit)));
	const side = (cents: Cents) => `${amount(Math.abs(cents))} ${cents < 0 ? 'H' : 'S'}`;
	return part(
		{
			title: `Summen je Konto, Wirtschaftsjahr ${fiscalYearName(books.year, books.fiscalYearStart)}`,
			intro: 'In Euro und brutto wie im Stapel; DATEV rechnet die Steuer beim Einlesen heraus.',
			head: ['Konto', 'Bezeichnung', 'Soll', 'Haben', 'Saldo'],
			textColumns: 2,
			total: ['', 'Summe', turnover, turnover, ''],
		},
		collected(ofYear, books.accountLength),
		({ number, name, debit, credit }) => {
			const balance = debit === credit ? '' : side(debit - credit);
			return [number, name, amount(debit), amount(credit), balance];
		},
	);
}

export function vatPart(sums: VatSum[]) {
	const order = ({ taxCase }: VatSum) => CASE_ORDER.indexOf(taxCase);
	return part(
		{
			title: 'Umsatzsteuer je Steuersatz',
			intro: 'Aus den Buchungen dieses Pakets, nach dem Monat, in dem die Steuer entsteht.',
			head: ['Monat', 'Art', 'Netto', 'Steuer'],
			textColumns: 2,
		},
		[...sums].sort((a, b) => a.month.localeCompare(b.month) || order(a) - order(b)),
		(each) => [month(each.month), CASE_NAMES[each.taxCase], amount(each.net), amount(each.vat)],
	);
}

/** The adviser has to act on each of these, so none is left off. */
export const shiftedPart = (shifted: ShiftedVat[]) =>
	part(
		{
			title: 'Bitte der Steuerperiode zuordnen',
			intro: 'Diese Steuer gehört in einen anderen Monat, als der Stapel sicher erkennen lässt.',
			head: ['Beleg', 'Buchung', 'Belegdatum', 'Steuerperiode', 'Steuer'],
			textColumns: 4,
		},
		shifted,
		(each) => [
			each.reference,
			each.text,
			day(each.bookingDate),
			month(each.taxDate),
			amount(each.vat),
		],
		Infinity,
	);

export const openItemsPart = (items: OpenItem[]) =>
	part(
		{
			title: 'Offene Posten',
			intro: 'Nach allen bisher übergebenen Buchungen; Verbindlichkeiten sind negativ.',
			head: ['Konto', 'Name', 'Beleg', 'Datum', 'Offen'],
			textColumns: 4,
			total: ['', 'Summe', '', '', amount(sum(items.map(({ open }) => open)))],
		},
		items,
		(item) => [String(item.account), item.name, item.reference, day(item.since), amount(item.open)],
	);
