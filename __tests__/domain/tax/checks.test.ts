import { checkReturn, isSoleTrader } from '@/domain/tax/checks';
import { elsterTaxNumber } from '@/domain/tax/taxNumber';

const business = {
	taxNumber: '93815/08152',
	state: 'DE-BW',
	address: { street: 'Weg 1', postcode: '70173', city: 'Stuttgart', country: 'DE' },
	legalForm: 'Einzelunternehmen',
	vatPeriod: 'month',
};

function codesFor(facts, profile = {}) {
	const { errors, hints } = checkReturn({
		period: '2027-03',
		figures: {},
		today: '2028-01-02',
		business: { ...business, taxNumber: '133/8150/8159', state: 'DE-NW', ...profile },
		settings: { hasExtension: false, specialPrepayments: {} },
		isSmallBusiness: false,
		filedPeriods: [],
		unbookedCount: 0,
		...facts,
	});
	const named = (findings) => findings.map(({ field, code }) => `${field} ${code}`.trim());
	return { errors: named(errors), hints: named(hints) };
}

it.each([
	['198/113/10010', 'DE-BY', '9198011310010'],
	['93815/08152', 'DE-BW', '2893081508152'],
	['133-8150-8159', 'DE-NW', '5133081508159'],
	['5133081508159', null, '5133081508159'],
] as const)('turns the tax number %s into 13 digits', (taxNumber, state, expected) => {
	expect(elsterTaxNumber({ taxNumber, state })).toBe(expected);
});

it('finds nothing in a sound return', () => {
	expect(codesFor({})).toEqual({ errors: [], hints: [] });
});

it.each([
	[{ taxNumber: '' }, 'taxNumber required'],
	[{ state: null }, 'state taxNumberNeedsState'],
	[{ state: 'DE-BE' }, 'taxNumber taxNumberForm'],
	[{ address: { ...business.address, postcode: '7017' } }, 'address.postcode taxPostcode'],
])('stops a business with %j', (profile, error) => {
	expect(codesFor({}, profile).errors).toEqual([error]);
});

it('stops a month inside a filed quarter, but not a correction', () => {
	expect(codesFor({ filedPeriods: ['2027-Q1'] }).errors).toEqual(['taxOverlap']);
	expect(codesFor({ filedPeriods: ['2027-02', '2027-03', '2027-Q2'] }).errors).toEqual([]);
});

it.each([
	[{ today: '2027-03-31' }, {}, 'taxPeriodRunning'],
	[{ unbookedCount: 2 }, {}, 'taxUnbooked'],
	[{ period: '2027-Q1' }, {}, 'taxOtherFrequency'],
	[{ figures: { kz21: 100 } }, {}, 'taxEuSalesList'],
	[
		{ period: '2027-12', settings: { hasExtension: true, specialPrepayments: { 2026: '1.00' } } },
		{},
		'taxNoPrepayment',
	],
	[{}, { taxNumber: '133/8150/8158' }, 'taxNumber taxNumberDoubtful'],
	[{ period: '2027' }, {}, 'taxNotInJournal'],
])('only hints at %j %j', (facts, profile, hint) => {
	expect(codesFor(facts, profile)).toEqual({ errors: [], hints: [hint] });
});

it('tells companies from sole traders', () => {
	const forms = ['', 'Freiberuflerin', 'e.K.', 'GmbH & Co. KG', 'UG (haftungsbeschränkt)', 'gbr'];
	expect(forms.filter(isSoleTrader)).toEqual(['', 'Freiberuflerin', 'e.K.']);
});
