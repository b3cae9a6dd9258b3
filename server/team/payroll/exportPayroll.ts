import type * as z from 'zod';

import { payrollExports } from '@/db/tables/team';
import { toWindows1252 } from '@/domain/datev/text';
import { payrollFile, rowsToSend } from '@/domain/team/payrollFiles';
import type { payrollExportInput } from '@/domain/team/schemas';
import { storeFile } from '@/server/files/files';
import { refuse, refuseIfAny } from '@/server/http/refusal';
import { logEvent } from '@/server/records/events';
import { insertRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

import { payrollMonth } from './month';

const FILE_NAMES = { lodas: 'LODAS', lohnUndGehalt: 'Lohn_und_Gehalt' };

export const datevText = (name: string, text: string) => ({
	name,
	contentType: 'text/plain; charset=windows-1252',
	bytes: toWindows1252(text),
});

export function exportPayroll(
	scope: Scope,
	{ month, isRestart }: z.infer<typeof payrollExportInput>,
	id: string,
) {
	const { settings, adviser, exports, findings, totals } = payrollMonth(scope, month);
	refuseIfAny(findings);
	if (!settings || !adviser) throw new Error('Missing settings must be among the findings');
	const { program } = settings;
	const previous = isRestart ? undefined : exports[0];
	const rows = rowsToSend(totals, previous?.totals ?? []);
	if (rows.length === 0) refuse('', 'noNewHours', { status: 409 });
	const serial = (previous?.serial ?? 0) + 1;
	const name = `${FILE_NAMES[program]}_${month}${previous ? `_Korrektur_${previous.serial}` : ''}.txt`;
	const text = payrollFile(program, { ...adviser, month, rows });
	const fileKey = storeFile(scope, { ...datevText(name, text), isOwnerOnly: true }).id;
	logEvent(scope, id, 'payrollExported', { month, serial });
	return insertRecord(scope, payrollExports, { month, program, fileKey, serial, totals }, id);
}
