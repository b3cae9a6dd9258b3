import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const OUTPUT = 'dist/web';
const expo = createRequire(`${process.cwd()}/`).resolve('expo/bin/cli');

execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', OUTPUT], {
	stdio: 'inherit',
	env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
});
