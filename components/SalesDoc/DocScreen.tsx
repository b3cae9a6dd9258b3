import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useSalesDoc } from '@/hooks/useSalesDoc';
import { useWaiting } from '@/hooks/useWaiting';

import { DocPage } from './DocPage';

interface DocScreenProps {
	id: string;
}

export function DocScreen({ id }: DocScreenProps) {
	const { t } = useTranslation();
	const query = useSalesDoc(id);
	const isWaiting = useWaiting('salesDoc').some((entry) => entry.id === id);
	// The server has not seen the latest of this draft, and only the editor shows that.
	if (isWaiting) return <Redirect href={`/sales/${id}/edit`} />;
	if (query.data) return <DocPage doc={query.data} />;
	return (
		<Screen title={t('modules.sales')} backTo='/sales'>
			<QueryView query={query}>{() => null}</QueryView>
		</Screen>
	);
}
