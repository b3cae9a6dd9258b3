import { detect } from 'chardet';
import iconv from 'iconv-lite';

/** The text of a file, in whichever encoding it was saved. */
export const decodeText = (bytes: Uint8Array): string =>
	iconv.decode(Buffer.from(bytes), detect(bytes) ?? 'utf8');
