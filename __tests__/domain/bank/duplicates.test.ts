import fc from 'fast-check';

import { newEntries } from '@/domain/bank/duplicates';

const entry = (more = {}) => ({
	bookingDate: '2027-01-04',
	amount: 23800,
	counterparty: 'Jürgen Groß',
	counterpartyIban: 'DE89370400440532013000',
	purpose: 'Rechnung RE2027-1',
	...more,
});
const stored = (entries, layout = 'camt') => entries.map((each) => ({ ...each, layout }));

it('keeps the second of two equal payments when only the first is known', () => {
	expect(newEntries([entry(), entry()], 'camt', stored([entry()]))).toHaveLength(1);
});

it.each([
	['spelled for MT940', { counterparty: 'JUERGEN GROSS', purpose: 'Rechnung RE20 27-1' }, 0],
	['with references added', { purpose: 'Rechnung RE2027-1 EREF: 4711' }, 0],
	[
		'with the name inside the text',
		{ counterparty: '', counterpartyIban: null, purpose: 'Jürgen Groß Rechnung RE2027-1' },
		0,
	],
	['for another invoice', { purpose: 'Rechnung RE2027-2' }, 1],
	[
		'from another payer',
		{ counterparty: 'Eva Roth', counterpartyIban: 'DE02120300000000202051' },
		1,
	],
	['on the next day', { bookingDate: '2027-01-05' }, 1],
])('a booking in another layout, %s', (_, change, added) => {
	expect(newEntries([entry(change)], 'mt940', stored([entry()]))).toHaveLength(added);
});

it('takes different wording in one layout for different payments', () => {
	const other = entry({ purpose: 'Rechnung RE2027-12' });
	expect(newEntries([other], 'camt', stored([entry()]))).toEqual([other]);
});

it('ends with every booking once, however the downloads overlap', () => {
	const booking = fc.record({
		bookingDate: fc.constantFrom('2027-01-04', '2027-01-05', '2027-01-06'),
		amount: fc.constantFrom(100, -100),
		purpose: fc.constantFrom('', 'A 1', 'A 12'),
	});
	const sorted = (entries) => entries.map((each) => JSON.stringify(each)).sort();
	fc.assert(
		fc.property(fc.array(booking.map(entry)), fc.array(fc.nat(12)), (all, cuts) => {
			const kept = [];
			for (const download of [...cuts.map((cut) => all.slice(0, cut)), all, all]) {
				kept.push(...newEntries(download, 'csv', stored(kept, 'csv')));
			}
			expect(sorted(kept)).toEqual(sorted(all));
		}),
		{ seed: 6 },
	);
});
