import { readFile, storeFile } from '@/server/files/files';
import { refuse } from '@/server/http/refusal';
import type { Scope } from '@/server/records/scope';

const MAX_MEGAPIXELS = 60;
const PRINT_SIZE = { width: 720, height: 300, fit: 'inside', withoutEnlargement: true } as const;

/** Turns an upload into the small PNG that letters embed, and gives that file's key. */
export async function prepareLogo(scope: Scope, uploadKey: string): Promise<string> {
	const { bytes } = readFile(scope, uploadKey, 'logoKey');
	const { default: sharp } = await import('sharp');
	const wrongImage = () => refuse('logoKey', 'logoImage');
	const image = sharp(bytes, { limitInputPixels: false });
	const { format, width, height } = await image.metadata().catch(wrongImage);
	if (!['png', 'jpeg', 'webp'].includes(format)) wrongImage();
	if (width * height > MAX_MEGAPIXELS * 1e6) {
		refuse('logoKey', 'imageLimit', { params: { max: MAX_MEGAPIXELS } });
	}
	const png = await image
		.rotate()
		.resize(PRINT_SIZE)
		.flatten({ background: 'white' })
		.png({ palette: true })
		.toBuffer()
		.catch(wrongImage);
	return storeFile(scope, { name: 'logo.png', contentType: 'image/png', bytes: png }).id;
}
