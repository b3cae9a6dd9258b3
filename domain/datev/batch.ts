import { type Day, earlier, later, startOfMonth } from '@/domain/days';

import { BATCH_COLUMNS } from './batchColumns';
import { dayAndMonth, dayFirst, openLines, unsignedAmount } from './csv';
import { fiscalYearEnd } from './fiscalYears';
import { fileHead, type FileOwner, type Format } from './header';
import type { Row } from './rows';
import { plainText } from './text';

export const ROWS_PER_FILE = 99_999;

const BATCH: Format = { category: 21, name: 'Buchungsstapel', version: 13, columns: BATCH_COLUMNS };

const openRows = ({ locked, withTaxPeriods, withDocuments }: FileOwner) =>
	openLines<Row>(BATCH_COLUMNS, {
		1: (row) => unsignedAmount(row.amount),
		2: (row) => (row.amount > 0 ? 'S' : 'H'),
		7: (row) => Number(row.account.number),
		8: (row) => Number(row.contra.number),
		9: (row) => row.key,
		10: (row) => dayAndMonth(row.entry.bookingDate),
		11: (row) => row.voucherNo,
		14: (row) => plainText(row.entry.text, 60),
		20: ({ entry }) => (withDocuments && entry.guid ? `BEDI "${entry.guid}"` : ''),
		40: (row) => row.vatId,
		43: (row) => row.reverseChargeCode,
		114: () => Number(locked),
		115: ({ entry, taxPeriod }) =>
			withTaxPeriods && taxPeriod ? dayFirst(entry.serviceDate ?? taxPeriod) : null,
		116: (row) => (withTaxPeriods ? dayFirst(row.taxPeriod) : null),
		117: (row) => dayFirst(row.dueDate),
		118: (row) => (row.isGeneralReversal ? '1' : ''),
	});

/** One Buchungsstapel. Its header names the period of its rows, so it is written last. */
export function openBatch(owner: FileOwner) {
	const lines = openRows(owner);
	let period: { from: Day; to: Day } | undefined;
	let rowCount = 0;
	return {
		isFull: () => rowCount === ROWS_PER_FILE,
		add(row: Row) {
			const day = row.entry.bookingDate;
			period = { from: earlier(period?.from ?? day, day), to: later(period?.to ?? day, day) };
			rowCount += 1;
			lines.add(row);
		},
		/** A row that is due by its tax date may lie after `until`; the period then grows to hold it. */
		close(until: Day): Uint8Array {
			const from = startOfMonth(period?.from ?? until);
			const end = earlier(until, fiscalYearEnd(owner.year, owner.fiscalYearStart));
			return lines.close(fileHead(BATCH, owner, { from, to: later(period?.to ?? end, end) }));
		},
	};
}

export type Batch = ReturnType<typeof openBatch>;
