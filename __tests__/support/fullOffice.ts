import { unzipSync } from 'fflate';

import { hashPassword } from '@/server/accounts/secrets';

import { openBooks, PDF } from './datev';
import { line } from './samples';
import { BOOKING, csvOf, importFile } from './statements';
import { hours } from './team';

export const PASSWORD = 'correct horse battery';

/** In every record that is under no retention. */
export const PASSING = 'Eintagsfliege';

export async function givePassword(office, client = office) {
	const { user } = await client.get('/me');
	office.services.db.$client
		.prepare('update users set password_hash = ? where id = ?')
		.run(await hashPassword(PASSWORD), user.id);
	return user.email;
}

/** A business with records of every kind, dated in March of `year`. */
export async function openFullOffice({ year = 2027, ...options }: any = {}) {
	const day = `${year}-03-01`;
	const office = await openBooks({ today: day, ...options });
	const customer = await office.addCustomer({ notes: PASSING });
	const invoice = await office.invoice(customer, day, '100.00', { format: 'zugferd' });
	await office.pay(invoice, day, '19.00');
	const quote = await office.acceptedQuote(customer, day, [line('1', '50.00')]);
	await office.post('/contracts', { quoteId: quote.id, interval: 'month', startDate: day });
	const expense = await office.expense(day, 'goods', '11.90', { paid: { date: day } });
	await office.post('/movements', { kind: 'bankFee', date: day, amount: '1.00' });
	await importFile(office, csvOf([{ ...BOOKING, date: day }]));
	const exported = await office.exportTo(day);

	const prospect = await office.addCustomer({ name: PASSING });
	await office.post('/docs', { type: 'invoice', customerId: prospect.id, lines: [] });
	await office.post('/items', { name: PASSING, netPrice: '1', vatRate: 19 });
	await office.post('/texts', { slot: 'intro', name: PASSING, text: PASSING });
	const fileKey = await office.upload(Buffer.concat([PDF, Buffer.from(PASSING)]), 'scan.pdf');
	await office.post('/documents', { kind: 'receipt', fileKey });
	await office.post('/members/invite', { email: `${PASSING}@example.org`, role: 'field' });
	const shift = hours(`${year}-02-26`, '08:00', '12:00');
	const assignment = await office.post('/assignments', { title: PASSING, ...shift });
	await office.post('/time-entries', { ...shift, assignmentId: assignment.id });
	await office.post('/devices', { token: `${PASSING}-device` });
	return { ...office, customer, firstInvoice: invoice, quote, booked: expense, exported };
}

/** The files of a data export, and each table's rows. */
export function readArchive(bytes) {
	const entries = Object.entries(unzipSync(new Uint8Array(bytes)));
	const files = Object.fromEntries(entries.map(([name, data]) => [name, Buffer.from(data)]));
	return { files, rows: (table) => JSON.parse(files[`data/${table}.json`].toString()) };
}
