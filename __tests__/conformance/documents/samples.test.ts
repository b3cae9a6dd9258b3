import { readFileSync } from 'node:fs';

import { openOffice } from '@/__tests__/support/office';
import { analyse } from '@/__tests__/support/papers';
import { sharedPath } from '@/__tests__/support/shared';
import { toDecimal } from '@/domain/money';
import { localReader } from '@/server/reading/reader';

const samples = (folder) =>
	Object.entries<any>(
		JSON.parse(readFileSync(sharedPath('data', folder, 'expected.json'), 'utf8')),
	);

let office;
beforeAll(async () => (office = await openOffice({ services: { reader: localReader() } })));
const read = (folder, name) =>
	analyse(office, readFileSync(sharedPath('data', folder, name)), name);

it.each(samples('einvoice'))('reads %s exactly', async (name, expected) => {
	const { seller, number, date, currency, net, gross, payable, typeCode } = expected;
	const signed = (amount) => (typeCode === '381' && Number(amount) ? `-${amount}` : amount);
	expect(await read('einvoice', name)).toMatchObject({
		...{ status: 'review', supplier: seller, number, docDate: date, currency },
		gross: signed(gross),
		// The one sample without a VAT total has a breakdown that sums to zero.
		vat: signed(expected.vat ?? '0.00'),
		invoice: { net, payable },
	});
});

it('reads date and total of at least 7 of the 8 receipts and letters', async () => {
	const missed = [];
	for (const [name, { date, grossCents }] of samples('receipts')) {
		const { docDate, gross } = await read('receipts', name);
		if (docDate !== date || gross !== toDecimal(grossCents)) missed.push(name);
	}
	expect(missed.slice(1)).toEqual([]);
});

it.each(samples('receipts').filter(([, { deadlines }]) => deadlines?.length))(
	'finds the printed deadlines of %s',
	async (name, { deadlines, kind }) => {
		const document = await read('receipts', name);
		const printed = document.deadlines.filter(({ isEstimate }) => !isEstimate);
		expect([document.kind, printed.map(({ date }) => date)]).toEqual([kind, deadlines]);
	},
);
