import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MoreButton } from '@/components/MoreButton';
import { useAction } from '@/hooks/useAction';
import { docsApi } from '@/utils/api/sales';
import { confirm } from '@/utils/confirm';

import { useEditor } from './EditorContext';

export function DraftMenu() {
	const { t } = useTranslation(['editor', 'common']);
	const { id, autosave, isStored } = useEditor();
	const remove = useAction(
		async () => {
			await autosave.idle();
			if (isStored()) await docsApi[':id'].$delete({ param: { id } });
			await autosave.close();
			router.dismissTo('/sales');
		},
		{ success: t('common:deleted') },
	);
	const handleDelete = async () => {
		if (
			await confirm({
				title: t('deleteQuestion'),
				confirmLabel: t('common:delete'),
				isDanger: true,
			})
		)
			remove.run();
	};
	return (
		<MoreButton
			title={t('draft')}
			actions={[
				{ label: t('texts.title'), icon: 'document-text-outline', href: '/settings/texts' },
				{ label: t('deleteDraft'), icon: 'trash-outline', isDanger: true, onPress: handleDelete },
			]}
		/>
	);
}
