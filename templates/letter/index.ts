import type { Letter } from '@/domain/sales/letter';
import { isEInvoice } from '@/domain/sales/letterFacts';
import { writeCii } from '@/templates/einvoice/cii';
import { toZugferd } from '@/templates/einvoice/zugferd';
import { typeset } from '@/templates/typeset';

import { giroCodeText, qrCodeSvg } from './giroCode';
import { viewOf } from './view';

export { findUnprintable } from './unprintable';
export { letterFileName, letterTitle } from './wording';

export interface RenderedLetter {
	/** With the XML inside for ZUGFeRD; for an XRechnung, its view. */
	pdf: Uint8Array;
	xml: string | null;
}

function typesetLetter(letter: Letter, logo: Uint8Array | null): Promise<Uint8Array> {
	const giroCode = giroCodeText(letter);
	const files = {
		...(logo && { 'logo.png': logo }),
		...(giroCode && { 'girocode.svg': Buffer.from(qrCodeSvg(giroCode)) }),
	};
	return typeset('letter/letter.typ', { ...viewOf(letter), files: Object.keys(files) }, files);
}

/** The files of a document. `logo` is a PNG. A draft, having no number, gets no XML. */
export async function renderLetter(
	letter: Letter,
	logo: Uint8Array | null,
): Promise<RenderedLetter> {
	const pdf = await typesetLetter(letter, logo);
	if (!letter.number || !isEInvoice(letter)) return { pdf, xml: null };
	const xml = writeCii(letter);
	const { format, issueDate } = letter.content;
	return { pdf: format === 'zugferd' ? await toZugferd(pdf, xml, issueDate) : pdf, xml };
}
