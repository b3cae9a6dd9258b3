import sharp from 'sharp';

import { openOffice } from '@/__tests__/support/office';
import { analyse, invoiceXml, LETTER, pdfOf, photoOf, RECEIPT } from '@/__tests__/support/papers';
import { localReader } from '@/server/reading/reader';

let office;
beforeAll(async () => (office = await openOffice({ services: { reader: localReader() } })));

const RECEIPT_FIELDS = {
	status: 'review',
	supplier: 'Farbenhaus Lindner GmbH',
	docDate: '2027-01-04',
	gross: '49.74',
	vat: '7.74',
};

describe('the real reader', () => {
	it.each([0, 90, 180])('reads a photo that is turned by %d degrees', async (degrees) => {
		const photo = await sharp(photoOf(RECEIPT)).rotate(degrees).toBuffer();
		expect(await analyse(office, photo)).toMatchObject(RECEIPT_FIELDS);
	});

	it("trusts a till's code over the print", async () => {
		const time = '2027-01-05T08:00:00.000Z';
		const code = `V0;K1;Kassenbeleg-V1;Beleg^11.90_0.00_0.00_0.00_0.00^11.90:Unbar;7;9;${time};${time};a;b;c;d`;
		expect(await analyse(office, photoOf(RECEIPT, code))).toMatchObject({
			...{
				supplier: 'Farbenhaus Lindner GmbH',
				docDate: '2027-01-05',
				gross: '11.90',
				vat: '1.90',
			},
			proposal: { source: 'tillCode', paidVia: 'bank', amounts: [{ vatRate: 19, gross: '11.90' }] },
		});
	});

	it('reads a PDF by its text, whatever it is called, and finds it by a word', async () => {
		const letter = await analyse(office, await pdfOf(LETTER), 'photo.jpg');
		expect(letter).toMatchObject({
			kind: 'letter',
			supplier: 'Finanzamt München',
			gross: '1284.50',
		});
		expect(letter.summary).toContain('Es ist ein Steuerbescheid.');
		expect((await office.get('/documents?q=rechtsbehelf+munchen')).items).toMatchObject([
			{ id: letter.id },
		]);
		const { headers } = await office.request('GET', `/files/${letter.fileKey}`);
		expect(headers.get('Content-Type')).toBe('application/pdf');
	});

	it('trusts embedded XML over the page', async () => {
		const pdf = await pdfOf(LETTER, (one) =>
			one.attach(Buffer.from(invoiceXml()), 'XRechnung.XML'),
		);
		expect(await analyse(office, pdf)).toMatchObject({
			supplier: 'Müller & Söhne KG',
			gross: '595.00',
			hasPage: true,
		});
	});

	it.each([
		['UTF-16', Buffer.from(`\ufeff${invoiceXml()}`, 'utf16le')],
		[
			'Latin-1',
			Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${invoiceXml()}`, 'latin1'),
		],
	])('reads XML in %s', async (_, bytes) => {
		const { supplier, invoice, deadlines } = await analyse(office, bytes);
		expect([supplier, invoice.lines[0].text, deadlines[0].date]).toEqual([
			'Müller & Söhne KG',
			'Gerüstmiete',
			'2027-03-18',
		]);
	});

	it('negates a credit note', async () => {
		expect(await analyse(office, invoiceXml({ root: 'CreditNote' }))).toMatchObject({
			gross: '-595.00',
			vat: '-95.00',
		});
	});

	const blank = (size) =>
		sharp({ create: { width: size, height: size, channels: 3, background: 'white' } })
			.png()
			.toBuffer();

	it.each([
		[
			'an encrypted PDF',
			() => pdfOf(LETTER, (pdf) => pdf.encrypt({ userPassword: 'secret' })),
			'fileEncrypted',
		],
		['a truncated PDF', async () => (await pdfOf(LETTER)).subarray(0, 700), 'fileDamaged'],
		[
			'a PDF of 101 pages',
			() => pdfOf('', (pdf) => Array.from({ length: 100 }, () => pdf.addPage())),
			'fileTooManyPages',
		],
		['a truncated photo', () => photoOf(RECEIPT).subarray(0, 9000), 'fileDamaged'],
		['an image of 64 megapixels', () => blank(8000), 'fileTooManyPixels'],
		['a blank page', () => blank(600), 'fileNoText'],
		['truncated XML', () => invoiceXml().slice(0, 600), 'fileDamaged'],
		[
			'XML with entities',
			() => `<!DOCTYPE a [<!ENTITY x "y">]>${invoiceXml({ seller: '&x;' })}`,
			'fileUnknown',
		],
		[
			'an SVG',
			() => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
			'fileUnknown',
		],
		['plain text', () => 'Rechnung', 'fileUnknown'],
	])('fails on %s, and says why', async (_, make, failure) => {
		const document = await analyse(office, await make(), 'rechnung.pdf');
		expect(document).toMatchObject({
			status: 'failed',
			failure,
			failureMessage: expect.stringMatching(/\w+ \w+/),
		});
	});

	it('stops a reading that takes too long', async () => {
		const hasty = await openOffice({ services: { reader: localReader(1) } });
		expect(await analyse(hasty, photoOf(RECEIPT))).toMatchObject({ failure: 'readingTooSlow' });
	});
});

it.each([
	['text/html', '<script>1</script>'],
	['image/svg+xml', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
])('never serves %s as a page', async (type, text) => {
	const { headers } = await office.request(
		'GET',
		`/files/${await office.upload(text, 'page', type)}`,
	);
	expect(headers.get('Content-Type')).toBe('application/octet-stream');
	expect(headers.get('Content-Disposition')).toMatch(/^attachment/);
});
