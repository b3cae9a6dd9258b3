import { PALETTES } from '@/utils/theme/tokens';

/** Relative luminance and contrast as WCAG 2.2 defines them. */
function luminance(color) {
	const [red, green, blue] = color
		.match(/\w\w/g)
		.map((hex) => parseInt(hex, 16) / 255)
		.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
	const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
	return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS = ['background', 'card', 'surface'];
const INKS = ['ink', 'muted', 'inactive', 'action', 'danger', 'success', 'warning'];
const PAIRS = [
	...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground, 4.5])),
	...['action', 'danger', 'success', 'warning', 'muted'].map((fill) => ['onAction', fill, 4.5]),
	...GROUNDS.map((ground) => ['outline', ground, 3]),
	['onHighlight', 'highlight', 4.5],
	['onTile', 'tile', 4.5],
	['danger', 'dangerWash', 4.5],
	['action', 'dangerWash', 4.5],
];

it('measures black on white as 21', () => {
	expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

it.each(Object.entries(PALETTES))('keeps every pair of the %s theme readable', (_, palette) => {
	expect(
		PAIRS.filter(([ink, ground, least]) => contrast(palette[ink], palette[ground]) < least),
	).toEqual([]);
});
