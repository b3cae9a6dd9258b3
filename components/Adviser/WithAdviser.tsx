import type { ReactNode } from 'react';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useAdviser } from '@/hooks/useAdviser';
import type { Adviser } from '@/utils/api/datev';

import { FirstSetup } from './FirstSetup';

interface WithAdviserProps {
	title: string;
	children: (adviser: Adviser) => ReactNode;
}

/** Every screen of the export needs the adviser's numbers, and asks for them until they are there. */
export function WithAdviser({ title, children }: WithAdviserProps) {
	const query = useAdviser();
	if (query.data?.isSetUp) return children(query.data);
	return (
		<Screen title={title} width='form' backTo='/taxes'>
			<QueryView query={query}>{(adviser) => <FirstSetup adviser={adviser} />}</QueryView>
		</Screen>
	);
}
