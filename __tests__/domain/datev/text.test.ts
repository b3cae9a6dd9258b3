import fc from 'fast-check';
import iconv from 'iconv-lite';

import { openLines, plain, text } from '@/domain/datev/csv';
import { plainText, toWindows1252, voucherNumber } from '@/domain/datev/text';

const anyText = fc.string({ unit: 'binary', maxLength: 80 });

it.each([
	['Şahin; "Bau" & Söhne', 'Sahin; "Bau" & Söhne'],
	['Łukasz Иванов', 'Lukasz Ivanov'],
	['Mu\u0308ller „Straße“ 5 €', 'Müller „Straße“ 5 €'],
	['eins\nzwei\u0085drei', 'eins zwei drei'],
	['=SUM(A1)', "'=SUM(A1)"],
	['\t＝1+1', "'=1+1"],
	['@home', "'@home"],
])('writes %j as %j', (input, expected) => {
	expect(plainText(input, 60)).toBe(expected);
});

it('gives the euro sign its byte in Windows-1252', () => {
	expect([...toWindows1252('€ü')]).toEqual([0x80, 0xfc]);
});

it('makes any text fit the field and survive the code page', () => {
	fc.assert(
		fc.property(anyText, (input) => {
			const written = plainText(input, 60);
			expect(written).toMatch(/^(?![=+\-@])\P{Cc}{0,60}$/u);
			expect(iconv.decode(Buffer.from(toWindows1252(written)), 'windows-1252')).toBe(written);
		}),
		{ seed: 1252, numRuns: 1000 },
	);
});

it("cleans a supplier's number to what Belegfeld 1 takes", () => {
	expect(['RE2027-1', 'Nr. 12_ä', '=1+2', '###'].map(voucherNumber)).toEqual([
		'RE2027-1',
		'Nr-12-a',
		'1+2',
		'OHNE-NR',
	]);
	fc.assert(
		fc.property(anyText, (input) =>
			/^(?![+-])[A-Za-z0-9$&%*+/-]{1,36}$/.test(voucherNumber(input)),
		),
		{ seed: 11, numRuns: 1000 },
	);
});

it('quotes text, also when empty, and nothing else', () => {
	const lines = openLines([...plain('a'), ...text('b', 'c'), ...plain('d')], {
		1: () => 0,
		3: (name: string) => name,
	});
	lines.add('x "ü"; 5 €');
	expect(Buffer.from(lines.close('head ')).toString('latin1')).toBe(
		'head 0;"";"x ""ü""; 5 \x80";\r\n',
	);
});
