import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWide } from '@/hooks/useIsWide';

interface ColumnsProps {
	main: ReactNode;
	side: ReactNode;
	/** Halves, in place of three fifths and two. */
	isEven?: boolean;
}

/** Side by side in a wide window; on a phone `side` follows `main`. */
export function Columns({ main, side, isEven }: ColumnsProps) {
	const isWide = useIsWide();
	return (
		<View className={isWide ? 'flex-row items-start gap-6' : 'gap-4'}>
			<View className='gap-4' style={isWide && { flex: isEven ? 2 : 3 }}>
				{main}
			</View>
			<View className='gap-4' style={isWide && { flex: 2 }}>
				{side}
			</View>
		</View>
	);
}
