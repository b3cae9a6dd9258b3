import type { i18n as I18n } from 'i18next';

import type { Finding } from '@/domain/findings';

import { formatsFor } from './format';

/** Findings and field labels are worded in whichever namespace owns their subject. */
function lookUp(i18n: I18n, key: string, params?: Finding['params']): string | undefined {
	const ns = Object.keys(i18n.getDataByLanguage(i18n.resolvedLanguage ?? i18n.language) ?? {});
	const translate = i18n.t as (key: string, options: object) => string;
	return translate(key, { ns, replace: params, defaultValue: '' }) || undefined;
}

/** A finding carries a day, an amount or a quantity in the API's spelling; people read their own. */
function spelt(i18n: I18n, params: Finding['params'] = {}): Finding['params'] {
	const format = formatsFor(i18n.language);
	const { date, amount, left } = params;
	return {
		...params,
		...(date && { date: format.day(String(date)) }),
		...(amount && { amount: format.money(String(amount)) }),
		...(left && { left: format.number(left) }),
	};
}

/** What is wrong, for showing beside the field. */
export const findingText = (i18n: I18n, { code, params }: Omit<Finding, 'field'>): string =>
	lookUp(i18n, `errors.${code}`, spelt(i18n, params)) ?? code;

/** `lines.2.qty` reads "Line 3, Quantity". */
export function fieldLabel(i18n: I18n, field: string): string {
	const parts = field.matchAll(/([^.]+)(?:\.(\d+)(?![^.]))?/g);
	return Array.from(parts, ([, name = '', index]) => {
		const label = lookUp(i18n, `fields.${name}`) ?? name;
		return index ? `${label} ${Number(index) + 1}` : label;
	}).join(', ');
}

/** These stand for the record as a whole, and nobody types them. */
const UNLABELLED = ['id', 'version'];

/** The field's label and what is wrong with it. */
export function findingMessage(i18n: I18n, finding: Finding): string {
	const label = UNLABELLED.includes(finding.field) ? '' : fieldLabel(i18n, finding.field);
	return [label, findingText(i18n, finding)].filter(Boolean).join(': ');
}
