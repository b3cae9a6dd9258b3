import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { unzipSync } from 'fflate';

import { sharedPath } from '@/__tests__/support/shared';

function run(command, args) {
	const { status, stdout, stderr, error } = spawnSync(command, args, {
		encoding: 'utf8',
		maxBuffer: 2 ** 28,
	});
	if (status !== 0) throw error ?? new Error(stderr.slice(0, 4000));
	return stdout;
}

/** Each inner ZIP becomes a folder, since the checker opens none. Gives their `document.xml` files. */
function unpack(files, folder): string[] {
	mkdirSync(folder, { recursive: true });
	return Object.entries<Uint8Array>(files).flatMap(([name, bytes]) => {
		const path = join(folder, name);
		if (name.endsWith('.zip')) return unpack(unzipSync(bytes), path.slice(0, -4));
		expect(dirname(path)).toBe(folder);
		writeFileSync(path, bytes);
		return name === 'document.xml' ? [path] : [];
	});
}

/** Throws unless the strict checker and DATEV's schema pass the package; gives the checker's balances. */
export function judge({ files }) {
	const folder = mkdtempSync(join(tmpdir(), 'datev-'));
	try {
		const indexes = unpack(files, folder);
		const schema = sharedPath('data/datev/xsd/Document_v060.xsd');
		if (indexes.length > 0) run('xmllint', ['--noout', '--schema', schema, ...indexes]);
		const checker = sharedPath('tools/check-datev.mjs');
		return JSON.parse(run(process.execPath, [checker, '--strict', '--balances', folder]));
	} finally {
		rmSync(folder, { recursive: true });
	}
}
