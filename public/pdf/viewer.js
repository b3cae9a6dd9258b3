// Draws a PDF for phones, whose browsers and web views show none by themselves.
import { getDocument, GlobalWorkerOptions } from '/generated/pdfjs/pdf.min.mjs';

GlobalWorkerOptions.workerSrc = '/generated/pdfjs/pdf.worker.min.mjs';

const SOURCES = { wasmUrl: '/generated/pdfjs/', useWasm: false, isEvalSupported: false };

/** Sharp enough to zoom in on small print. */
const PAGE_PIXELS = 1400;

/** A page is drawn when it scrolls near, so that a long file fits in a phone's memory. */
function addPage(page) {
	const viewport = page.getViewport({ scale: PAGE_PIXELS / page.getViewport({ scale: 1 }).width });
	const canvas = Object.assign(document.createElement('canvas'), {
		width: viewport.width,
		height: viewport.height,
	});
	const observer = new IntersectionObserver(
		(entries) => {
			if (!entries.some((entry) => entry.isIntersecting)) return;
			observer.disconnect();
			page.render({ canvas, viewport });
		},
		{ root: document, rootMargin: '100%' },
	);
	observer.observe(document.body.appendChild(canvas));
}

window.showPdf = async (base64, failureText) => {
	document.body.replaceChildren();
	try {
		const pdf = await getDocument({ data: atob(base64), ...SOURCES }).promise;
		for (let number = 1; number <= pdf.numPages; number += 1) addPage(await pdf.getPage(number));
	} catch {
		document.body.append(Object.assign(document.createElement('p'), { textContent: failureText }));
	}
};

window.ReactNativeWebView?.postMessage('ready');
