import * as z from 'zod';

import { says } from './findings';
import { toScaled } from './money';

// XML 1.0 cannot hold control characters, lone surrogates or these two non-characters.
const UNPRINTABLE = /[\0-\x08\x0e-\x1f\x7f-\x9f\ufeff\ufffe\uffff]|\p{Cs}/gu;

const tidy = (value: string) =>
	value
		.normalize('NFC')
		.replace(UNPRINTABLE, '')
		.replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
		.replaceAll('\t', ' ')
		.trim();

/** Text of several lines; it may be empty. */
export const paragraph = (max: number) => z.string().overwrite(tidy).max(max);

/** Text on one line; it may be empty. */
export const singleLine = (max: number) =>
	z
		.string()
		.overwrite((value) => tidy(value).replace(/\s*\n\s*/g, ' '))
		.max(max);

export const requiredText = (max: number) => singleLine(max).min(1);

/** A field that may be left out, null or blank. Blank becomes null; left out stays left out. */
export function optional<Schema extends z.ZodType>(schema: Schema) {
	const blankToNull = (value: z.input<Schema> | '' | null) =>
		typeof value === 'string' && value.trim() === '' ? null : value;
	return z.preprocess(blankToNull, schema.nullable()).optional();
}

export const id = z.guid().toLowerCase();

export const day = z.iso
	.date(says('date'))
	.refine((value) => value >= '2000' && value < '2100', says('date'));

export const instant = z.iso
	.datetime({ offset: true, ...says('date'), abort: true })
	.overwrite((value) => new Date(value).toISOString());

/** A decimal string below one billion, with at most `places` decimals. */
export const decimal = (places: number) =>
	z
		.string(says('number'))
		.regex(/^-?\d{1,30}(\.\d{1,30})?$/, { ...says('number'), abort: true })
		.refine((value) => (value.split('.')[1] ?? '').length <= places, {
			...says('decimals'),
			params: { max: places },
			abort: true,
		})
		.refine((value) => Math.abs(Number(value)) < 1e9, { ...says('amountLimit'), abort: true });

export const amount = decimal(2);
export const positiveAmount = amount.refine((value) => Number(value) > 0, says('positive'));
export const quantity = decimal(3);
export const unitPrice = decimal(4);
export const percent = decimal(2).refine(
	(value) => toScaled(value, 2) >= 0n && toScaled(value, 2) <= 10_000n,
	says('percent'),
);

export const vatRate = z.literal([19, 7, 0]);
export type VatRate = z.infer<typeof vatRate>;

export const email = z
	.string()
	.trim()
	.toLowerCase()
	.max(254)
	.regex(/^[^\s@,;:<>()[\]"\\\p{C}]+@[\p{L}\d-]+(\.[\p{L}\d-]+)+$/u, says('email'));

export const country = z
	.string()
	.trim()
	.toUpperCase()
	.regex(/^[A-Z]{2}$/, says('country'));

export const address = z.object({
	street: requiredText(120),
	postcode: requiredText(12),
	city: requiredText(80),
	country: country.default('DE'),
});
export type Address = z.infer<typeof address>;

/** What a create may carry besides its fields, so that repeating it changes nothing. */
export const withId = { id: id.optional() };

/** What a write carries besides its fields, so that a stale one is refused. */
export const withVersion = { version: z.int().optional() };
export const versionOnly = z.object(withVersion);

type WithoutDefaults<Shape extends z.ZodRawShape> = {
	[Key in keyof Shape]: Shape[Key] extends z.ZodDefault<infer Inner> ? Inner : Shape[Key];
};

/** The body of a PATCH: any of the fields, with no default standing in for one left out. */
export function patchOf<Shape extends z.ZodRawShape>(schema: z.ZodObject<Shape>) {
	const shape = Object.entries(schema.shape).map(([key, field]) => [
		key,
		field instanceof z.ZodDefault ? field.unwrap() : field,
	]);
	return z
		.object(Object.fromEntries(shape) as WithoutDefaults<Shape>)
		.partial()
		.extend(withVersion);
}

export const listQuery = z.object({
	cursor: z.string().max(1000).optional(),
	limit: z.coerce.number<string>().int().min(1).max(200).optional(),
	q: z.string().max(200).optional(),
});
export type ListQuery = z.infer<typeof listQuery>;

/** A yes or no in a query string. */
export const flag = z.enum(['true', 'false']).transform((value) => value === 'true');
