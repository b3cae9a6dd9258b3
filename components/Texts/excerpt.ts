const LONGEST = 120;

export function excerptOf(text: string) {
	const flat = text.replace(/\s+/g, ' ');
	return flat.length > LONGEST ? `${flat.slice(0, LONGEST)}…` : flat;
}
