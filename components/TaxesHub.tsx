import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/Grid';
import { LinkCard } from '@/components/LinkCard';
import { Screen } from '@/components/Screen';

const PAGES = [
	{ name: 'export', icon: 'share' },
	{ name: 'vat', icon: 'calculator' },
	{ name: 'profit', icon: 'trending-up' },
	{ name: 'payroll', icon: 'people' },
	{ name: 'records', icon: 'archive' },
	{ name: 'adviser', icon: 'briefcase' },
] as const;

export function TaxesHub() {
	const { t } = useTranslation();
	return (
		<Screen title={t('modules.taxes')}>
			<Grid minWidth={380}>
				{PAGES.map(({ name, icon }) => (
					<LinkCard
						key={name}
						href={`/taxes/${name}`}
						icon={icon}
						title={t(`taxes.${name}.title`)}
						description={t(`taxes.${name}.hint`)}
					/>
				))}
			</Grid>
		</Screen>
	);
}
