import { type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { ScrollToContext } from './EditorContext';

/** Leaves the field above in view, so that one sees where one has landed. */
const MARGIN = 96;

interface EditorScrollProps {
	children: ReactNode;
}

export function EditorScroll({ children }: EditorScrollProps) {
	const scroller = useRef<ScrollView>(null);
	const content = useRef<View>(null);
	const scrollTo = useCallback((spot: View) => {
		if (!content.current) return;
		spot.measureLayout(content.current, (_, y) => scroller.current?.scrollTo({ y: y - MARGIN }));
	}, []);
	return (
		<ScrollView ref={scroller} keyboardShouldPersistTaps='handled' style={{ flex: 1 }}>
			<View ref={content} collapsable={false} className='gap-5 px-4 pb-6 pt-1'>
				<ScrollToContext value={scrollTo}>{children}</ScrollToContext>
			</View>
		</ScrollView>
	);
}
