import fc from 'fast-check';

import { addDays, addMonths, daysBetween } from '@/domain/days';
import { CATEGORIES } from '@/domain/ledger/purchases';
import { toCents, toDecimal } from '@/domain/money';

import { line } from './samples';

const from = (list, dice) => list[dice % list.length];
const upTo = (most, dice) => toDecimal(1 + (dice % Math.max(1, most)));

const PLAIN = ['standard', 'standard', 'standard', 'standard'];
const SALE_MODES = [...PLAIN, 'reverseCharge', 'euService', 'euGoods', 'export', 'nonEuService'];
const PURCHASE_MODES = [
	...PLAIN,
	'smallBusiness',
	'reverseCharge',
	'euService',
	'nonEuService',
	'euGoods',
];
const MOVEMENTS = [
	'privateWithdrawal',
	'privateDeposit',
	'bankToCash',
	'cashToBank',
	'bankFee',
	'vatPayment',
];
const RATES = [
	{ vatRate: 19 },
	{ vatRate: 7 },
	{ vatRate: 19 },
	{ vatRate: 0, zeroReason: 'photovoltaic' },
	{ vatRate: 0, zeroReason: 'exempt' },
];

function sale({ customers, isSmallBusiness }, day, [a, b, c, ...prices]) {
	const taxMode = isSmallBusiness ? 'smallBusiness' : from(SALE_MODES, a);
	const customer = taxMode.startsWith('eu') ? customers.abroad : from(customers.home, b);
	const lines = prices
		.slice(0, 1 + (c % 3))
		.map((dice) =>
			line(from(['1', '2', '3.375'], dice), upTo(300_000, dice), from(RATES, dice >> 4)),
		);
	const more = {
		taxMode,
		priceMode: from(['net', 'net', 'gross'], b >> 4),
		documentDiscount: from([null, null, { percent: '3.5' }], c >> 4),
		skonto: { percent: '2', days: 10 },
	};
	return { customer, lines, more, serviceDate: addDays(day, from([0, 0, -3, -35, 40], a >> 4)) };
}

function purchase(day, [a, b, c, d, e, f]) {
	const taxMode = from(PURCHASE_MODES, a);
	const sign = f % 8 === 0 ? '-' : '';
	const rates = taxMode === 'standard' ? from([[19], [7], [19, 7], [19, 0]], b) : [0];
	return {
		supplier: from(['Baustoffe Nord', 'Şahin & Söhne', 'ООО Стройка'], c),
		docDate: day,
		number: `Nr. ${d}`,
		category: from([...CATEGORIES, 'goods', 'subcontractor', 'entertainment'], d),
		amounts: rates.map((vatRate, index) => ({ vatRate, gross: sign + upTo(80_000, e >> index) })),
		taxMode,
		receivedDate: from([null, null, addDays(day, 20)], a >> 4),
		paid: from(
			[null, null, ...['bank', 'cash', 'private'].map((via) => ({ date: day, via }))],
			f >> 4,
		),
	};
}

/** Any invoice that passes the test, as it stands now. */
async function someInvoice({ books }, dice, isWanted = (_) => true) {
	const { items } = await books.get('/docs?type=invoice&limit=200');
	const found = items.filter((doc) => doc.number && isWanted(doc));
	return found.length ? books.get(`/docs/${from(found, dice).id}`) : null;
}

const isOpen = ({ openTotal }) => Number(openTotal) > 0;
const isStanding = ({ status }) => status !== 'cancelled';

const settleBy =
	(settleRest, percent) =>
	async (year, day, [a]) => {
		const doc = await someInvoice(year, a, isOpen);
		const paid = doc && toDecimal(Math.floor((toCents(doc.openTotal) * (100 - percent)) / 100));
		return doc && year.books.pay(doc, day, paid, { settleRest });
	};

