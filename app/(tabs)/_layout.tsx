import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/Navigation/TabBar';
import { IsTabContext } from '@/components/Screen';
import { useLauncherShortcut } from '@/hooks/useLauncherShortcut';

export default function TabsLayout() {
	useLauncherShortcut();
	return (
		<IsTabContext value>
			<Tabs
				backBehavior='history'
				screenOptions={{ headerShown: false }}
				tabBar={() => <TabBar />}
			/>
		</IsTabContext>
	);
}
