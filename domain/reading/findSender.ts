import { supplierKey } from '@/domain/expenses/supplierKey';
import { vatId } from '@/domain/identifiers';

import { amountsIn, plain } from './printed';
import type { ReadingContext } from './reading';
import type { Vote } from './votes';

const LEGAL_FORM =
	/^(.{2,70}?[ -](?:[Gg]?[Gg]mb[Hh]|GMBH|mbH|AG|UG|KG|[oO]HG|GbR|SE|e\. ?[KV]\.?|eG|Ltd\.?|Limited|Inc\.?|LLC|B\.?V\.?|S\.?A\.?R\.?L\.?)(?: ?[&+] ?C[oO]\.? ?(?:KGaA|KG|[oO]HG))?)(?![\p{L}\d])/u;
const AUTHORITY =
	/finanzamt|zollamt|gericht\b|kammer\b|anstalt|behoerde|krankenkasse|berufsgenossenschaft|rentenversicherung|agentur fuer arbeit|^(stadt|gemeinde|landkreis)\b|\w{4,}amt\b/;
const NOT_A_NAME =
	/^\W*(\w*rechnung|invoice|quittung|kassen(bon|zettel|beleg)|\w*beleg|gutschrift|mahnung|seite|page|kopie|herrn?|frau|firma|an|tel|fax|datum|www|eur|stylesheet)\b|willkommen|gruess|geehrte|vielen dank|oeffnungszeit|stra(ss|b)e\b|str\.|\d{3}| \d+ ?[a-z]?$|@|[.!?]$/;
/** At the start of a line: within a sentence it is the card processor's, or an advert's. */
const WEB_SITE = /^w{3,}\. ?([a-z][a-z-]{2,})\.[a-z]{2,3}$/i;
const SLOGAN = / \p{Ll}{3,}[.!?]$/u;
const THIRD_PARTY =
	/\biban\b|\bbic\b|bank\b|sparkasse|payment|datenschutz|registergericht|\bhr[ab]\b/;

/** A letterhead may go on with the address or a slogan. */
const firstPart = (line: string) =>
	(line.split(/ [—–|·•*-] |[|·•]|, /)[0] ?? '').replace(
		/^([^\p{L}\d]|\p{Ll}\p{Ll}? |\p{L} (?![&+]))+|[^\p{L}\d.)]+$/gu,
		'',
	);

function isNameLike(name: string): boolean {
	const letters = name.match(/\p{L}/gu)?.length ?? 0;
	return /\p{L}{4}/u.test(name) && letters > name.length * 0.7 && !NOT_A_NAME.test(plain(name));
}

/** The cells of each line, without the recipient: the business, or whoever follows "Herrn". */
function withoutRecipient(lines: string[], ownName: string): string[][] {
	const own = supplierKey(ownName);
	const isAddressed = (index: number) =>
		/^(herrn?|frau|firma|an|bill to):?$/i.test(lines[index - 1] ?? '');
	return lines
		.filter((_, index) => !isAddressed(index))
		.map((line) => line.split(/ {2,}/).filter((cell) => !supplierKey(cell).startsWith(own)));
}

export function senderVotes(allLines: string[], { ownName }: ReadingContext): Vote<string>[] {
	// OCR often takes the m of GmbH for two letters.
	const mended = allLines.map((line) => line.replace(/\bG[a-z]{1,2}bH\b/, 'GmbH'));
	const rows = withoutRecipient(mended, ownName);
	const lines = rows.flat();
	const head = rows
		.slice(0, 8)
		.filter((cells) => amountsIn(cells.join(' ')).length === 0)
		.flat();
	const firmIn = (line: string) =>
		THIRD_PARTY.test(plain(line)) ? [] : (LEGAL_FORM.exec(firstPart(line))?.[1] ?? []);
	const named = head.flatMap((line) =>
		AUTHORITY.test(plain(line)) && isNameLike(firstPart(line)) ? firstPart(line) : firmIn(line),
	);
	const [first] = head
		.slice(0, 4)
		.filter((line) => !SLOGAN.test(line))
		.map(firstPart)
		.filter(isNameLike);
	const [firm] = lines.flatMap(firmIn);
	const [site] = lines.flatMap((line) => WEB_SITE.exec(line)?.[1] ?? []);
	// A top line that the page repeats elsewhere is a name and no misread logo.
	const isRepeated = first && lines.filter((line) => plain(line).includes(plain(first))).length > 1;
	const votes: Vote<string | undefined>[] = [
		[named[0], 6],
		[firm, 4],
		[first, isRepeated ? 5 : 2],
		[site, 3],
	];
	return votes.filter((vote): vote is Vote<string> => vote[0] !== undefined);
}

/** Only an ID with the right check digit, so a misread one is never kept. */
export function findVatId(text: string, { ownVatId }: ReadingContext): string | null {
	const printed = text.match(/\b(DE ?\d{3} ?\d{3} ?\d{3}|[A-Z]{2}[A-Z\d]{8,12})\b(?! ?\d)/g) ?? [];
	const valid = printed.slice(0, 50).flatMap((one) => vatId.safeParse(one).data ?? []);
	return valid.find((one) => one !== ownVatId) ?? null;
}

const NUMBER_LABELS: [string, number][] = [
	['(?:rechnungs?|gutschrifts?|invoice|receipt|re)[ .-]{0,2}(?:nummer|number|nr|no|#)', 6],
	['(?:akten|kassen|geschäfts|buchungs)zeichen', 5],
	['(?:beleg|bon|quittungs?)[ .-]{0,2}(?:nummer|nr)', 4],
	['^(?:rechnung|invoice|gutschrift)', 3],
];

export const numberVotes = (lines: string[]): Vote<string>[] =>
	NUMBER_LABELS.flatMap(([label, weight]) => {
		const pattern = new RegExp(
			`(?:${label})[ .:#]*((?=[\\w/.-]*\\d)\\w[\\w/.-]{0,38}\\w|\\d)`,
			'i',
		);
		const [number] = lines.flatMap((line) => pattern.exec(line)?.[1] ?? []);
		return number && !/^\d\d\.\d\d\.\d+$/.test(number) ? [[number, weight] as Vote<string>] : [];
	});
