import sharp from 'sharp';

import { PALETTES } from '@/utils/theme/tokens';

// Run `npx tsx scripts/drawIcons.ts` after changing assets/icon.svg.

/** The drawing leaves the margin that Android's masks cut; `zoom` takes it away elsewhere. */
const ICONS = [
	{ path: 'assets/adaptive-icon.png', size: 1024, zoom: 1, isClear: true },
	{ path: 'assets/icon.png', size: 1024, zoom: 1.5 },
	{ path: 'public/icons/512.png', size: 512, zoom: 1.5 },
	{ path: 'public/icons/192.png', size: 192, zoom: 1.5 },
	{ path: 'public/icons/maskable.png', size: 512, zoom: 1.25 },
];

for (const { path, size, zoom, isClear } of ICONS) {
	const drawn = Math.round(size * zoom);
	const margin = (drawn - size) / 2;
	void sharp('assets/icon.svg', { density: 1200 })
		.resize(drawn)
		.extract({ left: margin, top: margin, width: size, height: size })
		.flatten(!isClear && { background: PALETTES.dark.background })
		.png({ palette: true })
		.toFile(path);
}
