import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DownloadButton } from '@/components/DownloadButton';
import { PreviewDialog } from '@/components/Sales/PreviewDialog';
import { filePath } from '@/utils/api/files';
import type { SalesDoc } from '@/utils/api/sales';
import { copyLink } from '@/utils/copyLink';

interface FilesCardProps {
	doc: SalesDoc;
}

export function FilesCard({ doc }: FilesCardProps) {
	const { t } = useTranslation('sales');
	const [isPreviewOpen, setIsPreviewOpen] = useState(false);
	const { fileKey, link } = doc;
	const confirmationKey = doc.answer?.confirmationKey;
	return (
		<Card>
			<Button
				variant='outlined'
				icon='eye-outline'
				label={t('steps.preview')}
				needsConnection
				onPress={() => setIsPreviewOpen(true)}
			/>
			{fileKey && (
				<DownloadButton
					label={t(`download.${doc.type === 'quote' ? 'pdf' : doc.format}`)}
					path={filePath(fileKey)}
				/>
			)}
			{confirmationKey && (
				<DownloadButton label={t('kinds.confirmation')} path={filePath(confirmationKey)} />
			)}
			{link && (
				<Button
					variant='outlined'
					icon='link-outline'
					label={t('steps.copyLink')}
					onPress={() => copyLink(link)}
				/>
			)}
			{isPreviewOpen && <PreviewDialog doc={doc} onClose={() => setIsPreviewOpen(false)} />}
		</Card>
	);
}
