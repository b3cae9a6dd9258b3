import { taxReturns } from '@/db/tables/tax';
import { findingIf } from '@/domain/findings';
import type { Submission } from '@/domain/tax/schemas';
import { refuse, refuseIfAny } from '@/server/http/refusal';
import { checkVersion, getRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

import type { Receipt, TaxFiling } from './filing';
import {
	changeReturn,
	checkOpen,
	declarationOf,
	isChanged,
	type ReturnChange,
	type TaxReturn,
} from './returns';
import { ownChecks } from './validate';

const onTheirWay = new Set<string>();

/** A sending that this process is not waiting for ended without an answer, or with the server. */
export function transmissionOf(record: TaxReturn): 'sending' | 'unknown' | null {
	if (!record.sendingSince) return null;
	return onTheirWay.has(record.id) ? 'sending' : 'unknown';
}

/** Whether the service has passed these figures, and nothing but a failed start came after. */
export const isSendable = ({ status, service, sendingSince }: TaxReturn): boolean =>
	status === 'validated' &&
	!sendingSince &&
	(service?.outcome === 'passed' || service?.outcome === 'notSent');

function checkValidated(scope: Scope, record: TaxReturn, mayBeChanged = false) {
	if (record.status !== 'validated' || !record.filer) {
		refuse('status', 'taxNotValidated', { status: 409 });
	}
	if (!mayBeChanged && isChanged(scope, record)) refuse('', 'taxChanged', { status: 409 });
	// An overlapping period may have been filed since.
	refuseIfAny(ownChecks(scope, record).errors.filter(({ code }) => code === 'taxOverlap'));
	return record.filer;
}

const filedWith = (scope: Scope, transferTicket: string): ReturnChange => ({
	status: 'submitted',
	transferTicket,
	submittedAt: scope.now,
	sendingSince: null,
});

/** After an unknown outcome the ticket is for the figures that were sent, whatever came since. */
function enterTicket(scope: Scope, record: TaxReturn, ticket: string, input: Submission) {
	const wasSent = transmissionOf(record) === 'unknown';
	if (!wasSent) checkOpen(record);
	checkValidated(scope, record, wasSent || input.isSentAsValidated);
	return changeReturn(scope, record, 'ticketEntered', filedWith(scope, ticket));
}

function changeAfter(scope: Scope, filing: TaxFiling, receipt: Receipt): ReturnChange {
	const { outcome, messages } = receipt;
	const service = { name: filing.name, step: 'send', outcome, messages } as const;
	if (receipt.outcome === 'accepted') return { service, ...filedWith(scope, receipt.ticket) };
	if (outcome === 'rejected') return { service, status: 'rejected', sendingSince: null };
	return outcome === 'notSent' ? { service, sendingSince: null } : { service };
}

function credentialsFor(filing: TaxFiling, { certificate, pin, isNoticeRead }: Submission) {
	refuseIfAny([
		...findingIf(filing.needsCertificate && !certificate, 'certificate', 'required'),
		...findingIf(filing.needsCertificate && !pin, 'pin', 'required'),
		...findingIf(filing.notice !== null && !isNoticeRead, 'isNoticeRead', 'required'),
	]);
	return { certificate: certificate ?? '', pin: pin ?? '' };
}

async function send(scope: Scope, record: TaxReturn, input: Submission): Promise<TaxReturn> {
	checkOpen(record);
	const filer = checkValidated(scope, record);
	const filing = scope.taxFiling ?? refuse('transferTicket', 'required');
	if (!isSendable(record)) refuse('status', 'taxNotValidated', { status: 409 });
	const credentials = credentialsFor(filing, input);
	// Committed first: if anything dies from here on, the outcome reads "unknown".
	const unanswered = changeAfter(scope, filing, { outcome: 'unknown', messages: [] });
	changeReturn(scope, record, 'sending', { ...unanswered, sendingSince: scope.now });
	onTheirWay.add(record.id);
	try {
		const receipt = await filing.send(declarationOf(scope, record, filer), credentials);
		const sent = getRecord(scope, taxReturns, record.id);
		return changeReturn(scope, sent, receipt.outcome, changeAfter(scope, filing, receipt));
	} finally {
		onTheirWay.delete(record.id);
	}
}

/** Records the ticket from Mein ELSTER, or without one sends the return through the service. */
export async function submitReturn(scope: Scope, record: TaxReturn, input: Submission) {
	const ticket = input.transferTicket;
	if (ticket && ticket === record.transferTicket) return record;
	checkVersion(record, input.version);
	return ticket ? enterTicket(scope, record, ticket, input) : send(scope, record, input);
}

/** The owner has learnt that a return of unknown outcome never arrived. */
export function confirmNotArrived(scope: Scope, record: TaxReturn): TaxReturn {
	if (transmissionOf(record) !== 'unknown') refuse('status', 'stale', { status: 409 });
	return changeReturn(scope, record, 'notArrived', {
		status: 'draft',
		sendingSince: null,
		checks: null,
		service: null,
		fileKey: null,
	});
}
