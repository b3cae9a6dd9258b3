import { type Finding, findingIf } from '@/domain/findings';
import type { TaxCase } from '@/domain/ledger/postings';

import { CHART_EDITION, CHART_FUNCTIONS } from './chartFunctions';
import type { AdviserSettings, Books, Chart } from './schemas';
import {
	groupOf,
	type LedgerRole,
	type Slot,
	slotOf,
	SLOTS,
	STANDARD_ACCOUNTS,
} from './standardAccounts';
import { keyFor, taxRuleOf } from './taxKeys';

/** The business's own account for a slot, from a fiscal year on. */
export interface Override {
	slot: Slot;
	fromYear: number;
	chart: Chart;
	account: string;
	label: string | null;
}

/** The chart of one fiscal year as the adviser keeps it. */
export interface YearChart extends Books, Pick<AdviserSettings, 'reverseChargeCodes'> {
	year: number;
	overrides: Override[];
}

export interface LedgerAccount {
	/** All digits, a leading zero included. */
	number: string;
	name: string;
}

/** An account with what else a row on it needs for its tax. */
export interface Target extends LedgerAccount {
	key: string;
	reverseChargeCode: number | null;
	isNeutral: boolean;
}

const baseOf = (number: string) => Number(number.slice(0, 4));

export function standardAccount({ chart, accountLength }: Books, slot: Slot): LedgerAccount {
	const [skr03, skr04, name] = STANDARD_ACCOUNTS[slot];
	const base = String(chart === '03' ? skr03 : skr04).padStart(4, '0');
	return { number: base.padEnd(accountLength, '0'), name };
}

/** An override lapses when the chart changes or the accounts become too short for it. */
export const overrideOf = (books: YearChart, slot: Slot): Override | undefined =>
	books.overrides
		.filter((own) => own.slot === slot && own.chart === books.chart && own.fromYear <= books.year)
		.filter((own) => own.account.length <= books.accountLength)
		.sort((a, b) => b.fromYear - a.fromYear)[0];

export function accountOf(books: YearChart, slot: Slot): LedgerAccount {
	const standard = standardAccount(books, slot);
	const own = overrideOf(books, slot);
	if (!own) return standard;
	return { number: own.account.padEnd(books.accountLength, '0'), name: own.label ?? standard.name };
}

/** A cost category serves every tax case; all other slots serve one. */
const servesEveryCase = (slot: Slot) =>
	groupOf(slot) === 'costs' && !slot.includes('.') && !slot.startsWith('bought');

/** The first account that yields the row's tax: the business's own, the standard, "other costs". */
export function targetOf(books: YearChart, role: LedgerRole, taxCase: TaxCase | null): Target {
	const slot = slotOf(role, taxCase);
	const isNeutral = groupOf(slot) === 'neutral';
	const rule = taxRuleOf(isNeutral ? null : taxCase);
	const candidates = [
		accountOf(books, slot),
		standardAccount(books, slot),
		standardAccount(books, 'other'),
	];
	for (const account of candidates) {
		const key = keyFor(books.chart, baseOf(account.number), rule, !servesEveryCase(slot));
		if (key === null) continue;
		const reverseChargeCode = key && rule.code ? books.reverseChargeCodes[rule.code] : null;
		return { ...account, key, reverseChargeCode, isNeutral };
	}
	throw new RangeError(`No account takes ${role} with ${taxCase}`);
}

function takesTaxOfSlot({ chart }: Books, slot: Slot, base: number): boolean {
	if (groupOf(slot) === 'neutral') return CHART_FUNCTIONS[chart].takesNoTax(base);
	if (!servesEveryCase(slot)) {
		return keyFor(chart, base, taxRuleOf(slot.split('.').at(-1) ?? null), true) !== null;
	}
	const usualCases = ['input19', 'input7', 'noInput'];
	return usualCases.some((taxCase) => keyFor(chart, base, taxRuleOf(taxCase), false) !== null);
}

/** A money account stands opposite any other, and a row cannot have one account on both sides. */
const sharesMoneyAccount = (books: YearChart, slot: Slot, number: string) =>
	SLOTS.some(
		(other) =>
			other !== slot &&
			[slot, other].map(groupOf).includes('neutral') &&
			accountOf(books, other).number === number,
	);

export function checkOverride(books: YearChart, slot: Slot, number: string): Finding[] {
	const { isCollective, isReserved } = CHART_FUNCTIONS[books.chart];
	const base = baseOf(number);
	if (number.length !== books.accountLength || base === 0) {
		return [{ field: 'account', code: 'accountDigits', params: { digits: books.accountLength } }];
	}
	const isClosed = isCollective(base) || (books.year >= CHART_EDITION && isReserved(base));
	return [
		...findingIf(isClosed, 'account', 'accountClosed'),
		...findingIf(!takesTaxOfSlot(books, slot, base), 'account', 'accountTax'),
		...findingIf(sharesMoneyAccount(books, slot, number), 'account', 'accountTaken'),
	].slice(0, 1);
}
