import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useSession } from '@/context/SessionContext';

import { DeleteAccountButton } from './DeleteAccountButton';
import { ExportButton } from './ExportButton';

export function DataCard() {
	const { t } = useTranslation('settings');
	const { isOwner } = useSession();
	return (
		<Card title={t('data.title')} icon='archive-outline'>
			{isOwner && (
				<>
					<Text tone='muted'>{t('data.hint')}</Text>
					<ExportButton />
				</>
			)}
			<DeleteAccountButton />
		</Card>
	);
}
