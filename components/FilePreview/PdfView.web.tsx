import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsWide } from '@/hooks/useIsWide';
import { toBase64 } from '@/utils/files/base64';

import type { PdfViewProps } from './PdfView';

type ViewerWindow = Window & { showPdf?: (base64: string, failureText: string) => void };

/** The browser's own viewer where it has one and the room for it; else `public/pdf`. */
export function PdfView({ bytes, label }: PdfViewProps) {
	const failureText = useTranslation().t('noPreview');
	const isBuiltIn = useIsWide() && navigator.pdfViewerEnabled;
	const box = useRef<HTMLDivElement>(null);
	useEffect(() => {
		const file = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
		// A new frame each time, as a changed address would add a step to the browser's history.
		const frame = Object.assign(document.createElement('iframe'), {
			title: label,
			className: 'h-full w-full',
		});
		frame.src = isBuiltIn ? `${file}#navpanes=0&view=FitH` : '/pdf/index.html';
		if (!isBuiltIn)
			frame.onload = () =>
				(frame.contentWindow as ViewerWindow).showPdf?.(toBase64(bytes), failureText);
		box.current?.replaceChildren(frame);
		return () => URL.revokeObjectURL(file);
	}, [bytes, isBuiltIn, label, failureText]);
	return <div ref={box} className='absolute inset-0' />;
}
