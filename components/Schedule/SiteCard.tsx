import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { notifyError } from '@/utils/notices';
import { mapLink, positionOf, type Site } from '@/utils/site/mapLink';

import { SiteMap } from './SiteMap';

interface SiteCardProps {
	site: Site;
}

export function SiteCard({ site }: SiteCardProps) {
	const { t } = useTranslation('team');
	const { siteAddress, lat, lng } = site;
	const link = mapLink(site);
	if (!link) return null;
	return (
		<Card title={t('schedule.site')} icon='location-outline'>
			{!!siteAddress && <Text selectable>{siteAddress}</Text>}
			<Row label={t('schedule.position')} value={positionOf(site)} />
			{typeof lat === 'number' && typeof lng === 'number' && <SiteMap lat={lat} lng={lng} />}
			<Button
				variant='outlined'
				icon='map-outline'
				label={t('schedule.openMap')}
				onPress={() => Linking.openURL(link).catch(notifyError)}
			/>
		</Card>
	);
}
