import { create as contentDisposition } from 'content-disposition';
import type { Context } from 'hono';

export interface Download {
	name: string;
	contentType: string;
	bytes: Uint8Array;
}

export const downloadHeaders = ({ name, contentType }: Omit<Download, 'bytes'>) => ({
	'Content-Type': contentType,
	'Content-Disposition': contentDisposition(name),
});

/** Whatever the bytes are, the browser saves them and never runs them as a page. */
export const download = (c: Context, file: Download) =>
	c.body(file.bytes as Uint8Array<ArrayBuffer>, 200, downloadHeaders(file));
