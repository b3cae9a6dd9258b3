import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '@/components/Button';
import { useEditor, useEditorLayout, useSlice } from '@/components/SalesEditor/EditorContext';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { BillHoursButton } from '@/components/Time/BillHoursButton';

import { LineRow } from './LineRow';
import { TableHead } from './TableHead';

export function LineList() {
	const { t } = useTranslation('editor');
	const { reading, lines } = useEditor();
	const { isTable } = useEditorLayout();
	const order = useSlice(reading, (read) => read.order.join(' '));
	return (
		<Section title={t('lines.title')}>
			<View className={isTable ? '' : 'gap-2'}>
				{isTable && <TableHead />}
				{order
					.split(' ')
					.map((key) => !!key && <LineRow key={key} rowKey={key} isTable={isTable} />)}
			</View>
			<View className='flex-row flex-wrap items-center gap-2'>
				<Button
					variant='outlined'
					icon='add'
					label={t('lines.add')}
					className={isTable ? '' : 'w-full'}
					onPress={() => lines.add('item')}
				/>
				<Button
					variant='plain'
					icon='folder-outline'
					label={t('lines.addSection')}
					onPress={() => lines.add('section')}
				/>
				<Button
					variant='plain'
					icon='text-outline'
					label={t('lines.addText')}
					onPress={() => lines.add('text')}
				/>
				<BillHoursButton />
			</View>
			{isTable && Platform.OS === 'web' && (
				<Text variant='caption' tone='muted'>
					{t('lines.keys')}
				</Text>
			)}
		</Section>
	);
}
