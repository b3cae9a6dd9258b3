import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { encode } from 'uqr';

GlobalFonts.registerFromPath(
	require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
	'Print',
);

export const RECEIPT = `Farbenhaus Lindner GmbH
Am Markt 3
80331 München
Wandfarbe weiß 10 l    47,60 A
Brezel    2,14 B
SUMME EUR    49,74
Gegeben Bar    50,00
Rückgeld    0,26
MwSt    Netto    Steuer    Brutto
A 19 %    40,00    7,60    47,60
B 7 %    2,00    0,14    2,14
04.01.2027 09:41  Bon-Nr. 4711`;

export const LETTER = `Finanzamt München
Deroystraße 4, 80335 München

Malerbetrieb Yılmaz
Farbgasse 4

Datum: 04.01.2027

Bescheid für 2025 über Umsatzsteuer

Sehr geehrte Damen und Herren,
Ihre Erklärung vom 12.11.2026 haben wir geprüft.

Gesamtbetrag    1.284,50 EUR

Bitte zahlen Sie den Betrag spätestens am 08.02.2027.

Rechtsbehelfsbelehrung
Der Einspruch ist innerhalb eines Monats nach Bekanntgabe einzulegen.`;

/** The text as a JPEG of a till receipt, with a QR code beneath it if one is given. */
export function photoOf(text, code?) {
	const lines = text.split('\n');
	const modules = code ? encode(code, { border: 4 }).data : [];
	const top = 80 + lines.length * 56;
	const canvas = createCanvas(900, top + modules.length * 6 + 40);
	const pen = canvas.getContext('2d');
	pen.fillStyle = '#f4f1ea';
	pen.fillRect(0, 0, canvas.width, canvas.height);
	pen.fillStyle = '#222';
	pen.font = '36px Print';
	lines.forEach((line, index) => pen.fillText(line, 50, 80 + index * 56));
	modules.forEach((row, y) =>
		row.forEach((isDark, x) => isDark && pen.fillRect(200 + x * 6, top + y * 6, 6, 6)),
	);
	return canvas.toBuffer('image/jpeg');
}

/** The text as a PDF with a text layer. `change` may encrypt it or attach a file. */
export async function pdfOf(text, change = (pdf) => pdf) {
	const pdf = await PDFDocument.create();
	const font = await pdf.embedFont(StandardFonts.Helvetica);
	pdf
		.addPage()
		.drawText(text.replaceAll('ı', 'i'), { x: 60, y: 780, size: 11, lineHeight: 16, font });
	await change(pdf);
	return Buffer.from(await pdf.save());
}

export const invoiceXml = ({
	root = 'Invoice',
	currency = 'EUR',
	seller = 'Müller &amp; S&#246;hne KG',
} = {}) =>
	`<${root} xmlns="urn:oasis:names:specification:ubl:schema:xsd:${root}-2" xmlns:a="urn:a" xmlns:b="urn:b">
	<b:ID>R-77</b:ID><b:IssueDate>2027-01-04</b:IssueDate><b:DueDate>2027-03-18</b:DueDate>
	<b:DocumentCurrencyCode>${currency}</b:DocumentCurrencyCode>
	<a:AccountingSupplierParty><a:Party><a:PartyLegalEntity>
		<b:RegistrationName>${seller}</b:RegistrationName>
	</a:PartyLegalEntity></a:Party></a:AccountingSupplierParty>
	<a:TaxTotal><b:TaxAmount currencyID="${currency}">95.00</b:TaxAmount><a:TaxSubtotal>
		<b:TaxableAmount>500.00</b:TaxableAmount><b:TaxAmount>95.00</b:TaxAmount>
		<a:TaxCategory><b:ID>S</b:ID><b:Percent>19</b:Percent></a:TaxCategory>
	</a:TaxSubtotal></a:TaxTotal>
	<a:LegalMonetaryTotal>
		<b:TaxExclusiveAmount>500.00</b:TaxExclusiveAmount><b:TaxInclusiveAmount>595.00</b:TaxInclusiveAmount>
	</a:LegalMonetaryTotal>
	<a:${root}Line><b:InvoicedQuantity unitCode="MTK">20</b:InvoicedQuantity>
		<b:LineExtensionAmount>500.00</b:LineExtensionAmount><a:Item><b:Name>Gerüstmiete</b:Name></a:Item>
	</a:${root}Line>
</${root}>`;

/** Asks again until `isDone` holds for the answer. */
export async function pollUntil(ask, isDone) {
	for (;;) {
		const answer = await ask();
		if (isDone(answer)) return answer;
		await new Promise((resolve) => setTimeout(resolve, 25));
	}
}

/** Uploads a file, has it read, and gives the document once that has ended. */
export async function analyse(client, bytes, name = 'file', fields = {}) {
	const { id } = await client.post('/documents', {
		...fields,
		fileKey: await client.upload(bytes, name),
	});
	await client.post(`/documents/${id}/analyse`);
	return pollUntil(
		() => client.get(`/documents/${id}`),
		({ status }) => status !== 'analysing',
	);
}
