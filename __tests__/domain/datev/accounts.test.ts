import { checkOverride, targetOf } from '@/domain/datev/accounts';
import { fiscalYearEnd, fiscalYearOf } from '@/domain/datev/fiscalYears';
import { freeNumbers, toPersonNumber, toStoredNumber } from '@/domain/datev/personNumbers';
import { ADVISER_DEFAULTS } from '@/domain/datev/schemas';
import { SLOTS, STANDARD_ACCOUNTS } from '@/domain/datev/standardAccounts';

const books = (more = {}): any => ({
	...ADVISER_DEFAULTS,
	chart: '03',
	year: 2027,
	overrides: [],
	...more,
});
const own = (slot, account, fromYear = 2027) => ({ slot, account, fromYear, chart: '03' });

function target(role, taxCase, more = {}) {
	const { number, key, reverseChargeCode } = targetOf(books(more), role, taxCase);
	return [number, key, reverseChargeCode].filter(Boolean).join(' ');
}

it.each([
	['revenue', 'vat19', '8400', '4400'],
	['revenue', 'smallBusiness', '8192', '4184'],
	['skontoGranted', 'reverseCharge', '8741', '4741'],
	['skontoGranted', 'export', '8120', '4120'],
	['badDebt', 'vat7', '2401', '6931'],
	['badDebt', 'exempt', '2400', '6930'],
	['downPaymentReceived', 'reverseCharge', '1710', '3250'],
	['downPaymentRequested', 'vat19', '1593', '1495'],
	['offset', null, '1590', '1370'],
	['goods', 'noInput', '3200', '5200'],
	['goods', 'boughtEuGoods19', '3425', '5425'],
	['books', 'input7', '4940 8', '6820 8'],
	['lowValueAsset', 'input19', '0480 9', '0670 9'],
	['smallTools', 'boughtEuGoods19', '4985 19', '6845 19'],
	['software', 'boughtEuService', '4964 94 7', '6837 94 7'],
	['software', 'boughtEuServiceNoDeduction', '4964 95 7', '6837 95 7'],
	['subcontractor', 'boughtBuildingWorkNoDeduction', '3140', '5940'],
	// The account for vehicle tax is closed to input VAT.
	['vehicleTax', 'input19', '4900 9', '6300 9'],
])('posts %s with %s to %s and %s', (role, taxCase, skr03, skr04) => {
	expect([target(role, taxCase), target(role, taxCase, { chart: '04' })]).toEqual([skr03, skr04]);
});

it('fills longer accounts with zeros on the right', () => {
	expect(target('revenue', 'vat19', { accountLength: 8 })).toBe('84000000');
	expect(target('lowValueAsset', 'input19', { accountLength: 5 })).toBe('04800 9');
});

describe('an overridden account', () => {
	it('takes a key only if it computes no tax itself', () => {
		expect(target('revenue', 'vat19', { overrides: [own('revenue.vat19', '8200')] })).toBe(
			'8200 3',
		);
		expect(target('revenue', 'vat19', { overrides: [own('revenue.vat19', '8401')] })).toBe('8401');
		expect(target('smallTools', 'input19', { overrides: [own('smallTools', '3400')] })).toBe(
			'3400',
		);
	});

	it('is passed over for a receipt whose tax it would get wrong', () => {
		const overrides = [own('smallTools', '3400')];
		expect(target('smallTools', 'input7', { overrides })).toBe('4985 8');
		expect(target('smallTools', 'noInput', { overrides })).toBe('4985');
	});

	it('applies from its fiscal year on, and only in its chart', () => {
		const overrides = [own('bank', '1210', 2027), own('bank', '1220', 2029)];
		const inYear = (year) => target('bank', null, { overrides, year });
		expect([2026, 2027, 2028, 2029].map(inYear)).toEqual(['1200', '1210', '1210', '1220']);
		expect(target('bank', null, { overrides, chart: '04' })).toBe('1800');
	});

	it.each([
		['revenue.vat19', '840', 'accountDigits'],
		['revenue.vat19', '8300', 'accountTax'],
		['revenue.vat19', '4900', 'accountTax'],
		['revenue.reverseCharge', '8400', 'accountTax'],
		['revenue.smallBusiness', '8195', 'accountClosed'],
		['bank', '1400', 'accountClosed'],
		['bank', '8400', 'accountTax'],
		['bank', '1360', 'accountTaken'],
	] as const)('is refused for %s as %s: %s', (slot, account, code) => {
		expect(checkOverride(books(), slot, account)).toMatchObject([{ field: 'account', code }]);
	});

	it.each(['03', '04'])('may be any standard account of SKR%s again', (chart) => {
		const standard = (slot) => String(STANDARD_ACCOUNTS[slot][chart === '03' ? 0 : 1]);
		const refused = SLOTS.filter(
			(slot) => checkOverride(books({ chart }), slot, standard(slot).padStart(4, '0')).length,
		);
		expect(refused).toEqual([]);
	});
});

it('keeps the first digit of a debtor when accounts get longer', () => {
	expect(toPersonNumber(toStoredNumber(10001, 4), 5)).toBe(100001);
	expect(toPersonNumber(toStoredNumber(70123, 4), 8)).toBe(700000123);
});

it('gives out numbers past the taken ones, and ends with the range', () => {
	const after = (last, taken = []) =>
		[...freeNumbers('debtor', 4, toStoredNumber(last, 4), new Set(taken))].map((stored) =>
			toPersonNumber(stored, 4),
		);
	expect(after(19998, [toStoredNumber(20000, 4)]).slice(0, 2)).toEqual([19999, 20001]);
	expect(after(69998)).toEqual([69999]);
});

it('puts January into the fiscal year that began the July before', () => {
	expect([fiscalYearOf('2027-01-31', 7), fiscalYearOf('2027-07-01', 7)]).toEqual([2026, 2027]);
	expect(fiscalYearEnd(2027, 3)).toBe('2028-02-29');
});
