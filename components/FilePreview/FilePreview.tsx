import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { useFile } from '@/hooks/useFile';
import { filePath } from '@/utils/api/files';
import type { FileContent } from '@/utils/files/types';

import { ContentView } from './ContentView';

interface FilePreviewProps {
	/** Give one of `fileKey`, `path` (any GET under `/api`) and `content`. */
	fileKey?: string;
	path?: string;
	content?: FileContent;
	label?: string;
	/** Without it, the preview fills its parent. */
	height?: number;
}

export function FilePreview({ fileKey, path, content, label, height }: FilePreviewProps) {
	const { t } = useTranslation();
	const query = useFile(fileKey ? filePath(fileKey) : path);
	return (
		<View
			className='overflow-hidden rounded-md bg-surface'
			style={height ? { height } : { flex: 1 }}>
			<QueryView query={{ ...query, data: content ?? query.data }}>
				{(file) => <ContentView content={file} label={label ?? t('preview')} />}
			</QueryView>
		</View>
	);
}
