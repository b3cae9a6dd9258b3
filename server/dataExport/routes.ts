import type { Readable } from 'node:stream';

import { Hono } from 'hono';

import { allowOwner, type ApiEnv } from '@/server/http/access';
import { downloadHeaders } from '@/server/http/download';

import { archiveOf } from './archive';

/** Made at the first read: a HEAD request reads nothing, and would leave its snapshot open. */
function whenRead(open: () => Readable): ReadableStream<Uint8Array> {
	let pieces: AsyncIterator<Uint8Array> | undefined;
	return new ReadableStream(
		{
			async pull(controller) {
				pieces ??= open()[Symbol.asyncIterator]();
				const { done, value } = await pieces.next();
				if (done) controller.close();
				else controller.enqueue(value);
			},
			cancel: async () => void (await pieces?.return?.()),
		},
		{ highWaterMark: 0 },
	);
}

export const dataExportRoutes = new Hono<ApiEnv>().get('/', allowOwner, (c) => {
	const { scope } = c.var;
	const name = `freelancer-office-${scope.today}.zip`;
	const stream = whenRead(() => archiveOf(scope));
	return c.body(stream, 200, downloadHeaders({ name, contentType: 'application/zip' }));
});
