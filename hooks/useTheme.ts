import { useColorScheme } from 'react-native';

import { preferences } from '@/utils/preferences';
import { useStore } from '@/utils/store';
import { PALETTES, type Scheme } from '@/utils/theme/tokens';

export function useTheme() {
	const choice = useStore(preferences).theme;
	const system: Scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
	const scheme = choice === 'system' ? system : choice;
	return { choice, scheme, colors: PALETTES[scheme] };
}
