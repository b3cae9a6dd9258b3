import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { confirm } from '@/utils/confirm';
import { readBytes, saveFile } from '@/utils/files/device';
import type { LocalFile } from '@/utils/files/types';
import { discardWaiting, overwriteWithWaiting, retryWaiting } from '@/utils/outbox';
import { withKeptFile } from '@/utils/outbox/keptFiles';
import type { OutboxEntry } from '@/utils/outbox/types';

interface WaitingEntryProps {
	entry: OutboxEntry;
	onOpen: () => void;
}

export function WaitingEntry({
	entry: { id, kind, label, queuedAt, refusal, file },
	onOpen,
}: WaitingEntryProps) {
	const { t } = useTranslation(['offline', 'common']);
	const format = useFormat();
	const isConflict = refusal?.code === 'stale';
	const resend = useAction(() => (isConflict ? overwriteWithWaiting(id) : retryWaiting(id)));
	const download = useAction(async (kept: LocalFile) =>
		saveFile({ ...kept, bytes: await withKeptFile(id, kept, readBytes) }),
	);
	const href = { salesDoc: `/sales/${id}`, timeEntry: '/time', capture: undefined }[kind];
	const handleDiscard = async () => {
		const question = {
			title: label,
			message: t('waiting.discardWarning'),
			confirmLabel: t('common:discard'),
			isDanger: true,
		};
		if (await confirm(question)) await discardWaiting(id);
	};
	return (
		<Card isCompact isAlert={!!refusal}>
			<Text variant='strong'>{label}</Text>
			<Text variant='caption' tone='muted'>
				{t(`kinds.${kind}`)} · {format.dateTime(queuedAt)}
			</Text>
			<Badge
				tone={refusal ? 'danger' : 'warning'}
				label={t(refusal ? 'waiting.refused' : 'waiting.badge')}
			/>
			{refusal && <Text tone='danger'>{refusal.message}</Text>}
			<View className='flex-row flex-wrap gap-2 pt-1'>
				{refusal && (
					<Button
						variant='outlined'
						label={t(isConflict ? 'waiting.overwrite' : 'common:retry')}
						isBusy={resend.isBusy}
						needsConnection
						onPress={resend.run}
					/>
				)}
				{href && (
					<Button variant='outlined' label={t('waiting.open')} href={href} onPress={onOpen} />
				)}
				{file && (
					<Button
						variant='outlined'
						label={t('common:download')}
						onPress={() => download.run(file)}
					/>
				)}
				<Button variant='danger' label={t('common:discard')} onPress={handleDiscard} />
			</View>
		</Card>
	);
}
