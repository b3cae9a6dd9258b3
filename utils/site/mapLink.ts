import { Platform } from 'react-native';

export interface Site {
	siteAddress?: string | null;
	lat?: number | null;
	lng?: number | null;
}

export const positionOf = ({ lat, lng }: Site): string | null =>
	typeof lat === 'number' && typeof lng === 'number'
		? `${lat.toFixed(5)}, ${lng.toFixed(5)}`
		: null;

/** Opens the device's map app. A desktop has none that a link could name, so it gets a map page. */
export function mapLink(site: Site): string | null {
	const place = positionOf(site) ?? site.siteAddress;
	if (!place) return null;
	const query = encodeURIComponent(place);
	const device = Platform.OS === 'web' ? navigator.userAgent : 'Android';
	if (device.includes('Android')) return `geo:0,0?q=${query}`;
	return /iPhone|iPad/.test(device)
		? `maps://?q=${query}`
		: `https://www.openstreetmap.org/search?query=${query}`;
}