/** Each gives something falsy where the books hold nothing to do it to. */
const ACTIONS = {
	invoice(year, day, dice) {
		const { customer, lines, more, serviceDate } = sale(year, day, dice);
		return year.books.invoice(customer, day, lines, { ...more, serviceDate });
	},
	async downPayment(year, day, dice) {
		const { customer, lines, more } = sale(year, day, dice);
		if (year.quotes.length === 0 || dice[0] % 2) {
			year.quotes.push(await year.books.acceptedQuote(customer, day, lines, more));
		}
		const body = { kind: 'downPayment', percent: from(['10', '33.33'], dice[1]) };
		const doc = await year.books.derive(year.quotes.at(-1), 'convert', body, day);
		const paid = from([null, doc.openTotal, upTo(toCents(doc.openTotal), dice[3])], dice[2] >> 8);
		return paid ? year.books.pay(doc, day, paid) : doc;
	},
	finalInvoice: ({ books, quotes }, day) =>
		quotes.length && books.derive(quotes.shift(), 'convert', { kind: 'final' }, day),
	async payment(year, day, [a, b, c]) {
		const doc = await someInvoice(year, a, isOpen);
		if (!doc) return null;
		const open = toCents(doc.openTotal);
		const amount = from([doc.openTotal, upTo(open, c), toDecimal(open + 1234)], b);
		return year.books.pay(doc, day, amount, { via: from(['bank', 'bank', 'cash'], c) });
	},
	skonto: settleBy('skonto', 2),
	taxWithheld: settleBy('taxWithheld', 15),
	writeOff: settleBy('writeOff', 100),
	async lateMoney(year, day, [a, b]) {
		const doc = await someInvoice(year, a, (each) => isStanding(each) && !isOpen(each));
		return doc && year.books.pay(doc, day, upTo(toCents(doc.grossTotal), b));
	},
	async refund(year, date, [a]) {
		const doc = await someInvoice(year, a, ({ openTotal }) => Number(openTotal) < 0);
		return (
			doc && year.books.post(`/docs/${doc.id}/refunds`, { date, amount: doc.openTotal.slice(1) })
		);
	},
	async undoPayment(year, _, [a]) {
		const doc = await someInvoice(year, a, ({ paidTotal }) => Number(paidTotal) > 0);
		const payment = doc?.payments.find(({ isUndoable }) => isUndoable);
		return payment && year.books.delete(`/docs/${doc.id}/payments/${payment.id}`);
	},
	async correction(year, day, [a]) {
		const doc = await someInvoice(year, a, isStanding);
		const lines = doc && [{ id: doc.lines[0].id, qty: '0.25' }];
		return doc && year.books.derive(doc, 'credit', { lines }, day);
	},
	async cancellation(year, day, [a]) {
		const doc = await someInvoice(year, a, isStanding);
		return doc && year.books.derive(doc, 'credit', {}, day);
	},
	async reissue(year, _, [a]) {
		const doc = await someInvoice(year, a, isStanding);
		return doc && year.books.finalise(await year.books.post(`/docs/${doc.id}/reissue`));
	},
	async expense({ books, expenses }, day, dice) {
		const { category, amounts, ...more } = purchase(day, dice);
		return expenses.push(await books.expense(day, category, amounts, more));
	},
	rebooking: ({ books, expenses }, day, dice) =>
		expenses.length &&
		books.post(`/documents/${from(expenses, dice[5]).id}/book`, purchase(day, dice)),
	async expensePayment({ books }, date, [a, b]) {
		const doc = from((await books.get('/documents?status=unpaid')).items, a);
		const open = doc?.openTotal.replace('-', '');
		const amount = doc && from([open, upTo(toCents(open), b)], b);
		return doc && books.post(`/documents/${doc.id}/payments`, { date, amount });
	},
	movement: ({ books }, date, [a, b]) =>
		books.post('/movements', { kind: from(MOVEMENTS, a), date, amount: upTo(100_000, b) }),
};

export const ACTION_NAMES = Object.keys(ACTIONS);

const COMMON = ['invoice', 'invoice', 'invoice', 'downPayment', 'payment', 'expense', 'expense'];

/** The steps of a business year, for fast-check: what is done, and the dice that settle its details. */
export const randomYear = (length = 80) =>
	fc.noBias(
		fc.array(
			fc.record({
				action: fc.constantFrom(...ACTION_NAMES, ...COMMON),
				dice: fc.array(fc.nat(2 ** 30), { minLength: 6, maxLength: 6 }),
			}),
			{ minLength: length, maxLength: length },
		),
	);

async function addCustomers(books) {
	const names = ['Müller Bau GmbH', 'Şahin; "Bau" & Söhne', 'Иванов и партнёры'];
	const address = { street: 'Ring 1', postcode: '1010', city: 'Wien', country: 'AT' };
	return {
		home: await Promise.all(names.map((name) => books.addCustomer({ name }))),
		abroad: await books.addCustomer({ name: 'Wiener Werk', vatId: 'ATU13585627', address }),
	};
}

/** The server may turn a random step down, but it must never fail on one. */
const unlessRefused = (error) => {
	if (!/: (409|422) \{/.test(error.message)) throw error;
};

/**
 * Plays the steps through the API of an `openBooks` office, spread over twelve months from
 * `firstDay`, and gives the names of the actions that took place.
 */
export async function playYear(books, steps, { firstDay, onMonthEnd = async (_) => {} }) {
	const isSmallBusiness = (await books.get('/business')).smallBusiness;
	const year = {
		books,
		isSmallBusiness,
		customers: await addCustomers(books),
		quotes: [],
		expenses: [],
	};
	const length = daysBetween(firstDay, addMonths(firstDay, 12));
	const dated = steps.map((step, index) => ({
		...step,
		day: addDays(firstDay, Math.floor((index * length) / steps.length)),
	}));
	const done = [];
	for (let month = 1; month <= 12; month++) {
		const lastDay = addDays(addMonths(firstDay, month), -1);
		while (dated[0]?.day <= lastDay) {
			const { action, dice, day } = dated.shift();
			books.setClock(day);
			if (await Promise.resolve(ACTIONS[action](year, day, dice)).catch(unlessRefused))
				done.push(action);
		}
		await onMonthEnd(lastDay);
	}
	return done;
}
