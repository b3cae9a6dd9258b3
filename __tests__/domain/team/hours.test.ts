import fc from 'fast-check';

import { sum } from '@/domain/money';
import { instantOf, instantsOf, MINUTE, overlaps, shifted } from '@/domain/team/berlinTime';
import { byDay, checkWork, hundredthsOf, workedMinutes } from '@/domain/team/hours';

const at = (text: string) => instantOf(text.slice(0, 10), text.slice(11));
const work = (start: string, end: string, breakMin = 0) => ({
	start: at(start),
	end: at(end),
	breakMin,
});

describe('German clock times', () => {
	it('are one hour ahead of UTC in winter and two in summer', () => {
		expect(at('2027-01-06 00:00')).toBe('2027-01-05T23:00:00.000Z');
		expect(at('2027-07-06 00:00')).toBe('2027-07-05T22:00:00.000Z');
	});

	it('skip an hour on 28 March 2027 and repeat one on 31 October', () => {
		expect(instantsOf('2027-03-28', '02:30')).toEqual([]);
		expect(instantsOf('2027-10-31', '02:30')).toEqual([
			'2027-10-31T00:30:00.000Z',
			'2027-10-31T01:30:00.000Z',
		]);
	});
});

describe('worked time', () => {
	it.each([
		['a day', '2027-01-06 07:00', '2027-01-06 15:45', 30, 495],
		['a night', '2027-01-06 22:00', '2027-01-07 06:00', 0, 480],
		['the short night of spring', '2027-03-27 22:00', '2027-03-28 06:00', 0, 420],
		['the long night of autumn', '2027-10-30 22:00', '2027-10-31 06:00', 30, 510],
	])('counts %s', (_, start, end, breakMin, minutes) => {
		expect(workedMinutes(work(start, end, breakMin))).toBe(minutes);
	});

	it('cuts a night at midnight and shares its break 2 to 6', () => {
		expect(byDay(work('2027-01-31 22:00', '2027-02-01 06:00', 40))).toMatchObject([
			{ day: '2027-01-31', breakMin: 10, minutes: 110 },
			{ day: '2027-02-01', breakMin: 30, minutes: 330 },
		]);
	});

	it('keeps work that ends at midnight on its day', () => {
		expect(byDay(work('2027-01-31 20:00', '2027-02-01 00:00'))).toHaveLength(1);
	});

	it('loses no minute when cutting', () => {
		const starts = fc.constantFrom('2027-03-26 12:00', '2027-10-29 12:00', '2027-12-30 12:00');
		const upTo = (max: number) => fc.integer({ min: 0, max });
		const property = fc.property(
			starts,
			upTo(3000),
			upTo(1400),
			upTo(90),
			(from, wait, net, rest) => {
				const start = shifted(at(from), wait * MINUTE);
				const days = byDay({
					start,
					end: shifted(start, (net + 1 + rest) * MINUTE),
					breakMin: rest,
				});
				expect(sum(days.map((day) => day.minutes))).toBe(net + 1);
				expect(days.every((day) => day.minutes >= 0)).toBe(true);
			},
		);
		fc.assert(property, { seed: 7 });
	});

	it('gives decimal hours', () => {
		expect([9165, 20, 10, 210].map(hundredthsOf)).toEqual([15275, 33, 17, 350]);
	});

	it.each([
		['endNotAfterStart', work('2027-01-06 08:00', '2027-01-06 08:00')],
		['entryTooLong', work('2027-01-06 08:00', '2027-01-07 09:01')],
		['breakTooLong', work('2027-01-06 08:00', '2027-01-06 08:30', 30)],
	])('finds %s', (code, entry) => {
		expect(checkWork(entry)).toMatchObject([{ code }]);
	});
});

describe('overlaps', () => {
	const morning = { start: at('2027-01-06 08:00'), end: '2027-01-06T11:00:40.000Z' };

	it.each([
		['2027-01-06 12:00', '2027-01-06 13:00', false],
		['2027-01-06 11:59', '2027-01-06 13:00', true],
		['2027-01-06 09:00', '2027-01-06 10:00', true],
		['2027-01-05 22:00', '2027-01-06 08:00', false],
		['2027-01-05 22:00', '2027-01-06 13:00', true],
	])('a morning until 12:00:40 against %s to %s: %s', (start, end, expected) => {
		expect(overlaps(morning, work(start, end))).toBe(expected);
	});
});
