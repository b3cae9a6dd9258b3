import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { SearchField } from '@/components/SearchField';
import { Touchable } from '@/components/Touchable';
import { useIsWide } from '@/hooks/useIsWide';

interface ListToolbarProps {
	search: string;
	onSearch: (text: string) => void;
	addLabel: string;
	onAdd: () => void;
}

/** A search field with the list's main button beside it. */
export function ListToolbar({ search, onSearch, addLabel, onAdd }: ListToolbarProps) {
	const isWide = useIsWide();
	return (
		<View className='flex-row gap-2'>
			<SearchField value={search} onChange={onSearch} className='flex-1' />
			{isWide ? (
				<Button icon='add' label={addLabel} onPress={onAdd} />
			) : (
				<Touchable
					aria-label={addLabel}
					onPress={onAdd}
					className='h-12 w-12 items-center justify-center rounded-lg bg-action'>
					<Icon name='add' tone='onAction' />
				</Touchable>
			)}
		</View>
	);
}
