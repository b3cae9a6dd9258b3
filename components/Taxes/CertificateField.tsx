import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/Fields/FieldFrame';
import type { submission } from '@/domain/tax/schemas';
import { useField } from '@/hooks/useField';
import type { FormControl } from '@/hooks/useZodForm';
import { pickFile } from '@/utils/files/pickFile';
import { readSecret } from '@/utils/files/readSecret';
import { notifyError } from '@/utils/notices';

interface CertificateFieldProps {
	control: FormControl<typeof submission>;
}

export function CertificateField({ control }: CertificateFieldProps) {
	const { t } = useTranslation();
	const { field, frame } = useField({ control, name: 'certificate' });
	const [fileName, setFileName] = useState<string>();

	async function choose() {
		const file = await pickFile();
		if (!file) return;
		field.onChange(await readSecret(file));
		setFileName(file.name);
	}

	return (
		<FieldFrame {...frame}>
			<Button
				variant='outlined'
				icon='key-outline'
				label={fileName ?? t('chooseFile')}
				onPress={() => choose().catch(notifyError)}
			/>
		</FieldFrame>
	);
}
