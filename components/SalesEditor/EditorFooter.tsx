import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';

import { useEditor, useSlice } from './EditorContext';
import { IssueButton } from './IssueButton';
import { SaveStatus } from './SaveStatus';

export function EditorFooter() {
	const { cents } = useFormat();
	const due = useSlice(useEditor().reading, ({ figures }) => figures.due.gross);
	return (
		<View className='flex-row items-center gap-3'>
			<View className='flex-1 items-start'>
				<Text variant='total'>{cents(due)}</Text>
				<SaveStatus />
			</View>
			<View className='min-w-32 max-w-[50%]'>
				<IssueButton />
			</View>
		</View>
	);
}
