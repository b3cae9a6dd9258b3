import type { BusinessProfile } from '@/domain/business/schemas';

const NAVY = '#0d3b66';

/** Up to this luminance a colour keeps a contrast of 4.5 on the tinted panels, too. */
const LIGHTEST = 0.15;

function luminance([red = 0, green = 0, blue = 0]: number[]): number {
	const linear = (value: number) =>
		value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4;
	return 0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue);
}

/** The business's colour as chosen, for rules, and darkened as far as text needs it. */
export function accentOf({ accentColor }: Pick<BusinessProfile, 'accentColor'>): {
	rule: string;
	text: string;
} {
	const rule = accentColor ?? NAVY;
	let channels = [...Buffer.from(rule.slice(1), 'hex')];
	while (luminance(channels) > LIGHTEST) {
		channels = channels.map((value) => Math.floor(value * 0.95));
	}
	return { rule, text: `#${Buffer.from(channels).toString('hex')}` };
}
