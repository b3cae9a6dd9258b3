import { join, resolve } from 'node:path';

/** Outside samples and checkers lie beside the checkout, or in `SHARED_DIR`. */
export const sharedPath = (...parts) =>
	join(process.env.SHARED_DIR ?? resolve(__dirname, '../../../shared'), ...parts);
