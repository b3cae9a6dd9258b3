import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { DocumentRow } from '@/components/Documents/DocumentRow';
import { useWatchedDocuments } from '@/components/Documents/useWatchedDocuments';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useWaiting } from '@/hooks/useWaiting';

import { CaptureControls } from './CaptureControls';

const SHOWN = 10;

export function CaptureScreen() {
	const { t } = useTranslation(['documents', 'common']);
	const waiting = useWaiting('capture');
	const awaiting = useWatchedDocuments({ status: 'awaiting' }).items.slice(0, SHOWN);
	return (
		<Screen title={t('common:modules.capture')} width='narrow'>
			<CaptureControls />
			{waiting.length + awaiting.length > 0 && (
				<Section title={t('statuses.awaiting')}>
					<View>
						{waiting.map(({ id, label, refusal }) => (
							<ListRow
								key={id}
								icon='cloud-offline-outline'
								tone={refusal ? 'danger' : 'ink'}
								title={label}
								subtitle={refusal?.message ?? t('capture.kept')}
							/>
						))}
						{awaiting.map((document) => (
							<DocumentRow key={document.id} document={document} />
						))}
					</View>
				</Section>
			)}
			<Button variant='plain' icon='folder-open-outline' label={t('all')} href='/documents' />
		</Screen>
	);
}
