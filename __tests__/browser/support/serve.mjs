import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// The built server on an empty database that goes when the tests end.
const dataDir = mkdtempSync(join(tmpdir(), 'office-browser-'));
process.env.DATA_DIR = dataDir;
process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }));
await import('../../../dist/server/main.mjs');
