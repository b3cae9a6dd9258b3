import { isSmallThroughout, vatDueDate } from '@/domain/tax/deadlines';
import { monthsOf, rangeOf, vatPeriodsOf } from '@/domain/tax/periods';

describe('periods', () => {
	it.each([
		['2028-02', '2028-02-01', '2028-02-29'],
		['2027-Q1', '2027-01-01', '2027-03-31'],
		['2027-Q4', '2027-10-01', '2027-12-31'],
		['2027', '2027-01-01', '2027-12-31'],
	])('%s runs from %s to %s', (period, from, to) => {
		expect(rangeOf(period)).toEqual({ from, to });
	});

	it('keeps a quarter in the length it was filed in when the setting changes', () => {
		expect(vatPeriodsOf(2027, 'quarter', ['2027-01']).join()).toBe(
			'2027-01,2027-02,2027-03,2027-Q2,2027-Q3,2027-Q4',
		);
		expect(vatPeriodsOf(2027, 'month', ['2027-Q1', '2027-Q2', '2027-Q3']).join()).toBe(
			'2027-Q1,2027-Q2,2027-Q3,2027-10,2027-11,2027-12',
		);
	});
});

describe('deadlines', () => {
	const plain = { state: 'DE-BY', hasExtension: false } as const;

	it('gives the dates of 2027', () => {
		const months = ['2026-12', ...monthsOf('2027').slice(0, 11)];
		expect(months.map((month) => vatDueDate(month, plain).slice(5)).join(' ')).toBe(
			'01-11 02-10 03-10 04-12 05-10 06-10 07-12 08-10 09-10 10-11 11-10 12-10',
		);
	});

	it('adds a month for an extension, and only then looks for a working day', () => {
		const extended = { ...plain, hasExtension: true };
		expect(vatDueDate('2027-Q1', extended)).toBe('2027-05-10');
		expect(vatDueDate('2027-02', extended)).toBe('2027-04-12');
		expect(vatDueDate('2027-12', extended)).toBe('2028-02-10');
	});

	it("follows the state's holidays: Corpus Christi falls on 10 June 2004", () => {
		expect(vatDueDate('2004-05', plain)).toBe('2004-06-11');
		expect(vatDueDate('2004-05', { ...plain, state: 'DE-HH' })).toBe('2004-06-10');
	});

	it('counts a period as exempt only if the business is small on each of its days', () => {
		const regimes = [
			{ from: '2027-01-06', smallBusiness: true, vatMethod: 'cash' },
			{ from: '2027-06-30', smallBusiness: false, vatMethod: 'cash' },
		] as const;
		const periods = ['2026-Q4', '2027-05', '2027-Q2', '2027-Q3'];
		expect(periods.filter((period) => isSmallThroughout([...regimes], period))).toEqual([
			'2026-Q4',
			'2027-05',
		]);
	});
});
