import { execFileSync } from 'node:child_process';

/** Bundles the app into `dist/<platform>`, with no call to Expo's servers. */
export function exportApp(platform: 'web' | 'android', ...flags: string[]) {
	const command = ['export', '--platform', platform, '--output-dir', `dist/${platform}`, ...flags];
	execFileSync(process.execPath, ['node_modules/expo/bin/cli', ...command], {
		stdio: 'inherit',
		env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
	});
}
