import { shiftOf } from '@/domain/team/typedTimes';

describe('a typed shift', () => {
	it.each([
		['2027-01-06', '08:00', '16:30', '2027-01-06T07:00', '2027-01-06T15:30'],
		['2027-01-06', '22:00', '06:00', '2027-01-06T21:00', '2027-01-07T05:00'],
		['2027-03-27', '22:00', '06:00', '2027-03-27T21:00', '2027-03-28T04:00'],
		['2027-10-30', '22:00', '06:00', '2027-10-30T20:00', '2027-10-31T05:00'],
		['2027-10-31', '02:45', '02:15', '2027-10-31T00:45', '2027-10-31T01:15'],
	])('on %s from %s to %s', (day, start, end, from, to) => {
		expect(shiftOf({ day, start, end })).toEqual({
			start: `${from}:00.000Z`,
			end: `${to}:00.000Z`,
		});
	});

	it('keeps an end in the repeated hour that was not touched', () => {
		const stored = { start: '2027-10-30T20:00:12.000Z', end: '2027-10-31T01:30:00.000Z' };
		expect(shiftOf({ day: '2027-10-30', start: '22:00', end: '02:30' }, stored)).toEqual(stored);
	});
});
