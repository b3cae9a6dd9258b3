import { XMLBuilder } from 'fast-xml-parser';

import type { Day } from '@/domain/days';

/** Children in the order of the schema. Attributes start with `@`, and `#text` is the content. */
export type Element = Record<string, unknown>;

/** Leaves out empty elements, which PEPPOL-EN16931-R008 forbids. */
function prune(value: unknown): unknown {
	if (Array.isArray(value)) {
		const items = value.map(prune).filter((item) => item !== undefined);
		return items.length > 0 ? items : undefined;
	}
	if (value === null || value === false || value === '') return undefined;
	if (typeof value !== 'object') return value;
	const entries = Object.entries(value)
		.map(([name, child]) => [name, prune(child)] as const)
		.filter(([, child]) => child !== undefined);
	const hasContent = entries.some(([name]) => !name.startsWith('@'));
	return hasContent ? Object.fromEntries(entries) : undefined;
}

const builder = new XMLBuilder({
	ignoreAttributes: false,
	attributeNamePrefix: '@',
	format: true,
	indentBy: '\t',
});

export const toXml = (root: Element): string =>
	`<?xml version="1.0" encoding="UTF-8"?>\n${builder.build(prune(root))}`;

export const date = (day: Day | null | undefined, namespace = 'udt'): Element => ({
	[`${namespace}:DateTimeString`]: { '@format': '102', '#text': day?.replaceAll('-', '') },
});

export const inScheme = (scheme: string, id: string | null | undefined): Element => ({
	'@schemeID': scheme,
	'#text': id,
});

export const note = (content: unknown): Element => ({ 'ram:Content': content });

/** An allowance. Reason code 95 is "discount". */
export const allowance = (amount: string, reason: string, tax?: Element): Element => ({
	'ram:ChargeIndicator': { 'udt:Indicator': 'false' },
	'ram:ActualAmount': amount,
	'ram:ReasonCode': '95',
	'ram:Reason': reason,
	'ram:CategoryTradeTax': tax,
});
