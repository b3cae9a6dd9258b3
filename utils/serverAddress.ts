import { isServerAt } from '@/utils/api/connection';
import { setPreferences } from '@/utils/preferences';

/** "office.example.org/sign-in" becomes "https://office.example.org"; null if it is no address. */
export function originOf(typed: string): string | null {
	const [, scheme = 'https://', host] =
		/^(https?:\/\/)?([^\s/?#@]+)(?:[/?#]\S*)?$/.exec(typed.trim().toLowerCase()) ?? [];
	return host && !host.endsWith(':') ? scheme + host : null;
}

/** Keeps the address only if one of our servers answers there. */
export async function connectTo(typed: string): Promise<boolean> {
	const serverAddress = originOf(typed);
	if (!serverAddress || !(await isServerAt(serverAddress))) return false;
	await setPreferences({ serverAddress });
	return true;
}
