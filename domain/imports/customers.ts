import { type CustomerFields, customerInput } from '@/domain/customers/schemas';
import { check } from '@/domain/findings';
import { type Cell, cellNumber, cellText } from '@/domain/sheets';
import { dateOrderOf, parseTypedDate } from '@/domain/typedDates';

import { simplify } from './headings';
import { filled, type ListReader } from './reader';
import type { ImportInput } from './schemas';
import type { Table, Values } from './table';
import { KIND_WORDS, LANGUAGE_WORDS, readCountry, YES_NO_WORDS } from './words';

const LEGAL_FORM = /\b(g?GmbH|mbH|UG|AG|KG|OHG|GbR|SE|eG|e\. ?[KV]|Ltd|Inc|LLC)\b/;

const joined = (...cells: (Cell | undefined)[]) =>
	cells.map(cellText).join(' ').trim() || undefined;

/** Beside a company, a person is its contact. Beside a first name, "Name" is the last name. */
function namesOf({ name, company, firstName, lastName, contactName }: Values) {
	const isSurname = firstName !== undefined && !cellText(name).includes(cellText(firstName));
	const person = joined(firstName, lastName ?? (isSurname ? name : undefined));
	const own = lastName === undefined && isSurname ? person : (joined(name) ?? person);
	const main = joined(company) ?? own;
	return {
		name: main,
		contactName: joined(contactName) ?? [person, own].find((n) => n && !main?.includes(n)),
	};
}

function kindOf(values: Values, fallback: string): string {
	if (values.leitwegId) return 'public';
	const isFirm = values.company || values.vatId || LEGAL_FORM.test(cellText(values.name));
	if (isFirm) return 'b2b';
	return values.firstName ? 'b2c' : fallback;
}

function addressOf(values: Values, knownCountry?: string) {
	const combined = /^((?:[A-Z]{1,2}-)?\d{4,5})\s+(.+)$/.exec(cellText(values.city));
	const [typedCode, city] =
		values.postcode || !combined ? [values.postcode, values.city] : combined.slice(1);
	const [, prefix, digits] = /^(?:([A-Z]{1,2})-(?=\d))?(.*)$/s.exec(cellText(typedCode)) ?? [];
	const ofVatId = /^[A-Z]{2}/.exec(cellText(values.vatId))?.[0];
	const country = readCountry(values.country ?? prefix ?? knownCountry ?? ofVatId) ?? 'DE';
	// A spreadsheet takes 01067 for a number and drops its zero.
	const postcode = country === 'DE' ? digits?.replace(/^\d{4}$/, '0$&') : digits;
	const street = values.street && joined(values.street, values.houseNumber);
	return { street, postcode, city: joined(city), country };
}

function daysOf(cell: Cell | undefined) {
	const days = cellNumber(cellText(cell).replace(/(tage?|days?)$/i, ''));
	return days === null ? cell : Number(days);
}

function flagOf(cell: Cell | undefined) {
	const word = YES_NO_WORDS.read(cell);
	return word === 'true' || (word === 'false' ? false : word);
}

function keysOf({ name, address, email }: CustomerFields): string[] {
	const street = simplify(address.street).replace('strasse', 'str');
	const places = [
		`${simplify(address.postcode)} ${street}`,
		...(email ? [`${address.postcode} ${email}`] : []),
	];
	return places.map((place) => `${simplify(name)} ${place}`);
}

export function customerReader({ rows }: Table, input: ImportInput): ListReader<CustomerFields> {
	const order = dateOrderOf(rows.flatMap(({ values }) => joined(values.reverseChargeUntil) ?? []));
	const read = (values: Values, existing?: CustomerFields) => {
		const until = joined(values.reverseChargeUntil);
		const given = filled({
			...namesOf(values),
			kind: KIND_WORDS.read(values.kind),
			address: addressOf(values, existing?.address.country),
			email: joined(values.email),
			phone: joined(values.phone),
			vatId: joined(values.vatId),
			leitwegId: joined(values.leitwegId),
			registerNumber: joined(values.registerNumber),
			reverseChargeUntil: until && (parseTypedDate(until, order) ?? until),
			language: LANGUAGE_WORDS.read(values.language),
			paymentDays: daysOf(values.paymentDays),
			notes: joined(values.notes),
			archived: flagOf(values.archived),
		});
		return check(customerInput, {
			kind: kindOf(values, input.customerKind),
			...existing,
			...given,
		});
	};
	return { needed: [['name', 'company', 'lastName'], ['street'], ['city']], read, keysOf };
}
