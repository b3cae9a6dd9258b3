const light = {
	background: '#F3EDE2',
	card: '#EDE4D4',
	surface: '#EADDC7',
	ink: '#845939',
	muted: '#795D47',
	inactive: '#4F4A3E',
	action: '#0B57A9',
	onAction: '#F3EDE2',
	danger: '#C60F0F',
	success: '#257044',
	warning: '#7C5D12',
	outline: '#9A7757',
	divider: '#DED0C1',
	highlight: '#E9C46A',
	onHighlight: '#4F4A3E',
	dangerWash: '#F3DCD2',
	tile: '#845939',
	onTile: '#F3EDE2',
	scrim: '#3B281A80',
};

export type Palette = typeof light;
export type Token = keyof Palette;

const dark: Palette = {
	background: '#0D3B66',
	card: '#375A7F',
	surface: '#375A7F',
	ink: '#F3EDE2',
	muted: '#C9CED0',
	inactive: '#C9CED0',
	action: '#98D6F1',
	onAction: '#0D3B66',
	danger: '#FABFBF',
	success: '#96DCB4',
	warning: '#EBCA78',
	outline: '#9AAAB6',
	divider: '#557596',
	highlight: '#43B3E5',
	onHighlight: '#0D3B66',
	dangerWash: '#24385F',
	tile: '#0D3B66',
	onTile: '#F3EDE2',
	scrim: '#03111FB3',
};

/** Every colour of the app. Classes such as `bg-card` read them through CSS variables. */
export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

/** The tokens that text and icons may take. */
export type Tone = Extract<
	Token,
	'ink' | 'muted' | 'inactive' | 'action' | 'danger' | 'success' | 'warning' | `on${string}`
>;

/** `onAction` is `on-action` in a class or a CSS variable. */
export const tokenName = (token: string) =>
	token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

export const cssVariables = (palette: Palette) =>
	Object.fromEntries(
		Object.entries(palette).map(([token, color]) => [`--${tokenName(token)}`, color]),
	);

export const SHADOWS = {
	card: { boxShadow: '0 1px 3px rgba(40, 25, 10, 0.18)' },
	floating: { boxShadow: '0 4px 16px rgba(20, 15, 10, 0.28)' },
};
