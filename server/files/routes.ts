import { Hono } from 'hono';

import { singleLine } from '@/domain/fields';
import { allowMembers, type ApiEnv } from '@/server/http/access';
import { download } from '@/server/http/download';
import { limitBody } from '@/server/http/input';
import { refuse } from '@/server/http/refusal';

import { readFile, storeFile } from './files';

const UPLOAD_LIMIT_MB = 25;
const FORM_OVERHEAD = 4096;

/** An upload is served under its own type only if a browser cannot run that as a page. */
const INERT_TYPES = /^(application\/(pdf|zip)|image\/(png|jpeg|webp)|text\/csv)$/;

export const fileRoutes = new Hono<ApiEnv>()
	.post('/', allowMembers, limitBody(UPLOAD_LIMIT_MB, 'file', FORM_OVERHEAD), async (c) => {
		const { file } = await c.req
			.parseBody()
			.catch(() => refuse('file', 'invalid', { status: 400 }));
		if (!file || typeof file === 'string') refuse('file', 'required');
		if (file.size === 0) refuse('file', 'emptyFile');
		const { id } = storeFile(c.var.scope, {
			name: singleLine(200).parse(file.name.slice(-120)) || 'file',
			contentType: INERT_TYPES.test(file.type) ? file.type : 'application/octet-stream',
			isUpload: true,
			bytes: new Uint8Array(await file.arrayBuffer()),
		});
		return c.json({ fileKey: id }, 201);
	})
	.get('/:fileKey', allowMembers, (c) =>
		download(c, readFile(c.var.scope, c.req.param('fileKey'))),
	);
