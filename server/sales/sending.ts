import { atomically } from '@/db/connection';
import { customers } from '@/db/tables/customers';
import { salesDocs } from '@/db/tables/sales';
import { addDays } from '@/domain/days';
import { toDecimal } from '@/domain/money';
import type { Letter } from '@/domain/sales/letter';
import type { ReminderInput, SendInput } from '@/domain/sales/schemas';
import { overdueAmount, UNANSWERED } from '@/domain/sales/status';
import { readFile } from '@/server/files/files';
import { refuse } from '@/server/http/refusal';
import { type Mail, requireMailer, sendMail } from '@/server/mail/mailer';
import { logEvent } from '@/server/records/events';
import { checkVersion, findRecord, updateRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';
import { followUpMail, letterMail, reminderMail } from '@/templates/mail/salesMails';

import { getDoc, isDraft, issuedLetter, type SalesDoc } from './docs';
import { issueQuote } from './finalise';
import { answerTo, isOrdered } from './orders';
import { confirmationOf } from './quoteAnswers';

const DAYS_TO_PAY_A_REMINDER = 7;

export const quoteLink = ({ config }: Scope, { linkToken }: SalesDoc): string | null =>
	config.publicUrl && linkToken ? `${config.publicUrl}/q/${linkToken}` : null;

/** Null where the user hands the document over by other means. */
function recipientOf(scope: Scope, doc: SalesDoc, { via, to }: SendInput): string | null {
	if (via === 'manual') return null;
	requireMailer(scope);
	const customer = findRecord(scope, customers, doc.customerId ?? refuse('customerId', 'required'));
	return to ?? customer?.email ?? refuse('to', 'noRecipient');
}

export async function mailLetter(
	scope: Scope,
	{ seller }: Letter,
	mail: Pick<Mail, 'to' | 'subject' | 'text' | 'html'>,
	fileKeys: (string | null | undefined)[],
): Promise<void> {
	const attachments = [...new Set(fileKeys)].flatMap((key) => {
		if (!key) return [];
		const { name, bytes, contentType } = readFile(scope, key);
		return { filename: name, content: bytes, contentType };
	});
	await sendMail(scope, { ...mail, attachments, senderName: seller.name, replyTo: seller.email });
}

/** Mail takes time, so the document is read again before it is marked. */
const mark = (
	scope: Scope,
	id: string,
	[action, detail]: [string, Parameters<typeof logEvent>[3]],
	change: (doc: SalesDoc) => Partial<SalesDoc> = () => ({}),
) =>
	atomically(scope, () => {
		const doc = getDoc(scope, id);
		logEvent(scope, id, action, detail);
		return updateRecord(scope, salesDocs, doc, change(doc));
	});

/** Sending a draft quote issues it. If the mail then fails, the quote stays issued and unsent. */
export async function sendDoc(scope: Scope, id: string, input: SendInput): Promise<SalesDoc> {
	const found = getDoc(scope, id);
	if (found.status === 'replaced') refuse('status', 'quoteReplaced', { status: 409 });
	const to = recipientOf(scope, found, input);
	const doc =
		found.type === 'quote' && isDraft(found) ? await issueQuote(scope, id, input.version) : found;
	const letter = issuedLetter(scope, doc);
	if (to) {
		const mail = letterMail(letter, { message: input.message, link: quoteLink(scope, doc) });
		await mailLetter(scope, letter, { to, ...mail }, [doc.fileKey, doc.pdfKey]);
	}
	return mark(scope, id, ['sent', { to }], ({ status }) => ({
		sentAt: scope.now,
		status: status === 'finalised' ? 'sent' : status,
	}));
}

export async function sendConfirmation(
	scope: Scope,
	id: string,
	input: SendInput,
): Promise<SalesDoc> {
	const quote = getDoc(scope, id, 'quote');
	const answer = answerTo(scope, quote);
	if (!answer || !isOrdered(quote)) refuse('status', 'notAccepted', { status: 409 });
	const to = recipientOf(scope, quote, input);
	if (to) {
		const letter = confirmationOf(scope, quote, answer.chosenLineIds);
		const mail = letterMail(letter, { message: input.message, link: quoteLink(scope, quote) });
		await mailLetter(scope, letter, { to, ...mail }, [answer.confirmationKey]);
	}
	return mark(scope, id, ['confirmationSent', { to }]);
}

export async function followUp(scope: Scope, id: string, input: SendInput): Promise<SalesDoc> {
	const quote = getDoc(scope, id, 'quote');
	const letter = issuedLetter(scope, quote);
	if (!UNANSWERED.includes(quote.status)) refuse('status', 'alreadyAnswered', { status: 409 });
	const to = recipientOf(scope, quote, input);
	if (to) {
		const mail = followUpMail(letter, { message: input.message, link: quoteLink(scope, quote) });
		await mailLetter(scope, letter, { to, ...mail }, [quote.pdfKey]);
	}
	return mark(scope, id, ['followedUp', { to }]);
}

/** The next reminder's level, sum and wording. The third level is the last. */
export function nextReminder(
	scope: Scope,
	invoice: SalesDoc,
	{ message, payBy }: Partial<ReminderInput> = {},
) {
	const open = overdueAmount(invoice, scope.today);
	if (open === 0) refuse('status', 'notOverdue', { status: 409 });
	const level = ([1, 2] as const)[invoice.reminderLevel] ?? 3;
	const terms = {
		level,
		open,
		payBy: payBy ?? addDays(scope.today, DAYS_TO_PAY_A_REMINDER),
	} as const;
	const letter = issuedLetter(scope, invoice);
	return { ...terms, letter, mail: reminderMail(letter, { ...terms, message }) };
}

export async function remind(scope: Scope, id: string, input: ReminderInput): Promise<SalesDoc> {
	const invoice = getDoc(scope, id, 'invoice');
	checkVersion(invoice, input.version);
	const { level, open, payBy, letter, mail } = nextReminder(scope, invoice, input);
	const to = recipientOf(scope, invoice, input);
	if (to) await mailLetter(scope, letter, { to, ...mail }, [invoice.pdfKey]);
	const detail = { to, level, payBy, amount: toDecimal(open) };
	return mark(scope, id, ['reminded', detail], () => ({ reminderLevel: level }));
}
