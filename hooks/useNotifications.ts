import { type Href, router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useSession } from '@/context/SessionContext';
import { deliverNotices } from '@/utils/push/deliverNotices';
import { pushChannel } from '@/utils/push/pushChannel';

const POLL_MS = 60_000;

/** Asks the server for notices while someone is signed in, and opens the one that is tapped. */
export function useNotifications() {
	const memberId = useSession().member?.id;
	useEffect(() => {
		if (!memberId) {
			void pushChannel.schedule([]);
			return;
		}
		// Without a connection the next round brings them.
		const poll = () => void deliverNotices(memberId).catch(() => {});
		poll();
		const timer = setInterval(poll, POLL_MS);
		const waking = AppState.addEventListener('change', (state) => state === 'active' && poll());
		const stopListening = pushChannel.onReceive((link) => router.push(link as Href));
		return () => {
			clearInterval(timer);
			waking.remove();
			stopListening();
		};
	}, [memberId]);
}
