import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { openBooks } from '@/__tests__/support/datev';
import { ADVISER } from '@/__tests__/support/datevFiles';
import { ACTION_NAMES, playYear, randomYear } from '@/__tests__/support/randomYear';
import { sharedPath } from '@/__tests__/support/shared';
import { addMonths, monthOf } from '@/domain/days';
import { sum, toCents } from '@/domain/money';

import { judge } from './judges';

const CHARTS = JSON.parse(readFileSync(sharedPath('data/datev/charts.json'), 'utf8'));
const SEED = Number(process.env.SEED ?? 2027);
const FAR = '2029-12-31';

const totalOf = (items, key) => sum(items.map((item) => toCents(item[key])));

/** Every row but for its Generalumkehr flag, which depends on what was exported before. */
const contentOf = (packages) =>
	packages
		.flatMap(({ rows }) => rows)
		.map((row) => [row.short, ...[10, 11, 14, 20, 40, 43, 115, 116, 117].map(row.field)].join(';'))
		.sort();

/** The VAT of the app's monthly returns. Kz 83 and the rounding gap give the output VAT to the cent. */
async function declaredVat(books, firstDay) {
	const months = Array.from({ length: 18 }, (_, index) => monthOf(addMonths(firstDay, index - 2)));
	const returns = await Promise.all(months.map((month) => books.get(`/tax/periods/${month}`)));
	const kz = (key) =>
		totalOf(
			returns.map(({ figures }) => figures),
			key,
		);
	return {
		input: kz('kz66'),
		acquisition: kz('kz61'),
		reverseCharge: kz('kz47') + kz('kz85'),
		payable:
			kz('kz83') +
			totalOf(
				returns.map(({ vat }) => vat),
				'roundingGap',
			),
	};
}

function bookedVat(afterTax, { chart, accountLength }) {
	const on = (...names) =>
		sum(
			names.map((name) =>
				toCents(
					afterTax[String(CHARTS[chart].taxAccounts[name]).padEnd(accountLength, '0')] ?? '0',
				),
			),
		);
	const input = on('input19', 'input7');
	return {
		input,
		acquisition: on('acquisitionInput19'),
		reverseCharge: on('reverseInput19'),
		payable: 0 - on('output19', 'output7') - input,
	};
}

async function expectOpenAmounts(books, rows, asWritten) {
	const invoices = (await books.get('/docs?type=invoice&limit=200')).items.filter(
		({ number }) => number,
	);
	const expenses = (await books.get('/documents?limit=200')).items;
	const numbered = async (role) => (await books.get(`/adviser/partners?role=${role}`)).items;
	const balanceOf = (account) => toCents(asWritten[account] ?? '0');
	for (const { name, account } of await numbered('creditor')) {
		const own = expenses.filter(({ supplier }) => supplier === name);
		expect([name, 0 - balanceOf(account)]).toEqual([name, totalOf(own, 'openTotal')]);
	}
	for (const { id, account } of await numbered('debtor')) {
		const own = invoices.filter(({ customerId }) => customerId === id);
		expect([account, balanceOf(account)]).toEqual([account, totalOf(own, 'openTotal')]);
		for (const { number, openTotal } of own) {
			const moves = rows.filter(
				(row) => row.field(11) === number && [7, 8].map(row.field).includes(account),
			);
			const isDebit = (row) => (row.field(2) === 'S') === (row.field(7) === account);
			const open = sum(
				moves.map((row) => Number(row.field(1).replace(',', '')) * (isDebit(row) ? 1 : -1)),
			);
			expect([number, open]).toEqual([number, toCents(openTotal)]);
		}
	}
}

async function checkYear(adviser, steps) {
	const firstDay = adviser.fiscalYearStart === 7 ? '2026-07-01' : '2027-01-01';
	const books = await openBooks({ adviser, today: firstDay, business: { vatPeriod: 'month' } });
	const monthly = [];
	const onMonthEnd = async (day) => void monthly.push(await books.exportTo(day));
	const done = await playYear(books, steps, { firstDay, onMonthEnd });
	const lastDay = monthly.findLast(({ id }) => id).to;
	for (const built of monthly.filter(({ id }) => id).reverse()) {
		judge(built);
		await books.post(`/exports/${built.id}/withdraw`);
	}
	const yearly = await books.exportTo(lastDay);
	expect(contentOf(monthly)).toEqual(contentOf([yearly]));

	// Some rows lie after the year, such as the release of money received ahead of the work.
	await books.post(`/exports/${yearly.id}/withdraw`);
	books.setClock(FAR);
	const whole = await books.exportTo(FAR);
	const { asWritten, afterTax, taxNotSplit } = judge(whole);
	expect(taxNotSplit).toEqual([]);
	expect(bookedVat(afterTax, adviser)).toEqual(await declaredVat(books, firstDay));
	await expectOpenAmounts(books, whole.rows, asWritten);
	return done;
}

const SETUPS = [4, 5, 6, 7, 8].flatMap((accountLength) =>
	['03', '04'].map((chart, index) => ({
		chart,
		accountLength,
		fiscalYearStart: (accountLength + index) % 2 ? 7 : 1,
	})),
);

const seen = new Set();

it.each(SETUPS)('a random year agrees with the checker: %j', async (adviser) => {
	const property = fc.asyncProperty(randomYear(), async (steps) => {
		for (const action of await checkYear(adviser, steps)) seen.add(action);
	});
	await fc.assert(property, {
		seed: SEED + SETUPS.indexOf(adviser),
		numRuns: 1,
		endOnFailure: true,
	});
});

it.each([{ vatMethod: 'cash' }, { smallBusiness: true }])(
	'a random year moves the same money however it is exported: %j',
	async (business) => {
		const books = await openBooks({ business });
		const [steps] = fc.sample(randomYear(), { seed: SEED, numRuns: 1 });
		await playYear(books, steps, { firstDay: '2027-01-01' });
		async function balances(settings) {
			await books.put('/adviser', { ...ADVISER, ...settings });
			const built = await books.exportTo(FAR);
			await books.post(`/exports/${built.id}/withdraw`);
			return judge(built).asWritten;
		}
		const full = await balances({});
		const paymentsOnly = await balances({ mode: 'paymentsOnly' });
		const withoutBank = await balances({ mode: 'openItems', withPayments: false });
		const money = (book) => [1200, 1000, 1890, 1543].map((account) => book[account]);
		expect(money(paymentsOnly)).toEqual(money(full));
		expect(Object.keys(paymentsOnly).filter((account) => account.length > 4)).toEqual([]);
		expect(money(withoutBank)).toEqual([undefined, ...money(full).slice(1)]);
	},
);

afterAll(() => expect(ACTION_NAMES.filter((action) => !seen.has(action))).toEqual([]));
