import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Disclosure } from '@/components/Disclosure';
import { FilePreview } from '@/components/FilePreview';
import { Text } from '@/components/Text';
import { useSession } from '@/context/SessionContext';
import type { ReadingFault } from '@/domain/documents/schemas';
import { useAction } from '@/hooks/useAction';
import { useIsWide } from '@/hooks/useIsWide';
import { documentApi, type DocumentDetail } from '@/utils/api/documents';
import { uploadFile } from '@/utils/api/files';
import { pickFile } from '@/utils/files/pickFile';

import { InvoiceCard } from './InvoiceCard';

const UNSHOWABLE: ReadingFault[] = ['fileDamaged', 'fileUnknown', 'fileTooManyPixels'];

interface DocumentPageProps {
	document: DocumentDetail;
}

/** The original: a page, an XML invoice set out for reading, or the way to add a missing file. */
export function DocumentPage({ document }: DocumentPageProps) {
	const { t } = useTranslation(['documents', 'expenses']);
	const { isOffice } = useSession();
	const { height } = useWindowDimensions();
	const isWide = useIsWide();
	const [isEnlarged, setIsEnlarged] = useState(false);
	const { id, version, fileKey, fileName, invoice, hasPage, failure } = document;
	const attach = useAction(async () => {
		const file = await pickFile();
		if (!file) return;
		await documentApi.$patch({ param: { id }, json: { fileKey: await uploadFile(file), version } });
	});
	if (!fileKey) {
		return (
			<Banner tone='warning' text={t('fileMissing')}>
				{isOffice && (
					<Button
						variant='outlined'
						icon='attach'
						label={t('expenses:attach')}
						onPress={attach.run}
						isBusy={attach.isBusy}
						needsConnection
					/>
				)}
			</Banner>
		);
	}
	if (failure && UNSHOWABLE.includes(failure)) return <Text variant='strong'>{fileName}</Text>;
	const content = invoice && <InvoiceCard invoice={invoice} />;
	if (content && !hasPage) return content;
	return (
		<>
			<FilePreview
				fileKey={fileKey}
				label={fileName ?? undefined}
				height={isWide ? height - 180 : 260}
			/>
			<Button
				variant='plain'
				icon='expand-outline'
				label={t('enlarge')}
				onPress={() => setIsEnlarged(true)}
				className='-my-3'
			/>
			{content && <Disclosure title={t('invoice.embedded')}>{content}</Disclosure>}
			{isEnlarged && (
				<Dialog shape='full' title={fileName ?? t('enlarge')} onClose={() => setIsEnlarged(false)}>
					<FilePreview fileKey={fileKey} />
				</Dialog>
			)}
		</>
	);
}
