import { errorText } from '@/utils/api/errors';
import { createStore } from '@/utils/store';

export interface Notice {
	text: string;
	tone?: 'success' | 'danger';
	action?: { label: string; onPress: () => void };
}

export const currentNotice = createStore<Notice | null>(null);

/** Shows a short message at the top of the screen. */
export const notify = (text: string, options?: Omit<Notice, 'text'>) =>
	currentNotice.set({ text, ...options });

export const notifyError = (error: unknown, action?: Notice['action']) =>
	notify(errorText(error), { tone: 'danger', action });
