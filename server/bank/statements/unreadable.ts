import type { Finding } from '@/domain/findings';
import { Refusal } from '@/server/http/refusal';

/** Why a statement file cannot be imported. */
export const unreadable = (code: Finding['code'], params?: Finding['params']) =>
	new Refusal([{ field: 'fileKey', code, params }]);
