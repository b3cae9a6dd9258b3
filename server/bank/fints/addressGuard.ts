import ipaddr from 'ipaddr.js';

/** Loopback, private, link-local, reserved and tunnelled addresses are not public. */
export function isPublicAddress(address: string): boolean {
	if (!ipaddr.isValid(address)) return false;
	const parsed = ipaddr.process(address);
	const isGlobal = parsed.kind() === 'ipv4' || parsed.match(ipaddr.parseCIDR('2000::/3'));
	return isGlobal && parsed.range() === 'unicast';
}

export type Resolve = (host: string) => Promise<string[]>;

export interface Destination {
	url: URL;
	/** The request goes to these, so that a second look-up cannot give others. */
	addresses: string[];
}

/** Where a bank request may go: only https, to a host whose every address is public. */
export async function allowedDestination(
	text: string,
	resolve: Resolve,
): Promise<Destination | undefined> {
	const url = URL.canParse(text) ? new URL(text) : undefined;
	if (url?.protocol !== 'https:' || url.username || url.password) return undefined;
	const host = url.hostname.replace(/^\[|\]$/g, '');
	const addresses = ipaddr.isValid(host) ? [host] : await resolve(host);
	return addresses.length > 0 && addresses.every(isPublicAddress) ? { url, addresses } : undefined;
}
