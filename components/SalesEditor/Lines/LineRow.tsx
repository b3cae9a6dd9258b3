import { type KeyboardEvent, memo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useEditor, useSlice } from '@/components/SalesEditor/EditorContext';

import { LineDetails } from './LineDetails';
import { LineInputs } from './LineInputs';
import { LineSummary } from './LineSummary';
import { SKIPPED_OFF_SCREEN } from './skippedOffScreen';
import { useLineName } from './useLineName';

interface LineRowProps {
	rowKey: string;
	isTable: boolean;
}

/** A new position number redraws this frame and none of the inputs in it. */
function LineFrame({ rowKey, isTable, children }: LineRowProps & { children: ReactNode }) {
	const { lines, view } = useEditor();
	const handleKey = (event: KeyboardEvent) => {
		const action = {
			ArrowUp: () => lines.step(rowKey, -1),
			ArrowDown: () => lines.step(rowKey, 1),
			Enter: () => view.toggleLine(rowKey),
		}[event.key];
		if (!event.altKey || !action || event.target instanceof HTMLSelectElement) return;
		event.preventDefault();
		event.stopPropagation();
		action();
	};
	const keys: object = Platform.OS === 'web' ? { onKeyDownCapture: handleKey } : {};
	const look = isTable ? 'border-b border-divider py-1.5' : 'rounded-card bg-card p-3';
	return (
		<View
			{...keys}
			{...SKIPPED_OFF_SCREEN}
			role='group'
			aria-label={useLineName(rowKey)}
			className={`gap-3 ${look}`}>
			{children}
		</View>
	);
}

/** In the table every line has its inputs; on a phone only the one being written. */
export const LineRow = memo(function LineRow({ rowKey, isTable }: LineRowProps) {
	const { view } = useEditor();
	const isOpen = useSlice(view.activeLine, (active) => isTable || active === rowKey);
	const isUnfolded = useSlice(view.unfolded, (open) => open.has(rowKey));
	if (!isOpen) return <LineSummary rowKey={rowKey} />;
	return (
		<LineFrame rowKey={rowKey} isTable={isTable}>
			<LineInputs rowKey={rowKey} isTable={isTable} isUnfolded={isUnfolded} />
			{isUnfolded && <LineDetails rowKey={rowKey} isTable={isTable} />}
		</LineFrame>
	);
});
