import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { Text, type TextProps } from 'react-native';

interface GlyphProps extends TextProps {
	name: keyof typeof glyphs;
	size: number;
	color: string;
}

/** Draws from the cut-down font that the web build makes; the whole one weighs 390 kB. */
export function Glyph({ name, size, color, style, ...props }: GlyphProps) {
	const look = { fontFamily: 'Icons', fontSize: size, lineHeight: size, width: size, color };
	return (
		<Text {...props} selectable={false} style={[look, style]}>
			{String.fromCodePoint(glyphs[name])}
		</Text>
	);
}
