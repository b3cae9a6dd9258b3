import {
	downPayment,
	HOUSEHOLD,
	item,
	letterOf,
	manyLines,
	PAINTERS_QUOTE,
} from '@/__tests__/support/letters';
import { pagesOf, textOf } from '@/__tests__/support/printed';
import { findUnprintable, letterFileName, renderLetter } from '@/templates/letter';
import { giroCodeText } from '@/templates/letter/giroCode';
import { firstUnprintable } from '@/templates/printable';

const pdfOf = async (shape) => (await renderLetter(letterOf(shape), null)).pdf;
const printed = async (shape) => textOf(await pdfOf(shape));
const missingIn = (text, parts) => parts.filter((part) => !text.includes(part));

const FINAL = {
	kind: 'finalInvoice',
	buyer: HOUSEHOLD,
	isPropertyWork: true,
	documentDiscount: { percent: '3' },
	skonto: { percent: '2', days: 10 },
	deductions: [downPayment('RE2027-7', 63550)],
	lines: [
		...['180.00', '383.25', '1332.25', '380.00'].map((price) =>
			item('Arbeit', '1', price, { labourPercent: '70' }),
		),
		item('Stunden', '3.5', '58.00', { labourPercent: '100' }),
	],
};

it('states all that § 14 (4) UStG and § 35a GmbHG ask for', async () => {
	expect(
		missingIn(await printed({}), [
			'Malerbetrieb Yılmaz & Söhne GmbH · Lindenstraße 12 · 50674 Köln',
			'Wiśniewski Hausverwaltung KG Am Römerturm 3 50667 Köln',
			'Nummer RE2027-1 Datum 20.04.2027 Leistungsdatum 16.04.2027',
			'Wand streichen 2 Std. 100,00 19 % 200,00',
			'19 % USt. auf 200,00 € 38,00 € Gesamtbetrag inkl. USt. 238,00 €',
			'Steuernummer 214/5812/0815',
			'Sitz: Köln Amtsgericht Köln, HRB 48151 Geschäftsführung: Ayşe Yılmaz, Emre Yılmaz',
		]),
	).toEqual([]);
});

it('prices options without counting them, and tells a consumer of withdrawal', async () => {
	const text = await printed({ ...PAINTERS_QUOTE, kind: 'quote', buyer: HOUSEHOLD });
	expect(
		missingIn(text, [
			'Summe Abschnitt 1 542,78',
			'Alternative zu Pos. 2.1',
			'(1.261,08)',
			'Summe Abschnitt 2 1.027,86',
			'3 % Rabatt -47,12 €',
			'Gesamtbetrag inkl. USt. 1.812,99 €',
			'binnen vierzehn Tagen',
			'Muster-Widerrufsformular',
		]),
	).toEqual([]);
	expect(await printed({ ...PAINTERS_QUOTE, kind: 'quote' })).not.toContain('Widerruf');
});

it('shows a final invoice as the rest, with VAT on the rest alone', async () => {
	const text = await printed(FINAL);
	expect(
		missingIn(text, [
			'Gesamtleistung netto 2.404,14 €',
			'Rechnung RE2027-7 vom 29.03.2027',
			'-635,50 €',
			'19 % USt. auf 1.768,64 € 336,04 € Restbetrag 2.104,68 €',
			'2.072,94 € (1.741,97 € netto und 330,97 € USt.)',
			'bis zum 30.04.2027 ziehen Sie 2 % Skonto (42,09 €) ab und zahlen 2.062,59 €',
			'zwei Jahre',
			'30 Tagen',
		]),
	).toEqual([]);
	expect(text).not.toContain('456,79');
});

it('prints no rate for a small business', async () => {
	const text = await printed({ taxMode: 'smallBusiness' });
	expect(text).toContain('Steuerbefreiung für Kleinunternehmer (§ 19 UStG)');
	expect(text).not.toMatch(/%|USt\./);
});

it('keeps the prescribed German words in an English letter', async () => {
	const buyer = { language: 'en', vatId: 'ATU13585627' };
	expect(
		missingIn(await printed({ taxMode: 'euService', buyer }), [
			'Invoice RE2027-1',
			'Steuerschuldnerschaft des Leistungsempfängers',
			'ATU13585627',
			'DE136695976',
		]),
	).toEqual([]);
});

