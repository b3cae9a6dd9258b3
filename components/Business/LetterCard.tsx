import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Disclosure } from '@/components/Disclosure';
import { TextField } from '@/components/Fields';
import { Touchable } from '@/components/Touchable';

import { LogoField } from './LogoField';
import { ACCENT_COLORS } from './options';
import type { BusinessCardProps } from './types';

export function LetterCard({ control }: BusinessCardProps) {
	const { t } = useTranslation(['account', 'checks']);
	const { field: accent } = useController({ control, name: 'accentColor' });
	return (
		<Card title={t('business.letters')} icon='color-palette-outline'>
			<LogoField control={control} />
			<TextField control={control} name='accentColor' kind='code' maxLength={7} />
			<View
				role='radiogroup'
				aria-label={t('checks:fields.accentColor')}
				className='flex-row flex-wrap'>
				{ACCENT_COLORS.map((color) => {
					const isChosen = accent.value?.toUpperCase() === color;
					return (
						<Touchable
							key={color}
							role='radio'
							aria-checked={isChosen}
							aria-label={color}
							onPress={() => accent.onChange(color)}
							className={`h-12 w-12 rounded-full border-2 p-1 ${isChosen ? 'border-ink' : 'border-transparent'}`}>
							<View
								className='flex-1 rounded-full border border-outline'
								style={{ backgroundColor: color }}
							/>
						</Touchable>
					);
				})}
			</View>
			<Disclosure title={t('checks:fields.withdrawalNotice')}>
				<TextField
					control={control}
					name='withdrawalNotice'
					multiline
					hint={t('business.withdrawalHint')}
				/>
			</Disclosure>
		</Card>
	);
}
