import { create as contentDisposition } from 'content-disposition';
import type { Context } from 'hono';

export interface Download {
	name: string;
	contentType: string;
	bytes: Uint8Array;
}

/** Whatever the bytes are, the browser saves them and never runs them as a page. */
export const download = (c: Context, { name, contentType, bytes }: Download) =>
	c.body(bytes as Uint8Array<ArrayBuffer>, 200, {
		'Content-Type': contentType,
		'Content-Disposition': contentDisposition(name),
	});
