import fc from 'fast-check';

import { invoiceXml, LETTER, RECEIPT } from '@/__tests__/support/papers';
import { day } from '@/domain/fields';
import { sum } from '@/domain/money';
import { readText } from '@/domain/reading/readText';
import { readTillCode } from '@/domain/reading/tillCode';
import { readEInvoice } from '@/server/reading/eInvoice/readEInvoice';
import { Unreadable } from '@/server/reading/reader';
import { renderIncomingInvoice } from '@/templates/datev/incomingInvoice';

const CONTEXT = { today: '2027-03-01', ownName: 'Malerbetrieb', ownVatId: null, state: 'DE-BY' };
const TIME = '2027-01-05T08:00:00.000Z';
const TILL_CODE = `V0;K1;Kassenbeleg-V1;Beleg^11.90_0.00_0.00_0.00_0.00^11.90:Bar;7;9;${TIME};${TIME};a;b;c;d`;

const PIECES = [
	'',
	'-',
	',',
	'.',
	'0',
	'99',
	'9'.repeat(25),
	'31.02.2027',
	'1e9',
	'%',
	'\n',
	'<',
	'&',
	';',
	'€',
	'\0',
];

/** The text with a few stretches replaced by pieces that parsers trip over. */
const damaged = (text) =>
	fc
		.array(fc.tuple(fc.noBias(fc.nat(text.length)), fc.nat(6), fc.constantFrom(...PIECES)), {
			minLength: 1,
			maxLength: 4,
		})
		.map((edits) =>
			edits.reduce((all, [at, cut, piece]) => all.slice(0, at) + piece + all.slice(at + cut), text),
		);

function expectSound({ gross = null, vat = null, docDate = null, shares = [], deadlines = [] }) {
	for (const cents of [gross, vat])
		expect(Number.isInteger(cents ?? 0) && Math.abs(cents) < 1e11).toBe(true);
	for (const date of [docDate ?? CONTEXT.today, ...deadlines.map((one) => one.date)])
		expect(day.parse(date)).toBe(date);
	if (shares.length > 0) expect(sum(shares.map((share) => share.gross))).toBe(gross);
}

it.each([
	['receipt', RECEIPT],
	['letter', LETTER],
])('reads a damaged %s without failing, and gives only sound values', (_, lines) => {
	const text = [lines].flat().join('\n');
	fc.assert(
		fc.property(damaged(text), (broken) => expectSound(readText([broken], 'ocr', CONTEXT))),
		{ seed: 5, numRuns: 500 },
	);
});

it('reads a damaged till code soundly or not at all', () => {
	fc.assert(
		fc.property(damaged(TILL_CODE), (broken) => expectSound(readTillCode(broken) ?? {})),
		{ seed: 5, numRuns: 3000 },
	);
});

it('reads a damaged e-invoice soundly and can print it, or says that it is unreadable', async () => {
	let readCount = 0;
	for (const broken of fc.sample(damaged(invoiceXml()), { seed: 5, numRuns: 3000 })) {
		try {
			const reading = readEInvoice(Buffer.from(broken), CONTEXT);
			expectSound(reading);
			if (readCount++ < 60) await renderIncomingInvoice(reading.invoice, CONTEXT.today);
		} catch (error) {
			if (!(error instanceof Unreadable)) throw new Error(`${error.message}\n${broken}`);
		}
	}
	expect(readCount).toBeGreaterThan(60);
});
