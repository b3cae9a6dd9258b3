import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';

import { HOUSEHOLD, letterOf, PAINTERS_QUOTE } from '@/__tests__/support/letters';
import { readCii, textOf } from '@/__tests__/support/printed';
import { checkEInvoice } from '@/domain/sales/einvoiceChecks';
import { renderLetter } from '@/templates/letter';

import { CASES } from './cases';
import { isCarriedCent, validate } from './validators';

const LETTERS = new Map(
	Object.entries(CASES).flatMap(([name, shape]) =>
		['zugferd', 'xrechnung'].map((format) => [
			`${format}: ${name}`,
			letterOf({ buyerReference: 'Objekt 12', ...shape, format }),
		]),
	),
);
const OFFER = { ...PAINTERS_QUOTE, buyer: HOUSEHOLD, format: 'pdf' };
const PAPER = new Map([
	['a quote', letterOf({ ...OFFER, kind: 'quote' })],
	['an order confirmation', letterOf({ ...OFFER, kind: 'confirmation' })],
	['a draft', letterOf({ format: 'pdf', number: null })],
]);

const inXml = (from, to) => async (document) => ({
	...document,
	xml: document.xml.replace(from, to),
});

async function withoutMetadata(document) {
	const pdf = await PDFDocument.load(document.pdf);
	pdf.catalog.delete(pdf.context.obj('Metadata'));
	return { ...document, pdf: await pdf.save() };
}

const BROKEN = [
	['a wrong total', 'xrechnung', inXml(/(GrandTotalAmount>)\d/, '$19'), 'BR-CO-15'],
	['no buyer reference', 'xrechnung', inXml(/.*BuyerReference.*/, ''), 'BR-DE-15'],
	['an unknown element', 'xrechnung', inXml(/PaymentReference/g, 'Purpose'), 'XSD'],
	['an unknown unit', 'xrechnung', inXml('"HUR"', '"Std"'), 'Mustang: invalid xml'],
	['a PDF without metadata', 'zugferd', withoutMetadata, 'veraPDF'],
];

const documents = new Map();
let faults;

beforeAll(async () => {
	const background = { r: 224, g: 122, b: 31, alpha: 0.5 };
	const logo = await sharp({ create: { width: 300, height: 100, channels: 4, background } })
		.png()
		.toBuffer();
	for (const [name, letter] of [...LETTERS, ...PAPER]) {
		documents.set(name, { format: letter.content.format, ...(await renderLetter(letter, logo)) });
	}
	for (const [name, format, spoil] of BROKEN) {
		documents.set(name, await spoil(documents.get(`${format}: partInvoice`)));
	}
	const verdicts = await validate([...documents.values()]);
	faults = new Map([...documents.keys()].map((name, index) => [name, verdicts[index]]));
});

describe.each([...LETTERS])('%s', (name, letter) => {
	it('passes our checks and every validator without a warning', () => {
		expect(checkEInvoice(letter)).toEqual([]);
		expect(
			faults
				.get(name)
				.filter((fault) => !isCarriedCent(fault, { ...letter.content, ...letter.figures })),
		).toEqual([]);
	});

	it('prints the figures of its XML', () => {
		const { pdf, xml } = documents.get(name);
		const { totals, lines, settlement } = readCii(xml);
		const taxed = settlement.ApplicableTradeTax.filter((tax) => Number(tax.CalculatedAmount));
		const figures = [
			totals.GrandTotalAmount,
			...taxed.flatMap((tax) => [tax.BasisAmount, tax.CalculatedAmount]),
			...(letter.content.priceMode === 'net' ? lines.map(({ net }) => net) : []),
		];
		const printed = textOf(pdf)
			.match(/-?€?\d[\d.,]*[.,]\d\d(?![\d.,])/g)
			.map((figure) => Number(figure.replace(/[€.,]/g, '')));
		const cents = figures.map((figure) => Number(figure.replace('.', '')));
		expect(printed).toEqual(expect.arrayContaining(cents));
	});
});

it.each([...PAPER.keys()])('%s is PDF/A-3b', (name) => expect(faults.get(name)).toEqual([]));

it.each(BROKEN)('%s is found out', (name, _format, _spoil, fault) => {
	expect(faults.get(name)).toContainEqual(expect.stringContaining(fault));
});
