import { type ItemFields, itemInput } from '@/domain/catalogue/schemas';
import { unitPrice } from '@/domain/fields';
import { check, type Checked } from '@/domain/findings';
import { divideRounded, fromScaled, toScaled } from '@/domain/money';
import { findUnit } from '@/domain/sales/units';
import { type Cell, cellNumber, cellText, decimalMarkOf } from '@/domain/sheets';
import { type DecimalMark, isAmbiguousNumber } from '@/domain/typedNumbers';

import { simplify } from './headings';
import { filled, type ListReader } from './reader';
import type { ImportInput } from './schemas';
import type { Table, Values } from './table';
import { ZERO_REASON_WORDS } from './words';

const textOf = (cell: Cell | undefined) => (cell === undefined ? undefined : cellText(cell));

/** Two to four decimals, as a price is typed. */
const tidyPrice = (price: string) =>
	/^-?\d+(\.\d+)?$/.test(price)
		? price.replace(/^[^.]*$/, '$&.').replace(/\.(\d*?)0*$/, (_, d) => `.${d.padEnd(2, '0')}`)
		: price;

/** A workbook's formula yields more decimals than a price has, and than its cell showed. */
const priceOf = (cell: Cell | undefined, mark?: DecimalMark) =>
	tidyPrice(
		typeof cell === 'number'
			? cell.toFixed(4)
			: (cellNumber(cell, mark) ?? cellText(cell).replace('.', ',')),
	);

/** A cell formatted as a percentage holds 0.19 for 19 %. */
function percentOf(cell: Cell | undefined, isFraction: (value: number) => boolean) {
	const decimal = cellNumber(
		typeof cell === 'string' ? cell.replace(/ust\.?|mwst\.?|vat/i, '') : cell,
	);
	if (decimal === null) return cell;
	const value = Number(decimal);
	return isFraction(value) ? Number((value * 100).toFixed(2)) : value;
}

function netOfGross(gross: string, rate: unknown): string {
	if (typeof rate !== 'number' || !Number.isInteger(rate) || rate < 0) return gross;
	if (!unitPrice.safeParse(gross).success) return gross;
	return tidyPrice(fromScaled(divideRounded(toScaled(gross, 4) * 100n, BigInt(100 + rate)), 4));
}

function readItem(
	values: Values,
	base: Partial<ItemFields>,
	mark?: DecimalMark,
): Checked<ItemFields> {
	const priceField =
		values.netPrice === undefined && values.grossPrice !== undefined ? 'grossPrice' : 'netPrice';
	const cell = values[priceField];
	if (typeof cell === 'string' && !mark && isAmbiguousNumber(cell)) {
		return { findings: [{ field: priceField, code: 'unclearNumber' }] };
	}
	const vatRate = percentOf(values.vatRate, (value) => value < 1) ?? base.vatRate;
	const price = priceOf(cell, mark);
	const isWorkbook = typeof values.labourPercent === 'number';
	const given = filled({
		name: textOf(values.name),
		description: textOf(values.description),
		unit: textOf(values.unit),
		netPrice: priceField === 'grossPrice' ? netOfGross(price, vatRate) : price,
		vatRate,
		zeroReason: ZERO_REASON_WORDS.read(values.zeroReason),
		labourPercent: textOf(percentOf(values.labourPercent, (value) => isWorkbook && value <= 1)),
	});
	return check(itemInput, { ...base, ...given });
}

export function itemReader({ rows, columns }: Table, input: ImportInput): ListReader<ItemFields> {
	const prices = rows.flatMap(({ values }) => [values.netPrice, values.grossPrice]);
	const mark = input.decimalMark ?? decimalMarkOf(prices);
	const has = (field: string) => columns.some((column) => column.field === field);
	// Punctuation counts here: a "1/2" pipe is no "12" pipe.
	const plain = (text?: string | null) => (text ?? '').toLowerCase().replace(/\s+/g, ' ');
	return {
		needed: [['name'], ['netPrice', 'grossPrice']],
		read: (values, existing) => readItem(values, existing ?? { vatRate: input.vatRate }, mark),
		keysOf: ({ name, unit, description }) => [
			[
				plain(name),
				has('unit') && (findUnit(unit)?.code ?? simplify(unit)),
				has('description') && plain(description),
			].join('\n'),
		],
	};
}
