import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/Columns';
import { Screen } from '@/components/Screen';
import { useSession } from '@/context/SessionContext';

import { HomeCards } from './HomeCards';
import { ModuleLinks } from './ModuleLinks';
import { SalesOverview } from './SalesOverview';

export function HomeScreen() {
	const { t } = useTranslation();
	const { isOffice, business } = useSession();
	return (
		<Screen title={business?.name ?? t('appName')}>
			{isOffice ? <Columns main={<SalesOverview />} side={<HomeCards />} /> : <HomeCards />}
			<ModuleLinks />
		</Screen>
	);
}
