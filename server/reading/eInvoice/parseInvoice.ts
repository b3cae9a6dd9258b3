import { XMLParser, XMLValidator } from 'fast-xml-parser';
import iconv from 'iconv-lite';

import { day, singleLine } from '@/domain/fields';
import { AMOUNT_LIMIT, type Cents, divideRounded, toScaled } from '@/domain/money';
import { Unreadable } from '@/server/reading/reader';
import { all } from '@/server/xmlPaths';

import { SYNTAXES } from './syntaxes';

const parser = new XMLParser({
	removeNSPrefix: true,
	parseTagValue: false,
	htmlEntities: true,
	ignoreAttributes: (name) => name !== 'currencyID' && name !== 'unitCode',
});

/** XML names its own encoding, by a byte order mark or in its first line. */
function decode(bytes: Buffer): string {
	if (bytes.subarray(0, 4).includes(0)) return iconv.decode(bytes, 'utf-16');
	const declared = /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(bytes.toString('latin1', 0, 200))?.[1];
	const isSingleByte = declared && !/^utf/i.test(declared) && iconv.encodingExists(declared);
	return iconv.decode(bytes, isSingleByte ? declared : 'utf8').trimStart();
}

export function parseInvoice(bytes: Buffer) {
	const xml = decode(bytes);
	const name = /<(?:[\w.-]+:)?(Invoice|CreditNote|CrossIndustry(?:Invoice|Document))[\s>]/.exec(
		xml,
	)?.[1];
	const syntax = name && SYNTAXES[name];
	// No invoice has a document type, and only that could declare entities.
	if (!syntax || /<!(DOCTYPE|ENTITY)/i.test(xml)) throw new Unreadable('fileUnknown');
	if (XMLValidator.validate(xml) !== true) throw new Unreadable('fileDamaged');
	const [root] = all(parser.parse(xml), name);
	if (!root) throw new Unreadable('fileUnknown');
	return { root, syntax, isCreditNote: name === 'CreditNote' };
}

/** Older files carry more than two decimals. */
export function centsOf(text: string): Cents | null {
	if (!/^[-+]?(\d{1,12}(\.\d{0,10})?|\.\d{1,10})$/.test(text)) return null;
	const cents = divideRounded(toScaled(text, 10), 10n ** 8n);
	return Math.abs(cents) < AMOUNT_LIMIT ? cents : null;
}

/** CII writes `20270305`, UBL `2027-03-05` with or without a time zone. */
export const dayOf = (text: string) =>
	day.safeParse(text.replace(/^(\d{4})-?(\d\d)-?(\d\d).*/s, '$1-$2-$3')).data ?? null;

export const lineOf = (text: string, max = 160): string | null =>
	singleLine(max).parse(text.replace(/\s+/g, ' ').normalize().slice(0, max)) || null;
