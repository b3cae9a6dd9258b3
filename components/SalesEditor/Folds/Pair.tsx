import type { ReactNode } from 'react';
import { View } from 'react-native';

/** For each of the two fields: they share the row where it is wide enough. */
export const HALF = 'min-w-36 flex-1';

interface PairProps {
	children: ReactNode;
}

export function Pair({ children }: PairProps) {
	return <View className='flex-row flex-wrap gap-x-3 gap-y-4'>{children}</View>;
}
