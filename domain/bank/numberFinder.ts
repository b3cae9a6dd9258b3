import { groupBy } from './groupBy';

/** A text reduced to its letters and digits, with what stood before each of them. */
interface Spelling {
	signs: string;
	gaps: string[];
}

function spell(text: string): Spelling {
	const spelling: Spelling = { signs: '', gaps: [] };
	let gap = '';
	for (const sign of text.toUpperCase()) {
		if ((sign >= 'A' && sign <= 'Z') || isDigit(sign)) {
			spelling.signs += sign;
			spelling.gaps.push(gap);
			gap = '';
		} else gap += sign;
	}
	return spelling;
}

const isDigit = (sign = '') => sign >= '0' && sign <= '9';

const isBetweenDigits = ({ signs }: Spelling, at: number) =>
	isDigit(signs[at - 1]) && isDigit(signs[at]);

/** A number never starts or ends inside a run of digits: RE2027-1 is not in RE2027-12. */
const isEdge = (text: Spelling, at: number) => !isBetweenDigits(text, at) || text.gaps[at] !== '';

/** The digits before `at` go on as a date or an amount, such as "12.01." or "2,50". */
const goesOn = (text: Spelling, at: number) =>
	/^[.,-]$/.test(text.gaps[at] ?? '') &&
	isBetweenDigits(text, at) &&
	[at + 1, at + 2].some((end) => isEdge(text, end));

/** Blanks may fall anywhere, but punctuation parts digits only where the number has some. */
function isSpelledAs(text: Spelling, start: number, number: Spelling): boolean {
	let isDoubtful = isDigit(number.signs[0]);
	for (let at = 1; at < number.signs.length; at += 1) {
		const gap = text.gaps[start + at];
		if (!gap || number.gaps[at] || !isBetweenDigits(number, at)) continue;
		if (gap.trim()) return false;
		isDoubtful = true;
	}
	return !(isDoubtful && goesOn(text, start + number.signs.length));
}

export interface Mention<Item> {
	item: Item;
	/** Mentions that share a start are rival readings: "RE2027-1 2" is number 1 or number 12. */
	start: number;
}

/** Shorter numbers turn up in any text by chance. */
const MIN_LENGTH = 4;

/** Finds which of many document numbers a purpose names: in order, longer readings first. */
export function createNumberFinder<Item>(items: readonly Item[], numberOf: (item: Item) => string) {
	const numbers = items
		.map((item) => ({ item, number: spell(numberOf(item)) }))
		.filter(({ number }) => number.signs.length >= MIN_LENGTH);
	const bySigns = groupBy(numbers, ({ number }) => number.signs);
	const openings = groupBy(bySigns.keys(), (signs) => signs.slice(0, MIN_LENGTH));
	const lengths = [...new Set([...bySigns.keys()].map(({ length }) => length))].sort(
		(a, b) => b - a,
	);

	return (purpose: string): Mention<Item>[] => {
		const text = spell(purpose);
		const mentions: Mention<Item>[] = [];
		for (let start = 0; start < text.signs.length; start += 1) {
			if (!isEdge(text, start)) continue;
			if (!openings.has(text.signs.slice(start, start + MIN_LENGTH))) continue;
			for (const length of lengths) {
				if (start + length > text.signs.length || !isEdge(text, start + length)) continue;
				for (const { item, number } of bySigns.get(text.signs.slice(start, start + length)) ?? []) {
					if (isSpelledAs(text, start, number)) mentions.push({ item, start });
				}
			}
		}
		return mentions;
	};
}

/** True if the purpose names a number that only begins like this one, or that this one begins like. */
export function namesLookalike(purpose: string, number: string): boolean {
	const [, stem = '', counter = ''] = /^(.*\D)(\d+)$/.exec(number) ?? [];
	const { signs: stemSigns } = spell(stem);
	if (stemSigns.length < MIN_LENGTH) return false;
	const pattern = new RegExp(`${[...stemSigns].join('\\W*')}\\W*(\\d+)`, 'gi');
	return Array.from(purpose.matchAll(pattern)).some(
		([, named = '']) =>
			named !== counter && (named.startsWith(counter) || counter.startsWith(named)),
	);
}
