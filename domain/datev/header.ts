import { type Day, TIME_ZONE } from '@/domain/days';

import { type Column, labelLine, LINE_END } from './csv';
import { fiscalYearStart } from './fiscalYears';
import type { AdviserSettings } from './schemas';

export interface Format {
	category: number;
	name: string;
	version: number;
	columns: Column[];
}

/** Whose books a file belongs to, and for which fiscal year. */
export interface FileOwner extends AdviserSettings {
	year: number;
	createdAt: Date;
}

const BERLIN_TIME = new Intl.DateTimeFormat('sv-SE', {
	timeZone: TIME_ZONE,
	dateStyle: 'short',
	timeStyle: 'medium',
});

/** `2026-04-01T08:00:00`; DATEV's formats know no time zone. */
export const localTime = (moment: Date): string => BERLIN_TIME.format(moment).replace(' ', 'T');

const digits = (date: string) => date.replace(/\D/g, '');

/** Fields 15 to 22, which only a Buchungsstapel fills. */
function batchFields({ locked }: FileOwner, period?: { from: Day; to: Day }) {
	if (!period) return ['', '', '""', '""', '', '', '', '""'];
	const months = [period.from, period.to].map((day) => `${day.slice(5, 7)}/${day.slice(0, 4)}`);
	const name = `"Buchungen ${[...new Set(months)].join('-')}"`;
	return [digits(period.from), digits(period.to), name, '""', 1, 0, Number(locked), '"EUR"'];
}

/** The first two lines of a file: the 31 header fields, and the column labels. */
export function fileHead(format: Format, owner: FileOwner, period?: { from: Day; to: Day }) {
	const millis = String(owner.createdAt.getUTCMilliseconds()).padStart(3, '0');
	const fields = [
		['"EXTF"', 700, format.category, `"${format.name}"`, format.version],
		[digits(localTime(owner.createdAt)) + millis, '', '"RE"', '"FreelancerOffice"', '""'],
		[owner.consultantNo, owner.clientNo],
		[digits(fiscalYearStart(owner.year, owner.fiscalYearStart)), owner.accountLength],
		batchFields(owner, period),
		['', '""', '', '', `"${owner.chart}"`, '', '', '""', '""'],
	];
	return fields.flat().join(';') + LINE_END + labelLine(format.columns);
}
