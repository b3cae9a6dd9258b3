import { regimeOn, type Regimes } from '@/domain/business/regimes';
import { berlinDay } from '@/domain/days';
import type { LetterLanguage } from '@/domain/languages';
import type { Content, DocType } from '@/domain/sales/content';
import { DEFAULT_FORMATS, proposeTaxMode, taxDayOf } from '@/domain/sales/proposals';
import { TEXT_SLOTS } from '@/domain/sales/schemas';
import type { Customer } from '@/utils/api/customers';
import type { SavedText } from '@/utils/api/sales';

export interface Circumstances {
	type: DocType;
	regimes: Regimes;
	texts: SavedText[];
	customer: Customer | null;
}

export type Dates = Pick<Content, 'serviceDate' | 'serviceEnd' | 'issueDate'>;

function defaultTexts({ type, texts }: Circumstances, language: LetterLanguage) {
	const defaults = texts.filter((text) => text.defaultFor === type && text.language === language);
	const [intro, closing, terms] = TEXT_SLOTS.map(
		(slot) => defaults.find((text) => text.slot === slot)?.text ?? null,
	);
	return { intro, closing, terms };
}

const dayOf = (dates: Dates) => taxDayOf(dates, berlinDay(new Date()));

export const isSmallBusinessOn = ({ regimes }: Circumstances, dates: Dates) =>
	regimeOn(regimes, dayOf(dates)).smallBusiness;

/** The fields that follow from the customer and the day. */
export function proposalFor(circumstances: Circumstances, dates: Dates) {
	const { customer } = circumstances;
	return {
		taxMode: proposeTaxMode(customer, isSmallBusinessOn(circumstances, dates), dayOf(dates)),
		format: DEFAULT_FORMATS[customer?.kind ?? 'b2c'],
		buyerReference: customer?.leitwegId ?? null,
		...defaultTexts(circumstances, customer?.language ?? 'de'),
	};
}

export type Proposal = ReturnType<typeof proposalFor>;

/** A field follows a new proposal only while it still holds the old one. */
export function changesToFollow(values: Partial<Proposal>, before: Proposal, after: Proposal) {
	const names = Object.keys(after) as (keyof Proposal)[];
	const following = names.filter(
		(name) => before[name] !== after[name] && (values[name] || null) === before[name],
	);
	return Object.fromEntries(following.map((name) => [name, after[name]])) as Partial<Proposal>;
}
