import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Input } from '@/components/Fields';
import { ListRow } from '@/components/ListRow';
import { preferences, setPreferences } from '@/utils/preferences';
import { connectTo } from '@/utils/serverAddress';
import { useStore } from '@/utils/store';

export interface ServerAddressProps {
	children: ReactNode;
}

/** Asks where the office's server is, and shows its children once that is known. */
export function ServerAddress({ children }: ServerAddressProps) {
	const { t } = useTranslation('account');
	const { serverAddress } = useStore(preferences);
	const [typed, setTyped] = useState(serverAddress);
	const { mutate, data: isFound, isPending } = useMutation({ mutationFn: () => connectTo(typed) });
	if (serverAddress) {
		return (
			<>
				<ListRow
					icon='server-outline'
					title={t('server.address')}
					subtitle={serverAddress}
					onPress={() => setPreferences({ serverAddress: '' })}
				/>
				{serverAddress.startsWith('http:') && (
					<Banner tone='warning' text={t('server.unencrypted')} />
				)}
				{children}
			</>
		);
	}
	return (
		<>
			<Input
				label={t('server.address')}
				hint={t('server.hint')}
				error={isFound === false ? t('server.notFound') : undefined}
				inputMode='url'
				autoCapitalize='none'
				autoCorrect={false}
				value={typed}
				onChangeText={setTyped}
				onSubmitEditing={() => mutate()}
			/>
			<Button label={t('continue')} isBusy={isPending} onPress={mutate} />
		</>
	);
}
