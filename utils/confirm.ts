import { createStore } from '@/utils/store';

export interface Question {
	title: string;
	message?: string;
	/** Names the deed, such as "Delete". */
	confirmLabel: string;
	isDanger?: boolean;
}

export const openQuestion = createStore<(Question & { answer: (isYes: boolean) => void }) | null>(
	null,
);

/** Asks in a dialog and resolves to the answer. */
export function confirm(question: Question): Promise<boolean> {
	openQuestion.get()?.answer(false);
	return new Promise((resolve) => {
		const answer = (isYes: boolean) => {
			openQuestion.set(null);
			resolve(isYes);
		};
		openQuestion.set({ ...question, answer });
	});
}
