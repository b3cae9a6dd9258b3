import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { confirm } from '@/utils/confirm';
import { i18n } from '@/utils/i18n';
import { createStore } from '@/utils/store';

/** How many forms hold unsaved input. */
export const unsavedForms = createStore(0);

export const confirmDiscard = () =>
	confirm({
		title: i18n.t('discardTitle'),
		message: i18n.t('discardMessage'),
		confirmLabel: i18n.t('discard'),
		isDanger: true,
	});

/** Asks before the screen, or the browser tab, closes on unsaved input. */
export function useLeaveGuard(hasUnsavedInput: boolean, onDiscard?: () => Promise<void>) {
	const navigation = useNavigation();
	usePreventRemove(hasUnsavedInput, async ({ data }) => {
		if (!(await confirmDiscard())) return;
		await onDiscard?.();
		navigation.dispatch(data.action);
	});
	useEffect(() => {
		if (!hasUnsavedInput || Platform.OS !== 'web') return;
		const handleUnload = (event: Event) => event.preventDefault();
		window.addEventListener('beforeunload', handleUnload);
		unsavedForms.set(unsavedForms.get() + 1);
		return () => {
			window.removeEventListener('beforeunload', handleUnload);
			unsavedForms.set(unsavedForms.get() - 1);
		};
	}, [hasUnsavedInput]);
}
