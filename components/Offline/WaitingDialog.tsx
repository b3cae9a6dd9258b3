import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';
import { useWaiting } from '@/hooks/useWaiting';

import { WaitingEntry } from './WaitingEntry';

interface WaitingDialogProps {
	onClose: () => void;
}

export function WaitingDialog({ onClose }: WaitingDialogProps) {
	const { t } = useTranslation('offline');
	const entries = useWaiting();
	return (
		<Dialog shape='sheet' title={t('waiting.title')} onClose={onClose}>
			<Text tone='muted'>{t(entries.length > 0 ? 'waiting.hint' : 'waiting.none')}</Text>
			{entries.map((entry) => (
				<WaitingEntry key={entry.id} entry={entry} onOpen={onClose} />
			))}
		</Dialog>
	);
}
