const SPELLINGS = [
	{ pattern: /^\d*,\d*$|^[1-9]\d{0,2}(\.\d{3})+,\d*$/, mark: ',' },
	{ pattern: /^\d*\.?\d*$|^[1-9]\d{0,2}(,\d{3})+\.\d*$/, mark: '.' },
	{ pattern: /^[1-9]\d{0,2}(\.\d{3})+$/, mark: ',' },
	{ pattern: /^[1-9]\d{0,2}(,\d{3})+$/, mark: '.' },
] as const;

export type DecimalMark = ',' | '.';

const bare = (text: string) =>
	text
		.replace(/[٠-٩]/g, (digit) => String(digit.charCodeAt(0) - 0x660))
		.replaceAll('٫', ',')
		.replace(/€|EUR|%|[\s'’٬]/gi, '')
		.replace(/[−–]/, '-')
		.replace(/,-+$/, '');

/** "1.250" and "1,250" are a thousand to some readers and a fraction to others. */
export const isAmbiguousNumber = (text: string): boolean =>
	/^[-+]?[1-9]\d{0,2}[.,]\d{3}$/.test(bare(text));

/**
 * Reads a number as people type it ("1.234,56", "1234.56", "12,- €") into a decimal string, or
 * null. `usualMark` decides only the spellings that `isAmbiguousNumber` names.
 */
export function parseTypedNumber(text: string, usualMark: DecimalMark = ','): string | null {
	const [, sign, digits = ''] = /^([-+]?)(.*)$/.exec(bare(text)) ?? [];
	if (!/\d/.test(digits)) return null;
	const fitting = SPELLINGS.filter(({ pattern }) => pattern.test(digits));
	const spelling = fitting.find(({ mark }) => mark === usualMark) ?? fitting[0];
	if (!spelling) return null;
	const [grouped = '', fraction] = digits.split(spelling.mark);
	const whole = grouped.replace(/\D/g, '').replace(/^0+/, '') || '0';
	const isNegative = sign === '-' && /[1-9]/.test(digits);
	return `${isNegative ? '-' : ''}${whole}${fraction ? `.${fraction}` : ''}`;
}
