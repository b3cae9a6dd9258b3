import type { PersonRole } from './schemas';

/**
 * A debtor's or creditor's number is stored at the longest account length: its first digit, then
 * the rest. So 10001 becomes 100001 when the adviser lengthens the accounts.
 */
const STORED_SCALE = 10 ** 8;

const FIRST_DIGITS = { debtor: [1, 6], creditor: [7, 9] } as const;

export function personRange(role: PersonRole, accountLength: number) {
	const [first, last] = FIRST_DIGITS[role];
	return { min: first * 10 ** accountLength, max: (last + 1) * 10 ** accountLength - 1 };
}

const rescale = (number: number, from: number, to: number) =>
	Math.floor(number / from) * to + (number % from);

export const toStoredNumber = (number: number, accountLength: number): number =>
	rescale(number, 10 ** accountLength, STORED_SCALE);

export const toPersonNumber = (stored: number, accountLength: number): number =>
	rescale(stored, STORED_SCALE, 10 ** accountLength);

export const fitsLength = (stored: number, accountLength: number): boolean =>
	stored % STORED_SCALE < 10 ** accountLength;

/** The free stored numbers after `last`, or from 10001 and 70001, to the end of the range. */
export function* freeNumbers(
	role: PersonRole,
	accountLength: number,
	last: number | null,
	taken: ReadonlySet<number>,
): Generator<number, undefined> {
	const { min, max } = personRange(role, accountLength);
	for (let next = (last ? toPersonNumber(last, accountLength) : min) + 1; next <= max; next++) {
		const stored = toStoredNumber(next, accountLength);
		if (!taken.has(stored)) yield stored;
	}
}
