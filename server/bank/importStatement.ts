import { atomically } from '@/db/connection';
import { files } from '@/db/tables/files';
import type { ImportInput } from '@/domain/bank/schemas';
import type { Statement } from '@/domain/bank/statement';
import { sum } from '@/domain/money';
import { MAX_IMPORT_ROWS } from '@/domain/sheets';
import { readFile } from '@/server/files/files';
import { refuse } from '@/server/http/refusal';
import { getRecord, updateRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';

import { readStatementFile } from './statements/readStatementFile';
import { type ImportResult, storeStatements } from './storeStatements';

/** Imports all of a file, or nothing. */
export async function importStatement(
	scope: Scope,
	{ fileKey, iban }: ImportInput,
): Promise<ImportResult> {
	const downloads = await readStatementFile(readFile(scope, fileKey).bytes);
	const count = sum(downloads.flat().map(({ entries }) => entries.length));
	if (count === 0) refuse('fileKey', 'statementEmpty');
	if (count > MAX_IMPORT_ROWS) refuse('fileKey', 'rowLimit', { params: { max: MAX_IMPORT_ROWS } });
	const withAccount = (statement: Statement) => ({
		...statement,
		account: statement.account ?? iban ?? refuse('iban', 'statementAccount'),
	});
	return atomically(scope, () => {
		updateRecord(scope, files, getRecord(scope, files, fileKey), { isOwnerOnly: true });
		return storeStatements(
			scope,
			downloads.map((download) => download.map(withAccount)),
		);
	});
}
