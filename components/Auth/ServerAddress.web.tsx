import type { ServerAddressProps } from './ServerAddress';

/** The web app talks to the server that served it. */
export function ServerAddress({ children }: ServerAddressProps) {
	return children;
}
