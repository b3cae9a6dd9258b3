import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Dialog, type DialogProps } from '@/components/Dialog';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useIsOnline } from '@/hooks/useIsOnline';

export interface SheetAction {
	label: string;
	icon: IconName;
	hint?: string;
	onPress?: () => unknown;
	href?: Href;
	isDanger?: boolean;
	needsConnection?: boolean;
}

interface ActionSheetProps extends Omit<DialogProps, 'shape'> {
	/** A false entry is left out, so that conditions can stand in the list. */
	actions: (SheetAction | false | null | undefined)[];
}

/** Facts (its children) above a list of actions; choosing one closes it. */
export function ActionSheet({ actions, children, ...dialog }: ActionSheetProps) {
	const { t } = useTranslation();
	const isOnline = useIsOnline();
	return (
		<Dialog shape='sheet' {...dialog}>
			{children}
			<View>
				{actions
					.filter((action) => !!action)
					.map(({ label, icon, hint, href, onPress, isDanger, needsConnection }) => {
						const isCutOff = needsConnection && !isOnline;
						const handlePress = () => {
							dialog.onClose();
							onPress?.();
						};
						return (
							<ListRow
								key={label}
								title={label}
								icon={icon}
								subtitle={isCutOff ? t('needsConnection') : hint}
								tone={isDanger ? 'danger' : 'ink'}
								isDisabled={isCutOff}
								href={href}
								onPress={handlePress}
							/>
						);
					})}
			</View>
		</Dialog>
	);
}
