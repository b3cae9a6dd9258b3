import type { Reading, ReadingContext } from '@/domain/reading/reading';
import { readText } from '@/domain/reading/readText';

import { readEInvoice } from './eInvoice/readEInvoice';
import { recognise, recogniseOnce } from './ocr';
import { decodePage, inspectImage, type Page } from './pageImage';
import { openPdf, type Pdf } from './pdf';
import { Unreadable } from './reader';
import { findTillCode } from './tillCodes';

/** OCR takes seconds a page, and what matters stands on the first ones. */
const SCANNED_PAGES = 10;
/** A till receipt that comes as a PDF is this short. */
const RECEIPT_PAGES = 2;

/** A scanner may add a stamp or a page number as text. */
const hasText = (text: string) => (text.match(/[\p{L}\d]/gu)?.length ?? 0) >= 40;

/** The code's figures are signed by the till; the print adds the shop and the VAT as rounded there. */
function withTillCode(reading: Reading, code: Partial<Reading> | null): Reading {
	const isSame = reading.gross === code?.gross && reading.shares.length === code.shares?.length;
	return { ...reading, ...code, ...(isSame && { vat: reading.vat ?? code.vat }) };
}

async function readScan(page: Page, context: ReadingContext, laterPages = ''): Promise<Reading> {
	const [passes, code] = await Promise.all([recognise(page, context), findTillCode(page)]);
	if (!code && passes.length === 0 && !laterPages) throw new Unreadable('fileNoText');
	const texts = (passes.length ? passes : ['']).map((text) => text + laterPages);
	return withTillCode(readText(texts, 'ocr', context), code);
}

async function textAfterFirstPage(pdf: Pdf): Promise<string> {
	let text = '';
	for (const [index, layer] of pdf.pages.entries()) {
		if (index === 0) continue;
		const isScan = !hasText(layer) && index < SCANNED_PAGES;
		text += `\n\n${isScan ? await recogniseOnce(await pdf.render(index)) : layer}`;
	}
	return text.trimEnd();
}

function embeddedInvoice({ attachments, pages }: Pdf, context: ReadingContext): Reading | null {
	for (const bytes of attachments) {
		try {
			const reading = readEInvoice(bytes, context);
			const text = pages.some(hasText) ? pages.join('\n\n') : reading.text;
			return { ...reading, text, hasPage: true };
		} catch (error) {
			// Another kind of attachment, or a broken one: the page can still be read.
			if (!(error instanceof Unreadable)) throw error;
		}
	}
	return null;
}

async function readPdf(pdf: Pdf, context: ReadingContext): Promise<Reading> {
	const invoice = embeddedInvoice(pdf, context);
	if (invoice) return invoice;
	const [first = ''] = pdf.pages;
	const rest = await textAfterFirstPage(pdf);
	if (!hasText(first)) return readScan(await pdf.render(0), context, rest);
	const reading = readText([first + rest], 'textLayer', context);
	if (reading.kind === 'letter' || pdf.pages.length > RECEIPT_PAGES) return reading;
	return withTillCode(reading, await findTillCode(await pdf.render(0)));
}

/** Tells a file by its content, and reads it from the most trusted source that it has. */
export async function readBytes(bytes: Buffer, context: ReadingContext) {
	const head = bytes.toString('latin1', 0, 1024);
	if (head.includes('%PDF-')) {
		const pdf = await openPdf(bytes);
		const reading = await readPdf(pdf, context).finally(pdf.close);
		return { reading, contentType: 'application/pdf' };
	}
	// After any byte order mark and blanks, in UTF-8 or UTF-16.
	if (/^[\xef\xbb\xbf\xff\xfe\0\s]*</.test(head)) {
		return { reading: readEInvoice(bytes, context) };
	}
	const { contentType } = await inspectImage(bytes);
	return { reading: await readScan(await decodePage(bytes), context), contentType };
}
