import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/Grid';
import { LinkCard } from '@/components/LinkCard';
import { modulesFor, tabsFor } from '@/components/Navigation/modules';
import { useSession } from '@/context/SessionContext';
import { useIsWide } from '@/hooks/useIsWide';

/** On a phone, the way to every module that has no tab. */
export function ModuleLinks() {
	const { t } = useTranslation();
	const { role } = useSession();
	const tabs = useIsWide() ? [] : tabsFor(role);
	return (
		<Grid minWidth={340}>
			{modulesFor(role)
				.filter((module) => !tabs.includes(module))
				.map(({ name, href, icon }) =>
					name === 'home' ? null : (
						<LinkCard
							key={name}
							href={href}
							icon={icon}
							title={t(`modules.${name}`)}
							description={t(`moduleHints.${name}`)}
						/>
					),
				)}
		</Grid>
	);
}
