import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/Grid';
import { LinkCard } from '@/components/LinkCard';
import { modulesFor } from '@/components/Navigation/modules';
import { Screen } from '@/components/Screen';
import { useSession } from '@/context/SessionContext';

import { HomeCards } from './HomeCards';

export function HomeScreen() {
	const { t } = useTranslation();
	const { role, business } = useSession();
	return (
		<Screen title={business?.name ?? t('appName')}>
			<HomeCards />
			<Grid>
				{modulesFor(role).map(({ name, href, icon }) => (
					<LinkCard key={name} href={href} icon={icon} title={t(`modules.${name}`)} />
				))}
			</Grid>
		</Screen>
	);
}
