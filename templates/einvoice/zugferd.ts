import type { Day } from '@/domain/days';

/** Typst writes no Factur-X metadata, so the XML is attached to its PDF/A afterwards. */
export async function toZugferd(pdf: Uint8Array, xml: string, issueDate: Day): Promise<Uint8Array> {
	const { embedFacturX, ParseSpeeds, PDFDocument } = await import('@cantoo/pdf-lib');
	const document = await PDFDocument.load(pdf, {
		updateMetadata: false,
		parseSpeed: ParseSpeeds.Fastest,
	});
	await embedFacturX(document, Buffer.from(xml), {
		conformanceLevel: 'EN 16931',
		modificationDate: new Date(issueDate),
	});
	return document.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
