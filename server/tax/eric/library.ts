import koffi from 'koffi';

import type { Credentials } from '@/server/tax/filing';

export interface EricCall {
	library: string;
	plugins: string;
	logFolder: string;
	form: string;
	xml: string;
	/** With them the return is sent, without them only validated. */
	credentials?: Credentials;
}

/** `failure`: ERiC could not be made ready, so it never saw the return. */
export type EricAnswer =
	{ failure: string } | { code: number; text: string; result: string; server: string };

const FLAGS = { validate: 2, send: 4, hints: 128 };

/** Up to 43, `EricBearbeiteVorgang` took one argument more; calling it our way would corrupt memory. */
const OLDEST_VERSION = 44;

function bind(path: string) {
	const library = koffi.load(path);
	koffi.struct('EricCrypto', { version: 'uint32_t', handle: 'uint32_t', pin: 'const char *' });
	const bound = {
		start: 'int EricInitialisiere(const char *, const char *)',
		version: 'int EricVersion(void *)',
		errorText: 'int EricHoleFehlerText(int, void *)',
		newBuffer: 'void *EricRueckgabepufferErzeugen()',
		readBuffer: 'const char *EricRueckgabepufferInhalt(void *)',
		openCertificate:
			'int EricZertifikatOeffnenAusBytes(_Out_ uint32_t *, const uint8_t *, uint32_t, const char *)',
		process:
			'int EricBearbeiteVorgang(const char *, const char *, uint32_t, void *, const EricCrypto *, void *, void *)',
	};
	return (name: keyof typeof bound, ...values: unknown[]) => library.func(bound[name])(...values);
}

type Eric = ReturnType<typeof bind>;

// Buffers and the certificate's handle are never freed, since the process ends after one call.
function filledBy(eric: Eric, fill: (buffer: unknown) => void): string {
	const buffer = eric('newBuffer');
	fill(buffer);
	return eric('readBuffer', buffer) ?? '';
}

const describe = (eric: Eric, code: number) =>
	`${filledBy(eric, (buffer) => eric('errorText', code, buffer))} (${code})`.trim();

function start({ library, plugins, logFolder }: EricCall): Eric {
	const eric = bind(library);
	const code = eric('start', plugins, logFolder);
	if (code !== 0) throw new Error(`ERiC did not start (${code}).`);
	const libraries = filledBy(eric, (buffer) => eric('version', buffer));
	const version = /ericapi.*?Produktversion>\s*(\d+)/s.exec(libraries)?.[1];
	if (Number(version) >= OLDEST_VERSION) return eric;
	throw new Error(`ERiC ${OLDEST_VERSION} or newer is needed, found ${version ?? 'no version'}.`);
}

function signWith(eric: Eric, { certificate, pin }: Credentials) {
	const bytes = Buffer.from(certificate, 'base64');
	const handle = [0];
	const code = eric('openCertificate', handle, bytes, bytes.length, pin);
	if (code !== 0) throw new Error(describe(eric, code));
	return { version: 3, handle: handle[0], pin };
}

function prepare(call: EricCall) {
	try {
		const eric = start(call);
		return { eric, crypto: call.credentials ? signWith(eric, call.credentials) : null };
	} catch (error) {
		return { failure: error instanceof Error ? error.message : String(error) };
	}
}

/** Loads the operator's ERiC and hands it one return. It blocks and may crash: run it in a child. */
export function callEric(call: EricCall): EricAnswer {
	const { eric, crypto, failure } = prepare(call);
	if (!eric) return { failure };
	const flags = FLAGS.validate | (crypto ? FLAGS.send : FLAGS.hints);
	const [result, server] = [eric('newBuffer'), eric('newBuffer')];
	const code = eric('process', call.xml, call.form, flags, null, crypto, result, server);
	return {
		code,
		text: describe(eric, code),
		result: eric('readBuffer', result) ?? '',
		server: eric('readBuffer', server) ?? '',
	};
}
