import { createMatcher } from '@/domain/bank/matcher';

const invoice = (number, open, more = {}) => ({
	kind: 'invoice' as const,
	docId: number,
	number,
	partyKey: more['party'] ?? number,
	party: 'Nordlicht GmbH',
	date: '2027-03-01',
	open,
	skonto: null,
	recorded: [],
	...more,
});

const booking = (amount, purpose, more = {}) => ({
	bookingDate: '2027-03-10',
	amount,
	purpose,
	counterparty: 'Somebody',
	counterpartyIban: null,
	...more,
});

const suggest = (targets, entry, knownParties = []) =>
	createMatcher(targets)(entry, knownParties).map(({ reason, claims }) =>
		[
			reason,
			...claims.map(({ target, amount, isSkonto, paymentId }) =>
				[target.number, amount, isSkonto && 'skonto', paymentId].filter(Boolean).join(':'),
			),
		].join(' '),
	);

describe('a number in the purpose', () => {
	const twins = ['RE2027-1', 'RE2027-12', 'RE2027-112'].map((number) => invoice(number, 23800));

	it.each([
		['RE2027-12', 'RE2027-12'],
		['RE2027-1', 'RE2027-1'],
		['Rechnung re2027-12, danke', 'RE2027-12'],
		['RechnungRE2027-12vom 1.3.', 'RE2027-12'],
		['RE 2027 - 12', 'RE2027-12'],
		['R E20 27-1\n2', 'RE2027-12'],
		['RE2027/12', 'RE2027-12'],
		['RE-2027-1', 'RE2027-1'],
		['Rechnung 2027-12', 'RE2027-12'],
		['RE2027-1 12.03.2027', 'RE2027-1'],
		['RE2027-1 2,00 Mahngebühr folgt', 'RE2027-1'],
		['RE2027-1, 2 Fenster', 'RE2027-1'],
		['RE2027-1/2', 'RE2027-1'],
		['RE2027-1 238,00 EUR', 'RE2027-1'],
	])('%j names %s alone', (purpose, number) => {
		expect(suggest(twins, booking(23800, purpose))).toEqual([`number ${number}:23800`]);
	});

	it.each([
		['RE2027-1', 'RE2027-12'],
		['RE2027-12', 'RE2027-1'],
		['RE2027-1', 'Rechnung RE 2027-10'],
	])('never offers %s for %j, even with the same amount', (number, purpose) => {
		expect(suggest([invoice(number, 23800)], booking(23800, purpose))).toEqual([]);
	});

	it('reads no number from a date', () => {
		const found = suggest([invoice('2027-12', 23800)], booking(23800, 'Termin 2027-12-01'));
		expect(found).toEqual(['amount 2027-12:23800']);
	});

	it('lets the amount decide between two readings', () => {
		const targets = [invoice('RE2027-1', 5000), invoice('RE2027-12', 23800)];
		expect(suggest(targets, booking(5000, 'RE2027-1 2 Fenster'))).toEqual(['number RE2027-1:5000']);
	});
});

describe('the amount', () => {
	const withSkonto = invoice('RE2027-2', 210468, {
		skonto: { amount: 206259, until: '2027-03-10' },
	});
	const months = [
		invoice('RE2027-4', 147560, { party: 'Praxis Müller', date: '2027-02-28' }),
		invoice('RE2027-3', 66640, { party: 'Praxis Müller', date: '2027-01-31' }),
		invoice('RE2027-5', 147560, { party: 'Kanzlei Roth GbR', date: '2027-02-27' }),
	];
	const recorded = (amount, date) => [{ id: 'paid', amount, date }];

	it.each([
		[
			'less Skonto on the last day',
			[withSkonto],
			booking(206259, 'RE2027-2'),
			['number RE2027-2:206259:skonto'],
		],
		[
			'less Skonto without a number',
			[withSkonto],
			booking(206259, ''),
			['amount RE2027-2:206259:skonto'],
		],
		[
			'less Skonto a day late',
			[withSkonto],
			booking(206259, 'RE2027-2', { bookingDate: '2027-03-11' }),
			['part RE2027-2:206259'],
		],
		['a part', months, booking(50000, 'RE2027-4'), ['part RE2027-4:50000']],
		['too much', months, booking(70000, 'RE2027-3'), ['excess RE2027-3:66640']],
		['a cent off with no number', months, booking(66641, 'Januar'), []],
		['a part with only a bare number', months, booking(100, '2027-4'), []],
		['money going out', months, booking(-66640, 'RE2027-3'), []],
		[
			'two named invoices',
			months,
			booking(214200, 'RE2027-3 RE2027-4'),
			['several RE2027-3:66640 RE2027-4:147560'],
		],
		[
			'two named invoices, one less Skonto',
			[...months, withSkonto],
			booking(272899, 'RE2027-2+RE2027-3'),
			['several RE2027-2:206259:skonto RE2027-3:66640'],
		],
		[
			'two invoices of one payer',
			months,
			booking(214200, 'Jan+Feb', { counterparty: 'PRAXIS DR. MUELLER' }),
			['payer RE2027-3:66640 RE2027-4:147560'],
		],
		[
			'two invoices of an unknown payer',
			months,
			booking(214200, 'Jan+Feb'),
			['amount RE2027-3:66640 RE2027-4:147560'],
		],
		[
			'the known payer first',
			months,
			booking(147560, 'Reinigung', { counterparty: 'Praxis Müller' }),
			['payer RE2027-4:147560', 'amount RE2027-5:147560'],
		],
		[
			'half a name is no payer',
			months,
			booking(147560, '', { counterparty: 'Praxis Weber' }),
			['amount RE2027-5:147560', 'amount RE2027-4:147560'],
		],
		[
			'an expense',
			[invoice('R-88213', -11900, { kind: 'expense' })],
			booking(-11900, 'Rg R 88213'),
			['number R-88213:-11900'],
		],
		[
			'recorded by hand',
			[invoice('RE2027-6', 0, { recorded: recorded(23800, '2027-01-01') })],
			booking(23800, 'RE2027-6'),
			['number RE2027-6:23800:paid'],
		],
		[
			'recorded long ago and not named',
			[invoice('RE2027-6', 0, { recorded: recorded(23800, '2027-01-01') })],
			booking(23800, ''),
			[],
		],
		[
			'an instalment recorded this week',
			[invoice('RE2027-6', 10000, { recorded: recorded(10000, '2027-03-08') })],
			booking(10000, 'RE2027-6'),
			['number RE2027-6:10000:paid'],
		],
		[
			'the next instalment',
			[invoice('RE2027-6', 10000, { recorded: recorded(10000, '2027-02-10') })],
			booking(10000, 'RE2027-6'),
			['number RE2027-6:10000'],
		],
	])('%s', (_, targets, entry, expected) => {
		expect(suggest(targets, entry)).toEqual(expected);
	});

	it('knows a payer by the account that paid before', () => {
		expect(suggest(months, booking(147560, ''), ['Praxis Müller'])).toEqual([
			'payer RE2027-4:147560',
			'amount RE2027-5:147560',
		]);
	});
});
