import { useTranslation } from 'react-i18next';

import { BusinessForm } from '@/components/Business/BusinessForm';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useBusiness } from '@/hooks/useBusiness';

export default function BusinessRoute() {
	const { t } = useTranslation('checks');
	const query = useBusiness();
	if (query.data) return <BusinessForm business={query.data} />;
	return (
		<Screen title={t('fields.business')} backTo='/settings'>
			<QueryView query={query}>{() => null}</QueryView>
		</Screen>
	);
}
