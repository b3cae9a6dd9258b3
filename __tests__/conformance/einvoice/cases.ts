import { downPayment, item, manyLines, PAINTERS_QUOTE } from '@/__tests__/support/letters';
import { UNITS } from '@/domain/sales/units';

const AUSTRIAN = {
	vatId: 'ATU13585627',
	language: 'en',
	address: { street: 'Ring 1', postcode: '1010', city: 'Wien', country: 'AT' },
};
const SWISS = { address: { street: 'Quai 2', postcode: '8001', city: 'Zürich', country: 'CH' } };
const EARLIER = { number: 'RE2027-0', issueDate: '2027-03-01' };
const HOSTILE = '#SKONTO#TAGE=x#\n# R&D; <b>"ü"</b> ]]> &amp; #import "/x" $ \\';
const MIXED = [item('Farbe', '3', '33.33'), item('Buch', '7', '9.99', { vatRate: 7 })];

/** Shapes of letters, each of which is written in both formats. */
export const CASES = {
	'two rates and a discount in percent': { lines: MIXED, documentDiscount: { percent: '10' } },
	'a fixed discount, a period and a site': {
		lines: MIXED,
		documentDiscount: { net: '25.00' },
		serviceEnd: '2027-04-19',
		siteAddress: { street: 'Baustelle 1', postcode: '53111', city: 'Bonn' },
		orderNumber: 'B-77',
	},
	'sections, options and text lines': {
		...PAINTERS_QUOTE,
		lines: [...PAINTERS_QUOTE.lines, { kind: 'text', text: 'Farbton nach Wahl' }],
	},
	'line discounts, negative and empty lines': {
		lines: [
			item('Putz', '86.375', '4.2035', { discountPercent: '12.5' }),
			item('Rückgabe', '-2', '15.00', { discountPercent: '10' }),
			item('Nachlass', '1', '-20.00'),
			item('Geschenk', '1', '30.00', { discountPercent: '100' }),
			item('Entfällt', '0', '30.00'),
		],
	},
	'gross prices': {
		priceMode: 'gross',
		documentDiscount: { percent: '5' },
		lines: [
			item('Schnitt', '1', '79.20'),
			item('Schrauben', '3000', '0.07', { discountPercent: '3' }),
			item('Pfand', '2', '-1.50'),
			item('Blumen', '3', '9.99', { vatRate: 7 }),
		],
	},
	'Skonto, retention and hostile text': {
		skonto: { percent: '2', days: 10 },
		retention: { percent: '5', releaseDate: '2029-04-20' },
		...Object.fromEntries(
			['intro', 'closing', 'notes', 'terms', 'title'].map((key) => [key, HOSTILE]),
		),
		lines: [item(HOSTILE, '1', '100', { description: HOSTILE, unit: '<&>' })],
	},
	'a tax number only, and names in four scripts': {
		seller: { vatId: null, registerNumber: null, bic: null },
		buyer: { name: 'محمد عبد الله & Олена Шевченко', contactName: 'Łukasz Şahin' },
	},
	'a VAT ID only, to a consumer': {
		seller: { taxNumber: '' },
		buyer: { kind: 'b2c' },
		isPropertyWork: true,
		lines: [item('Arbeit', '1', '500', { labourPercent: '70' })],
	},
	'a public buyer without e-mail': {
		buyer: { kind: 'public', email: null, leitwegId: '04011000-1234512345-06' },
		buyerReference: '04011000-1234512345-06',
	},
	'every unit': { lines: UNITS.map(({ de }) => item(de, '1', '1', { unit: de })) },
	'200 lines': { lines: manyLines(200) },
	'photovoltaic, exempt and taxed lines': {
		lines: [
			item('Module', '1', '9000', { vatRate: 0, zeroReason: 'photovoltaic' }),
			item('Kurs', '1', '100', { vatRate: 0, zeroReason: 'exempt' }),
			item('Wartung', '1', '100'),
		],
	},
	smallBusiness: { taxMode: 'smallBusiness', seller: { vatId: null } },
	reverseCharge: { taxMode: 'reverseCharge', buyer: { vatId: 'DE811907980' } },
	'reverseCharge by register number': {
		taxMode: 'reverseCharge',
		seller: { vatId: null },
		buyer: { registerNumber: 'HRA 1' },
	},
	euService: { taxMode: 'euService', buyer: AUSTRIAN },
	euGoods: { taxMode: 'euGoods', buyer: AUSTRIAN },
	export: { taxMode: 'export', buyer: SWISS },
	nonEuService: { taxMode: 'nonEuService', buyer: SWISS, documentDiscount: { percent: '3' } },
	partInvoice: { kind: 'partInvoice', quote: EARLIER },
	downPayment: { kind: 'downPayment', quote: EARLIER },
	finalInvoice: {
		kind: 'finalInvoice',
		lines: MIXED,
		deductions: [downPayment('RE-1', 3000), downPayment('RE-2', 2000)],
	},
	'a final invoice that refunds': {
		kind: 'finalInvoice',
		deductions: [downPayment('RE-1', 30000)],
	},
	'a final invoice with nothing left': {
		kind: 'finalInvoice',
		deductions: [downPayment('RE-1', 20000)],
	},
	'a cancellation after a correction': {
		kind: 'cancellation',
		corrects: EARLIER,
		deductions: [downPayment('RE-1', 5000, 'correction')],
	},
	correction: { kind: 'correction', corrects: EARLIER },
	'a correction of text alone': {
		kind: 'correction',
		corrects: EARLIER,
		lines: [{ kind: 'text', text: 'Die Bestellnummer lautet B-78.' }],
	},
};
