import { ADVISER, readPackage } from './datevFiles';
import { openOffice } from './office';
import { line } from './samples';

export const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');

/** An office whose adviser is set up, with short ways to fill its journal. */
export async function openBooks({ adviser = {}, ...options }: any = {}) {
	const office = await openOffice({ today: '2027-06-30', ...options });
	await office.put('/adviser', { ...ADVISER, ...adviser });
	const finalise = (draft) => office.post(`/docs/${draft.id}/finalise`);
	return {
		...office,
		finalise,
		/** `lines` may be a net amount at 19 %. */
		async invoice(customer, issueDate, lines, more = {}) {
			const all = typeof lines === 'string' ? [line('1', lines)] : lines;
			const content = { customerId: customer.id, issueDate, lines: all, format: 'pdf', ...more };
			return finalise(await office.post('/docs', { type: 'invoice', ...content }));
		},
		async acceptedQuote(customer, issueDate, lines, more = {}) {
			const content = { customerId: customer.id, issueDate, lines, ...more };
			const { id } = await office.post('/docs', { type: 'quote', ...content });
			await office.post(`/docs/${id}/send`, { via: 'manual' });
			return office.post(`/docs/${id}/accept`);
		},
		/** Makes a draft with `convert` or `credit`, dates it and finalises it. */
		async derive(source, action, body, issueDate) {
			const draft = await office.post(`/docs/${source.id}/${action}`, body);
			return finalise(await office.patch(`/docs/${draft.id}`, { issueDate, format: 'pdf' }));
		},
		pay: (doc, date, amount, more = {}) =>
			office.post(`/docs/${doc.id}/payments`, { date, amount, ...more }),
		/** `amounts` may be a gross amount at 19 %. */
		async expense(docDate, category, amounts, more = {}) {
			const fileKey = await office.upload(PDF, 'beleg.pdf', 'application/pdf');
			const { id } = await office.post('/documents', { kind: 'receipt', fileKey });
			const all = typeof amounts === 'string' ? [{ vatRate: 19, gross: amounts }] : amounts;
			const booking = { supplier: 'Baustoffe Nord', docDate, category, amounts: all, ...more };
			return office.post(`/documents/${id}/book`, booking);
		},
		async exportTo(to, from?) {
			const record = await office.post('/exports/datev', { from, to });
			const bytes = record.fileKey && (await office.get(`/files/${record.fileKey}`));
			const nothing = { bytes: null, files: {}, rows: [], short: [] };
			return { ...record, ...(bytes ? readPackage(bytes) : nothing) };
		},
	};
}
