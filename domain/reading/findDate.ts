import type { Day } from '@/domain/days';

import { datesIn, plain, type PrintedDate } from './printed';
import { strongest, type Vote } from './votes';

const OWN_DATE =
	/((rechnungs|beleg|bescheid|ausstellungs|gutschrifts?|kauf)-? ?datum|(invoice|issue|receipt) date|date of issue)[^\d]{0,25}$/;
const OTHER_DATE =
	/\b(bis|ab|seit|zum|am|geb\w*|gueltig\w*|faellig\w*|\w*(liefer|leistung|bestell|auftrag|zahlungs|geburts)\w*|zeitraum|due|until|from|order|delivery|period)\b[^\d]{0,12}$/;
const TITLE_DATE = /^\W*\w*(rechnung|gutschrift|bescheid|quittung|mahnung)\b.{0,40} vom $/;
const DATE_LABEL = /(datum|date|, den|^\p{L}[\p{L} .-]{1,30},)\W*$/u;
const TIME = /(?<!\d)[0-2]?\d ?: ?[0-5]\d|\buhr\b/;

function weigh({ before: rawBefore, after }: PrintedDate, isFirstLines: boolean): number {
	const before = plain(rawBefore);
	if (OWN_DATE.test(before)) return 8;
	if (OTHER_DATE.test(before) || /^ ?(-|–|bis) ?\d\d?\./.test(after)) return 0;
	if (TITLE_DATE.test(before)) return isFirstLines ? 6 : 2;
	if (DATE_LABEL.test(before)) return 5;
	if (/\b(vom|mit)\W*$/.test(before)) return 0;
	if (TIME.test(`${before} ${plain(after)}`)) return 4;
	return /\p{L}{4}/u.test(before + after) ? 1 : 3;
}

/** Votes for the document's own date among all the dates that it prints. */
export function dateVotes(lines: string[]): Vote<Day>[] {
	const votes = lines.flatMap((line, index) =>
		datesIn(line).map((date): Vote<Day> => [date.day, weigh(date, index < 25)]),
	);
	const counted = votes.filter(([, weight]) => weight > 0);
	const repeats = (day: Day) => Math.min(2, counted.filter(([other]) => other === day).length - 1);
	return strongest(counted).map(([day, weight]) => [day, weight + repeats(day)]);
}
