import { useQuery } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useLayoutEffect } from 'react';

import { StartScreen } from '@/components/StartScreen';
import { type Me, meApi } from '@/utils/api/account';
import { unwrap } from '@/utils/api/client';
import { openOutbox } from '@/utils/outbox';
import { sessionToken } from '@/utils/sessionToken';
import { useStore } from '@/utils/store';

const SessionContext = createContext<Me | null>(null);

interface SessionProviderProps {
	children: ReactNode;
}

export function SessionProvider({ children }: SessionProviderProps) {
	const token = useStore(sessionToken);
	const query = useQuery({
		queryKey: ['me'],
		queryFn: () => unwrap(meApi.index.$get()),
		enabled: !!token,
	});
	const me = token ? query.data : null;
	const memberId = me?.member?.id;
	useLayoutEffect(() => (memberId ? openOutbox(memberId) : undefined), [memberId, token]);
	if (me === undefined) return <StartScreen error={query.error} onRetry={query.refetch} />;
	return <SessionContext value={me}>{children}</SessionContext>;
}

/** Who is signed in. `isOffice` holds for the owner too. */
export function useSession() {
	const me = use(SessionContext);
	const role = me?.member?.role;
	return {
		...me,
		role,
		isOwner: role === 'owner',
		isOffice: role === 'owner' || role === 'office',
	};
}
