import { createIsomorphicCanvasFactory, getDocumentProxy, renderPageAsImage } from 'unpdf';

import { type PlacedText, toLines } from '@/domain/reading/toLines';

import { decodePage, type Page, PIXEL_LIMIT } from './pageImage';
import { Unreadable } from './reader';

const PAGE_LIMIT = 100;
const LONGEST_SIDE = 3000;
const ATTACHMENT_LIMIT = 25 * 2 ** 20;

// Node 20 lacks this, and pdf.js then draws every page of text blank.
if (!Reflect.has(ArrayBuffer.prototype, 'transferToFixedLength')) {
	Reflect.defineProperty(ArrayBuffer.prototype, 'transferToFixedLength', {
		value(this: ArrayBuffer, length = this.byteLength) {
			const copy = new Uint8Array(length);
			copy.set(new Uint8Array(this).subarray(0, length));
			return copy.buffer;
		},
	});
}

type Proxy = Awaited<ReturnType<typeof getDocumentProxy>>;

export interface Pdf {
	/** The text layer of each page. */
	pages: string[];
	/** The XML files inside, among which an e-invoice would be. */
	attachments: Buffer[];
	render: (pageIndex: number) => Promise<Page>;
	close: () => Promise<void>;
}

const canvasImport = () => import('@napi-rs/canvas');

async function textLayer(pdf: Proxy, pageNumber: number): Promise<string> {
	const page = await pdf.getPage(pageNumber);
	const viewport = page.getViewport({ scale: 1 });
	const placed = (await page.getTextContent()).items.flatMap((item): PlacedText[] => {
		if (!('str' in item) || !item.str.trim()) return [];
		const [x = 0, y = 0] = viewport.convertToViewportPoint(item.transform[4], item.transform[5]);
		return [{ text: item.str, x, y, width: item.width, height: item.height }];
	});
	return toLines(placed);
}

async function xmlAttachments(pdf: Proxy): Promise<Buffer[]> {
	const isInvoiceName = (name: string) => Number(/factur-x|zugferd|xrechnung/i.test(name));
	const files = [...((await pdf.getAttachments()) ?? [])]
		.filter(([, { filename }]) => /\.xml$/i.test(filename))
		.sort(([, a], [, b]) => isInvoiceName(b.filename) - isInvoiceName(a.filename));
	const contents = await Promise.all(files.slice(0, 5).map(([id]) => pdf.getAttachmentContent(id)));
	return contents.flatMap((bytes) =>
		bytes && bytes.length <= ATTACHMENT_LIMIT ? [Buffer.from(bytes)] : [],
	);
}

async function render(pdf: Proxy, pageNumber: number): Promise<Page> {
	const { width, height } = (await pdf.getPage(pageNumber)).getViewport({ scale: 1 });
	const scale = LONGEST_SIDE / Math.max(width, height);
	return decodePage(
		new Uint8Array(await renderPageAsImage(pdf, pageNumber, { canvasImport, scale })),
	);
}

/** pdf.js would mend such a file silently, and show a part as the whole. */
function isCutOff(bytes: Buffer): boolean {
	const end = bytes.lastIndexOf('%%EOF');
	return end < 0 || bytes.includes(' obj', end);
}

async function load(bytes: Buffer): Promise<Pdf> {
	const CanvasFactory = await createIsomorphicCanvasFactory(canvasImport);
	const pdf = await getDocumentProxy(new Uint8Array(bytes), {
		CanvasFactory,
		maxImageSize: PIXEL_LIMIT,
	});
	const close = () => pdf.loadingTask.destroy();
	try {
		if (pdf.numPages > PAGE_LIMIT) throw new Unreadable('fileTooManyPages');
		const pages = await Promise.all(
			Array.from({ length: pdf.numPages }, (_, at) => textLayer(pdf, at + 1)),
		);
		return {
			pages,
			attachments: await xmlAttachments(pdf),
			render: (at) => render(pdf, at + 1),
			close,
		};
	} catch (error) {
		await close();
		throw error;
	}
}

export async function openPdf(bytes: Buffer): Promise<Pdf> {
	if (isCutOff(bytes)) throw new Unreadable('fileDamaged');
	return load(bytes).catch((error: Error) => {
		if (error instanceof Unreadable) throw error;
		throw new Unreadable(error.name === 'PasswordException' ? 'fileEncrypted' : 'fileDamaged');
	});
}
