import fc from 'fast-check';

import { openBooks } from '@/__tests__/support/datev';
import { ADVISER } from '@/__tests__/support/datevFiles';
import { taxedRows } from '@/__tests__/support/datevVat';
import { playYear, randomYear } from '@/__tests__/support/randomYear';
import { sum, toCents } from '@/domain/money';
import { monthsOf } from '@/domain/tax/periods';

const SEED = Number(process.env.SEED ?? 8);
const RUNS = Number(process.env.RUNS ?? 1);
const FAR = '2029-12-31';
const PERIODS = [
	...['2026-Q4', '2027-Q1', '2027-Q2', '2027-Q3', '2027-Q4', '2028-Q1'],
	...monthsOf('2027'),
];

const euros = (cents) => cents - (cents % 100);

/** What the export's rows say that the period's return must hold. */
function expectedFor(period, allRows) {
	const rows = allRows.filter(({ month }) => monthsOf(period).includes(month));
	const total = (key, wanted) =>
		sum(
			rows
				.filter((row) => Object.keys(wanted).every((name) => row[name] === wanted[name]))
				.map((row) => row[key]),
		);
	const deducted = (kind) => total('vat', { kind, deducted: 'deducted' });
	return {
		saleCount: rows.filter(({ kind }) => kind === 'sale').length,
		sales: {
			kz81: euros(0 - total('net', { kind: 'sale', rate: '19' })),
			kz86: euros(0 - total('net', { kind: 'sale', rate: '7' })),
			vat: total('vat', { kind: 'goods' }) - total('vat', { kind: 'sale' }),
		},
		purchases: {
			kz66: total('vat', { kind: 'input' }),
			kz89: euros(total('net', { kind: 'goods', rate: '19' })),
			kz93: euros(total('net', { kind: 'goods', rate: '7' })),
			kz61: deducted('goods'),
			owed: total('vat', { kind: 'reverse' }),
			kz67: deducted('reverse'),
		},
	};
}

/** `vat` is the VAT on the bases, put back together from Kz 83 and the gap that the screen names. */
async function declaredFor(books, period) {
	const { figures, vat } = await books.get(`/tax/periods/${period}`);
	const kz = (number) => toCents(figures[`kz${number}`]);
	const owed = kz(47) + kz(85);
	const onBases = kz(83) - owed + kz(66) + kz(61) + kz(67);
	return {
		sales: { kz81: kz(81), kz86: kz(86), vat: onBases + toCents(vat.roundingGap) },
		purchases: { kz66: kz(66), kz89: kz(89), kz93: kz(93), kz61: kz(61), owed, kz67: kz(67) },
	};
}

/** Plays random years, and gives each one's books and exported rows to `check`. */
const forRandomYears = (business, check) =>
	fc.assert(
		fc.asyncProperty(randomYear(), async (steps) => {
			const books = await openBooks({ today: '2027-01-01', business });
			await playYear(books, steps, { firstDay: '2027-01-01' });
			books.setClock(FAR);
			const exported = await books.exportTo(FAR);
			expect(taxedRows(exported).length).toBeGreaterThan(0);
			await check(books, taxedRows(exported), exported);
		}),
		{ seed: SEED, numRuns: RUNS, endOnFailure: true },
	);

it.each([
	['accrual accounting', { vatMethod: 'accrual' }],
	['a small business', { smallBusiness: true }],
])(
	"%s: each period's VAT is that of the DATEV rows, to the cent",
	(_, business) =>
		forRandomYears(business, async (books, rows) => {
			for (const period of PERIODS) {
				const { sales, purchases } = expectedFor(period, rows);
				expect([period, await declaredFor(books, period)]).toEqual([period, { sales, purchases }]);
			}
		}),
	RUNS * 60_000,
);

// With open items DATEV moves the VAT itself as they clear, so the sales are read from a second
// export of payments only. It splits each part payment alone, where we complete the invoice's VAT.
it(
	'cash accounting: purchases agree to the cent, and sales to a cent for each payment',
	() =>
		forRandomYears({ vatMethod: 'cash' }, async (books, rows, exported) => {
			await books.post(`/exports/${exported.id}/withdraw`);
			await books.put('/adviser', { ...ADVISER, mode: 'paymentsOnly' });
			const paid = taxedRows(await books.exportTo(FAR)).filter(({ kind }) => kind === 'sale');
			const combined = [...paid, ...rows.filter(({ kind }) => kind !== 'sale')];
			expect(paid.length).toBeGreaterThan(0);
			for (const period of PERIODS) {
				const { sales, purchases, saleCount } = expectedFor(period, combined);
				const declared = await declaredFor(books, period);
				expect([period, declared.purchases]).toEqual([period, purchases]);
				expect(Math.abs(declared.sales.vat - sales.vat)).toBeLessThanOrEqual(saleCount);
			}
		}),
	RUNS * 60_000,
);
