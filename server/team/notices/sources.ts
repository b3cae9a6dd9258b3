import { and, desc, eq, gt, gte, isNull, lt, ne, or, sql } from 'drizzle-orm';

import { documents } from '@/db/tables/documents';
import { events } from '@/db/tables/records';
import { quoteAnswers, salesDocs } from '@/db/tables/sales';
import { addDays, type Day, type Instant } from '@/domain/days';
import { overdueAmount } from '@/domain/sales/status';
import { dayAt, instantOf } from '@/domain/team/berlinTime';
import type { Notice, NoticeKind } from '@/domain/team/notices';
import { consentsOf } from '@/server/bank/accounts';
import { type MemberScope, visible } from '@/server/records/scope';
import { nextTaxDeadline } from '@/server/tax/calendar';
import { SCHEDULED } from '@/server/team/assignments/saveAssignment';

/** Older news is no longer worth a notification. */
export const FRESH_DAYS = 7;
const DEADLINE_WARNING_DAYS = 3;
const MOST_OF_A_KIND = 20;

const morningOf = (day: Day) => instantOf(day, '08:00');

const warningOf = (day: Day) => ({ day, at: morningOf(addDays(day, -DEADLINE_WARNING_DAYS)) });

type Source = (scope: MemberScope, since: Instant) => Notice[];

/** The latest change that someone else made to each assignment of this member. */
const assignment: Source = ({ db, businessId, memberId }, since) => {
	const isNamed = sql`exists (select 1 from json_each(${events.detail}, '$.memberIds') where value = ${memberId})`;
	const rows = db
		.select()
		.from(events)
		.where(
			and(
				eq(events.businessId, businessId),
				eq(events.action, SCHEDULED),
				gte(events.at, since),
				isNamed,
			),
		)
		.orderBy(events.id)
		.all();
	return [...new Map(rows.map((row) => [row.subjectId, row])).values()]
		.filter((row) => row.memberId !== memberId)
		.map(({ id, subjectId, at, detail }) => {
			const day = dayAt(String(detail.start));
			const isOff = detail.status === 'cancelled';
			return {
				key: `assignment:${id}`,
				topic: isOff ? 'cancelled' : 'assignment',
				at,
				day,
				subject: String(detail.title),
				link: isOff ? `/schedule?day=${day}` : `/schedule/${subjectId}`,
			};
		});
};

const quote: Source = (scope, since) =>
	scope.db
		.select({ answer: quoteAnswers, doc: salesDocs })
		.from(quoteAnswers)
		.innerJoin(salesDocs, eq(salesDocs.id, quoteAnswers.quoteId))
		.where(
			visible(
				scope,
				quoteAnswers,
				eq(quoteAnswers.answer, 'accepted'),
				isNull(quoteAnswers.undoneAt),
				gte(quoteAnswers.createdAt, since),
			),
		)
		.all()
		.filter(({ answer }) => answer.memberId !== scope.memberId)
		.map(({ answer, doc }) => ({
			key: `quote:${answer.id}`,
			topic: 'quote',
			at: answer.createdAt,
			day: dayAt(answer.createdAt),
			subject: `${doc.number} · ${doc.customerName}`,
			link: `/sales/${doc.id}`,
		}));

/** Never scheduled ahead: the invoice may be paid before the device asks again. */
const overdue: Source = (scope) => {
	const { dueDate } = salesDocs;
	const isFresh = and(gte(dueDate, addDays(scope.today, -FRESH_DAYS)), lt(dueDate, scope.today));
	return scope.db
		.select()
		.from(salesDocs)
		.where(visible(scope, salesDocs, sql`open_total > 0`, isFresh))
		.orderBy(desc(dueDate))
		.limit(MOST_OF_A_KIND)
		.all()
		.filter((doc) => doc.type === 'invoice' && overdueAmount(doc, scope.today) > 0)
		.map((doc) => ({
			key: `overdue:${doc.id}`,
			topic: 'overdue',
			at: scope.now,
			day: doc.dueDate ?? scope.today,
			subject: `${doc.number} · ${doc.customerName}`,
			link: `/sales/${doc.id}`,
		}));
};

function documentDeadlines(scope: MemberScope): Notice[] {
	const isUnsettled = or(ne(documents.status, 'booked'), gt(documents.openTotal, 0));
	const rows = scope.db
		.select()
		.from(documents)
		.where(visible(scope, documents, gte(documents.lastDeadline, scope.today), isUnsettled))
		.orderBy(documents.lastDeadline)
		.limit(MOST_OF_A_KIND)
		.all();
	return rows.flatMap(({ id, supplier, fileName, deadlines }) =>
		[...new Set(deadlines.map(({ date }) => date))]
			.filter((date) => date >= scope.today)
			.map((date) => ({
				key: `deadline:${id}:${date}`,
				topic: 'deadline',
				...warningOf(date),
				subject: supplier ?? fileName ?? '',
				link: `/documents/${id}`,
			})),
	);
}

function taxDeadline(scope: MemberScope): Notice[] {
	const next = scope.role === 'owner' && nextTaxDeadline(scope);
	if (!next) return [];
	const { kind, period, dueDate } = next;
	const link = kind === 'vat_advance' ? `/taxes/vat/${period}` : '/taxes/vat';
	return [{ key: `tax:${period}`, topic: 'tax', ...warningOf(dueDate), subject: period, link }];
}

const consent: Source = (scope) =>
	consentsOf(scope).map(({ accountId, iban, consentExpires, remindOn }) => ({
		key: `consent:${accountId}:${remindOn}`,
		topic: 'consent',
		at: morningOf(remindOn),
		day: dayAt(consentExpires),
		subject: `…${iban.slice(-4)}`,
		link: '/bank',
	}));

/** Notices follow from what is stored, so one whose cause is gone never arrives. */
export const SOURCES: Record<NoticeKind, Source> = {
	assignment,
	quote,
	overdue,
	deadline: (scope) => [...taxDeadline(scope), ...documentDeadlines(scope)],
	consent,
};
