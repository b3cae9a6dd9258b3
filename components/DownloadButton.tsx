import { Button, type ButtonProps } from '@/components/Button';
import { useAction } from '@/hooks/useAction';
import { downloadFile } from '@/utils/api/files';

interface DownloadButtonProps extends Omit<ButtonProps, 'onPress' | 'href'> {
	/** Any GET under `/api` that answers with a file. */
	path: string;
}

export function DownloadButton({ path, ...button }: DownloadButtonProps) {
	const { run, isBusy } = useAction(() => downloadFile(path));
	return (
		<Button
			variant='outlined'
			icon='download-outline'
			needsConnection
			{...button}
			isBusy={isBusy}
			onPress={run}
		/>
	);
}
