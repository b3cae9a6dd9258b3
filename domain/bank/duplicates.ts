import { groupBy } from './groupBy';
import type { Entry } from './statement';
import { essence } from './wording';

export interface StoredEntry extends Entry {
	layout: string;
}

interface Wording {
	layout: string;
	name: string;
	purpose: string;
	iban: string | null;
}

const wordingOf = (entry: Entry, layout: string): Wording => ({
	layout,
	name: essence(entry.counterparty),
	purpose: essence(entry.purpose),
	iban: entry.counterpartyIban,
});

const slotOf = ({ bookingDate, amount }: Entry) => `${bookingDate} ${amount}`;
const textOf = ({ name, purpose }: Wording) => `${name} ${purpose}`;
const overlaps = (a: string, b: string) => a.includes(b) || b.includes(a);
const digitsOf = (text: string) => text.replace(/\D/g, '');

/** Another layout cuts a booking's text short, adds references to it, or leaves out the name. */
function isReworded(a: Wording, b: Wording): boolean {
	const isSameParty = a.iban && b.iban ? a.iban === b.iban : overlaps(a.name, b.name);
	if (!isSameParty) return false;
	const isPartyNamed = Boolean((a.iban && b.iban) || (a.name && b.name));
	return isPartyNamed
		? overlaps(digitsOf(a.purpose), digitsOf(b.purpose))
		: overlaps(a.purpose, b.purpose);
}

/** Each stored booking answers for one incoming entry only, so two equal payments stay two. */
function unpaired(incoming: Entry[], layout: string, stored: StoredEntry[]): Entry[] {
	if (stored.length === 0) return incoming;
	const byText = groupBy(
		stored.map((entry) => wordingOf(entry, entry.layout)),
		textOf,
	);
	const rest = incoming
		.map((entry) => ({ entry, wording: wordingOf(entry, layout) }))
		.filter(({ wording }) => !byText.get(textOf(wording))?.pop());
	const others = [...byText.values()].flat().filter((known) => known.layout !== layout);
	return rest.flatMap(({ entry, wording }) => {
		const twin = others.findIndex((known) => isReworded(known, wording));
		if (twin >= 0) others.splice(twin, 1);
		return twin >= 0 ? [] : [entry];
	});
}

/** The entries of one account's statement that are not stored yet, in their order. */
export function newEntries(
	incoming: readonly Entry[],
	layout: string,
	stored: readonly StoredEntry[],
): Entry[] {
	const storedBySlot = groupBy(stored, slotOf);
	const fresh = new Set(
		[...groupBy(incoming, slotOf)].flatMap(([slot, entries]) =>
			unpaired(entries, layout, storedBySlot.get(slot) ?? []),
		),
	);
	return incoming.filter((entry) => fresh.has(entry));
}
