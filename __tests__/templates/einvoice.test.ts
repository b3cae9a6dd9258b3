import fc from 'fast-check';

import { downPayment, item, letterOf } from '@/__tests__/support/letters';
import { readCii } from '@/__tests__/support/printed';
import { fromScaled, sum, toCents } from '@/domain/money';
import { checkEInvoice } from '@/domain/sales/einvoiceChecks';
import { lineAmount } from '@/domain/sales/figures';
import { unitCode } from '@/domain/sales/units';
import { writeCii } from '@/templates/einvoice/cii';

const ciiOf = (shape) => readCii(writeCii(letterOf(shape)));

describe('the XML', () => {
	it('ends the Skonto line with a line break and keeps user text out of the terms', () => {
		const { settlement } = ciiOf({ skonto: { percent: '2', days: 10 }, terms: '# eins' });
		const { Description } = settlement.SpecifiedTradePaymentTerms;
		expect(Description).toMatch(/^[^#]+\n#SKONTO#TAGE=10#PROZENT=2\.00#\n$/);
	});

	it('carries markup as text', () => {
		const name = 'R&D; <a b="c"> ]]> &amp;';
		expect(ciiOf({ lines: [item(name, '1', '1')] }).lines[0].name).toBe(name);
	});

	it('deducts a down payment as a line of quantity -1', () => {
		const { lines, totals } = ciiOf({
			kind: 'finalInvoice',
			lines: [item('Dach', '1', '10000')],
			deductions: [downPayment('RE-1', 300000), downPayment('RE-2', 200000)],
		});
		expect(lines[2]).toMatchObject({ qty: '-1', price: '2000.00', net: '-2000.00' });
		expect(lines[2].name).toContain('RE-2');
		expect(totals).toMatchObject({ TaxTotalAmount: '950.00', DuePayableAmount: '5950.00' });
	});

	it('writes a credit note as 381, positive and naming its invoice', () => {
		const corrects = { number: 'RE2027-0', issueDate: '2027-03-01' };
		const { head, totals, settlement } = ciiOf({ kind: 'cancellation', corrects });
		expect([head.TypeCode, totals.GrandTotalAmount]).toEqual(['381', '238.00']);
		expect(settlement.InvoiceReferencedDocument.IssuerAssignedID).toBe('RE2027-0');
	});

	it('adds up for any lines, at prices that are never negative', () => {
		const decimal = (max, places) =>
			fc.integer({ min: -max, max }).map((n) => fromScaled(n, places));
		const line = fc.record({
			text: fc.constant('x'),
			qty: decimal(99_999, 3),
			unitPrice: decimal(9_999_999, 4),
			vatRate: fc.constantFrom(19, 7),
		});
		const shape = fc.record({
			lines: fc.array(line, { minLength: 1, maxLength: 6 }),
			priceMode: fc.constantFrom('net', 'gross'),
			documentDiscount: fc.constantFrom(null, { percent: '3.33' }),
		});
		const addsUp = (typed) => {
			const { lines, totals } = ciiOf(typed);
			const basis =
				sum(lines.map(({ net }) => toCents(net))) - toCents(totals.AllowanceTotalAmount ?? '0');
			expect(toCents(totals.TaxBasisTotalAmount)).toBe(basis);
			for (const { qty, price, net } of lines) {
				expect(price).not.toContain('-');
				expect(lineAmount({ qty, unitPrice: price })).toBe(toCents(net));
			}
		};
		fc.assert(fc.property(shape, addsUp), { seed: 16931 });
	});
});

describe('the checks', () => {
	const fieldsOf = (shape) => checkEInvoice(letterOf(shape)).map(({ field }) => field);
	const BARE = { serviceDate: null, seller: { phone: null }, buyer: { email: null } };

	it('name all that an XRechnung lacks, the buyer reference first', () => {
		expect(fieldsOf({ ...BARE, format: 'xrechnung' })).toEqual([
			'buyerReference',
			'serviceDate',
			'business.phone',
			'customer.email',
		]);
		expect(fieldsOf({ ...BARE, format: 'zugferd' })).toEqual([]);
	});

	it('test the check digits of a Leitweg-ID only for a public buyer', () => {
		const shape = { format: 'xrechnung', buyerReference: '04011000-12345-34' };
		expect(fieldsOf({ ...shape, buyer: { kind: 'public' } })).toEqual(['buyerReference']);
		expect(fieldsOf(shape)).toEqual([]);
	});

	it.each([
		['reverseCharge', ['customer.vatId']],
		['euGoods', ['business.vatId', 'customer.vatId']],
		['export', ['business.vatId']],
		['nonEuService', []],
	])('ask for the VAT IDs that %s needs', (taxMode, fields) => {
		expect(fieldsOf({ taxMode, seller: { vatId: null } })).toEqual(fields);
		expect(fieldsOf({ taxMode, seller: { vatId: null }, format: 'pdf' })).toEqual([]);
	});

	it('refuse a country that the code list lacks', () => {
		const address = { street: 'High St 1', postcode: 'N1', city: 'London', country: 'UK' };
		expect(fieldsOf({ buyer: { address } })).toEqual(['customer.address.country']);
	});
});

it.each([
	['Std.', 'HUR'],
	['h', 'HUR'],
	['QM', 'MTK'],
	['m2', 'MTK'],
	['lfd. m', 'LM'],
	['Eimer', 'C62'],
	[null, 'C62'],
])('the unit %s is %s', (typed, code) => expect(unitCode(typed)).toBe(code));
