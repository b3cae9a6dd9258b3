import '@/global.css';

import { AppProviders } from '@/components/AppProviders';
import { AppShell } from '@/components/Navigation/AppShell';

export { CrashScreen as ErrorBoundary } from '@/components/CrashScreen';

export default function RootLayout() {
	return (
		<AppProviders>
			<AppShell />
		</AppProviders>
	);
}
