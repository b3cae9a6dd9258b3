import { onWorkingDay } from '@/domain/workingDays';

it.each([
	['a Wednesday', '2027-02-10', null, '2027-02-10'],
	['a Saturday', '2027-04-10', null, '2027-04-12'],
	['Good Friday, with Easter Monday after it', '2020-04-10', null, '2020-04-14'],
	['Ascension Day', '2029-05-10', 'DE-HH', '2029-05-11'],
	['Corpus Christi in Bavaria', '2027-05-27', 'DE-BY', '2027-05-28'],
	['Corpus Christi in Berlin', '2027-05-27', 'DE-BE', '2027-05-27'],
	['Epiphany with no state known', '2027-01-06', null, '2027-01-06'],
	['Assumption Day in Saarland', '2028-08-15', 'DE-SL', '2028-08-16'],
	['Assumption Day, kept in only part of Bavaria', '2028-08-15', 'DE-BY', '2028-08-15'],
	['a weekend into New Year', '2028-12-30', null, '2029-01-02'],
] as const)('moves a deadline on %s', (_, day, state, expected) => {
	expect(onWorkingDay(day, state)).toBe(expected);
});
