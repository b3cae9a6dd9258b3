import { useEffect, useRef } from 'react';

import type { PdfViewProps } from './PdfView';

export function PdfView({ bytes, label }: PdfViewProps) {
	const frame = useRef<HTMLIFrameElement>(null);
	useEffect(() => {
		const url = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
		frame.current?.setAttribute('src', url);
		return () => URL.revokeObjectURL(url);
	}, [bytes]);
	return <iframe ref={frame} title={label} className='h-full w-full' />;
}
