import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const KEY = 'deviceToken';

let token: Promise<string> | undefined;

async function storedOrNew(): Promise<string> {
	const value = (await AsyncStorage.getItem(KEY)) ?? randomUUID();
	await AsyncStorage.setItem(KEY, value);
	return value;
}

/** Names this installation. It is no secret, since the server takes it only with a sign-in. */
export const deviceToken = (): Promise<string> => (token ??= storedOrNew());
