import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/Fields';
import { FilePreview } from '@/components/FilePreview';
import { useAction } from '@/hooks/useAction';
import { useField } from '@/hooks/useField';
import { uploadFile } from '@/utils/api/files';
import { pickFile } from '@/utils/files/pickFile';
import type { LocalFile } from '@/utils/files/types';

import type { BusinessCardProps } from './types';

export function LogoField({ control }: BusinessCardProps) {
	const { t } = useTranslation();
	const { field, frame } = useField({ control, name: 'logoKey' });
	const upload = useAction((file: LocalFile) => uploadFile(file), {
		onSuccess: (fileKey) => field.onChange(fileKey),
	});
	const handleChoose = async () => {
		const file = await pickFile(['image/png', 'image/jpeg', 'image/webp']);
		if (file) upload.run(file);
	};
	return (
		<FieldFrame {...frame}>
			{typeof field.value === 'string' && (
				<FilePreview fileKey={field.value} label={frame.label} height={96} />
			)}
			<View className='flex-row flex-wrap gap-2 pt-1'>
				<Button
					variant='outlined'
					icon='image-outline'
					label={t('chooseFile')}
					isBusy={upload.isBusy}
					needsConnection
					onPress={handleChoose}
				/>
				{!!field.value && (
					<Button variant='plain' label={t('remove')} onPress={() => field.onChange(null)} />
				)}
			</View>
		</FieldFrame>
	);
}
