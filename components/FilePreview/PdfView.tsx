import { useRef } from 'react';
import { WebView } from 'react-native-webview';

import { toBase64 } from '@/utils/files/base64';
import { preferences } from '@/utils/preferences';

export interface PdfViewProps {
	bytes: Uint8Array<ArrayBuffer>;
	label: string;
}

/** Android's web view shows no PDF by itself, so it opens the server's viewer page. */
export function PdfView({ bytes, label }: PdfViewProps) {
	const view = useRef<WebView>(null);
	const handleReady = () => view.current?.injectJavaScript(`showPdf('${toBase64(bytes)}');true`);
	return (
		<WebView
			ref={view}
			aria-label={label}
			nestedScrollEnabled
			source={{ uri: `${preferences.get().serverAddress}/pdf/index.html` }}
			onMessage={handleReady}
		/>
	);
}
