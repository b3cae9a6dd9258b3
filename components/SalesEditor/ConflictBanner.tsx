import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { unwrap } from '@/utils/api/client';
import { docsApi } from '@/utils/api/sales';
import { isStuck } from '@/utils/salesEditor/autosave';
import { useStore } from '@/utils/store';

import { useEditor } from './EditorContext';

interface ConflictBannerProps {
	onReopen: () => void;
}

/** When someone else changed, issued or deleted the draft, the user decides what stands. */
export function ConflictBanner({ onReopen }: ConflictBannerProps) {
	const { t } = useTranslation('editor');
	const { autosave, reading, type, sourceId } = useEditor();
	const state = useStore(autosave.state);
	useLeaveGuard(isStuck(state), autosave.dropInput);
	const overwrite = useAction(autosave.overwrite);
	const reopen = useAction(autosave.close, { onSuccess: onReopen });
	const saveAsNew = useAction(async () => {
		const { content } = reading.get();
		if (!content) return;
		const { id } = await unwrap(docsApi.index.$post({ json: { ...content, type, sourceId } }));
		await autosave.close();
		router.replace(`/sales/${id}/edit`);
	});
	if (state !== 'conflict' && state !== 'gone') return null;
	const [keep, keepLabel] =
		state === 'gone' ? [saveAsNew, t('conflict.saveAsNew')] : [overwrite, t('conflict.keepMine')];
	return (
		<Banner tone='warning' text={t(state === 'gone' ? 'conflict.gone' : 'conflict.changed')}>
			<View className='flex-row flex-wrap gap-2'>
				<Button
					variant='outlined'
					label={keepLabel}
					isBusy={keep.isBusy}
					needsConnection
					onPress={keep.run}
				/>
				<Button
					variant='plain'
					label={t('conflict.dropMine')}
					needsConnection
					onPress={reopen.run}
				/>
			</View>
		</Banner>
	);
}
