import { Stack } from 'expo-router';

import { NAVIGATOR_OPTIONS } from '@/components/Navigation/FocusedQueries';

export default function StackLayout() {
	return <Stack {...NAVIGATOR_OPTIONS} />;
}
