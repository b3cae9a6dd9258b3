// A new version drops the old one's files, which another tab may still need for a half-filled form.
self.addEventListener('message', async ({ data, source }) => {
	if (data !== 'takeOver') return;
	const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
	const tabs = windows.filter(({ frameType }) => frameType !== 'nested');
	if (tabs.length > 1) source.postMessage('otherTabs');
	else await self.skipWaiting();
});
