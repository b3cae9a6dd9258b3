import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import { DownloadButton } from '@/components/DownloadButton';
import { FilePreview } from '@/components/FilePreview';
import type { DocSummary } from '@/utils/api/sales';

import { useDocTitle } from './useDocTitle';

interface PreviewDialogProps {
	doc: Pick<DocSummary, 'id' | 'version' | 'kind' | 'number'>;
	onClose: () => void;
}

export function PreviewDialog({ doc, onClose }: PreviewDialogProps) {
	const { t } = useTranslation();
	// The version keeps a changed draft from showing its cached PDF.
	const path = `/docs/${doc.id}/preview?version=${doc.version}`;
	return (
		<Dialog shape='full' title={useDocTitle()(doc)} onClose={onClose}>
			<FilePreview path={path} />
			<DownloadButton label={t('download')} path={path} />
		</Dialog>
	);
}
