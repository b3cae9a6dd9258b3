import { encode } from 'uqr';

import { toDecimal } from '@/domain/money';
import type { Letter } from '@/domain/sales/letter';
import { amountToPay, asksForPayment } from '@/domain/sales/letterFacts';

import { accountHolderOf } from './payment';

/** EPC069-12. A draft has none, so that nobody pays it. */
export function giroCodeText(letter: Letter): string | null {
	const amount = amountToPay(letter);
	if (!letter.number || !asksForPayment(letter) || amount <= 0) return null;
	const { bic, iban } = letter.seller;
	const holder = [...accountHolderOf(letter)].slice(0, 70).join('');
	const payee = [bic ?? '', holder, iban];
	return [
		'BCD',
		'002',
		'1',
		'SCT',
		...payee,
		`EUR${toDecimal(amount)}`,
		'',
		'',
		letter.number,
	].join('\n');
}

/** One path of whole runs, since a shape per module would take longer to set than the letter. */
export function qrCodeSvg(text: string): string {
	// Readers take any of the eight masks, and trying them all would cost two milliseconds.
	const { data, size } = encode(text, { ecc: 'M', border: 4, maskPattern: 2 });
	const runs = data.flatMap((modules, y) =>
		Array.from(
			modules.map(Number).join('').matchAll(/1+/g),
			({ 0: { length }, index }) => `M${index} ${y}h${length}v1h-${length}z`,
		),
	);
	return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}"><path d="${runs.join('')}"/></svg>`;
}
