import { addDays } from '@/domain/days';
import { supplierKey } from '@/domain/expenses/supplierKey';
import { type Cents, negate, sum } from '@/domain/money';

import { dateVotes } from './findDate';
import { findDeadlines, findDemands, sentencesOf } from './findDeadlines';
import { findVatId, numberVotes, senderVotes } from './findSender';
import { findShares } from './findShares';
import { currencyVotes, findPaidVia, totalVotes } from './findTotal';
import {
	findLetterType,
	kindOf,
	saysBuyerOwesVat,
	saysSmallBusiness,
	selfAssessedMode,
} from './letterKinds';
import { linesOf, pairLabels } from './printed';
import type { RateShare, Reading, ReadingContext } from './reading';
import { tally, type Verdict, type Vote } from './votes';

type TextSource = 'textLayer' | 'ocr';

const sure = <Value>(verdict: Verdict<Value> | null, least: number): Value | null =>
	verdict && verdict.weight >= least && verdict.margin > 0 ? verdict.value : null;

/** A name or number has no arithmetic to check it, so two passes must have read it alike. */
function agreed(
	passes: Vote<string>[][],
	isAlike = (a: string, b: string) => a === b,
): string | null {
	const readers = (text: string) =>
		passes.filter((pass) => pass.some(([one]) => isAlike(one, text)));
	const least = Math.min(2, passes.length);
	return tally(passes.flat().filter(([text]) => readers(text).length >= least))?.value ?? null;
}

/** OCR splits and joins words, so blanks and case do not count. */
function isSameName(a: string, b: string): boolean {
	const words = a.match(/\p{L}{5,}/gu) ?? [];
	return [a, ...words].some((part) => supplierKey(b).includes(supplierKey(part)));
}

function keyFigures(passes: string[][], source: TextSource, { today }: ReadingContext) {
	// OCR turns a 0 into an 8; paper from the far future is a misreading.
	const latest = source === 'ocr' ? addDays(today, 366) : '2099-12-31';
	const dates = passes.flatMap(dateVotes).filter(([day]) => day <= latest);
	return { date: tally(dates), total: tally(passes.flatMap(totalVotes)) };
}

/** Whether another OCR pass could still change date or total. */
export function isSettled(texts: string[], context: ReadingContext): boolean {
	const { date, total } = keyFigures(texts.map(linesOf), 'ocr', context);
	return (date?.margin ?? 0) >= 6 && (total?.margin ?? 0) >= 6;
}

function moneyOf(lines: string[], total: Cents | null, isCredit: boolean, isUntaxed: boolean) {
	if (total === null) return { gross: null, vat: null, shares: [] };
	const signed = (cents: Cents) => (isCredit && total > 0 ? negate(cents) : cents);
	const found: RateShare[] = isUntaxed
		? [{ vatRate: 0, gross: total, vat: 0 }]
		: findShares(lines, total);
	const shares = found.map((one) => ({ ...one, gross: signed(one.gross), vat: signed(one.vat) }));
	return {
		gross: signed(total),
		vat: shares.length ? sum(shares.map(({ vat }) => vat)) : null,
		shares,
	};
}

/** Reads a page by general rules. `texts` are passes over the same page, the best first. */
export function readText(texts: string[], source: TextSource, context: ReadingContext): Reading {
	const [text = ''] = texts;
	const passes = texts.map((one) => pairLabels(linesOf(one)));
	const lines = passes.flat();
	const { date, total } = keyFigures(passes, source, context);
	const paidVia = findPaidVia(lines);
	const letterType = findLetterType(passes[0] ?? [], paidVia !== null);
	const docDate = sure(date, source === 'ocr' ? 2 : 1);
	const gross = sure(total, source === 'ocr' && letterType === 'receipt' ? 4 : 2);
	const sentences = letterType === 'receipt' ? [] : sentencesOf(text);
	const deadlines = findDeadlines(sentences, { docDate, letterType }, context);
	const vatId = findVatId(texts.join('\n'), context);
	const isUntaxed =
		(saysBuyerOwesVat(text) || saysSmallBusiness(text)) && !findShares(lines, gross ?? 0).length;
	return {
		...moneyOf(lines, gross, letterType === 'creditNote', isUntaxed),
		source,
		kind: kindOf(letterType),
		letterType,
		supplier: agreed(
			passes.map((one) => senderVotes(one, context)),
			isSameName,
		),
		vatId,
		docDate,
		number: agreed(passes.map(numberVotes)),
		currency: sure(tally(currencyVotes(lines, gross)), 3) ?? 'EUR',
		payable: null,
		taxMode: isUntaxed && saysBuyerOwesVat(text) ? selfAssessedMode(vatId?.slice(0, 2)) : null,
		paidVia: letterType === 'receipt' ? paidVia : null,
		tillId: null,
		demands: findDemands(sentences, letterType, deadlines),
		deadlines,
		invoice: null,
		hasPage: true,
		text,
	};
}
