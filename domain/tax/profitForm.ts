import type { AccountRole, TaxCase } from '@/domain/ledger/postings';
import type { CostRole } from '@/domain/ledger/purchases';
import { type Cents, negate, sum } from '@/domain/money';

import { addUp, type EffectSum, figureOf, type Figures, type Kz, type Shares } from './figures';

/** Line numbers move every year while the Kennzahlen stay. Ours are those of this year's form. */
export const PROFIT_FORM_YEAR = 2025;

/** The Anlage EÜR: each field that the journal can fill, with its line, in the form's order. */
// prettier-ignore
export const PROFIT_LINES = {
	kz111: 12, kz112: 15, kz103: 16, kz140: 17, kz141: 18, kz159: 23,
	kz100: 27, kz110: 29, kz120: 30, kz132: 36, kz150: 39, kz151: 41, kz280: 43, kz221: 44,
	kz281: 45, kz194: 46, kz222: 47, kz223: 49, kz228: 50, kz229: 51, kz224: 54, kz185: 57,
	kz186: 58, kz183: 60, kz165: 63, kz175: 63, kz144: 68, kz145: 69, kz146: 70, kz199: 75,
	kz219: 97, kz122: 106, kz123: 107,
} as const;
export type ProfitKz = keyof typeof PROFIT_LINES;

const PROFIT_KEYS = Object.keys(PROFIT_LINES) as ProfitKz[];

const between = (first: number, last: number) =>
	PROFIT_KEYS.filter((kz) => PROFIT_LINES[kz] >= first && PROFIT_LINES[kz] <= last);

/** The part of a meal that is not deductible is declared, but is no cost. */
const PROFIT_SECTIONS = {
	income: between(1, PROFIT_LINES.kz159 - 1),
	costs: between(PROFIT_LINES.kz159 + 1, PROFIT_LINES.kz199 - 1).filter((kz) => kz !== 'kz165'),
	other: ['kz165', 'kz122', 'kz123'],
} satisfies Record<string, ProfitKz[]>;

const COST_FIELDS: Record<CostRole, ProfitKz> = {
	goods: 'kz100',
	rawMaterial: 'kz100',
	subcontractor: 'kz110',
	accidentInsurance: 'kz120',
	lowValueAsset: 'kz132',
	rent: 'kz150',
	energy: 'kz151',
	phone: 'kz280',
	internet: 'kz280',
	lodging: 'kz221',
	training: 'kz281',
	advice: 'kz194',
	bookkeeping: 'kz194',
	equipmentHire: 'kz222',
	insurance: 'kz223',
	dues: 'kz223',
	software: 'kz228',
	smallTools: 'kz229',
	workClothes: 'kz229',
	officeSupplies: 'kz229',
	postage: 'kz229',
	books: 'kz229',
	advertising: 'kz224',
	waste: 'kz183',
	bankFees: 'kz183',
	other: 'kz183',
	entertainment: 'kz175',
	entertainmentNotDeductible: 'kz165',
	vehicleLeasing: 'kz144',
	vehicleInsurance: 'kz145',
	vehicleTax: 'kz145',
	fuel: 'kz146',
	vehicleRepair: 'kz146',
	fares: 'kz146',
};

const NET_FIELDS: Partial<Record<AccountRole, ProfitKz>> = {
	...COST_FIELDS,
	privateWithdrawal: 'kz122',
	privateDeposit: 'kz123',
};

function revenueField(taxCase: TaxCase | null): ProfitKz {
	if (taxCase === 'smallBusiness') return 'kz111';
	return taxCase === 'vat19' || taxCase === 'vat7' || taxCase === 'photovoltaic'
		? 'kz112'
		: 'kz103';
}

/** VAT that the buyer owes is no money paid to the supplier, so only billed VAT has a share. */
export const profitShares: Shares = ({ role, taxCase, net, vat }) => {
	if (role === 'vatPrepayment') return [net < 0 ? ['kz141', negate(net)] : ['kz186', net]];
	const kz = role === 'revenue' ? revenueField(taxCase) : role && NET_FIELDS[role];
	const shares: [Kz, Cents][] = kz ? [[kz, net]] : [];
	if (taxCase === 'vat19' || taxCase === 'vat7') shares.push(['kz140', vat]);
	if (taxCase === 'input19' || taxCase === 'input7') shares.push(['kz185', vat]);
	return shares;
};

/** The form's figures for the money of a year. VAT paid and VAT refunded must come as separate sums. */
export function profitFigures(effects: EffectSum[]): Figures {
	const figures = addUp(PROFIT_KEYS, effects, profitShares);
	const total = (keys: Kz[]) => sum(keys.map((kz) => figureOf(figures, kz)));
	const [income, costs] = [total(PROFIT_SECTIONS.income), total(PROFIT_SECTIONS.costs)];
	return { ...figures, kz159: income, kz199: costs, kz219: income - costs };
}

/** The statement as it is shown and printed: only lines with an amount, over their totals. */
export function profitSections(figures: Record<Kz, Cents | string>) {
	const filled = (keys: ProfitKz[]) => keys.filter((kz) => Number(figures[kz]) !== 0);
	const sections = [
		{ name: 'income', lines: filled(PROFIT_SECTIONS.income), total: 'kz159' },
		{ name: 'costs', lines: filled(PROFIT_SECTIONS.costs), total: 'kz199' },
		{ name: 'result', lines: [], total: 'kz219' },
		{ name: 'other', lines: filled(PROFIT_SECTIONS.other), total: null },
	] as const;
	return sections.filter(({ lines, total }) => total ?? lines.length > 0);
}
