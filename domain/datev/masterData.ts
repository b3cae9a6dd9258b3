import type { Address } from '@/domain/fields';
import { EU_COUNTRIES } from '@/domain/identifiers';

import { accountOf, overrideOf, type YearChart } from './accounts';
import { type Fields, openLines, plain, text } from './csv';
import { fileHead, type FileOwner, type Format } from './header';
import { PARTNER_COLUMNS } from './partnerColumns';
import { SLOTS } from './standardAccounts';
import { plainText } from './text';

export interface PartnerRecord {
	number: number;
	name: string;
	isFirm: boolean;
	address?: Partial<Address> | null;
	email?: string | null;
	vatId?: string | null;
}

function fileOf<Item>(format: Format, owner: FileOwner, fields: Fields<Item>, items: Item[]) {
	const lines = openLines(format.columns, fields);
	items.forEach(lines.add);
	return lines.close(fileHead(format, owner));
}

const PARTNERS: Format = {
	category: 16,
	name: 'Debitoren/Kreditoren',
	version: 5,
	columns: PARTNER_COLUMNS,
};

/** Greece's VAT IDs begin with EL, and Northern Ireland's with XI. */
const VAT_PREFIXES = [...EU_COUNTRIES, 'EL', 'XI'];

/** DATEV's VAT ID fields take those of the EU only. */
export const euVatId = (vatId?: string | null): string | undefined =>
	vatId && VAT_PREFIXES.includes(vatId.slice(0, 2)) ? vatId.replace(/^GR/, 'EL') : undefined;

// A private customer's name is one text here, so it goes as "no details" rather than split by guess.
const PARTNER_FIELDS: Fields<PartnerRecord> = {
	1: ({ number }) => number,
	2: ({ isFirm, name }) => (isFirm ? plainText(name, 50) : ''),
	6: ({ isFirm, name }) => (isFirm ? '' : plainText(name, 50)),
	7: ({ isFirm }) => (isFirm ? '2' : '0'),
	8: ({ name }) => plainText(name, 15),
	9: ({ vatId }) => euVatId(vatId)?.slice(0, 2),
	10: ({ vatId }) => euVatId(vatId)?.slice(2, 15),
	15: ({ address }) => (address ? 'STR' : ''),
	16: ({ address }) => plainText(address?.street ?? '', 36),
	18: ({ address }) => plainText(address?.postcode ?? '', 10),
	19: ({ address }) => plainText(address?.city ?? '', 30),
	20: ({ address }) => address?.country,
	// A cut address would reach someone else, so a long one is left out.
	33: ({ email }) => (email && email.length <= 60 ? plainText(email, 60) : ''),
};

export const partnersFile = (owner: FileOwner, partners: PartnerRecord[]): Uint8Array =>
	fileOf(PARTNERS, owner, PARTNER_FIELDS, partners);

const LABELS: Format = {
	category: 20,
	name: 'Kontenbeschriftungen',
	version: 3,
	columns: [...plain('Konto'), ...text('Kontobeschriftung', 'SprachId', 'Kontenbeschriftung lang')],
};

const LABEL_FIELDS: Fields<[number: string, name: string]> = {
	1: ([number]) => Number(number),
	2: ([, name]) => plainText(name, 40),
	3: () => 'de-DE',
	4: ([, name]) => plainText(name, 300),
};

/** Only accounts that the business named itself: an import overwrites the adviser's labels. */
export function labelsFile(owner: FileOwner & YearChart): Uint8Array | null {
	const named = SLOTS.filter((slot) => overrideOf(owner, slot)?.label)
		.map((slot) => accountOf(owner, slot))
		.map(({ number, name }) => [number, name] as const);
	if (named.length === 0) return null;
	return fileOf(LABELS, owner, LABEL_FIELDS, [...new Map(named)]);
}
