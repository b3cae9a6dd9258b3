import { Platform } from 'react-native';

import type { Notice, NoticeKind } from '@/domain/team/notices';
import { unwrap } from '@/utils/api/client';
import { refreshQueries } from '@/utils/api/queryClient';
import { devicesApi } from '@/utils/api/team';
import { formatsFor } from '@/locales/format';
import { i18n } from '@/utils/i18n';

import { pushChannel } from './pushChannel';

let registeredFor: string | undefined;

export async function registerDevice(muted?: NoticeKind[]) {
	const platform = Platform.OS === 'web' ? 'web' : 'android';
	return unwrap(
		devicesApi.index.$post({ json: { token: await pushChannel.register(), platform, muted } }),
	);
}

const messageOf = ({ topic, subject, day, ...notice }: Notice) => ({
	...notice,
	title: i18n.t(`team:notices.titles.${topic}`, { date: formatsFor(i18n.language).day(day) }),
	body: subject,
});

/** Without permission nothing is collected, so nothing counts as shown. */
export async function deliverNotices(memberId: string): Promise<void> {
	if (registeredFor !== memberId) await registerDevice();
	registeredFor = memberId;
	if ((await pushChannel.permission()) !== 'granted') return;
	const json = { token: await pushChannel.register() };
	const { due, upcoming } = await unwrap(devicesApi.notices.$post({ json }));
	await pushChannel.schedule(upcoming.map(messageOf));
	for (const notice of due) await pushChannel.show(messageOf(notice));
	if (due.length > 0) await refreshQueries();
}
