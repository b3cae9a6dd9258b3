import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSession } from '@/context/SessionContext';
import { SHADOWS } from '@/utils/theme/tokens';

import { isWithin, modulesFor } from './modules';

export function SideRail() {
	const { t } = useTranslation();
	const { role, business } = useSession();
	const pathname = usePathname();
	return (
		<View role='navigation' style={SHADOWS.card} className='m-3 w-60 rounded-[20px] bg-card'>
			<View className='px-6 pb-3 pt-5'>
				<Text variant='caption' tone='muted'>
					{t('appName')}
				</Text>
				<Text variant='heading' numberOfLines={2}>
					{business?.name}
				</Text>
			</View>
			<ScrollView>
				<View className='px-3 pb-3'>
					{modulesFor(role).map((module) => {
						const isActive = isWithin(pathname, module);
						const tone = isActive ? 'onHighlight' : 'inactive';
						return (
							<Touchable
								key={module.name}
								href={module.href}
								aria-current={isActive ? 'page' : undefined}
								className={`min-h-12 flex-row items-center gap-3 rounded-xl px-3 ${isActive ? 'bg-highlight' : 'bg-transparent hover:bg-background'}`}>
								<Icon
									name={isActive ? module.icon : `${module.icon}-outline`}
									size={20}
									tone={tone}
								/>
								<Text variant={isActive ? 'strong' : 'body'} tone={tone} className='flex-1'>
									{t(`modules.${module.name}`)}
								</Text>
							</Touchable>
						);
					})}
				</View>
			</ScrollView>
		</View>
	);
}
