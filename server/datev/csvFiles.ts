import { createBalances } from '@/domain/datev/balances';
import { type Batch, openBatch } from '@/domain/datev/batch';
import { labelsFile, partnersFile } from '@/domain/datev/masterData';
import { toPersonNumber } from '@/domain/datev/personNumbers';
import { chartOfYear } from '@/domain/datev/yearBooks';
import type { Scope } from '@/server/records/scope';

import type { NamedFiles } from './documentPackages';
import type { DueRows } from './dueRows';
import type { Selection } from './pending';

const ownerOf = (scope: Scope, { arrangement }: DueRows, year: number) => ({
	...arrangement.settings,
	...chartOfYear(arrangement, year),
	createdAt: new Date(scope.now),
});

/** DATEV keeps master data per fiscal year, and the account length may differ between them. */
function masterFiles(scope: Scope, due: DueRows, year: number): NamedFiles {
	const owner = ownerOf(scope, due, year);
	const partners = due.bookkeeper
		.usedPartners(year)
		.map(due.partnerOf)
		.sort((a, b) => a.number - b.number)
		.map((each) => ({ ...each, number: toPersonNumber(each.number, owner.accountLength) }));
	const labels = labelsFile(owner);
	return {
		...(partners.length && {
			[`EXTF_Debitoren_Kreditoren_${year}.csv`]: partnersFile(owner, partners),
		}),
		...(labels && { [`EXTF_Kontenbeschriftungen_${year}.csv`]: labels }),
	};
}

function batchFiles(year: number, batches: Batch[], until: string): NamedFiles {
	const suffix = (index: number) => (batches.length > 1 ? `_Teil${index + 1}` : '');
	return Object.fromEntries(
		batches.map((batch, index) => [
			`EXTF_Buchungsstapel_${year}${suffix(index)}.csv`,
			batch.close(until),
		]),
	);
}

/** Writes every due row, in one pass. `onDone` is told the share that is finished. */
export function csvFiles(
	scope: Scope,
	due: DueRows,
	{ firstId, lastId, to }: Selection,
	onDone: (share: number) => void,
) {
	const batches = new Map<number, Batch[]>();
	const balances = createBalances();
	const guids = new Set<string>();
	let rowCount = 0;

	function batchOf(year: number): Batch {
		const last = batches.get(year)?.at(-1);
		if (last && !last.isFull()) return last;
		const batch = openBatch(ownerOf(scope, due, year));
		batches.set(year, [...(batches.get(year) ?? []), batch]);
		return batch;
	}

	for (const rows of due.pages()) {
		for (const row of rows) {
			batchOf(row.year).add(row);
			balances.add(row);
			if (row.entry.guid) guids.add(row.entry.guid);
		}
		rowCount += rows.length;
		if (rows[0]) onDone((rows[0].entry.id - firstId) / (lastId - firstId + 1));
	}
	const files: NamedFiles = {};
	for (const [year, ofYear] of batches) {
		Object.assign(files, masterFiles(scope, due, year), batchFiles(year, ofYear, to));
	}
	return { files, rowCount, guids: [...guids], balances: balances.list() };
}
