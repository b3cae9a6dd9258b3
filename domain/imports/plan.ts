import type { Finding } from '@/domain/findings';
import { cellText } from '@/domain/sheets';

import type { ListReader } from './reader';
import type { ImportInput } from './schemas';
import { checkColumns, type Table, type Values } from './table';

export interface RowFault extends Finding {
	row: number;
	/** What the cell holds. */
	value: string;
}

export interface Plan<Fields, Stored> {
	/** With any of these, no row has been read. */
	columnFaults: Finding[];
	faults: RowFault[];
	additions: { row: number; fields: Fields }[];
	updates: { record: Stored; fields: Fields }[];
	/** `firstRow` is the earlier row of the file that it repeats, or null for a stored record. */
	duplicates: { row: number; fields: Fields; firstRow: number | null }[];
}

function faultsOf(row: number, values: Values, findings: Finding[]): RowFault[] {
	const cells = new Map(Object.entries(values));
	return findings.map((finding) => {
		const field = finding.field.replace('address.', '');
		return { ...finding, field, row, value: cellText(cells.get(field)).slice(0, 80) };
	});
}

const SHIFTED: Finding = { field: '', code: 'tooManyCells' };

/** Remembers each row that it is asked about, and tells which record or earlier row it repeats. */
function twinFinder<Fields, Stored extends Fields>(
	{ keysOf }: ListReader<Fields>,
	stored: Stored[],
) {
	const known = new Map<string, { record?: Stored; row?: number }>();
	for (const record of stored) {
		const entry = { record };
		for (const key of keysOf(record)) known.set(key, entry);
	}
	return (fields: Fields, row: number) => {
		const keys = keysOf(fields);
		const found = keys.map((key) => known.get(key)).find(Boolean);
		const twin = found && { ...found };
		const entry = found ?? {};
		entry.row ??= row;
		for (const key of keys) known.set(key, entry);
		return twin;
	};
}

/** What importing the table would do to the `stored` records. */
export function planImport<Fields, Stored extends Fields>(
	table: Table,
	reader: ListReader<Fields>,
	stored: Stored[],
	rule: ImportInput['duplicates'],
): Plan<Fields, Stored> {
	const columnFaults = checkColumns(table, reader.needed);
	const plan: Plan<Fields, Stored> = {
		columnFaults,
		faults: [],
		additions: [],
		updates: [],
		duplicates: [],
	};
	if (columnFaults.length > 0) return plan;
	const twinOf = twinFinder(reader, stored);
	for (const { number: row, values, isShifted } of table.rows) {
		const read = isShifted ? { findings: [SHIFTED] } : reader.read(values);
		if (read.findings) {
			plan.faults.push(...faultsOf(row, values, read.findings));
			continue;
		}
		const fields = read.data;
		const twin = twinOf(fields, row);
		if (twin) plan.duplicates.push({ row, fields, firstRow: twin.row ?? null });
		if (!twin || rule === 'add') plan.additions.push({ row, fields });
		if (rule === 'update' && twin?.record && !twin.row) {
			const merged = reader.read(values, twin.record);
			plan.updates.push({ record: twin.record, fields: merged.findings ? fields : merged.data });
		}
	}
	return plan;
}
