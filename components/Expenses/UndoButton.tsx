import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useAction } from '@/hooks/useAction';
import { confirm } from '@/utils/confirm';

interface UndoButtonProps {
	/** Names the payment or movement in the question. */
	what: string;
	onUndo: () => Promise<unknown>;
}

export function UndoButton({ what, onUndo }: UndoButtonProps) {
	const { t } = useTranslation('expenses');
	const { run, isBusy } = useAction(onUndo, { success: t('undone') });
	const handlePress = async () => {
		const question = {
			title: what,
			message: t('undoHint'),
			confirmLabel: t('undo'),
			isDanger: true,
		};
		if (await confirm(question)) run();
	};
	return (
		<IconButton
			icon='arrow-undo-outline'
			label={t('undo')}
			onPress={handlePress}
			isDisabled={isBusy}
		/>
	);
}
