import { Text } from '@/components/Text';

import { useLineName, usePosition } from './useLineName';

interface LinePositionProps {
	rowKey: string;
	isNamed?: boolean;
}

export function LinePosition({ rowKey, isNamed }: LinePositionProps) {
	const [name, position] = [useLineName(rowKey), usePosition(rowKey)];
	return (
		<Text variant={isNamed ? 'strong' : 'label'} className='tabular-nums'>
			{isNamed ? name : position}
		</Text>
	);
}
