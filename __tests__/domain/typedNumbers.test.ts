import fc from 'fast-check';

import { isAmbiguousNumber, parseTypedNumber } from '@/domain/typedNumbers';

it.each([
	['1.234,56', '1234.56'],
	['1234.56', '1234.56'],
	['1,234.56', '1234.56'],
	['1 234,5 €', '1234.5'],
	['10,5', '10.5'],
	[',5', '0.5'],
	['0.125', '0.125'],
	['12,-', '12'],
	['−3,00', '-3.00'],
	['-0', '0'],
	['1.000.000', '1000000'],
	['١٢٫٥', '12.5'],
	['1.2.3', null],
	['1,23.4', null],
	['1e3', null],
	['zehn', null],
	['', null],
])('reads %j as %j', (typed, read) => expect(parseTypedNumber(typed)).toBe(read));

it("reads a lone mark before three digits by the reader's custom, and says that it is ambiguous", () => {
	expect([parseTypedNumber('1.250', ','), parseTypedNumber('1.250', '.')]).toEqual([
		'1250',
		'1.250',
	]);
	expect([parseTypedNumber('86,375', ','), parseTypedNumber('86,375', '.')]).toEqual([
		'86.375',
		'86375',
	]);
	expect(['1.250', '0.250', '1.25'].map(isAmbiguousNumber)).toEqual([true, false, false]);
});

it('reads back any amount as twelve locales write it', () => {
	const locales = ['de', 'en-GB', 'tr', 'pl', 'ro', 'hr', 'it', 'es', 'fr', 'ru', 'uk', 'de-CH'];
	fc.assert(
		fc.property(
			fc.integer({ min: -99_999_999_999, max: 99_999_999_999 }),
			fc.constantFrom(...locales),
			(cents, locale) => {
				const typed = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
				expect(parseTypedNumber(typed)).toBe((cents / 100).toFixed(2));
			},
		),
		{ seed: 3, numRuns: 2000 },
	);
});

it('gives a plain decimal or nothing for any text', () => {
	const numberLike = fc.string({ unit: fc.constantFrom(...'0123456789.,-+ €e\n') });
	fc.assert(
		fc.property(fc.oneof(numberLike, fc.string({ unit: 'binary' })), (typed) => {
			expect(parseTypedNumber(typed) ?? '0').toMatch(/^-?(0|[1-9]\d*)(\.\d+)?$/);
		}),
		{ seed: 3, numRuns: 5000 },
	);
});
