import { bookingsOf, cellsOf } from './datevFiles';

// What DATEV makes of a row in SKR03, by its tax key or else by its Automatikkonto.
// prettier-ignore
const BY_KEY = {
	2: 'sale 7', 3: 'sale 19', 8: 'input 7', 9: 'input 19', 18: 'goods 7 deducted', 19: 'goods 19 deducted',
	94: 'reverse 19 deducted', 95: 'reverse 19',
};
const ACCOUNTS = {
	'sale 19': [1718, 2406, 8400, 8736],
	'sale 7': [1711, 2401, 8300, 8731],
	'input 19': [3030, 3106, 3400],
	'input 7': [3010, 3108, 3300],
	'goods 19 deducted': [3425],
	'goods 7 deducted': [3420],
	'goods 19': [3435],
	'goods 7': [3430],
	'reverse 19 deducted': [3120, 3123, 3125],
	'reverse 19': [3140, 3143, 3145],
};

const byAccount = (account) =>
	Object.keys(ACCOUNTS).find((rule) => ACCOUNTS[rule].includes(+account));

/** The taxed account is the Gegenkonto, unless the Konto is an Automatikkonto. Debits are positive. */
function taxOf({ field }) {
	const rule = BY_KEY[field(9)] ?? byAccount(field(8)) ?? byAccount(field(7));
	if (!rule) return null;
	const [kind, rate, deducted] = rule.split(' ');
	const cents = Number(field(1).replace(',', ''));
	const sign = (field(2) === 'S') === !!byAccount(field(7)) ? 1 : -1;
	const isGross = kind === 'sale' || kind === 'input';
	const vat = Math.round((cents * rate) / (isGross ? 100 + +rate : 100));
	return { kind, rate, deducted, vat: sign * vat, net: sign * (isGross ? cents - vat : cents) };
}

/** The taxed rows of an export of calendar years, each with the month of its tax period. */
export const taxedRows = ({ files }) =>
	Object.keys(files)
		.filter((name) => name.includes('Buchungsstapel'))
		.flatMap((name) => {
			const year = cellsOf(files[name])[0][12].slice(0, 4);
			return bookingsOf(files[name]).flatMap((row) => {
				const date = row.field(116) || row.field(10) + year;
				const tax = taxOf(row);
				return tax ? { ...tax, month: `${date.slice(4)}-${date.slice(2, 4)}` } : [];
			});
		});
