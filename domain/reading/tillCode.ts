import { berlinDay } from '@/domain/days';
import { day } from '@/domain/fields';
import { sum, toCents, unpackGross } from '@/domain/money';

import type { Reading } from './reading';

/** The five gross amounts of DSFinV-K: standard rate, reduced rate, two farm rates, no VAT. */
const RATES = [19, 7, null, null, 0];

const PURCHASE = /^Beleg\^((?:-?\d{1,9}\.\d\d_){4}-?\d{1,9}\.\d\d)\^(.*)$/;

function paidViaOf(payments: string): Reading['paidVia'] {
	if (/:Unbar/.test(payments)) return 'bank';
	return /:Bar/.test(payments) ? 'cash' : null;
}

/** What a till's signed QR code says (DSFinV-K, Anhang I), or null for any other code. */
export function readTillCode(code: string): Partial<Reading> | null {
	const [version, serial, , process = '', transaction, , , end = ''] = code.split(';');
	const [, amounts, payments = ''] = PURCHASE.exec(process) ?? [];
	const time = new Date(
		/^\d+$/.test(end) ? Number(end) * 1000 : end.replace(/(?<=:[\d.]+)(?<![+-]\d\d:\d\d)$/, 'Z'),
	);
	if (version !== 'V0' || !amounts || Number.isNaN(time.getTime())) return null;
	const docDate = day.safeParse(berlinDay(time)).data ?? null;
	const parts = amounts.split('_').map((one, at) => ({ vatRate: RATES[at], gross: toCents(one) }));
	const used = parts.filter(({ gross }) => gross !== 0);
	const known = used.flatMap(({ vatRate, gross }) =>
		typeof vatRate === 'number' ? { vatRate, gross, vat: unpackGross(gross, vatRate).vat } : [],
	);
	const shares = known.length === used.length ? known : [];
	return {
		source: 'tillCode',
		kind: 'receipt',
		letterType: 'receipt',
		docDate,
		currency: 'EUR',
		gross: sum(used.map(({ gross }) => gross)),
		vat: shares.length ? sum(shares.map(({ vat }) => vat)) : null,
		shares,
		paidVia: paidViaOf(payments),
		tillId: `${serial};${transaction}`,
		demands: [],
		deadlines: [],
	};
}
