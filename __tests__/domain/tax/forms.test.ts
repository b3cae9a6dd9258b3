import fc from 'fast-check';

import { filled } from '@/__tests__/support/taxFigures';
import { CATEGORIES } from '@/domain/ledger/purchases';
import { negate } from '@/domain/money';
import { profitFigures } from '@/domain/tax/profitForm';
import { holdsVat, roundingGap, vatFigures } from '@/domain/tax/vatForm';

const effect = (role, taxCase, net, vat = 0) => ({ role, taxCase, net, vat });
const sale = (taxCase, net, vat = 0) => effect('revenue', taxCase, net, vat);
const purchase = (taxCase, net, vat = 0) => effect('goods', taxCase, net, vat);

describe('the VAT return', () => {
	it('works out the tax from the base cut to euros', () => {
		const effects = [sale('vat19', 100_099, 19_019)];
		expect(filled(vatFigures(effects))).toEqual({ kz81: 100_000, kz83: 19_000 });
		expect(roundingGap(effects)).toBe(19);
	});

	it('cuts the sum, not each document', () => {
		const effects = [sale('vat7', 1060, 74), sale('vat7', 1060, 74)];
		expect(filled(vatFigures(effects))).toEqual({ kz86: 2100, kz83: 147 });
	});

	it.each([
		['photovoltaic', 'kz87'],
		['exempt', 'kz48'],
		['smallBusiness', 'kz48'],
		['reverseCharge', 'kz60'],
		['euService', 'kz21'],
		['euGoods', 'kz41'],
		['export', 'kz43'],
		['nonEuService', 'kz45'],
	])('puts a sale without VAT as %s in %s', (taxCase, kz) => {
		const figures = vatFigures([sale(taxCase, 50_050)]);
		expect(filled(figures)).toEqual({ [kz]: 50_000 });
		expect(holdsVat(figures)).toBe(false);
	});

	it.each([
		['input19', 1910, { kz66: 1910, kz83: -1910 }],
		['noInput', 0, {}],
		['boughtEuService', 1910, { kz46: 10_000, kz47: 1910, kz67: 1910 }],
		['boughtEuServiceNoDeduction', 1910, { kz46: 10_000, kz47: 1910, kz83: 1910 }],
		['boughtBuildingWork', 1910, { kz84: 10_000, kz85: 1910, kz67: 1910 }],
		['boughtForeignServiceNoDeduction', 1910, { kz84: 10_000, kz85: 1910, kz83: 1910 }],
		['boughtEuGoods19', 1910, { kz89: 10_000, kz61: 1910, kz83: -10 }],
		['boughtEuGoods7NoDeduction', 704, { kz93: 10_000, kz83: 700 }],
	])('declares a purchase of 100.50 as %s', (taxCase, vat, expected) => {
		expect(filled(vatFigures([purchase(taxCase, 10_050, vat)]))).toEqual(expected);
	});

	it('deducts the special prepayment', () => {
		expect(vatFigures([sale('vat19', 100_000, 19_000)], 50_000).kz83).toBe(-31_000);
	});

	it('mirrors any period whose documents are all credited', () => {
		const cases = fc.constantFrom('vat19', 'vat7', 'input19', 'boughtEuService', 'euGoods');
		const cents = fc.integer({ min: -1e9, max: 1e9 });
		const property = fc.property(fc.array(fc.tuple(cases, cents, cents)), (rows) => {
			const figures = vatFigures(rows.map(([taxCase, net, vat]) => sale(taxCase, net, vat)));
			const credited = rows.map(([taxCase, net, vat]) => sale(taxCase, negate(net), negate(vat)));
			expect(Object.values(vatFigures(credited))).toEqual(Object.values(figures).map(negate));
		});
		fc.assert(property, { seed: 8 });
	});
});

describe('the profit statement', () => {
	it('keeps VAT on its own lines, and private money and 30 % of a meal out of the profit', () => {
		const figures = profitFigures([
			sale('vat19', 100_000, 19_000),
			sale('reverseCharge', 50_000),
			effect('fuel', 'input19', 10_000, 1900),
			effect('subcontractor', 'boughtBuildingWork', 20_000, 3800),
			effect('entertainment', 'input19', 7000, 1330),
			effect('entertainmentNotDeductible', 'input19', 3000, 570),
			effect('vatPrepayment', null, 9000),
			effect('vatPrepayment', null, -2000),
			effect('privateWithdrawal', null, 80_000),
			effect('privateDeposit', null, 5000),
			effect('transit', null, 1234),
		]);
		expect(filled(figures)).toEqual({
			...{ kz112: 100_000, kz103: 50_000, kz140: 19_000, kz141: 2000, kz159: 171_000 },
			...{ kz110: 20_000, kz146: 10_000, kz175: 7000, kz185: 3800, kz186: 9000, kz199: 49_800 },
			...{ kz219: 121_200, kz165: 3000, kz122: 80_000, kz123: 5000 },
		});
	});

	it.each(CATEGORIES)('counts %s as a cost', (category) => {
		expect(profitFigures([effect(category, 'noInput', 100)]).kz219).toBe(-100);
	});
});
