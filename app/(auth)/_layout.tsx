import { Stack } from 'expo-router';

import { useSession } from '@/context/SessionContext';

export default function AuthLayout() {
	const { user } = useSession();
	return (
		<Stack screenOptions={{ headerShown: false }}>
			<Stack.Protected guard={!user}>
				<Stack.Screen name='sign-in' />
				<Stack.Screen name='sign-up' />
				<Stack.Screen name='reset-password' />
			</Stack.Protected>
			<Stack.Protected guard={!!user}>
				<Stack.Screen name='setup' />
			</Stack.Protected>
		</Stack>
	);
}
