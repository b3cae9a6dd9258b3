import { cellNumber, decimalMarkOf } from '@/domain/sheets';
import { dateOrderOf, isAmbiguousDate, parseTypedDate } from '@/domain/typedDates';

it.each([
	'2027-03-14',
	'2027/3/14',
	'20270314',
	'2027-03-14T10:15:00+01:00',
	'14.3.27',
	' 14.03.2027 10:15',
	'14/03/2027',
	'3/14/2027',
	'14. März 2027',
	'14-Mar-27',
	'March 14th, 2027',
])('reads %s', (text) => expect(parseTypedDate(text)).toBe('2027-03-14'));

it.each(['', '31.02.2027', '14. Foo 2027', '14.00.2027', '46000'])('refuses "%s"', (text) => {
	expect(parseTypedDate(text)).toBeNull();
	expect(isAmbiguousDate(text)).toBe(false);
});

it('reads 01/02/2027 only once its column proves the order', () => {
	expect(parseTypedDate('01/02/2027')).toBeNull();
	expect(isAmbiguousDate('01/02/2027')).toBe(true);
	expect(dateOrderOf(['01/02/2027', '05.06.2027'])).toBeUndefined();
	expect(parseTypedDate('01/02/2027', dateOrderOf(['01/02/2027', '01/20/2027']))).toBe(
		'2027-01-02',
	);
});

it('reads 1.250 only once its column proves the decimal mark', () => {
	expect(cellNumber('1.250', decimalMarkOf(['1.250', '7']))).toBeNull();
	expect(cellNumber('1.250', decimalMarkOf(['1.250', '7,50']))).toBe('1250');
	expect(cellNumber('1.250', decimalMarkOf(['1.250', '7.50']))).toBe('1.250');
	expect(cellNumber(1.255)).toBe('1.255');
});

it('reads a number in exponent form', () => expect(cellNumber('1,190E+01')).toBe('11.9'));
