import { type ReactNode, use, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import type { EditorField } from '@/utils/salesEditor/draftForm';
import { isWithin } from '@/utils/salesEditor/fieldPlaces';
import { reveal } from '@/utils/salesEditor/reveal';

import { ScrollToContext, useEditor, useSlice } from './EditorContext';

interface SpotProps {
	field: string;
	className?: string;
	children: ReactNode;
}

/** Marks where a field is, so that the editor can scroll to it and put the cursor there. */
export function Spot({ field, className, children }: SpotProps) {
	const { view, form } = useEditor();
	const scrollTo = use(ScrollToContext);
	const spot = useRef<View>(null);
	const wanted = useSlice(view.wanted, (next) =>
		next && isWithin(next.field, field) ? next : null,
	);
	useLayoutEffect(() => {
		if (!wanted || !spot.current) return;
		const focus = () => form.setFocus(wanted.field as EditorField);
		reveal({ spot: spot.current, isFault: wanted.isFault, focus, scrollTo });
		view.wanted.set(null);
	}, [wanted, form, view, scrollTo]);
	return (
		<View ref={spot} collapsable={false} className={className}>
			{children}
		</View>
	);
}
