import { XMLParser } from 'fast-xml-parser';

import type { Receipt, ServiceMessage, Verdict } from '@/server/tax/filing';

import type { EricAnswer } from './library';

const OK = 0;
const HINTS_ONLY = 610001003;
/** The form's rules, its schema, and the two refusals of the receiving server. */
const REJECTED = [610001002, 610301200, 610101210, 610101292];
/** No plugin for the year, or a blocked Hersteller-ID: the operator's to mend. */
const NOT_SET_UP = [610001042, 610301202];
/** Also a wrong PIN and no connection. After any other code the return may have arrived. */
const NOT_SENT = [...NOT_SET_UP, 610201106, 610101278];

const parser = new XMLParser({ removeNSPrefix: true, parseTagValue: false, htmlEntities: true });

/** An answer that cannot be read says nothing, so a sent return's outcome stays unknown. */
function parse(xml: string): unknown {
	try {
		return parser.parse(xml);
	} catch {
		return null;
	}
}

/** Every element of that name, however deep: the nesting differs between versions. */
function findAll(node: unknown, name: string): unknown[] {
	if (typeof node !== 'object' || node === null) return [];
	return Object.entries(node).flatMap(([key, child]) =>
		key === name ? child : findAll(child, name),
	);
}

const textOf = (node: unknown, name: string) => findAll(node, name).join(' ');

const error = (text: string): ServiceMessage => ({ level: 'error', text });

function ruleMessages(xml: string): ServiceMessage[] {
	const result = parse(xml);
	const list = (name: string, level: ServiceMessage['level']) =>
		findAll(result, name).map((node) => ({
			level,
			text: textOf(node, 'Text'),
			field: textOf(node, 'Feldidentifikator') || undefined,
		}));
	return [...list('FehlerRegelpruefung', 'error'), ...list('Hinweis', 'hint')];
}

export function readVerdict(answer: EricAnswer): Verdict {
	if ('failure' in answer) return { outcome: 'unavailable', messages: [error(answer.failure)] };
	const messages = ruleMessages(answer.result);
	if (answer.code === OK || answer.code === HINTS_ONLY) return { outcome: 'passed', messages };
	return {
		outcome: NOT_SET_UP.includes(answer.code) ? 'unavailable' : 'rejected',
		messages: [error(answer.text), ...messages],
	};
}

/** A rejection can carry a ticket too, so a ticket alone proves nothing. */
export function readReceipt(answer: EricAnswer): Receipt {
	if ('failure' in answer) return { outcome: 'notSent', messages: [error(answer.failure)] };
	const server = parse(answer.server);
	const refusals = findAll(server, 'Rueckgabe')
		.filter((node) => Number(textOf(node, 'Code')) !== OK)
		.map((node) => error(`${textOf(node, 'Text')} (${textOf(node, 'Code')})`));
	const cause = answer.code === OK ? [] : [error(answer.text)];
	const messages = [...cause, ...refusals, ...ruleMessages(answer.result)];
	if (refusals.length > 0 || REJECTED.includes(answer.code))
		return { outcome: 'rejected', messages };
	const ticket = textOf(server, 'TransferTicket');
	if (answer.code === OK && ticket) return { outcome: 'accepted', ticket, messages };
	return { outcome: NOT_SENT.includes(answer.code) ? 'notSent' : 'unknown', messages };
}
