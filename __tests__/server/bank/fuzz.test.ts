import fc from 'fast-check';
import { zipSync } from 'fflate';

import { BOOKING, camtOf, csvOf, mt940Of } from '@/__tests__/support/statements';
import { toDecimal } from '@/domain/money';
import { readDownloads } from '@/server/bank/statements/readDownloads';
import { Refusal } from '@/server/http/refusal';

const SETTINGS = { seed: 940, numRuns: 300 };
const WRITERS = Object.entries({ camt: camtOf, mt940: mt940Of, csv: csvOf });

const entriesOf = async (file) =>
	(await readDownloads(Buffer.from(file))).flat().flatMap(({ entries }) => entries);

const booking = fc.record({
	date: fc
		.date({ min: new Date('2020'), max: new Date('2030'), noInvalidDate: true })
		.map((date) => date.toISOString().slice(0, 10)),
	cents: fc.integer({ min: -999_999_999, max: 999_999_999 }),
	purpose: fc.stringMatching(/^[A-Za-z0-9][A-Za-z0-9 ,;./:-]{0,90}$/),
});

it.each(WRITERS)('%s gives back every day, cent and letter', (_, write) =>
	fc.assert(
		fc.asyncProperty(fc.array(booking, { minLength: 1 }), async (bookings) => {
			const entries = await entriesOf(
				write(bookings.map((each) => ({ ...each, amount: toDecimal(each.cents) }))),
			);
			const squeezed = (text) => text.replaceAll(' ', '');
			expect(
				entries.map(({ bookingDate, amount, purpose }) => [bookingDate, amount, squeezed(purpose)]),
			).toEqual(bookings.map(({ date, cents, purpose }) => [date, cents, squeezed(purpose)]));
		}),
		SETTINGS,
	),
);

const SAMPLE = [BOOKING, { ...BOOKING, amount: '-1234.50' }];
const damage = fc.array(fc.tuple(fc.nat(5000), fc.nat(20), fc.uint8Array({ maxLength: 4 })), {
	minLength: 1,
	maxLength: 4,
});

it.each([
	...WRITERS.map(([name, write]) => [name, Buffer.from(write(SAMPLE))] as const),
	[
		'zip',
		Buffer.from(zipSync({ 'a.xml': Buffer.from(camtOf(SAMPLE)) }, { mtime: '2027-01-01' })),
	] as const,
])('a damaged %s file is read as whole cents and real days, or refused', (_, file) =>
	fc.assert(
		fc.asyncProperty(damage, async (edits) => {
			const damaged = edits.reduce((bytes, [place, cut, added]) => {
				const at = place % (bytes.length + 1);
				return Buffer.concat([bytes.subarray(0, at), added, bytes.subarray(at + cut)]);
			}, file);
			const entries = await entriesOf(damaged).catch((error) => {
				expect(error).toBeInstanceOf(Refusal);
				return [];
			});
			for (const { amount, bookingDate } of entries) {
				expect(Number.isSafeInteger(amount)).toBe(true);
				expect(new Date(bookingDate).toISOString().slice(0, 10)).toBe(bookingDate);
			}
		}),
		SETTINGS,
	),
);
