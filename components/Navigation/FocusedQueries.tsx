import { IsRestoringProvider } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

interface FocusedQueriesProps {
	children: ReactNode;
}

/**
 * Covered screens stay mounted. Under this provider their queries rest, and read again when the
 * screen returns, so a save reloads one screen and not every one visited before it.
 */
function FocusedQueries({ children }: FocusedQueriesProps) {
	return <IsRestoringProvider value={!useIsFocused()}>{children}</IsRestoringProvider>;
}

/** What the navigators of tabs and pushed screens have in common. */
export const NAVIGATOR_OPTIONS = {
	screenOptions: { headerShown: false },
	screenLayout: ({ children }: FocusedQueriesProps) => <FocusedQueries>{children}</FocusedQueries>,
};
