import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { NoticeHost } from '@/components/NoticeHost';
import { Text } from '@/components/Text';
import { ThemeScope } from '@/components/ThemeScope';
import { useIsWide } from '@/hooks/useIsWide';
import { SHADOWS } from '@/utils/theme/tokens';

const SHAPES = {
	box: 'max-h-[94%] w-[92%] max-w-lg rounded-lg',
	sheet: 'mt-auto max-h-[88%] w-full rounded-t-lg',
	full: 'h-[96%] w-[96%] max-w-5xl rounded-lg',
	list: 'h-[88%] w-[92%] max-w-lg rounded-lg',
};

export interface DialogProps {
	title: string;
	subtitle?: ReactNode;
	onClose: () => void;
	children?: ReactNode;
	/** Stays in view beneath the content. */
	footer?: ReactNode;
	/** A `sheet` rises from the bottom of a phone; `full` and `list` leave scrolling to their content. */
	shape?: keyof typeof SHAPES;
}

/** Open for as long as it is rendered: `{isOpen && <Dialog … />}`. */
export function Dialog({ title, subtitle, onClose, children, footer, shape = 'box' }: DialogProps) {
	const { t } = useTranslation();
	const { top, bottom } = useSafeAreaInsets();
	const look = SHAPES[useIsWide() && shape === 'sheet' ? 'box' : shape];
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={title}
			onRequestClose={onClose}>
			<KeyboardAvoidingView behavior='padding' style={{ flex: 1 }}>
				<ThemeScope className='flex-1'>
					<View
						className='flex-1 items-center justify-center bg-scrim'
						style={{ paddingTop: top, paddingBottom: bottom }}>
						<View style={SHADOWS.floating} className={`z-10 bg-background ${look}`}>
							<View className='flex-row items-center gap-2 pe-2 ps-5 pt-2'>
								<View className='flex-1 py-2'>
									<Text variant='heading' role='heading'>
										{title}
									</Text>
									{typeof subtitle === 'string' ? <Text tone='muted'>{subtitle}</Text> : subtitle}
								</View>
								<IconButton icon='close' label={t('close')} onPress={onClose} />
							</View>
							{shape === 'full' || shape === 'list' ? (
								<View className='flex-1 gap-3 px-3 pb-3'>{children}</View>
							) : (
								<ScrollView keyboardShouldPersistTaps='handled'>
									<View className='gap-4 px-5 pb-5 pt-1'>{children}</View>
								</ScrollView>
							)}
							{footer && <View className='gap-2 border-t border-divider px-5 py-3'>{footer}</View>}
						</View>
						<Pressable
							aria-hidden
							tabIndex={-1}
							className='absolute inset-0 cursor-default'
							onPress={onClose}
						/>
					</View>
					<NoticeHost />
				</ThemeScope>
			</KeyboardAvoidingView>
		</Modal>
	);
}
