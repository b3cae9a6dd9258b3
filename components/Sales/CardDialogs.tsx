import { createContext, type ReactNode, useState } from 'react';

import type { DocSummary } from '@/utils/api/sales';

import { DocSheet } from './DocSheet';
import { type DialogStep, StepDialog } from './StepDialog';

interface Opened {
	doc: DocSummary;
	/** Null once the sheet has closed; the step chosen in it may still be under way. */
	what: 'sheet' | DialogStep | null;
}

export const OpenForCard = createContext<(opened: Opened) => void>(() => {});

interface CardDialogsProps {
	children: ReactNode;
}

/** Holds the dialogs of the cards inside it, since a list may drop a row while its dialog is open. */
export function CardDialogs({ children }: CardDialogsProps) {
	const [opened, setOpened] = useState<Opened>();
	const handleClose = () => setOpened(opened && { ...opened, what: null });
	const step = opened?.what === 'sheet' ? null : opened?.what;
	return (
		<OpenForCard value={setOpened}>
			{children}
			{opened && (
				<DocSheet doc={opened.doc} isOpen={opened.what === 'sheet'} onClose={handleClose} />
			)}
			{opened && step && <StepDialog step={step} doc={opened.doc} onClose={handleClose} />}
		</OpenForCard>
	);
}
