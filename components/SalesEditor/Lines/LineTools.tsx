import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemDialog } from '@/components/Catalogue/ItemDialog';
import { IconButton } from '@/components/IconButton';
import { MoreButton } from '@/components/MoreButton';
import { useEditor } from '@/components/SalesEditor/EditorContext';
import { notify } from '@/utils/notices';

import { MoveDialog } from './MoveDialog';
import { useLine } from './useLine';
import { useLineName } from './useLineName';

interface LineToolsProps {
	rowKey: string;
}

export function LineTools({ rowKey }: LineToolsProps) {
	const { t } = useTranslation(['editor', 'common']);
	const { lines, setLine } = useEditor();
	const { kind } = useLine(rowKey);
	const name = useLineName(rowKey);
	const [open, setOpen] = useState<'move' | 'item'>();
	const close = () => setOpen(undefined);
	const handleRemove = () =>
		notify(t('lines.removed', { name }), {
			action: { label: t('undo'), onPress: lines.remove(rowKey) },
		});
	return (
		<View className='-mx-2 -mb-2 flex-row items-center'>
			<IconButton icon='arrow-up' label={t('lines.up')} onPress={() => lines.step(rowKey, -1)} />
			<IconButton icon='arrow-down' label={t('lines.down')} onPress={() => lines.step(rowKey, 1)} />
			<IconButton
				icon='copy-outline'
				label={t('lines.duplicate')}
				onPress={() => lines.duplicate(rowKey)}
			/>
			<MoreButton
				title={name}
				actions={[
					{ label: t('lines.insert'), icon: 'add', onPress: () => lines.add('item', rowKey) },
					{ label: t('lines.move'), icon: 'swap-vertical', onPress: () => setOpen('move') },
					kind === 'item' && {
						label: t('lines.toCatalogue'),
						icon: 'pricetag-outline',
						needsConnection: true,
						onPress: () => setOpen('item'),
					},
				]}
			/>
			<View className='flex-1' />
			<IconButton
				icon='trash-outline'
				tone='danger'
				label={t('common:remove')}
				onPress={handleRemove}
			/>
			{open === 'move' && <MoveDialog rowKey={rowKey} onClose={close} />}
			{open === 'item' && (
				<ItemDialog
					draft={lines.asItem(rowKey)}
					onSaved={({ id }) => setLine(rowKey, { itemId: id })}
					onClose={close}
				/>
			)}
		</View>
	);
}
