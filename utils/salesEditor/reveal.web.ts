import type { Revealing } from './reveal';

const CONTROLS = 'input, textarea, select, button, [role=switch], [role=radio]';

/** The focus moves at once and not in a timer, so that a fast typist's next key lands there. */
export function reveal({ spot, isFault }: Revealing) {
	if (!(spot instanceof HTMLElement)) return;
	const control =
		spot.querySelector<HTMLElement>('[aria-invalid=true]') ??
		spot.querySelector<HTMLElement>(CONTROLS);
	control?.focus({ preventScroll: true });
	if (control instanceof HTMLInputElement) control.select();
	spot.scrollIntoView({ block: isFault ? 'center' : 'nearest' });
}
