import { fromScaled } from '@/domain/money';

export const PAYROLL_PROGRAMS = ['lodas', 'lohnUndGehalt'] as const;
export type PayrollProgram = (typeof PAYROLL_PROGRAMS)[number];

export interface PayrollRow {
	personnelNo: number;
	wageType: number;
	/** Hours in hundredths; negative in a correction. */
	hundredths: number;
}

export interface PayrollInput {
	consultantNo: string;
	clientNo: string;
	/** `YYYY-MM` */
	month: string;
	rows: PayrollRow[];
}

const fileOf = (lines: string[]) => lines.map((line) => `${line}\r\n`).join('');

export const germanHours = (hundredths: number): string =>
	fromScaled(hundredths, 2).replace('.', ',');

/** Processing key 1 (`bs_nr`) says that the value is hours. The period is the month's first day. */
function lodasFile({ consultantNo, clientNo, month, rows }: PayrollInput): string {
	const period = `01.${month.slice(5)}.${month.slice(0, 4)}`;
	return fileOf([
		'[Allgemein]',
		'Ziel=LODAS',
		'Version_SST=1.0',
		`BeraterNr=${consultantNo}`,
		`MandantenNr=${clientNo}`,
		'Datumsformat=TT.MM.JJJJ',
		'Feldtrennzeichen=;',
		'Zahlenkomma=,',
		'[Satzbeschreibung]',
		'1;u_lod_bwd_buchung_standard;abrechnung_zeitraum#bwd;pnr#bwd;bs_nr#bwd;bs_wert_butab#bwd;la_eigene#bwd;',
		'[Bewegungsdaten]',
		...rows.map(
			(row) => `1;${period};${row.personnelNo};1;${germanHours(row.hundredths)};${row.wageType};`,
		),
	]);
}

/** A month's hours go into `Wert`, since `Stundenanzahl` takes at most 24. */
const lohnUndGehaltFile = ({ consultantNo, clientNo, month, rows }: PayrollInput): string =>
	fileOf([
		`${consultantNo};${clientNo};${month.slice(5)}/${month.slice(0, 4)}`,
		...rows.map(
			(row) => `${row.personnelNo};;;${row.wageType};;;${germanHours(row.hundredths)};;;;`,
		),
	]);

export const payrollFile = (program: PayrollProgram, input: PayrollInput): string =>
	program === 'lodas' ? lodasFile(input) : lohnUndGehaltFile(input);

const LOHN_UND_GEHALT_FIELDS = [
	'Personalnummer',
	'Kalendertag',
	'Ausfallschlüssel',
	'Lohnartennummer',
	'Stundenanzahl',
	'Tagesanzahl',
	'Wert',
	'Abweichender Faktor',
	'Abweichende Lohnveränderung',
	'Kostenstellennummer',
	'Kostenträger',
];

/** The format description that the adviser loads into Lohn und Gehalt once. */
export const LOHN_UND_GEHALT_INI = fileOf([
	'[Allgemein]',
	`Feldanzahl = ${LOHN_UND_GEHALT_FIELDS.length}`,
	'Feldtrennzeichen = Strichpunkt',
	'Satztrennzeichen = Enter/Return',
	'Zahlenkomma = ,',
	'Datumstrennzeichen = /',
	'[Feldinhalt]',
	...LOHN_UND_GEHALT_FIELDS.map((name, index) => `Feld${index + 1} = ${name}`),
]);

/** DATEV adds up what it imports, so a month that was sent before goes out as differences. */
export function rowsToSend(current: PayrollRow[], sent: PayrollRow[]): PayrollRow[] {
	const rows = new Map<string, PayrollRow>();
	const takenBack = sent.map((row) => ({ ...row, hundredths: -row.hundredths }));
	for (const row of [...current, ...takenBack]) {
		const key = `${row.personnelNo};${row.wageType}`;
		rows.set(key, { ...row, hundredths: row.hundredths + (rows.get(key)?.hundredths ?? 0) });
	}
	return [...rows.values()]
		.filter((row) => row.hundredths !== 0)
		.sort((a, b) => a.personnelNo - b.personnelNo || a.wageType - b.wageType);
}
