import type { BusinessProfile } from '@/domain/business/schemas';
import type { Day } from '@/domain/days';
import { type Finding, findingIf } from '@/domain/findings';

import { figureOf, type Figures } from './figures';
import { kindOf, lengthOf, overlaps, type Period, rangeOf } from './periods';
import type { TaxSettings } from './schemas';
import { elsterTaxNumber, isPlausibleTaxNumber, taxNumberDigits } from './taxNumber';

export interface ReturnFacts {
	period: Period;
	figures: Figures;
	today: Day;
	business: Pick<BusinessProfile, 'taxNumber' | 'state' | 'address' | 'legalForm' | 'vatPeriod'>;
	settings: TaxSettings;
	isSmallBusiness: boolean;
	/** VAT periods that have a submitted return. */
	filedPeriods: Period[];
	/** Uploaded receipts and invoices that are not booked and may belong to the period. */
	unbookedCount: number;
}

/** Errors stop a return; hints do not. */
export interface OwnChecks {
	errors: Finding[];
	hints: Finding[];
}

type Check = (facts: ReturnFacts) => Finding[];

const checkTaxNumber: Check = ({ business }) => {
	const digits = taxNumberDigits(business);
	if (!digits) return [{ field: 'taxNumber', code: 'required' }];
	if (elsterTaxNumber(business)) return [];
	return !business.state && digits.length < 12
		? [{ field: 'state', code: 'taxNumberNeedsState' }]
		: [{ field: 'taxNumber', code: 'taxNumberForm' }];
};

const checkPostcode: Check = ({ business: { address } }) =>
	findingIf(
		address.country === 'DE' && !/^\d{5}$/.test(address.postcode),
		'address.postcode',
		'taxPostcode',
	);

/** A month inside a filed quarter, or the reverse, would declare the same VAT twice. */
const checkOverlap: Check = ({ period, filedPeriods }) =>
	filedPeriods
		.filter((filed) => filed !== period && overlaps(filed, period))
		.map((filed) => ({ field: '', code: 'taxOverlap', params: { period: filed } }));

const hintCheckDigit: Check = ({ business }) => {
	const number = elsterTaxNumber(business);
	return findingIf(number && !isPlausibleTaxNumber(number), 'taxNumber', 'taxNumberDoubtful');
};

const hintIncomplete: Check = ({ period, today, unbookedCount }) => [
	...findingIf(today <= rangeOf(period).to, '', 'taxPeriodRunning'),
	...findingIf(unbookedCount, '', 'taxUnbooked', { number: unbookedCount }),
];

const hintVat: Check = ({ period, figures, business, settings, isSmallBusiness }) => {
	const hasEuSales = figureOf(figures, 'kz21') !== 0 || figureOf(figures, 'kz41') !== 0;
	const lacksPrepayment =
		settings.hasExtension &&
		period.endsWith('-12') &&
		!(period.slice(0, 4) in settings.specialPrepayments);
	return [
		...findingIf(lengthOf(period) !== business.vatPeriod, '', 'taxOtherFrequency'),
		...findingIf(hasEuSales && !isSmallBusiness, '', 'taxEuSalesList'),
		...findingIf(lacksPrepayment, '', 'taxNoPrepayment'),
	];
};

const COMPANY = /\b(g?gmbh|ug|ag|se|ltd|ohg|kg|e?gbr|partg\w*|eg|e\.\s?v)\b|gesellschaft/i;

/** The legal form is free text, so anything that does not name a company counts as one person. */
export const isSoleTrader = (legalForm: string): boolean => !COMPANY.test(legalForm);

const hintProfit: Check = ({ business }) => [
	{ field: '', code: 'taxNotInJournal' },
	...findingIf(!isSoleTrader(business.legalForm), '', 'taxSoleTraderOnly'),
];

/** Our own checks. They are not ELSTER's and must never be shown as such. */
export function checkReturn(facts: ReturnFacts): OwnChecks {
	const run = (...checks: Check[]) => checks.flatMap((check) => check(facts));
	const isVat = kindOf(facts.period) === 'vat_advance';
	return {
		errors: run(checkTaxNumber, checkPostcode, ...(isVat ? [checkOverlap] : [])),
		hints: run(hintCheckDigit, hintIncomplete, isVat ? hintVat : hintProfit),
	};
}
