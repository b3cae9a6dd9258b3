import { LETTER, RECEIPT } from '@/__tests__/support/papers';
import { readText } from '@/domain/reading/readText';
import { readTillCode } from '@/domain/reading/tillCode';

const CONTEXT = {
	today: '2027-03-01',
	ownName: 'Malerbetrieb Yılmaz',
	ownVatId: 'DE136695976',
	state: 'DE-BY',
};
const read = (text) => readText([text], 'textLayer', CONTEXT);
const scan = (...passes) => readText(passes, 'ocr', CONTEXT);
const shares = ({ shares: all }) => all.map(({ vatRate, gross, vat }) => [vatRate, gross, vat]);
const deadlines = ({ deadlines: all }) =>
	all.map(({ date, purpose, isEstimate }) => `${isEstimate ? '~' : ''}${date} ${purpose}`);

const INVOICE = `Malerbetrieb Yılmaz  Gerüstbau Ott GmbH & Co. KG
Farbgasse 4  Ringstraße 9
Rechnung
Rechnungsnummer  Kundennummer  Rechnungsdatum
2027-0042  10077  10.02.2027
Leistungszeitraum: 01.01.2027 bis 31.01.2027
Ihre USt-IdNr.: DE136695976
1  Gerüstmiete  1.000,00 €  1.000,00 €
2  Anfahrt  250,00 €  250,00 €
Summe  1.250,00 €
zzgl. 19 % USt.  237,50 €
Gesamt  1.487,50 €
Zahlbar bis 24.02.2027 ohne Abzug, bis 17.02.2027 mit 2 % Skonto.
Stadtsparkasse München  IBAN DE02120300000000202051`;

describe('a till receipt', () => {
	it('gives the total and not the cash handed over', () => {
		const reading = scan(RECEIPT);
		expect(reading).toMatchObject({
			kind: 'receipt',
			supplier: 'Farbenhaus Lindner GmbH',
			docDate: '2027-01-04',
		});
		expect(reading).toMatchObject({ gross: 4974, vat: 774, number: '4711', paidVia: 'cash' });
		expect(shares(reading)).toEqual([
			[19, 4760, 760],
			[7, 214, 14],
		]);
	});

	it('mends a misread total from the VAT table and the change', () => {
		expect(scan(RECEIPT.replace('49,74', '49,14')).gross).toBe(4974);
	});

	it('takes spaced letters, decimal points and a trailing minus', () => {
		const reading = scan(
			'S U M M E  9.31\nBar  10.00\n19 %  4.79-  0.91-  5.70-\n7 %  14.03  0.98  15.01',
		);
		expect(shares(reading)).toEqual([
			[19, -570, -91],
			[7, 1501, 98],
		]);
	});

	it('leaves empty what two passes read differently', () => {
		const reading = scan(
			'Kiosk\nSumme 12,40\n03.02.27 10:15',
			'Kwesl\nSumme 12,90\n08.02.27 10:15',
		);
		expect(reading).toMatchObject({ supplier: null, docDate: null, gross: null, vat: null });
	});

	it('ignores the dates of an advert', () => {
		expect(scan(`${RECEIPT}\nGutschein gültig bis 28.02.2027\nNeu ab 01.02.2027`).docDate).toBe(
			'2027-01-04',
		);
	});
});

describe('an invoice', () => {
	it('gives the sender and not the business, the gross and not the net', () => {
		const reading = read(INVOICE);
		expect(reading).toMatchObject({
			kind: 'incoming_invoice',
			supplier: 'Gerüstbau Ott GmbH & Co. KG',
			vatId: null,
		});
		expect(reading).toMatchObject({
			number: '2027-0042',
			docDate: '2027-02-10',
			gross: 148750,
			vat: 23750,
		});
		expect(deadlines(reading)).toEqual(['2027-02-17 discount', '2027-02-24 pay']);
	});

	it('shares two rates that stand on lines of their own', () => {
		const reading = read(
			'Rechnung Nr. 7\nNetto 19 %  200,00\nNetto 7 %  100,00\nMwSt 19 %  38,00\nMwSt 7 %  7,00\nRechnungsbetrag  345,00',
		);
		expect(shares(reading)).toEqual([
			[19, 23800, 3800],
			[7, 10700, 700],
		]);
	});

	it('negates a credit note', () => {
		expect(read(INVOICE.replace('Rechnung\n', 'Gutschrift\n'))).toMatchObject({
			gross: -148750,
			vat: -23750,
		});
	});

	it('reads English, a foreign currency and reverse charge', () => {
		const reading =
			read(`Invoice\nInvoice number A1B2-0007\nDate of issue February 3, 2027\nDate due March 5, 2027
Cloudy Software Ltd.\nVAT IE6388047V\nSubtotal  $1,050.00\nTotal  $1,050.00\nTax to be paid on reverse charge basis`);
		expect(reading).toMatchObject({
			supplier: 'Cloudy Software Ltd.',
			number: 'A1B2-0007',
			docDate: '2027-02-03',
		});
		expect(reading).toMatchObject({ gross: 105000, vat: 0, currency: 'USD', taxMode: 'euService' });
		expect(deadlines(reading)).toEqual(['2027-03-05 pay']);
	});

	it('does not take a note about reminders for a reminder', () => {
		expect(read(`${INVOICE}\nNach Ablauf der Frist erfolgt eine Mahnung.`).letterType).toBe(
			'invoice',
		);
	});
});

