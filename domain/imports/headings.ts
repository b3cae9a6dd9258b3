import { cellText, type SheetRow } from '@/domain/sheets';

import { IMPORT_FIELDS, type ImportField, type ImportKind } from './schemas';

/** Without case, accents, spaces and punctuation; "Straße" and "STRASSE" become the same. */
export const simplify = (text: string): string =>
	text
		.normalize('NFC')
		.toLowerCase()
		.replace(/[äöü]/g, (vowel) => `${vowel.normalize('NFD')[0]}e`)
		.replaceAll('ß', 'ss')
		.normalize('NFKD')
		.replace(/[^\p{L}\p{N}]/gu, '');

/** The headings of each field, the likeliest first. Our own exports use the first. */
const HEADINGS: Record<ImportField, string> = {
	name: 'Name|Kunde|Kundenname|Name 1|Customer|Customer name|Client|Full name',
	company: 'Firma|Firmenname|Unternehmen|Organisation|Company|Company name|Organization',
	firstName: 'Vorname|First name|Given name',
	lastName: 'Nachname|Familienname|Last name|Surname|Family name',
	kind: 'Art|Kundenart|Kundentyp|Typ|Kind|Type|Customer type',
	street:
		'Straße|Straße und Hausnummer|Straße, Nr.|Straße/Hausnr.|Straße 1|Str.|Anschrift|Adresse|Street|Street and number|Street address|Address|Address 1|Address line 1',
	houseNumber: 'Hausnummer|Hausnr.|House number|House no.',
	postcode: 'PLZ|Postleitzahl|PLZ 1|Postcode|Postal code|ZIP|ZIP code',
	city: 'Ort|Stadt|Wohnort|Ort 1|PLZ/Ort|PLZ und Ort|City|Town',
	country: 'Land|Länderkürzel|Ländercode|Land 1|Country|Country code',
	email: 'E-Mail|E-Mail-Adresse|E-Mail 1|Mail|E-mail address',
	phone: 'Telefon|Telefonnummer|Telefon 1|Tel.|Phone|Phone number|Telephone|Mobil|Handy|Mobile',
	contactName: 'Ansprechpartner|Ansprechperson|Kontaktperson|Contact person|Contact name',
	vatId:
		'USt-IdNr.|USt-ID|Umsatzsteuer-ID|Umsatzsteuer-Identifikationsnummer|UID|EU-UStID|VAT ID|VAT number',
	leitwegId: 'Leitweg-ID|Leitweg',
	registerNumber: 'Registernummer|Handelsregisternummer|Handelsregister|Register number',
	reverseChargeUntil: '§ 13b-Bescheinigung bis',
	language: 'Sprache|Language',
	paymentDays: 'Zahlungsziel in Tagen|Zahlungsziel|Zahlungsfrist|Days to pay|Payment days',
	notes: 'Notizen|Notiz|Bemerkung|Bemerkungen|Kommentar|Notes|Note|Comment',
	archived: 'Archiviert|Archived',
	description: 'Beschreibung|Langtext|Artikelbeschreibung|Description|Details',
	unit: 'Einheit|Mengeneinheit|ME|Einh.|Unit',
	netPrice:
		'Nettopreis|Netto|Preis netto|VK netto|Verkaufspreis netto|Einzelpreis netto|Net price|Price net|Net|Verkaufspreis|Einzelpreis|Preis|VK|EP|Unit price|Price',
	grossPrice:
		'Bruttopreis|Brutto|Preis brutto|VK brutto|Verkaufspreis brutto|Einzelpreis brutto|Gross price|Price gross|Gross',
	vatRate:
		'Steuersatz|USt.|MwSt.|USt-Satz|MwSt-Satz|Umsatzsteuer|Mehrwertsteuer|Steuer|Steuerart|VAT rate|VAT|Tax rate|Tax',
	zeroReason: 'Grund für 0 %|Reason for 0 %',
	labourPercent: 'Lohnanteil in %|Arbeitsanteil|Labour share|Labor share',
};

const ITEM_NAME =
	'Bezeichnung|Artikelbezeichnung|Artikelname|Name|Kurztext|Leistung|Artikel|Produkt|Titel|Item name|Item|Product|Service|Title';

export const headingsOf = (kind: ImportKind, field: ImportField): string[] =>
	(kind === 'items' && field === 'name' ? ITEM_NAME : HEADINGS[field]).split('|');

const withoutUnit = (heading: string) =>
	simplify(heading.replace(/\bin (%|€|eur|prozent)|\beuro?\b/gi, ''));

/** The field of each column, or null. No field gets two columns. */
export function matchColumns(kind: ImportKind, { cells }: SheetRow): (ImportField | null)[] {
	const titles = cells.map((cell) => withoutUnit(cellText(cell)));
	const columns: (ImportField | null)[] = titles.map(() => null);
	for (const field of IMPORT_FIELDS[kind]) {
		const index = [...headingsOf(kind, field), field]
			.map((heading) => titles.indexOf(withoutUnit(heading)))
			.find((found) => found >= 0 && !columns[found]);
		if (index !== undefined) columns[index] = field;
	}
	// A price list with only a description calls its items by it.
	const isNameless = !columns.includes('name');
	return columns.map((field) => (field === 'description' && isNameless ? 'name' : field));
}

const TITLE_ROWS = 30;

/** The row with the most known headings, which may stand below a title. */
export function findHeader(kind: ImportKind, rows: SheetRow[]): SheetRow | undefined {
	const top = rows.slice(0, TITLE_ROWS);
	const scores = top.map((row) => matchColumns(kind, row).filter(Boolean).length);
	const best = Math.max(...scores);
	const header = top[scores.indexOf(best)];
	// One hit further down is more likely an item called "Service" than a heading.
	return best > 1 || (best === 1 && header === top[0]) ? header : undefined;
}
