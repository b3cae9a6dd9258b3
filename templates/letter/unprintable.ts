import type { Finding } from '@/domain/findings';
import type { Letter } from '@/domain/sales/letter';
import { hasWithdrawalNotice } from '@/domain/sales/letterFacts';
import { firstUnprintable } from '@/templates/printable';

function scan(value: unknown, field: string): Finding[] {
	if (typeof value === 'string') {
		const character = firstUnprintable(value);
		return character ? [{ field, code: 'unprintable', params: { character } }] : [];
	}
	if (typeof value !== 'object' || value === null) return [];
	return Object.entries(value).flatMap(([key, inner]) =>
		scan(inner, field ? `${field}.${key}` : key),
	);
}

/** The printed fields with a character that no font has, such as an emoji. */
export function findUnprintable(letter: Letter): Finding[] {
	const { name, contactName, address } = letter.buyer;
	const { withdrawalNotice, ...seller } = letter.seller;
	return scan(
		{
			...letter.content,
			customer: { name, contactName, address },
			business: { ...seller, ...(hasWithdrawalNotice(letter) && { withdrawalNotice }) },
		},
		'',
	);
}
