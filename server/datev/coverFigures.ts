import { sql } from 'drizzle-orm';

import { exportedPostings } from '@/db/tables/datev';
import { effects, postings } from '@/db/tables/ledger';
import { toPersonNumber } from '@/domain/datev/personNumbers';
import { voucherNumber } from '@/domain/datev/text';
import { type Scope, visible } from '@/server/records/scope';
import type { OpenItem, ShiftedVat, VatSum } from '@/templates/datev/coverParts';

import type { DueRows } from './dueRows';
import { isDue, type Selection } from './pending';

/** The effects that the VAT return sums, of the postings in this export. */
const taxedEffects = (scope: Scope, selection: Selection) => sql`
	from ${postings} cross join ${effects} on ${effects.postingId} = ${postings.id}
	where ${isDue(scope, selection)}
		and ${effects.taxDate} is not null and ${effects.taxCase} <> 'noInput'`;

export const vatSums = (scope: Scope, selection: Selection) =>
	scope.db.all<VatSum>(sql`
		select substr(${effects.taxDate}, 1, 7) as month, ${effects.taxCase} as taxCase,
			sum(net) as net, sum(vat) as vat
		${taxedEffects(scope, selection)}
		group by 1, 2 having sum(net) <> 0 or sum(vat) <> 0`);

/**
 * VAT of another month than its row's date, where the row does not say so. Across a year end it
 * is always listed, since what DATEV then makes of the tax period is unconfirmed.
 */
export function shiftedVat(scope: Scope, selection: Selection, withTaxPeriods: boolean) {
	const length = withTaxPeriods ? 'YYYY'.length : 'YYYY-MM'.length;
	return scope.db.all<ShiftedVat>(sql`
		select reference, text, booking_date as bookingDate, ${effects.taxDate} as taxDate,
			sum(vat) as vat
		${taxedEffects(scope, selection)} and ${effects.taxCase} <> 'smallBusiness'
			and substr(${effects.taxDate}, 1, ${length}) <> substr(booking_date, 1, ${length})
		group by 1, 2, 3, 4 having sum(net) <> 0 order by 3, 1`);
}

/** What stays open once the adviser has read this export and all before it. */
export function openItems(scope: Scope, selection: Selection, due: DueRows): OpenItem[] {
	const isExported = sql`${postings.id} in (select posting_id from ${exportedPostings})`;
	const items = scope.db.all<Omit<OpenItem, 'account' | 'name'> & { partnerId: string }>(sql`
		select partner_id as partnerId, reference, min(booking_date) as since,
			sum(iif(account in ('debtor', 'creditor'), amount, 0))
				- sum(iif(contra in ('debtor', 'creditor'), amount, 0)) as open
		from ${postings}
		where ${visible(scope, postings)} and partner_id is not null
			and (${isExported} or (${isDue(scope, selection)}))
		group by 1, 2 having open <> 0 order by since`);
	const { accountLength } = due.arrangement.settings;
	return items
		.map(({ partnerId, reference, ...item }) => {
			const { number, name } = due.partnerOf(partnerId);
			const account = toPersonNumber(number, accountLength);
			return { ...item, account, name, reference: voucherNumber(reference) };
		})
		.sort((a, b) => a.account - b.account);
}
