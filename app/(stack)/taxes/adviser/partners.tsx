import { useTranslation } from 'react-i18next';

import { PartnerList } from '@/components/Adviser/PartnerList';
import { WithAdviser } from '@/components/Adviser/WithAdviser';

export default function PartnersRoute() {
	const { t } = useTranslation('datev');
	return <WithAdviser title={t('partners.title')}>{() => <PartnerList />}</WithAdviser>;
}
