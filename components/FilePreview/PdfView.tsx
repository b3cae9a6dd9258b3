import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { WebView } from 'react-native-webview';

import { toBase64 } from '@/utils/files/base64';
import { preferences } from '@/utils/preferences';

export interface PdfViewProps {
	bytes: Uint8Array<ArrayBuffer>;
	label: string;
}

/** Android's web view shows no PDF by itself, so it opens the server's viewer page. */
export function PdfView({ bytes, label }: PdfViewProps) {
	const { t } = useTranslation();
	const view = useRef<WebView>(null);
	const uri = `${preferences.get().serverAddress}/pdf/index.html`;
	const handleReady = () =>
		view.current?.injectJavaScript(
			`showPdf(...${JSON.stringify([toBase64(bytes), t('noPreview')])});true`,
		);
	return (
		<WebView
			ref={view}
			aria-label={label}
			nestedScrollEnabled
			source={{ uri }}
			onMessage={handleReady}
		/>
	);
}
