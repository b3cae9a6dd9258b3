import { useTranslation } from 'react-i18next';

import { MoreButton } from '@/components/MoreButton';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { downloadFile } from '@/utils/api/files';

interface TransferMenuProps {
	title: string;
	list: 'customers' | 'items';
}

/** Brings a list in from a spreadsheet, or out to one. */
export function TransferMenu({ title, list }: TransferMenuProps) {
	const { t } = useTranslation('customers');
	const { isOwner } = useSession();
	const download = useAction(() => downloadFile(`/csv/${list}`));
	return (
		<MoreButton
			title={title}
			actions={[
				{ label: t('import'), icon: 'cloud-upload-outline', href: `/import?kind=${list}` },
				isOwner && {
					label: t('export'),
					icon: 'download-outline',
					needsConnection: true,
					onPress: download.run,
				},
			]}
		/>
	);
}
