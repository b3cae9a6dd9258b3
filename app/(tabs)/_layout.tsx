import { Tabs } from 'expo-router/js-tabs';

import { NAVIGATOR_OPTIONS } from '@/components/Navigation/FocusedQueries';
import { TabBar } from '@/components/Navigation/TabBar';
import { IsTabContext } from '@/components/Screen';
import { useLauncherShortcut } from '@/hooks/useLauncherShortcut';

export default function TabsLayout() {
	useLauncherShortcut();
	return (
		<IsTabContext value>
			<Tabs backBehavior='history' {...NAVIGATOR_OPTIONS} tabBar={() => <TabBar />} />
		</IsTabContext>
	);
}
