import type { Href } from 'expo-router';
import { createContext, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from '@/components/ScreenHeader';

/** True inside the tabs, whose screens have no way back and stand above the tab bar. */
export const IsTabContext = createContext(false);

const WIDTHS = { form: 'max-w-[480px]', narrow: 'max-w-3xl', wide: 'max-w-6xl' };

interface ScreenProps {
	title: string;
	children?: ReactNode;
	/** Icon buttons beside the title. */
	actions?: ReactNode;
	/** Stays in view beneath the content: totals, the main button. */
	footer?: ReactNode;
	/** Turn it off when the content is a `PagedList`, which scrolls by itself. */
	isScrolling?: boolean;
	width?: keyof typeof WIDTHS;
	hasBack?: boolean;
	/** Where "back" leads when the screen was opened by its address. */
	backTo?: Href;
}

export function Screen({
	title,
	children,
	actions,
	footer,
	isScrolling = true,
	width = 'wide',
	hasBack,
	backTo = '/',
}: ScreenProps) {
	const isTab = use(IsTabContext);
	const { top, bottom } = useSafeAreaInsets();
	const column = `w-full self-center ${WIDTHS[width]}`;
	return (
		<KeyboardAvoidingView behavior='padding' keyboardVerticalOffset={top} style={{ flex: 1 }}>
			<View
				role='main'
				className='flex-1 bg-background'
				style={{ paddingBottom: isTab ? 0 : bottom }}>
				<View className={column}>
					<ScreenHeader
						title={title}
						hasBack={hasBack ?? !isTab}
						backTo={backTo}
						actions={actions}
					/>
				</View>
				{isScrolling ? (
					<ScrollView keyboardShouldPersistTaps='handled'>
						<View className={`${column} gap-4 px-4 pb-6 pt-1`}>{children}</View>
					</ScrollView>
				) : (
					<View className={`${column} flex-1 gap-3 px-4 pt-1`}>{children}</View>
				)}
				{footer && (
					<View className='border-t border-divider'>
						<View className={`${column} gap-2 px-4 py-3`}>{footer}</View>
					</View>
				)}
			</View>
		</KeyboardAvoidingView>
	);
}
