import type { Config } from 'tailwindcss';

import { PALETTES, tokenName } from './utils/theme/tokens';

const colors = Object.keys(PALETTES.light)
	.map(tokenName)
	.map((name) => [name, `var(--${name})`]);

export default {
	content: ['./{app,components}/**/*.{ts,tsx}'],
	// eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no typings
	presets: [require('nativewind/preset')],
	darkMode: 'class',
	theme: {
		colors: { transparent: 'transparent', ...Object.fromEntries(colors) },
		extend: { borderRadius: { card: '15px' }, fontFamily: { sans: ['NotoSans'] } },
	},
} satisfies Config;
