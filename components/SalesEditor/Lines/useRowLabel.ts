import { useEditor, useSlice } from '@/components/SalesEditor/EditorContext';
import type { LineValues } from '@/utils/salesEditor/values';

const LONGEST = 50;

/** Names other lines in a list to choose from, and follows their order. */
export function useRowLabel() {
	const { reading } = useEditor();
	useSlice(reading, ({ order }) => order.join());
	return ({ key, line }: { key: string; line: LineValues }) =>
		`${reading.get().positions.get(key)} ${line.text.slice(0, LONGEST)}`.trim();
}
