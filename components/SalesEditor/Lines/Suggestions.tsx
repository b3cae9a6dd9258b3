import { type MouseEvent, useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import type { Combobox } from './useCombobox';

export interface Suggestion {
	title: string;
	subtitle?: string;
	value?: string;
	onPick: () => void;
}

interface SuggestionsProps {
	label: string;
	combobox: Combobox;
	suggestions: Suggestion[];
	/** Short words side by side. */
	isCompact?: boolean;
}

/** Pressing a suggestion with the mouse leaves the cursor in the input. */
const KEEP_FOCUS: object = {
	role: 'listbox',
	onMouseDown: (event: MouseEvent) => event.preventDefault(),
};

/** A list that opens beneath the last visible row would be hidden behind the footer. */
function bringIntoView(list: View | null) {
	if (Platform.OS === 'web' && list instanceof HTMLElement)
		list.scrollIntoView({ block: 'nearest' });
}

/** Nothing is marked at first, so that Enter keeps what was typed. */
export function Suggestions({ label, combobox, suggestions, isCompact }: SuggestionsProps) {
	const { listId, activeId, setActiveId, setOpen, keys } = combobox;
	const ids = suggestions.map((_, index) => `${listId}-${index}`);
	const active = ids.indexOf(activeId ?? '');
	const pick = ({ onPick }: Suggestion) => {
		setOpen(false);
		onPick();
	};
	useImperativeHandle(keys, () => (key) => {
		const marked = suggestions[active];
		if (marked && (key === 'Enter' || key === 'Tab')) pick(marked);
		else if (key === 'ArrowDown' && ids.length > 0) setActiveId(ids[(active + 1) % ids.length]);
		else if (key === 'ArrowUp' && marked) setActiveId(ids[active - 1]);
		else return false;
		return true;
	});
	if (suggestions.length === 0) return null;
	return (
		<View
			{...KEEP_FOCUS}
			ref={isCompact ? bringIntoView : undefined}
			id={listId}
			aria-label={label}
			className={`overflow-hidden rounded-md border border-outline bg-background ${isCompact ? 'flex-row flex-wrap' : ''}`}>
			{suggestions.map((suggestion, index) => {
				const tone = index === active ? 'onHighlight' : 'ink';
				return (
					<Touchable
						key={ids[index]}
						id={ids[index]}
						role='option'
						aria-selected={index === active}
						tabIndex={-1}
						onPress={() => pick(suggestion)}
						className={`min-h-12 min-w-12 flex-row items-center justify-center gap-3 px-3 py-1 ${index === active ? 'bg-highlight' : 'bg-transparent hover:bg-surface'}`}>
						<View className={isCompact ? '' : 'flex-1'}>
							<Text tone={tone} numberOfLines={2}>
								{suggestion.title}
							</Text>
							{!!suggestion.subtitle && (
								<Text variant='caption' tone={tone}>
									{suggestion.subtitle}
								</Text>
							)}
						</View>
						{!!suggestion.value && (
							<Text variant='strong' tone={tone} className='tabular-nums'>
								{suggestion.value}
							</Text>
						)}
					</Touchable>
				);
			})}
		</View>
	);
}
