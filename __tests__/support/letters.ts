import { businessProfile } from '@/domain/business/schemas';
import { customerInput } from '@/domain/customers/schemas';
import { fromNet, toBlock } from '@/domain/sales/blocks';
import { contentInput } from '@/domain/sales/content';
import { calculate } from '@/domain/sales/figures';

export const SELLER = {
	name: 'Malerbetrieb Yılmaz & Söhne GmbH',
	legalForm: 'GmbH',
	address: { street: 'Lindenstraße 12', postcode: '50674', city: 'Köln' },
	taxNumber: '214/5812/0815',
	vatId: 'DE136695976',
	iban: 'DE89370400440532013000',
	bic: 'COBADEFFXXX',
	contactName: 'Ayşe Yılmaz',
	phone: '0221 4710 815',
	email: 'buero@maler-yilmaz.example',
	registerCourt: 'Amtsgericht Köln',
	registerNumber: 'HRB 48151',
	directors: 'Ayşe Yılmaz, Emre Yılmaz',
	locale: 'de',
	numberPrefix: 'RE',
};

export const BUYER = {
	name: 'Wiśniewski Hausverwaltung KG',
	kind: 'b2b',
	address: { street: 'Am Römerturm 3', postcode: '50667', city: 'Köln' },
	email: 'rechnung@wisniewski.example',
};

export const item = (text, qty, unitPrice, more = {}) => ({
	text,
	qty,
	unitPrice,
	vatRate: 19,
	...more,
});

export const manyLines = (count) =>
	Array.from({ length: count }, (_, index) =>
		item(`Wandfläche ${index + 1} spachteln und streichen`, `${index + 1}.25`, '11.90', {
			unit: 'm²',
		}),
	);

/** A down payment of `net` cents at 19 %. */
export const downPayment = (number, net, kind = 'downPayment') => ({
	kind,
	docId: number,
	number,
	issueDate: '2027-03-29',
	amounts: toBlock([fromNet('vat19', net)]),
});

/** An issued invoice of 2 × 100.00 at 19 %, unless told otherwise. Other keys are its content. */
export function letterOf({
	kind = 'invoice',
	number = 'RE2027-1',
	seller = {},
	buyer = {},
	deductions = [],
	quote = null,
	corrects = null,
	...typed
} = {}) {
	const parsed = contentInput.parse({
		customerId: null,
		issueDate: '2027-04-20',
		serviceDate: '2027-04-16',
		dueDate: '2027-05-04',
		format: 'zugferd',
		taxMode: 'standard',
		lines: [item('Wand streichen', '2', '100.00', { unit: 'Std.' })],
		...typed,
	});
	const lines = parsed.lines.map((line, index) => ({ id: `line${index}`, ...line }));
	const content = { ...parsed, lines };
	return {
		kind,
		number,
		seller: businessProfile.parse({ ...SELLER, ...seller }),
		buyer: customerInput.parse({ ...BUYER, ...buyer }),
		content,
		figures: calculate(content, deductions),
		quote,
		corrects,
	};
}

export const HOUSEHOLD = { name: 'Familie Kowalczyk', kind: 'b2c' };

/** The painter's quote: two sections, an alternative, an option and 3 % off. */
export const PAINTERS_QUOTE = {
	title: 'Renovierung Wohnzimmer und Flur',
	documentDiscount: { percent: '3' },
	lines: [
		{ kind: 'section', text: 'Vorarbeiten' },
		item('Abdecken und Abkleben', '1', '180.00', { unit: 'pauschal' }),
		item('Wände spachteln', '86.375', '4.20', {
			unit: 'm²',
			description: 'Risse und Dübellöcher schließen, schleifen und grundieren.',
		}),
		{ kind: 'section', text: 'Anstrich' },
		item('Dispersionsfarbe, zweifach', '86.375', '11.90', { id: 'emulsion', unit: 'm²' }),
		item('Silikatfarbe, zweifach', '86.375', '14.60', {
			id: 'silicate',
			unit: 'm²',
			optional: true,
			alternativeTo: 'emulsion',
		}),
		item('Türen lackieren', '4', '95.00', { id: 'doors', unit: 'Stück', optional: true }),
	],
};
