import '@/global.css';

import { AppProviders } from '@/components/AppProviders';
import { AppShell } from '@/components/Navigation/AppShell';

export default function RootLayout() {
	return (
		<AppProviders>
			<AppShell />
		</AppProviders>
	);
}
