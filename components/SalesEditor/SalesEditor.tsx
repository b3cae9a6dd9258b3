import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { AppState } from 'react-native';

import { createEditor } from '@/utils/salesEditor/createEditor';
import type { OpenedDraft } from '@/utils/salesEditor/openDraft';

import { EditorContext } from './EditorContext';
import { EditorLayout } from './EditorLayout';

interface SalesEditorProps {
	opened: OpenedDraft;
	onReopen: () => void;
	onFirstChange?: () => void;
}

/** The one editor for quote, invoice and credit note. */
export function SalesEditor({ opened, onReopen, onFirstChange }: SalesEditorProps) {
	const form = useForm({ defaultValues: opened.values });
	const [editor] = useState(() => createEditor(form, opened));
	const handleFirstChange = useEffectEvent(() => onFirstChange?.());
	useEffect(() => editor.start(), [editor]);
	useEffect(() => {
		// A closed tab and an app sent to the background both say so here, and may never return.
		const leaving = AppState.addEventListener('change', editor.autosave.keep);
		const stopListening = editor.autosave.state.subscribe(() => {
			if (editor.autosave.state.get() === 'untouched') return;
			stopListening();
			handleFirstChange();
		});
		return () => {
			leaving.remove();
			stopListening();
		};
	}, [editor]);
	return (
		<EditorContext value={editor}>
			<EditorLayout onReopen={onReopen} />
		</EditorContext>
	);
}
