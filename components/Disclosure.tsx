import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

interface DisclosureProps {
	title: string;
	summary?: string;
	isInitiallyOpen?: boolean;
	/** Give both to decide from outside whether it is open. */
	isOpen?: boolean;
	onToggle?: (isOpen: boolean) => void;
	children: ReactNode;
}

export function Disclosure({
	title,
	summary,
	isInitiallyOpen = false,
	children,
	...outside
}: DisclosureProps) {
	const [isOpenInside, setIsOpenInside] = useState(isInitiallyOpen);
	const { isOpen = isOpenInside, onToggle = setIsOpenInside } = outside;
	return (
		<View className='gap-3'>
			<Touchable
				aria-expanded={isOpen}
				onPress={() => onToggle(!isOpen)}
				className='min-h-12 flex-row items-center gap-2 border-b border-divider'>
				<View className='flex-1 py-1'>
					<Text variant='strong'>{title}</Text>
					{!!summary && (
						<Text variant='caption' tone='muted'>
							{summary}
						</Text>
					)}
				</View>
				<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} />
			</Touchable>
			{isOpen && children}
		</View>
	);
}
