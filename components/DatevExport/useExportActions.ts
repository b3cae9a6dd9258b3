import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ActionSheet';
import { useAction } from '@/hooks/useAction';
import { useServerInfo } from '@/hooks/useServerInfo';
import { unwrap } from '@/utils/api/client';
import { type DatevExport, exportsApi } from '@/utils/api/datev';
import { downloadFile, fetchFile, filePath } from '@/utils/api/files';
import { confirm } from '@/utils/confirm';
import { shareFile } from '@/utils/files/device';

export function useExportActions(item: DatevExport, onMail: () => void): SheetAction[] {
	const { t } = useTranslation(['datev', 'common']);
	const hasMail = useServerInfo()?.hasMail;
	const { id, version, status, canWithdraw } = item;
	const path = filePath(item.fileKey ?? '');
	const download = useAction(() => downloadFile(path));
	const share = useAction(async () => shareFile(await fetchFile(path)));
	const withdraw = useAction(() =>
		unwrap(exportsApi[':id'].withdraw.$post({ param: { id }, json: { version } })),
	);
	const handleWithdraw = async () => {
		const isSure = await confirm({
			title: t('log.withdrawTitle'),
			message: t('log.withdrawMessage'),
			confirmLabel: t('log.withdraw'),
			isDanger: true,
		});
		if (isSure) withdraw.run();
	};
	const isDone = status === 'done';
	const actions: (SheetAction | false | undefined)[] = [
		{ label: t('common:download'), icon: 'download-outline', onPress: download.run },
		isDone && { label: t('common:share'), icon: 'share-outline', onPress: share.run },
		isDone && hasMail && { label: t('log.mail'), icon: 'mail-outline', onPress: onMail },
		canWithdraw && {
			label: t('log.withdraw'),
			icon: 'arrow-undo-outline',
			isDanger: true,
			onPress: handleWithdraw,
		},
	];
	return actions.flatMap((action) => (action ? { ...action, needsConnection: true } : []));
}