it.each([
	['200 lines', manyLines(200)],
	['a line longer than a page', [item('Lang', '1', '1', { description: 'Wort '.repeat(3000) })]],
])('numbers the pages of %s and totals once', async (_, lines) => {
	const pages = pagesOf(await pdfOf({ lines }));
	expect(pages.length).toBeGreaterThan(2);
	pages.forEach((page, index) => expect(page).toContain(`Seite ${index + 1} von ${pages.length}`));
	expect(pages.join().match(/Gesamtbetrag/g)).toHaveLength(1);
});

it('prints markup as text, and invisible signs spoil no other letter', async () => {
	const text = '#panic() *fett* $x$ <a> @b // c';
	const lines = [item(text, '1', '1'), item('J\u200eQ\u00adX\u200b JQX Олена', '1', '1')];
	expect(missingIn(await printed({ lines }), [text, 'JQX JQX Олена'])).toEqual([]);
});

it('gives a draft neither XML nor a code to pay it by', async () => {
	const draft = letterOf({ number: null, lines: [] });
	const { pdf, xml } = await renderLetter(draft, null);
	expect(xml).toBeNull();
	expect(textOf(pdf)).toContain('Rechnung (Entwurf)');
	expect(giroCodeText(letterOf({ number: null }))).toBeNull();
});

it('renders the same letter to the same bytes', async () => {
	expect(Buffer.from(await pdfOf({})).equals(await pdfOf({}))).toBe(true);
});

it('puts the amount to pay into the GiroCode', () => {
	expect(giroCodeText(letterOf(FINAL))).toBe(
		'BCD\n002\n1\nSCT\nCOBADEFFXXX\nMalerbetrieb Yılmaz & Söhne GmbH\nDE89370400440532013000\nEUR2104.68\n\n\nRE2027-1',
	);
	const kept = letterOf({
		taxMode: 'reverseCharge',
		retention: { percent: '5', releaseDate: '2029-01-01' },
		lines: [item('Putz', '412.5', '18.40')],
	});
	expect(giroCodeText(kept)).toContain('EUR7210.50');
	expect(giroCodeText(letterOf({ kind: 'cancellation' }))).toBeNull();
});

it('names each field with a character that no font has', () => {
	const letter = letterOf({
		buyer: { name: '王', notes: '🦄' },
		seller: { name: 'محمد Şahin Łódź Олена ✓' },
		lines: [item('Gut', '1', '1'), item('Einhorn 🦄', '1', '1')],
	});
	expect(findUnprintable(letter)).toEqual([
		{ field: 'lines.1.text', code: 'unprintable', params: { character: '🦄' } },
		{ field: 'customer.name', code: 'unprintable', params: { character: '王' } },
	]);
});

it('can set every character that it lets through, in both weights', async () => {
	const all = Array.from({ length: 0x20000 }, (_, code) => String.fromCodePoint(code));
	const text = all.filter((character) => !firstUnprintable(character)).join(' ');
	const lines = text.match(/.{1,2000}/gsu).flatMap((part) => [
		{ kind: 'section', text: part },
		{ kind: 'text', text: part },
	]);
	expect(lines.length).toBeGreaterThan(10);
	await expect(pdfOf({ format: 'pdf', lines })).resolves.toBeDefined();
});

it('makes a file name without path or special signs', () => {
	const letter = letterOf({ kind: 'confirmation', number: 'A/B*2027-4.2' });
	expect(letterFileName(letter, 'pdf')).toBe('Auftragsbestaetigung_A-B-2027-4.2.pdf');
});

it.each(['correction', 'cancellation'])(
	'a %s lowers the labour cost and certifies none',
	async (kind) => {
		const lines = [item('Tür', '1', '100.00', { labourPercent: '70' })];
		const text = await printed({ kind, buyer: HOUSEHOLD, lines });
		expect(text).toContain('Die Arbeitskosten nach § 35a EStG mindern sich um 83,30 €.');
		expect(text).not.toContain('Arbeitskosten der Gesamtleistung');
	},
);
