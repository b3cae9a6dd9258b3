import { PUBLIC_ADDRESS } from '@/__tests__/support/loopbackBank';
import { allowedDestination, isPublicAddress } from '@/server/bank/fints/addressGuard';

// These are checks of text alone: nothing is looked up and nothing is connected to.

it.each([
	'127.0.0.1',
	'0.0.0.0',
	'10.1.2.3',
	'172.16.0.1',
	'192.168.1.1',
	'169.254.1.1',
	'100.64.0.1',
	'192.0.2.1',
	'224.0.0.1',
	'255.255.255.255',
	'::1',
	'::',
	'fe80::1',
	'fd12::1',
	'fec0::1',
	'::ffff:10.0.0.1',
	'::a00:1',
	'64:ff9b::a00:1',
	'2002:a00:1::1',
	'bank.test',
])('%s is not public', (address) => expect(isPublicAddress(address)).toBe(false));

it.each([PUBLIC_ADDRESS, '172.32.0.1', '2a02:1234::1'])('%s is public', (address) =>
	expect(isPublicAddress(address)).toBe(true),
);

const HOSTS = {
	'bank.test': [PUBLIC_ADDRESS],
	'inside.test': ['10.0.0.8'],
	'mixed.test': [PUBLIC_ADDRESS, '127.0.0.1'],
};
const resolve = async (host) => HOSTS[host] ?? [];

it.each([
	'http://bank.test/',
	'ftp://bank.test/',
	'bank.test',
	'https://user:secret@bank.test/',
	'https://inside.test/',
	'https://mixed.test/',
	'https://nowhere.test/',
	'https://127.1/',
	'https://2130706433/',
	'https://0x7f.0.0.1/',
	'https://[::1]/',
	'https://[::ffff:127.0.0.1]/',
])('refuses %s', async (url) => expect(await allowedDestination(url, resolve)).toBeUndefined());

it('hands on the addresses that it checked', async () => {
	const destination = await allowedDestination('https://bank.test/fints30', resolve);
	expect(destination.addresses).toEqual([PUBLIC_ADDRESS]);
});
