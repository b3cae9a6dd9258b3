import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppUpdate } from '@/hooks/useAppUpdate';
import { useIsOnline } from '@/hooks/useIsOnline';
import { unsavedForms } from '@/hooks/useLeaveGuard';
import { useServerInfo } from '@/hooks/useServerInfo';
import { useWaiting } from '@/hooks/useWaiting';
import { useStore } from '@/utils/store';

import { Strip } from './Strip';
import { WaitingDialog } from './WaitingDialog';

/** Above every screen: the demo mark, the connection, what waits to be sent, and an update. */
export function StatusStrips() {
	const { t } = useTranslation('offline');
	const [isOpen, setIsOpen] = useState(false);
	const isOnline = useIsOnline();
	const isDemo = useServerInfo()?.isDemo;
	const applyUpdate = useAppUpdate();
	const isEditing = useStore(unsavedForms) > 0;
	const entries = useWaiting();
	const refused = entries.filter((entry) => entry.refusal).length;
	const waiting =
		refused > 0
			? t('refusedCount', { number: refused })
			: t('waitingCount', { number: entries.length });
	return (
		<View role='banner' aria-live='polite'>
			{isDemo && <Strip tone='action' icon='flask-outline' text={t('demo')} />}
			{entries.length > 0 ? (
				<Strip
					tone={refused > 0 ? 'danger' : 'warning'}
					icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
					text={isOnline ? waiting : `${t('offline')} · ${waiting}`}
					onPress={() => setIsOpen(true)}
				/>
			) : (
				!isOnline && (
					<Strip
						tone='warning'
						icon='cloud-offline-outline'
						text={`${t('offline')} · ${t('showingCache')}`}
					/>
				)
			)}
			{applyUpdate && isOnline && !isEditing && (
				<Strip tone='action' icon='refresh' text={t('update.load')} onPress={applyUpdate} />
			)}
			{isOpen && <WaitingDialog onClose={() => setIsOpen(false)} />}
		</View>
	);
}
