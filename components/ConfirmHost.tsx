import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';
import { openQuestion } from '@/utils/confirm';
import { useStore } from '@/utils/store';

export function ConfirmHost() {
	const { t } = useTranslation();
	const question = useStore(openQuestion);
	if (!question) return null;
	const { title, message, confirmLabel, isDanger, answer } = question;
	return (
		<Dialog title={title} onClose={() => answer(false)}>
			{!!message && <Text>{message}</Text>}
			<View className='flex-row flex-wrap justify-end gap-2'>
				<Button variant='outlined' label={t('cancel')} onPress={() => answer(false)} />
				<Button
					variant={isDanger ? 'danger' : 'filled'}
					label={confirmLabel}
					onPress={() => answer(true)}
				/>
			</View>
		</Dialog>
	);
}
