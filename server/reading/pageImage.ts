import sharp, { type Sharp } from 'sharp';

import { Unreadable } from './reader';

/** A page as one grey byte a pixel. */
export interface Page {
	data: Buffer;
	width: number;
	height: number;
}

const PROBE_SIZE = 200;
export const PIXEL_LIMIT = 60_000_000;

// Photos and scans only: an SVG would be drawn, with whatever it refers to.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
	operation: ['Jpeg', 'Png', 'Webp', 'Tiff'].map((format) => `VipsForeignLoad${format}Buffer`),
});

const open = ({ data, width, height }: Page) =>
	sharp(data, { raw: { width, height, channels: 1 } });

async function toPage(image: Sharp): Promise<Page> {
	const { data, info } = await image
		.toColourspace('b-w')
		.raw()
		.toBuffer({ resolveWithObject: true });
	return { data, width: info.width, height: info.height };
}

const within = (width: number, height: number) => ({ width, height, fit: 'inside' as const });

export async function inspectImage(bytes: Uint8Array): Promise<{ contentType: string }> {
	const { width, height, format } = await sharp(bytes, { limitInputPixels: false })
		.metadata()
		.catch((error: Error) => {
			throw new Unreadable(/unsupported/.test(error.message) ? 'fileUnknown' : 'fileDamaged');
		});
	if (width * height > PIXEL_LIMIT) throw new Unreadable('fileTooManyPixels');
	return { contentType: `image/${format}` };
}

export const decodePage = (bytes: Uint8Array): Promise<Page> =>
	toPage(
		sharp(bytes, { failOn: 'truncated' })
			.autoOrient()
			.flatten({ background: 'white' })
			.resize({ ...within(5000, 5000), withoutEnlargement: true }),
	).catch(() => Promise.reject(new Unreadable('fileDamaged')));

/** The first and last row or column that is at least a third as full as the fullest. */
function extent(counts: number[], scale: number, size: number): [number, number] {
	const least = Math.max(...counts) / 3;
	const first = counts.findIndex((count) => count >= least);
	const last = counts.findLastIndex((count) => count >= least);
	const start = Math.max(0, Math.floor((first - 1) * scale));
	return [start, Math.min(size, Math.ceil((last + 2) * scale)) - start];
}

/** Cuts away the darker ground that the paper lies on. */
export async function cropToPaper(page: Page): Promise<Page> {
	const probe = await toPage(open(page).resize(within(PROBE_SIZE, PROBE_SIZE)).median(5));
	const paperTone = Uint8Array.from(probe.data).sort()[Math.floor(probe.data.length * 0.97)] ?? 0;
	const columns = new Array<number>(probe.width).fill(0);
	const rows = new Array<number>(probe.height).fill(0);
	probe.data.forEach((tone, index) => {
		if (tone < paperTone * 0.55) return;
		const [x, y] = [index % probe.width, Math.floor(index / probe.width)];
		columns[x] = (columns[x] ?? 0) + 1;
		rows[y] = (rows[y] ?? 0) + 1;
	});
	const [left, width] = extent(columns, page.width / probe.width, page.width);
	const [top, height] = extent(rows, page.height / probe.height, page.height);
	return toPage(open(page).extract({ left, top, width, height }));
}

export const turned = (page: Page, degrees: number): Promise<Page> =>
	toPage(open(page).rotate(degrees));

/** One way to make a page legible to the OCR engine. Worn print yields to one and not another. */
export interface Treatment {
	/** Width of a till receipt in pixels; wider paper gets more. */
	width: number;
	/** Joins the dots of a worn print head. */
	blur: number;
	/** Shares of the paper's tone: ink below the first, paper above the second. */
	tones: [number, number];
}

/** Evens out shadows by comparing each pixel with the paper around it. */
export async function treated(page: Page, { width, blur, tones }: Treatment): Promise<Buffer> {
	const isSheet = page.width / page.height > 0.62;
	const sized = await toPage(open(page).resize(within(isSheet ? width * 1.8 : width, 5000)));
	const sharpened = await toPage(open(sized).blur(blur));
	const coarse = await toPage(open(sized).resize(within(100, 400)).median(5).blur(1));
	const paper = await toPage(open(coarse).resize(sized.width, sized.height, { fit: 'fill' }));
	const [ink, blank] = tones;
	const data = new Uint8ClampedArray(sized.data.length);
	for (let index = 0; index < data.length; index += 1) {
		const share = (sharpened.data[index] ?? 0) / (paper.data[index] || 1);
		data[index] = (255 * (share - ink)) / (blank - ink);
	}
	return open({ ...sized, data: Buffer.from(data.buffer) })
		.toColourspace('b-w')
		.png({ compressionLevel: 1 })
		.toBuffer();
}

/** As the barcode reader takes pixels. */
export async function toRgba(page: Page) {
	const image = open(page).resize({ ...within(3000, 3000), withoutEnlargement: true });
	const pixels = image.toColourspace('srgb').ensureAlpha().raw();
	const { data, info } = await pixels.toBuffer({ resolveWithObject: true });
	const { width, height } = info;
	return { data: new Uint8ClampedArray(data), width, height, colorSpace: 'srgb' as const };
}
