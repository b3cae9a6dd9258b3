import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { allPages } from '@/utils/api/allPages';
import { unwrap } from '@/utils/api/client';
import { membersApi } from '@/utils/api/team';

export const useMembers = () =>
	useQuery({
		queryKey: ['members', 'list'],
		queryFn: () => allPages((query) => unwrap(membersApi.index.$get({ query }))),
	});

export const useInvitations = () =>
	useQuery({
		queryKey: ['members', 'invitations'],
		queryFn: () => allPages((query) => unwrap(membersApi.invitations.$get({ query }))),
	});

/** The team as options to choose from; empty for a field employee. */
export function useMemberOptions() {
	const { data = [] } = useQuery({
		queryKey: ['members', 'names'],
		queryFn: () => allPages((query) => unwrap(membersApi.names.$get({ query }))),
		enabled: useSession().isOffice,
	});
	return data.map(({ id, name, active }) => ({ value: id, label: name, active }));
}
