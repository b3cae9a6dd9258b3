import { randomUUID } from 'node:crypto';

import { post } from '@/server/ledger/journal';

/** Puts one effect straight into the journal, dated alike for both returns. Gives its source's id. */
export function bookEffect(office, day, role, taxCase, net, vat = 0) {
	const sourceId = randomUUID();
	post(office.scope(), sourceId, [
		{
			...{ kind: 'movement', bookingDate: day, taxDate: day, amount: net + vat, taxCase },
			...{ account: 'bank', contra: role, partnerId: null, salesDocId: null, documentId: null },
			...{ reference: `B-${day}`, text: role },
			effects: [{ role, taxCase, net, vat, taxDate: day, cashDate: day }],
		},
	]);
	return sourceId;
}

/** A sale of whole euros at 19 %. */
export const bookSale = (office, day, euros) =>
	bookEffect(office, day, 'revenue', 'vat19', euros * 100, euros * 19);

export async function validated(office, period) {
	const kind = period.length === 4 ? 'pnl' : 'vat_advance';
	const { id } = await office.post('/tax', { kind, period });
	return office.post(`/tax/${id}/validate`);
}

export const TICKET = 'et0917abcd1234efgh5678ijkl90mnop';

export async function fileReturn(office, period) {
	const { id } = await validated(office, period);
	return office.post(`/tax/${id}/submit`, { transferTicket: TICKET });
}
