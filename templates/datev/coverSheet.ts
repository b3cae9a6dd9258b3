import type { Regime } from '@/domain/business/regimes';
import type { Balance } from '@/domain/datev/balances';
import { fiscalYearName } from '@/domain/datev/fiscalYears';
import type { AdviserSettings, Books, ExportRange } from '@/domain/datev/schemas';
import type { Day } from '@/domain/days';
import { formatIn } from '@/templates/format';
import { typeset } from '@/templates/typeset';

import {
	accountsPart,
	type OpenItem,
	openItemsPart,
	type ShiftedVat,
	shiftedPart,
	vatPart,
	type VatSum,
} from './coverParts';

export interface Cover {
	business: string;
	today: Day;
	range: ExportRange;
	settings: AdviserSettings;
	regime: Regime;
	years: (Books & { year: number })[];
	rowCount: number;
	documentCount: number;
	balances: Balance[];
	vatSums: VatSum[];
	shifted: ShiftedVat[];
	openItems: OpenItem[];
}

const { day, number } = formatIn('de');

export const periodText = ({ from, to }: ExportRange): string =>
	from ? `${day(from)} bis ${day(to)}` : `bis ${day(to)}`;

const methodText = ({ smallBusiness, vatMethod }: Regime) =>
	smallBusiness
		? 'Kleinunternehmer (§ 19 UStG)'
		: `${vatMethod === 'cash' ? 'Ist' : 'Soll'}-Versteuerung`;

function facts({ business, settings, regime, years, rowCount, documentCount, today }: Cover) {
	const booksOf = years.map(({ year, chart, accountLength, mode }) => [
		`Wirtschaftsjahr ${fiscalYearName(year, settings.fiscalYearStart)}`,
		`SKR${chart}, Sachkontenlänge ${accountLength}, ${mode === 'openItems' ? 'mit Debitoren und Kreditoren' : 'nur Zahlungen'}`,
	]);
	return [
		['Mandant', business],
		['Berater / Mandant', `${settings.consultantNo} / ${settings.clientNo}`],
		...booksOf,
		['Umsatzsteuer', methodText(regime)],
		['Bankzahlungen', settings.withPayments ? 'enthalten' : 'nicht enthalten'],
		['Festschreibung', settings.locked ? 'ja' : 'nein'],
		['Buchungen / Belege', `${number(String(rowCount))} / ${number(String(documentCount))}`],
		['Erstellt am', day(today)],
	];
}

const steps = ({ documentCount }: Cover) => [
	...(documentCount
		? ['Die Dateien Belege_*.zip ungeöffnet mit DATEV Belegtransfer hochladen.']
		: []),
	'Die Stammdaten einlesen (EXTF_Debitoren_Kreditoren, EXTF_Kontenbeschriftungen), soweit enthalten.',
	'Die Dateien EXTF_Buchungsstapel über die Stapelverarbeitung einlesen.',
];

export function renderCoverSheet(cover: Cover): Promise<Uint8Array> {
	const { fiscalYearStart } = cover.settings;
	return typeset('datev/cover.typ', {
		business: cover.business,
		today: cover.today,
		period: `Noch nicht übergebene Buchungen ${cover.range.from ? 'vom ' : ''}${periodText(cover.range)}`,
		facts: facts(cover),
		steps: steps(cover),
		parts: [
			...cover.years.flatMap((books) =>
				accountsPart(cover.balances, { ...books, fiscalYearStart }),
			),
			...vatPart(cover.vatSums),
			...shiftedPart(cover.shifted),
			...openItemsPart(cover.openItems),
		],
	});
}
