import { createContext, use, useSyncExternalStore } from 'react';
import { useWindowDimensions, type View } from 'react-native';

import type { Editor } from '@/utils/salesEditor/createEditor';
import type { Store } from '@/utils/store';

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
	const editor = use(EditorContext);
	if (!editor) throw new Error('useEditor needs a SalesEditor above it');
	return editor;
}

export const ScrollToContext = createContext<(spot: View) => void>(() => undefined);

/** Redraws only when the selected part changes, so `select` must not build a new object. */
export const useSlice = <State, Part>(store: Store<State>, select: (state: State) => Part): Part =>
	useSyncExternalStore(store.subscribe, () => select(store.get()));

const TABLE_FROM = 720;
const SIDE_FROM = 1340;

export function useEditorLayout() {
	const { width } = useWindowDimensions();
	return { isTable: width >= TABLE_FROM, hasSide: width >= SIDE_FROM };
}
