import type { Letter } from '@/domain/sales/letter';
import { readFile } from '@/server/files/files';
import type { Download } from '@/server/http/download';
import { refuseIfAny } from '@/server/http/refusal';
import type { Scope } from '@/server/records/scope';
import { findUnprintable, letterFileName, renderLetter } from '@/templates/letter';

export interface LetterFiles {
	pdf: Download;
	/** Only an XRechnung is a file of its own; ZUGFeRD carries its XML inside the PDF. */
	xml: Download | null;
}

export async function renderFiles(scope: Scope, letter: Letter): Promise<LetterFiles> {
	refuseIfAny(await findUnprintable(letter));
	const { logoKey } = letter.seller;
	const { pdf, xml } = await renderLetter(letter, logoKey ? readFile(scope, logoKey).bytes : null);
	const file = (extension: 'pdf' | 'xml', bytes: Uint8Array) => ({
		name: letterFileName(letter, extension),
		contentType: `application/${extension}`,
		bytes,
	});
	const isXRechnung = xml && letter.content.format === 'xrechnung';
	return { pdf: file('pdf', pdf), xml: isXRechnung ? file('xml', Buffer.from(xml)) : null };
}
