import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { toBase64 } from '@/utils/files/base64';
import { saveFile } from '@/utils/files/device';
import type { FileContent } from '@/utils/files/types';

import { PdfView } from './PdfView';

interface ContentViewProps {
	content: FileContent;
	label: string;
}

export function ContentView({ content, label }: ContentViewProps) {
	const { t } = useTranslation();
	const { bytes, mimeType } = content;
	const uri = useMemo(
		() => mimeType.startsWith('image/') && `data:${mimeType};base64,${toBase64(bytes)}`,
		[bytes, mimeType],
	);
	if (uri)
		return (
			<Image accessibilityLabel={label} source={{ uri }} resizeMode='contain' style={{ flex: 1 }} />
		);
	if (mimeType === 'application/pdf') return <PdfView bytes={bytes} label={label} />;
	return (
		<EmptyState icon='document-outline' title={t('noPreview')}>
			<Button
				variant='outlined'
				icon='download-outline'
				label={t('download')}
				onPress={() => saveFile(content)}
			/>
		</EmptyState>
	);
}
