import { Glyph } from '@/components/Glyph';
import { useDirection } from '@/hooks/useDirection';
import { useTheme } from '@/hooks/useTheme';
import type { Tone } from '@/utils/theme/tokens';

export type IconName = keyof typeof Glyph.glyphMap;

interface IconProps {
	name: IconName;
	size?: number;
	tone?: Tone;
}

const MIRRORED = { transform: [{ scaleX: -1 }] };

/** Decoration only: the control around it carries the label. Arrows follow the reading direction. */
export function Icon({ name, size = 24, tone = 'ink' }: IconProps) {
	const { colors } = useTheme();
	const isMirrored = useDirection() === 'rtl' && /-(back|forward)/.test(name);
	return (
		<Glyph
			aria-hidden
			name={name}
			size={size}
			color={colors[tone]}
			style={isMirrored && MIRRORED}
		/>
	);
}
