import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/Columns';
import { RestoreBanner } from '@/components/Restore/RestoreBanner';
import { Screen } from '@/components/Screen';
import { useSession } from '@/context/SessionContext';
import { useIsWide } from '@/hooks/useIsWide';

import { HomeCards } from './HomeCards';
import { ModuleLinks } from './ModuleLinks';
import { RecentSales } from './RecentSales';
import { SalesOverview } from './SalesOverview';

export function HomeScreen() {
	const { t } = useTranslation();
	const { isOwner, isOffice, business } = useSession();
	const isWide = useIsWide();
	const sales = (
		<>
			<SalesOverview />
			{isWide && <RecentSales />}
		</>
	);
	return (
		<Screen title={business?.name ?? t('appName')}>
			{isOwner && <RestoreBanner />}
			{isOffice ? <Columns main={sales} side={<HomeCards />} /> : <HomeCards />}
			<ModuleLinks />
		</Screen>
	);
}
