import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';
import { useAction } from '@/hooks/useAction';
import { meApi } from '@/utils/api/account';
import { unwrap } from '@/utils/api/client';

import { DeletionDialog } from './DeletionDialog';

type DeleteAccountButtonProps = Pick<ButtonProps, 'variant'>;

export function DeleteAccountButton({ variant = 'danger' }: DeleteAccountButtonProps) {
	const { t } = useTranslation('settings');
	const [effect, setEffect] = useState<{ closesBusiness: boolean }>();
	const ask = useAction(() => unwrap(meApi.deletion.$get()), { onSuccess: setEffect });
	return (
		<>
			<Button
				variant={variant}
				icon='trash-outline'
				label={t('deletion.title')}
				isBusy={ask.isBusy}
				needsConnection
				onPress={ask.run}
			/>
			{effect && <DeletionDialog {...effect} onClose={() => setEffect(undefined)} />}
		</>
	);
}
