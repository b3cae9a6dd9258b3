import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ActionSheet';
import { Select } from '@/components/Fields';
import { MoreButton } from '@/components/MoreButton';
import { useSession } from '@/context/SessionContext';
import { DOCUMENT_KINDS, type DocumentKind } from '@/domain/documents/schemas';
import { useAction } from '@/hooks/useAction';
import { documentApi, type DocumentDetail } from '@/utils/api/documents';
import { downloadFile, filePath } from '@/utils/api/files';
import { confirm } from '@/utils/confirm';

import { useFileAway } from './useFileAway';

interface DocumentMenuProps {
	title: string;
	document: DocumentDetail;
	onBook: () => void;
}

/** An action that asks before it is done. */
const asking = (label: string, message: string, run: () => void): Omit<SheetAction, 'icon'> => ({
	label,
	isDanger: true,
	needsConnection: true,
	onPress: async () =>
		(await confirm({ title: label, message, confirmLabel: label, isDanger: true })) && run(),
});

export function DocumentMenu({ title, document, onBook }: DocumentMenuProps) {
	const { t } = useTranslation(['documents', 'expenses', 'common', 'checks']);
	const { isOffice } = useSession();
	const { id, version, fileKey, status, booking, isRetained } = document;
	const param = { id };
	const download = useAction((key: string) => downloadFile(filePath(key)));
	const fileAway = useFileAway(document);
	const setKind = useAction((kind: DocumentKind) =>
		documentApi.$patch({ param, json: { kind, version } }),
	);
	const unbook = useAction(() => documentApi.unbook.$post({ param, json: { version } }), {
		success: t('expenses:undone'),
	});
	const remove = useAction(() => documentApi.$delete({ param }), {
		success: t('common:deleted'),
		onSuccess: () => router.dismissTo('/documents'),
	});
	const kinds = DOCUMENT_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }));
	const isUnbooked = isOffice && !booking && status !== 'analysing';
	return (
		<MoreButton
			title={title}
			actions={[
				!!fileKey && {
					label: t('common:download'),
					icon: 'download-outline',
					needsConnection: true,
					onPress: () => download.run(fileKey),
				},
				isUnbooked && { label: t('bookAsExpense'), icon: 'receipt-outline', onPress: onBook },
				isUnbooked &&
					status !== 'filed' && {
						label: t('fileAway'),
						icon: 'archive-outline',
						needsConnection: true,
						onPress: fileAway.run,
					},
				isOffice &&
					booking && {
						...asking(t('expenses:unbook'), t('expenses:undoHint'), unbook.run),
						icon: 'arrow-undo-outline',
					},
				!isRetained &&
					(isOffice || status !== 'filed') && {
						...asking(t('common:delete'), title, remove.run),
						icon: 'trash-outline',
					},
			]}>
			{isOffice && (
				<Select
					label={t('checks:fields.kind')}
					options={kinds}
					value={document.kind}
					onChange={setKind.run}
				/>
			)}
		</MoreButton>
	);
}
