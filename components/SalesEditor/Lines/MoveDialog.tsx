import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Dialog } from '@/components/Dialog';
import { ListRow } from '@/components/ListRow';
import { useEditor } from '@/components/SalesEditor/EditorContext';
import { rowsInOrder } from '@/utils/salesEditor/values';

import { useRowLabel } from './useRowLabel';

interface MoveDialogProps {
	rowKey: string;
	onClose: () => void;
}

/** A section moves with its lines, and so only to the start of another section or to the end. */
export function MoveDialog({ rowKey, onClose }: MoveDialogProps) {
	const { t } = useTranslation('editor');
	const { values, lines } = useEditor();
	const labelOf = useRowLabel();
	const isSection = values().rows[rowKey]?.kind === 'section';
	const places = rowsInOrder(values()).filter(
		({ key, line }) => key !== rowKey && (!isSection || line.kind === 'section'),
	);
	const moveBefore = (next?: string) => {
		onClose();
		lines.moveBefore(rowKey, next);
	};
	return (
		<Dialog shape='sheet' title={t('lines.move')} onClose={onClose}>
			<View>
				{places.map((row) => (
					<ListRow
						key={row.key}
						title={t('lines.before', { line: labelOf(row) })}
						onPress={() => moveBefore(row.key)}
					/>
				))}
				<ListRow title={t('lines.toEnd')} onPress={() => moveBefore()} />
			</View>
		</Dialog>
	);
}
