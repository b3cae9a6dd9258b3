import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/Columns';
import { LinkCard } from '@/components/LinkCard';
import { NotificationsCard } from '@/components/Notifications/NotificationsCard';
import { Screen } from '@/components/Screen';
import { useSession } from '@/context/SessionContext';

import { AccountCard } from './AccountCard';
import { AppearanceCard } from './AppearanceCard';
import { DataCard } from './DataCard';

export function SettingsScreen() {
	const { t } = useTranslation(['account', 'common', 'checks', 'editor']);
	const { isOwner, isOffice } = useSession();
	const main = (
		<>
			{isOwner && (
				<LinkCard
					href='/settings/business'
					icon='business'
					title={t('checks:fields.business')}
					description={t('business.summary')}
				/>
			)}
			{isOffice && (
				<LinkCard
					href='/settings/texts'
					icon='text'
					title={t('editor:texts.title')}
					description={t('editor:texts.summary')}
				/>
			)}
			<AppearanceCard />
			<NotificationsCard />
		</>
	);
	const side = (
		<>
			<AccountCard />
			<DataCard />
		</>
	);
	return (
		<Screen title={t('common:modules.settings')}>
			<Columns isEven main={main} side={side} />
		</Screen>
	);
}
