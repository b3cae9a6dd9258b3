import { dirname, resolve } from 'node:path';

export interface EricSettings {
	library: string;
	plugins: string;
	vendorId: string;
	noticeFile: string;
}

/** Null unless the operator has installed ERiC. Half a setup stops the start, naming what is missing. */
export function readEricSettings(env: Record<string, string | undefined>): EricSettings | null {
	const { ERIC_LIBRARY, ERIC_PLUGINS, ERIC_VENDOR_ID = '', ERIC_NOTICE_FILE } = env;
	if (!ERIC_LIBRARY) return null;
	if (!/^\d{5}$/.test(ERIC_VENDOR_ID)) {
		throw new Error('ERIC_LIBRARY needs ERIC_VENDOR_ID, your five-digit Hersteller-ID.');
	}
	if (!ERIC_NOTICE_FILE) {
		throw new Error("ERIC_LIBRARY needs ERIC_NOTICE_FILE, the tax authority's privacy notice.");
	}
	return {
		library: resolve(ERIC_LIBRARY),
		plugins: resolve(ERIC_PLUGINS || dirname(ERIC_LIBRARY)),
		vendorId: ERIC_VENDOR_ID,
		noticeFile: resolve(ERIC_NOTICE_FILE),
	};
}
