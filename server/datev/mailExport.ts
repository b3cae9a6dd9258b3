import { atomically } from '@/db/connection';
import { datevExports } from '@/db/tables/datev';
import { files } from '@/db/tables/files';
import { getBusiness } from '@/server/business/business';
import { readFile } from '@/server/files/files';
import { refuse } from '@/server/http/refusal';
import { sendMail } from '@/server/mail/mailer';
import { logEvent } from '@/server/records/events';
import { getRecord, updateRecord } from '@/server/records/records';
import type { Scope } from '@/server/records/scope';
import { exportMail } from '@/templates/datev/exportMail';

import { getAdviser } from './adviser';
import type { DatevExport } from './exportLog';

/** In base 64 this stays under the 25 MB that most mailboxes take. */
const ATTACHMENT_LIMIT_MB = 18;

export async function mailExport(
	scope: Scope,
	record: DatevExport,
	{ email, text }: { email: string; text?: string | null },
): Promise<DatevExport> {
	if (record.status !== 'done' || !record.fileKey) refuse('', 'exportNotDone', { status: 409 });
	if (getRecord(scope, files, record.fileKey).size > ATTACHMENT_LIMIT_MB * 2 ** 20) {
		refuse('', 'tooLargeToMail', { params: { max: ATTACHMENT_LIMIT_MB } });
	}
	const { name, contentType, bytes } = readFile(scope, record.fileKey);
	const { profile } = getBusiness(scope);
	await sendMail(scope, {
		...exportMail(profile.name, getAdviser(scope), record, text),
		to: email,
		senderName: profile.name,
		replyTo: profile.email,
		attachments: [{ filename: name, content: bytes, contentType }],
	});
	return atomically(scope, () => {
		logEvent(scope, record.id, 'mailed', { to: email });
		const current = getRecord(scope, datevExports, record.id);
		return updateRecord(scope, datevExports, current, { mailedTo: email, mailedAt: scope.now });
	});
}
