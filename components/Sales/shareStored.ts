import { fetchFile, filePath } from '@/utils/api/files';
import { shareFile } from '@/utils/files/device';

export const shareStored = async (fileKey: string) => shareFile(await fetchFile(filePath(fileKey)));
