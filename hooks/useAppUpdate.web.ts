import { useEffect, useState } from 'react';

import { i18n } from '@/utils/i18n';
import { notify } from '@/utils/notices';

const CHECK_EVERY_MS = 3_600_000;

async function register(onWaiting: (worker: ServiceWorker) => void) {
	const registration = await navigator.serviceWorker.register('/sw.js');
	const report = () =>
		registration.waiting && registration.active && onWaiting(registration.waiting);
	const watch = () => registration.installing?.addEventListener('statechange', report);
	registration.addEventListener('updatefound', watch);
	setInterval(() => registration.update().catch(() => null), CHECK_EVERY_MS);
	watch();
	report();
}

/** The worker takes over only if this is the app's one open tab; see `public/takeOver.js`. */
function activate(worker: ServiceWorker) {
	navigator.serviceWorker.oncontrollerchange = () => location.reload();
	navigator.serviceWorker.onmessage = () =>
		notify(i18n.t('offline:update.closeOthers'), { tone: 'danger' });
	worker.postMessage('takeOver');
}

export function useAppUpdate() {
	const [waiting, setWaiting] = useState<ServiceWorker>();
	useEffect(() => {
		// Browsers offer service workers only over HTTPS and on localhost.
		if (!__DEV__ && 'serviceWorker' in navigator) register(setWaiting).catch(console.warn);
	}, []);
	return waiting && (() => activate(waiting));
}
