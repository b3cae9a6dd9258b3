import { XMLParser } from 'fast-xml-parser';

import type { Entry, Statement } from '@/domain/bank/statement';
import { type Cents, negate, sum } from '@/domain/money';
import { all, textAt, textsAt } from '@/server/xmlPaths';

import { unreadable } from './unreadable';
import { accountName, checkedCents, checkedDay, purposeOr, requireEuro, toEntry } from './values';

const parser = new XMLParser({
	removeNSPrefix: true,
	parseTagValue: false,
	htmlEntities: true,
	ignoreAttributes: false,
	jPath: false,
});

function signedAmount(node: unknown, place: number): Cents {
	const written = textAt(node, 'Amt');
	const direction = textAt(node, 'CdtDbtInd');
	const isReadable = /^(CRDT|DBIT)$/.test(direction) && !written.startsWith('-');
	const decimal = isReadable ? written.replace(/^\./, '0.') : null;
	const cents = checkedCents(decimal, place, `${written} ${direction}`);
	return direction === 'DBIT' ? negate(cents) : cents;
}

function describeDetail(detail: unknown, isCredit: boolean) {
	// A return keeps the roles of the payment that it takes back.
	const isReturn = all(detail, 'RtrInf').length > 0;
	const role = `RltdPties/${isCredit === isReturn ? 'Cdtr' : 'Dbtr'}`;
	const remittance = ['RmtInf/Ustrd', 'RmtInf/Strd/CdtrRefInf/Ref', 'RmtInf/Strd/RfrdDocInf/Nb'];
	return {
		name: textAt(detail, `${role}/Nm`, `${role}/Pty/Nm`),
		account: textAt(detail, `${role}Acct/Id/IBAN`),
		purpose: purposeOr(
			remittance.flatMap((path) => textsAt(detail, path)).join(' '),
			textAt(detail, 'Refs/EndToEndId'),
		),
	};
}

/** A batch stays one entry, as on the paper statement, with the texts of all its parts. */
function readEntry(node: unknown, place: number): Entry {
	requireEuro(textAt(node, 'Amt/@_Ccy'));
	const amount = signedAmount(node, place);
	const date = textAt(node, 'BookgDt/Dt', 'BookgDt/DtTm', 'ValDt/Dt');
	const details = all(node, 'NtryDtls/TxDtls').map((each) => describeDetail(each, amount > 0));
	const joined = (key: 'name' | 'account' | 'purpose') =>
		[...new Set(details.map((detail) => detail[key]))].filter(Boolean).join('; ');
	return toEntry({
		bookingDate: checkedDay(date.slice(0, 10), place, date),
		amount,
		counterparty: joined('name'),
		counterpartyAccount: joined('account'),
		purpose: purposeOr(joined('purpose'), textAt(node, 'AddtlNtryInf')),
	});
}

function balanceOf(report: unknown, codes: string[]): Cents | undefined {
	const balance = all(report, 'Bal').find((each) =>
		codes.includes(textAt(each, 'Tp/CdOrPrtry/Cd')),
	);
	return balance === undefined ? undefined : signedAmount(balance, 1);
}

function isBooked(node: unknown, place: number): boolean {
	const status = textAt(node, 'Sts', 'Sts/Cd', 'Sts/Prtry');
	if (!status) throw unreadable('statementDamaged', { place });
	return status === 'BOOK';
}

function readReport(report: unknown): Statement {
	const nodes = all(report, 'Ntry');
	const entries = nodes.flatMap((node, index) =>
		isBooked(node, index + 1) ? readEntry(node, index + 1) : [],
	);
	const opening = balanceOf(report, ['OPBD', 'PRCD']);
	const closing = balanceOf(report, ['CLBD']);
	return {
		account: accountName(textAt(report, 'Acct/Id/IBAN', 'Acct/Id/Othr/Id')),
		layout: 'camt',
		entries,
		pendingCount: nodes.length - entries.length,
		isBalanced:
			opening === undefined ||
			closing === undefined ||
			opening + sum(entries.map(({ amount }) => amount)) === closing,
	};
}

function parse(xml: string): unknown {
	// No statement declares entities, and a file that is cut off must not pass as a shorter one.
	if (/<!DOCTYPE/i.test(xml)) throw unreadable('statementUnknown');
	if (!/<\/([\w-]+:)?Document\s*>/.test(xml)) {
		throw unreadable(xml.includes('BkToCstmr') ? 'statementCutOff' : 'statementUnknown');
	}
	try {
		return parser.parse(xml);
	} catch {
		throw unreadable('statementUnknown');
	}
}

/** Reads CAMT.052 and CAMT.053, in versions 2 to 8. */
export function readCamt(xml: string): Statement[] {
	const root = parse(xml);
	const reports = ['Document/BkToCstmrAcctRpt/Rpt', 'Document/BkToCstmrStmt/Stmt'].flatMap((path) =>
		all(root, path),
	);
	if (reports.length === 0) throw unreadable('statementUnknown');
	return reports.map(readReport);
}
