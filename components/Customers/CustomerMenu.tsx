import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MoreButton } from '@/components/MoreButton';
import { useAction } from '@/hooks/useAction';
import { type Customer, customersApi } from '@/utils/api/customers';
import { confirm } from '@/utils/confirm';

interface CustomerMenuProps {
	customer: Customer;
}

export function CustomerMenu({ customer: { id, name, version, archived } }: CustomerMenuProps) {
	const { t } = useTranslation(['customers', 'common']);
	const param = { id };
	const archive = useAction(
		() => customersApi[':id'].$patch({ param, json: { archived: !archived, version } }),
		{ success: t('common:saved') },
	);
	const remove = useAction(() => customersApi[':id'].$delete({ param }), {
		success: t('common:deleted'),
		onSuccess: () => router.dismissTo('/customers'),
	});
	const handleDelete = async () => {
		if (
			await confirm({
				title: t('deleteQuestion', { name }),
				confirmLabel: t('common:delete'),
				isDanger: true,
			})
		)
			remove.run();
	};
	return (
		<MoreButton
			title={name}
			actions={[
				{
					label: t(archived ? 'restore' : 'archive'),
					hint: archived ? undefined : t('archiveHint'),
					icon: 'archive-outline',
					needsConnection: true,
					onPress: archive.run,
				},
				{
					label: t('common:delete'),
					icon: 'trash-outline',
					isDanger: true,
					needsConnection: true,
					onPress: handleDelete,
				},
			]}
		/>
	);
}
