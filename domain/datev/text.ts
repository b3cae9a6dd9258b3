import anyAscii from 'any-ascii';
import iconv from 'iconv-lite';

const BEYOND_LATIN_1 = /[^ -~\xa1-\xff]/;
const OUTSIDE_CODE_PAGE = /[^ -~\xa1-\xff€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]/gu;

const transliterate = (character: string) =>
	/[\s\p{Cc}]/u.test(character) ? ' ' : anyAscii(character);

const inCodePage = (text: string) =>
	text.normalize('NFC').replace(OUTSIDE_CODE_PAGE, transliterate);

/** Text that Windows-1252 can hold, on one line, and that a spreadsheet will not run as a formula. */
export function plainText(text: string, maxLength: number): string {
	const line = (BEYOND_LATIN_1.test(text) ? inCodePage(text) : text).trim();
	return (/^[=+\-@]/.test(line) ? `'${line}` : line).slice(0, maxLength);
}

export const toWindows1252 = (text: string): Uint8Array => iconv.encode(text, 'windows-1252');

const VOUCHER_NUMBER = /^[A-Za-z0-9$&%*/][A-Za-z0-9$&%*+/-]{0,35}$/;

/** Belegfeld 1, the key by which open items clear: the same input always gives the same key. */
export function voucherNumber(reference: string): string {
	if (VOUCHER_NUMBER.test(reference)) return reference;
	const allowed = anyAscii(reference).replace(/[^A-Za-z0-9$&%*+/-]+/g, '-');
	// The end of a long number tells it from its neighbours.
	return allowed.slice(-36).replace(/^[+-]+|-+$/g, '') || 'OHNE-NR';
}

/** For names of files in a package. */
export const asciiName = (text: string): string =>
	anyAscii(text)
		.replace(/[^A-Za-z0-9-]+/g, '_')
		.replace(/^[_-]+|_$/g, '')
		.slice(0, 60);
