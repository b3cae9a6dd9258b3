import { createHash, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

/** One of OWASP's equivalent scrypt settings. Each hash names its own, so they can be raised. */
const COST = { N: 2 ** 14, r: 8, p: 5 };

const derive = (password: string, salt: string, cost: typeof COST) =>
	new Promise<Buffer>((resolve, reject) =>
		scrypt(password.normalize('NFKC'), salt, 32, cost, (error, key) =>
			error ? reject(error) : resolve(key),
		),
	);

export async function hashPassword(password: string): Promise<string> {
	const salt = randomBytes(16).toString('base64url');
	const key = await derive(password, salt, COST);
	return ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$');
}

/** Takes as long without a hash as with one, so that timing does not reveal who has an account. */
export async function isPassword(password: string, hash: string | null | undefined) {
	const [, N = COST.N, r = COST.r, p = COST.p, salt = '', key] = hash?.split('$') ?? [];
	const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
	return key !== undefined && timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Tokens are random and long, so a fast hash keeps a copied database from signing anyone in. */
export const hashToken = (token: string): string =>
	createHash('sha256').update(token).digest('base64url');
