import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { DownloadButton } from '@/components/DownloadButton';
import { Text } from '@/components/Text';
import { filePath } from '@/utils/api/files';
import type { TaxPeriod, TaxReturn } from '@/utils/api/tax';

import { SendDialog } from './SendDialog';
import { TicketButton } from './TicketButton';

interface FilingStepsProps {
	view: TaxPeriod;
	record: TaxReturn;
}

/** The two ways to file a validated return. Mein ELSTER takes no file for the EÜR. */
export function FilingSteps({ view: { service }, record }: FilingStepsProps) {
	const { t } = useTranslation('tax');
	const [isSending, setIsSending] = useState(false);
	const { fileKey } = record;
	const canSend = service && record.isSendable;
	return (
		<>
			{canSend && (
				<Button
					label={t('send.title')}
					icon='send-outline'
					needsConnection
					onPress={() => setIsSending(true)}
				/>
			)}
			<View className='gap-2'>
				<Text variant='strong' role='heading' aria-level={3}>
					{t('steps.title')}
				</Text>
				<Text>{t(fileKey ? 'steps.download' : 'steps.openProfit')}</Text>
				{fileKey && (
					<DownloadButton
						label={t('steps.file')}
						variant={canSend ? 'outlined' : 'filled'}
						path={filePath(fileKey)}
					/>
				)}
				<Text>{t(fileKey ? 'steps.upload' : 'steps.type')}</Text>
				<Text>{t('steps.ticket')}</Text>
				<TicketButton record={record} />
			</View>
			{isSending && service && (
				<SendDialog record={record} service={service} onClose={() => setIsSending(false)} />
			)}
		</>
	);
}
