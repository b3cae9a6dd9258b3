import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { isStuck, type SaveState } from '@/utils/salesEditor/autosave';
import { useStore } from '@/utils/store';

import { useEditor } from './EditorContext';

const ICONS: Partial<Record<SaveState, IconName>> = {
	untouched: 'create-outline',
	saving: 'sync-outline',
	saved: 'checkmark-circle-outline',
	queued: 'cloud-offline-outline',
};

export function SaveStatus() {
	const { t } = useTranslation('editor');
	const state = useStore(useEditor().autosave.state);
	const tone = isStuck(state) ? 'warning' : 'muted';
	const name = isStuck(state) && state !== 'incomplete' ? 'refused' : state;
	return (
		<View role='status' className='max-w-full flex-row items-center justify-center gap-1'>
			<Icon name={ICONS[state] ?? 'alert-circle-outline'} size={16} tone={tone} />
			<Text variant='caption' tone={tone} className='shrink'>
				{t(`saving.${name}`)}
			</Text>
		</View>
	);
}
