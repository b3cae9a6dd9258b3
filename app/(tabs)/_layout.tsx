import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/Navigation/TabBar';
import { IsTabContext } from '@/components/Screen';

export default function TabsLayout() {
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
