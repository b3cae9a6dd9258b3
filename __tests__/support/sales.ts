import { openOffice } from './office';
import { line } from './samples';

/** `net / vat / gross` of a document or a block, as the scenarios write them. */
export const three = (doc) =>
	[doc.netTotal ?? doc.net, doc.vatTotal ?? doc.vat, doc.grossTotal ?? doc.gross].join(' / ');

/** An office with one customer, and a short way to say each step of a sale. */
export async function openSales({ customer: fields = {}, ...options } = {}) {
	const office = await openOffice(options);
	const customer = await office.addCustomer(fields);
	const draft = (type, body = {}) =>
		office.post('/docs', {
			type,
			customerId: customer.id,
			format: 'pdf',
			lines: [line('2', '100.00')],
			...body,
		});
	const act = (doc, action, body?) => office.post(`/docs/${doc.id}/${action}`, body);
	const finalise = async (doc) => act(await doc, 'finalise');
	const sentQuote = async (body?) => act(await draft('quote', body), 'send', { via: 'manual' });
	const rows = (query, ...values) => office.services.db.$client.prepare(query).all(...values);
	return {
		...office,
		customer,
		draft,
		act,
		finalise,
		sentQuote,
		rows,
		refused: (doc, action, body?) => office.refusal('POST', `/docs/${doc.id}/${action}`, body),
		reload: (doc) => office.get(`/docs/${doc.id}`),
		invoice: (body?) => finalise(draft('invoice', body)),
		order: async (body?) => act(await sentQuote(body), 'accept'),
		pay: (doc, date, amount, more = {}) => act(doc, 'payments', { date, amount, ...more }),
		/** The journal's VAT in cents by month of the tax date; months that cancel out are left out. */
		vatByMonth: () =>
			Object.fromEntries(
				rows(
					'select substr(tax_date, 1, 7) month, sum(vat) vat from effects where tax_date is not null group by 1 having sum(vat)',
				).map(({ month, vat }) => [month, vat]),
			),
		/** Debit less credit in cents of each account role that is not at zero. */
		balances: () =>
			Object.fromEntries(
				rows(
					'select role, sum(amount) cents from (select account role, amount from postings union all select contra, -amount from postings) group by 1 having cents',
				).map(({ role, cents }) => [role, cents]),
			),
	};
}

/** The painter's quote to a household: two sections, an alternative, an option, 3 % off. */
export const PAINTING = {
	documentDiscount: { percent: '3' },
	isPropertyWork: true,
	lines: [
		{ id: 's1', kind: 'section', text: 'Vorarbeiten' },
		line('1', '180.00', { id: 'masking', text: 'Abkleben', labourPercent: '70' }),
		line('86.375', '4.20', { id: 'filling', text: 'Spachteln', unit: 'm²', labourPercent: '70' }),
		{ id: 's2', kind: 'section', text: 'Anstrich' },
		line('86.375', '11.90', {
			id: 'emulsion',
			text: 'Dispersionsfarbe',
			unit: 'm²',
			labourPercent: '70',
		}),
		line('86.375', '14.60', {
			id: 'silicate',
			text: 'Silikatfarbe',
			unit: 'm²',
			labourPercent: '70',
			optional: true,
			alternativeTo: 'emulsion',
		}),
		line('4', '95.00', {
			id: 'doors',
			text: 'Türen lackieren',
			labourPercent: '70',
			optional: true,
		}),
	],
};
