import anyAscii from 'any-ascii';
import XmlBuilder from 'fast-xml-builder';
import iconv from 'iconv-lite';

import type { Day } from '@/domain/days';
import type { Address } from '@/domain/fields';
import type { Figures } from '@/domain/tax/figures';
import type { Period } from '@/domain/tax/periods';
import type { IncomeType } from '@/domain/tax/schemas';

export const CHARSET = 'ISO-8859-15';
export const PRODUCT = 'Freelancer Office';

/** Who files, as it stood when the return was validated. */
export interface Filer {
	name: string;
	address: Address;
	/** ELSTER's 13 digits; the first four are the tax office. */
	taxNumber: string;
	state: string | null;
	activity: string | null;
	incomeType: IncomeType | null;
}

export interface Declaration {
	period: Period;
	figures: Figures;
	isCorrection: boolean;
	filer: Filer;
	createdOn: Day;
}

/** Elements in order; a key that starts with `@` is an attribute, and undefined is left out. */
export interface XmlTree {
	[name: string]: XmlTree | string | undefined;
}

const builder = new XmlBuilder({
	ignoreAttributes: false,
	attributeNamePrefix: '@',
	format: true,
	indentBy: '\t',
});

export const toXml = (tree: XmlTree): string => builder.build(tree);

const isInCharset = (sign: string) => iconv.decode(iconv.encode(sign, CHARSET), CHARSET) === sign;

/** ELSTER's text fields take only the signs of ISO-8859-15, whatever the file's encoding. */
export const fieldText = (text: string, max: number): string =>
	Array.from(text, (sign) => (isInCharset(sign) ? sign : anyAscii(sign)))
		.join('')
		.slice(0, max)
		.trim();
