import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useAction } from '@/hooks/useAction';
import { unwrap } from '@/utils/api/client';
import { timeEntriesApi } from '@/utils/api/team';
import { confirm } from '@/utils/confirm';

interface DeleteEntryButtonProps {
	id: string;
	onDeleted: () => void;
}

export function DeleteEntryButton({ id, onDeleted }: DeleteEntryButtonProps) {
	const { t } = useTranslation(['team', 'common']);
	const label = t('common:delete');
	const remove = useAction(() => unwrap(timeEntriesApi[':id'].$delete({ param: { id } })), {
		success: t('common:deleted'),
		onSuccess: onDeleted,
	});
	const handlePress = async () => {
		if (await confirm({ title: t('time.deleteQuestion'), confirmLabel: label, isDanger: true }))
			remove.run();
	};
	return (
		<Button
			variant='danger'
			label={label}
			onPress={handlePress}
			isBusy={remove.isBusy}
			needsConnection
		/>
	);
}
