import type { View } from 'react-native';

export interface Revealing {
	spot: View;
	isFault: boolean;
	focus: () => void;
	scrollTo: (spot: View) => void;
}

/** Brings a field into view and puts the cursor in it. */
export function reveal({ spot, isFault, focus, scrollTo }: Revealing) {
	// A focused text input scrolls into view by itself, but a date or a list takes no focus.
	if (isFault) requestAnimationFrame(() => scrollTo(spot));
	focus();
}
