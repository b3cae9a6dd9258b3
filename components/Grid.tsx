import { Children, type ReactNode, useState } from 'react';
import { View } from 'react-native';

interface GridProps {
	children: ReactNode;
	/** As many equal columns as fit at this width each. */
	minWidth?: number;
}

export function Grid({ children, minWidth = 300 }: GridProps) {
	const [width, setWidth] = useState(0);
	const cells = Children.toArray(children);
	const columns = Math.max(1, Math.min(cells.length, Math.floor(width / minWidth)));
	return (
		<View
			className='-m-1.5 flex-row flex-wrap'
			onLayout={({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)}>
			{Children.map(cells, (cell) => (
				<View className='p-1.5' style={{ width: `${100 / columns}%` }}>
					{cell}
				</View>
			))}
		</View>
	);
}
