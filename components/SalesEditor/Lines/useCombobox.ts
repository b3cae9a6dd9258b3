import { useEffect, useId, useRef, useState } from 'react';
import { Platform, type TextInputKeyPressEvent } from 'react-native';

/** Long enough for the tap that took the focus to land before the page closes up. */
const CLOSE_AFTER_MS = 250;

/** Ties an input to the suggestions beneath it. The list is drawn, and searched, only while open. */
export function useCombobox() {
	const listId = useId();
	const [isOpen, setIsOpen] = useState(false);
	const [activeId, setActiveId] = useState<string>();
	/** Set by the list: true if it used the key. */
	const keys = useRef<(key: string) => boolean>(null);
	const closing = useRef<ReturnType<typeof setTimeout>>(undefined);
	useEffect(() => () => clearTimeout(closing.current), []);

	function setOpen(isWanted: boolean) {
		clearTimeout(closing.current);
		setIsOpen(isWanted);
		setActiveId(undefined);
	}

	/** Keys that the list has no use for go to `onEnter`; Shift+Enter stays a line break. */
	const inputProps = (onEnter: () => void) => {
		const handleEnter = () => {
			setOpen(false);
			onEnter();
		};
		return {
			role: 'combobox',
			'aria-expanded': isOpen,
			'aria-controls': isOpen ? listId : undefined,
			'aria-activedescendant': activeId,
			autoComplete: 'off',
			submitBehavior: 'submit',
			enterKeyHint: 'next',
			onSubmitEditing: handleEnter,
			onBlur: () => {
				closing.current = setTimeout(() => setOpen(false), CLOSE_AFTER_MS);
			},
			onKeyPress: (event: TextInputKeyPressEvent & { shiftKey?: boolean }) => {
				const { key } = event.nativeEvent;
				if (Platform.OS !== 'web' || event.shiftKey) return;
				if (keys.current?.(key)) return event.preventDefault();
				if (key === 'Escape' || key === 'Tab') setOpen(false);
				if (key !== 'Enter') return;
				event.preventDefault();
				handleEnter();
			},
		} as const;
	};

	return { listId, isOpen, setOpen, activeId, setActiveId, keys, inputProps };
}

export type Combobox = ReturnType<typeof useCombobox>;
