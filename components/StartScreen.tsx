import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { LoadError } from '@/components/LoadError';
import { Loading } from '@/components/Loading';
import { signOut } from '@/utils/session';

interface StartScreenProps {
	error: unknown;
	onRetry: () => unknown;
}

/** Shown until the server has said who is signed in. */
export function StartScreen({ error, onRetry }: StartScreenProps) {
	const { t } = useTranslation('account');
	return (
		<View className='w-full max-w-md flex-1 justify-center gap-4 self-center p-4'>
			{error ? (
				<>
					<LoadError error={error} onRetry={onRetry} />
					<Button variant='plain' label={t('signOut')} onPress={signOut} />
				</>
			) : (
				<Loading />
			)}
		</View>
	);
}
