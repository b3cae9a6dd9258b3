import type { TaxCase } from '@/domain/ledger/postings';

import { CHART_FUNCTIONS } from './chartFunctions';
import type { AdviserSettings, Chart } from './schemas';

/** How DATEV is told a row's tax: by an account that `computes` it, or else by `key`. */
export interface TaxRule {
	computes: keyof (typeof CHART_FUNCTIONS)[Chart]['computes'] | 'other';
	key: string | null;
	code?: keyof AdviserSettings['reverseChargeCodes'];
}

const NO_TAX: TaxRule = { computes: 'none', key: '' };

const RULES: Partial<Record<string, TaxRule>> = {
	vat19: { computes: 'output19', key: '3' },
	vat7: { computes: 'output7', key: '2' },
	input19: { computes: 'input19', key: '9' },
	input7: { computes: 'input7', key: '8' },
	boughtEuGoods19: { computes: 'acquisition19', key: '19' },
	boughtEuGoods7: { computes: 'other', key: '18' },
	boughtEuGoods19NoDeduction: { computes: 'other', key: null },
	boughtEuGoods7NoDeduction: { computes: 'other', key: null },
	boughtBuildingWork: { computes: 'reverse19', key: '94', code: 'buildingWork' },
	boughtEuService: { computes: 'reverse19', key: '94', code: 'euService' },
	boughtForeignService: { computes: 'reverse19', key: '94', code: 'foreignService' },
	boughtBuildingWorkNoDeduction: { computes: 'other', key: '95', code: 'buildingWork' },
	boughtEuServiceNoDeduction: { computes: 'other', key: '95', code: 'euService' },
	boughtForeignServiceNoDeduction: { computes: 'other', key: '95', code: 'foreignService' },
} satisfies Partial<Record<TaxCase, TaxRule>>;

export const taxRuleOf = (taxCase: string | null): TaxRule => RULES[taxCase ?? ''] ?? NO_TAX;

/**
 * The key that makes the account yield the rule's tax, or null if it cannot. An Automatikkonto
 * takes no key. One whose tax is not on record is trusted only if it was chosen for this tax case.
 */
export function keyFor(chart: Chart, base: number, rule: TaxRule, isChosenForCase: boolean) {
	const functions = CHART_FUNCTIONS[chart];
	if (functions.isAutomatic(base)) {
		const known = Object.entries(functions.computes).find(([, includes]) => includes(base));
		return (known ? known[0] === rule.computes : isChosenForCase) ? '' : null;
	}
	if (!rule.key) return rule.key;
	const isOutput = rule.computes.startsWith('output');
	const isOtherWay = isOutput ? functions.takesInputOnly : functions.takesOutputOnly;
	return functions.takesNoTax(base) || isOtherWay(base) ? null : rule.key;
}
