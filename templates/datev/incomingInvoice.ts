import type { Day } from '@/domain/days';
import type { InvoiceView } from '@/domain/reading/reading';
import { formatIn } from '@/templates/format';
import { typeset } from '@/templates/typeset';

/** A page for an e-invoice that came as bare XML, which the adviser's viewer may not show. */
export function renderIncomingInvoice(invoice: InvoiceView, today: Day): Promise<Uint8Array> {
	const format = formatIn('de');
	const money = (decimal: string | null) =>
		decimal && `${format.price(decimal)} ${invoice.currency}`;
	const given = (pairs: [string, string | null][]) => pairs.filter(([, value]) => value);
	return typeset('datev/incomingInvoice.typ', {
		title: `${invoice.isCredit ? 'Gutschrift' : 'Rechnung'} ${invoice.number ?? ''}`,
		seller: invoice.seller ?? '',
		today,
		head: given([
			['Datum', invoice.date && format.day(invoice.date)],
			['Von', `${invoice.seller ?? ''}\n${invoice.sellerAddress}`],
			['An', `${invoice.buyer ?? ''}\n${invoice.buyerAddress}`],
			['Hinweise', invoice.notes.join('\n')],
		]),
		rows: invoice.lines.map(({ text, qty, net }) => [
			text,
			qty ? format.number(qty) : '',
			money(net) ?? '',
		]),
		totals: given([
			['Netto', money(invoice.net)],
			...invoice.taxes.map(({ rate, vat }): [string, string | null] => [
				`USt. ${format.percent(rate)}`,
				money(vat),
			]),
			['Gesamt', money(invoice.gross)],
			['Zu zahlen', money(invoice.payable)],
			['Zahlung', invoice.terms],
			['IBAN', invoice.iban],
		]),
	});
}
