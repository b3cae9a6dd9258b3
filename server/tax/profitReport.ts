import { toDecimal } from '@/domain/money';
import { changedKeys, figureOf, numberOf } from '@/domain/tax/figures';
import type { Period } from '@/domain/tax/periods';
import {
	PROFIT_FORM_YEAR,
	PROFIT_LINES,
	type ProfitKz,
	profitSections,
} from '@/domain/tax/profitForm';
import { getBusiness } from '@/server/business/business';
import type { Download } from '@/server/http/download';
import { i18nFor } from '@/server/i18n';
import type { Scope } from '@/server/records/scope';
import { CSV_TYPE, csvNumber, writeCsv } from '@/server/spreadsheets/csv';
import { formatIn } from '@/templates/format';
import { typeset } from '@/templates/typeset';

import { returnsOf } from './returns';
import { journalFigures, monthlyProfit, sumsOf } from './sums';
import { shownFigures } from './views';

/** The statement goes to the tax office or the adviser, so it is German in any app language. */
const german = () => i18nFor('de').getFixedT('de', 'tax');

function statementOf(scope: Scope, year: Period) {
	const t = german();
	const sums = sumsOf(scope, year);
	const latest = returnsOf(scope, year).at(-1);
	const now = journalFigures(scope, year, sums);
	const figures = shownFigures(latest, now);
	const lineOf = (kz: ProfitKz) => ({
		cells: [String(PROFIT_LINES[kz]), String(numberOf(kz)), t(`kz.${kz}`)],
		cents: figureOf(figures, kz),
	});
	return {
		head: [t('profit.line'), t('profit.kz'), t('profit.item'), t('profit.amount')],
		sections: profitSections(figures).map(({ name, lines, total }) => ({
			title: t(`sections.${name}`),
			lines: lines.map(lineOf),
			total: total && lineOf(total),
		})),
		ticket: latest?.transferTicket,
		// The months are the journal's, and would not add up to figures frozen before a change.
		months: changedKeys(figures, now).length > 0 ? [] : monthlyProfit(year, sums),
	};
}

const MONTH_NAMES = new Intl.DateTimeFormat('de-DE', { month: 'long', timeZone: 'UTC' });

export async function profitPdf(scope: Scope, year: Period): Promise<Download> {
	const t = german();
	const { money, day } = formatIn('de');
	const { name, taxNumber } = getBusiness(scope).profile;
	const { head, sections, ticket, months } = statementOf(scope, year);
	const printed = ({ cells, cents }: { cells: string[]; cents: number }) => [
		...cells,
		money(cents),
	];
	const bytes = await typeset('tax/profit.typ', {
		title: `${t('profit.fullTitle')} ${year}`,
		subtitle: name,
		business: name,
		today: scope.today,
		facts: [
			['Steuernummer', taxNumber || '–'],
			['Stand', day(scope.today)],
			[t('fields.transferTicket'), ticket ?? t('states.open')],
		],
		head,
		sections: sections.map(({ title, lines, total }) => ({
			title,
			rows: lines.map(printed),
			total: total && printed(total),
		})),
		notes: [t('profit.basis', { year: PROFIT_FORM_YEAR }), t('errors.taxNotInJournal')],
		months: {
			title: t('profit.byMonth'),
			head: ['Monat', t('sections.income'), t('sections.costs'), t('sections.result')],
			rows: months.map(({ month, income, costs }) => [
				MONTH_NAMES.format(new Date(month)),
				...[income, costs, income - costs].map(money),
			]),
		},
	});
	return { name: `EUER_${year}.pdf`, contentType: 'application/pdf', bytes };
}

export function profitCsv(scope: Scope, year: Period): Download {
	const { head, sections } = statementOf(scope, year);
	const rows = sections
		.flatMap(({ lines, total }) => (total ? [...lines, total] : lines))
		.map(({ cells, cents }) => [...cells, csvNumber(toDecimal(cents))]);
	return { name: `EUER_${year}.csv`, contentType: CSV_TYPE, bytes: writeCsv([head, ...rows]) };
}