describe('a letter', () => {
	it('gives sender, kind, amount, demands and each deadline with its sentence', () => {
		const reading = read(LETTER);
		expect(reading).toMatchObject({
			supplier: 'Finanzamt München',
			letterType: 'taxNotice',
			gross: 128450,
		});
		expect(reading.demands).toEqual(['pay', 'object']);
		// Posted on Monday 4 January, received on Friday the 8th, and a month from then.
		expect(deadlines(reading).sort()).toEqual(['2027-02-08 pay', '~2027-02-08 object']);
		expect(reading.deadlines.find(({ isEstimate }) => !isEstimate).text).toBe(
			'Bitte zahlen Sie den Betrag spätestens am 08.02.2027.',
		);
	});

	it.each([
		['Bitte reichen Sie die Unterlagen bis zum 15. März 2027 ein.', ['2027-03-15 submit']],
		['Der Beitrag ist am 01.04.2027 faellig.', ['2027-04-01 pay']],
		['Der Termin findet am 12.04.2027 um 9 Uhr statt.', ['2027-04-12 appear']],
		['Sie können binnen zwei Wochen nach Zustellung Einspruch einlegen.', ['~2027-03-15 object']],
		['Bitte überweisen Sie innerhalb von 10 Tagen.', ['~2027-03-11 pay']],
		['Der Beitrag gilt vom 01.03.2027 bis 31.12.2027.', []],
		['Die Rechnung war am 01.02.2027 fällig.', []],
		['Es gilt das Gesetz vom 22.05.1957.', []],
	])('finds the deadlines of "%s"', (sentence, expected) => {
		expect(
			deadlines(read(`München, den 01.03.2027\n\nSehr geehrter Herr Yılmaz,\n\n${sentence}`)),
		).toEqual(expected);
	});

	it('moves receipt and end of a tax notice past weekends', () => {
		// The fourth day is Saturday 23 January, so receipt is on Monday the 25th.
		expect(deadlines(read(LETTER.replace('04.01.2027', '19.01.2027')))).toContain(
			'~2027-02-25 object',
		);
	});

	it('takes a refund for no demand to pay', () => {
		const refund = LETTER.replace(/Bitte zahlen.*/, 'Das Guthaben wird erstattet.');
		expect(read(refund).demands).toEqual(['refund', 'object']);
	});
});

describe("a till's QR code", () => {
	const code = (process, end = '2027-01-31T23:30:00.000Z') =>
		`V0;K1;Kassenbeleg-V1;${process};18;112;${end};${end};ecdsa-plain-SHA256;unixTime;sig;key`;

	it('gives the amounts per rate, and the day in Germany', () => {
		const reading = readTillCode(code('Beleg^4.05_3.00_0.00_0.00_0.25^7.30:Unbar'));
		expect(reading).toMatchObject({
			docDate: '2027-02-01',
			gross: 730,
			vat: 85,
			paidVia: 'bank',
			tillId: 'K1;18',
		});
		expect(shares(reading)).toEqual([
			[19, 405, 65],
			[7, 300, 20],
			[0, 25, 0],
		]);
	});

	it.each([code('AVTraining^4.05_0.00_0.00_0.00_0.00^4.05:Bar'), 'https://shop.example/win'])(
		'is not %s',
		(text) => expect(readTillCode(text)).toBeNull(),
	);
});
