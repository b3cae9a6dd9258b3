import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { currentNotice } from '@/utils/notices';
import { createStore, useStore } from '@/utils/store';
import { SHADOWS } from '@/utils/theme/tokens';

/** An overlay covers the app, so each has a host and the topmost one shows the notice. */
const hosts = createStore<string[]>([]);

const dismiss = () => currentNotice.set(null);

export function NoticeHost() {
	const { t } = useTranslation();
	const id = useId();
	const notice = useStore(currentNotice);
	const isTopmost = useStore(hosts).at(-1) === id;
	const { top } = useSafeAreaInsets();
	useEffect(() => {
		hosts.set([...hosts.get(), id]);
		return () => hosts.set(hosts.get().filter((host) => host !== id));
	}, [id]);
	useEffect(() => {
		if (!notice) return;
		const timer = setTimeout(dismiss, notice.tone === 'danger' || notice.action ? 12_000 : 3500);
		return () => clearTimeout(timer);
	}, [notice]);
	if (!notice || !isTopmost) return null;
	const { text, tone, action } = notice;
	return (
		<View
			pointerEvents='box-none'
			className='absolute inset-x-0 items-center px-14'
			style={{ top: top + 4 }}>
			<View
				role={tone === 'danger' ? 'alert' : 'status'}
				aria-live='polite'
				style={SHADOWS.floating}
				className={`max-w-full flex-row items-center rounded-lg ps-4 ${tone === 'danger' ? 'bg-danger' : 'bg-success'}`}>
				<View className='max-w-lg shrink py-2'>
					<Text tone='onAction'>{text}</Text>
					{action && (
						<Touchable
							onPress={() => {
								dismiss();
								action.onPress();
							}}
							className='min-h-12 justify-center'>
							<Text variant='strong' tone='onAction' className='underline'>
								{action.label}
							</Text>
						</Touchable>
					)}
				</View>
				<IconButton icon='close' tone='onAction' label={t('dismiss')} onPress={dismiss} />
			</View>
		</View>
	);
}
