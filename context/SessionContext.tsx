import { useQuery } from '@tanstack/react-query';
import { createContext, type ReactNode, use } from 'react';

import { QueryView } from '@/components/QueryView';
import { type Me, meApi } from '@/utils/api/account';
import { unwrap } from '@/utils/api/client';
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
	if (!token) return <SessionContext value={null}>{children}</SessionContext>;
	return (
		<QueryView query={query}>
			{(me) => <SessionContext value={me}>{children}</SessionContext>}
		</QueryView>
	);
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
