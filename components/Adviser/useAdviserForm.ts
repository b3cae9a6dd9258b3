import { useTranslation } from 'react-i18next';

import { adviserInput } from '@/domain/datev/schemas';
import { useZodForm } from '@/hooks/useZodForm';
import { unwrap } from '@/utils/api/client';
import { type Adviser, adviserApi } from '@/utils/api/datev';
import { notify } from '@/utils/notices';

export function useAdviserForm(adviser: Adviser) {
	const { t } = useTranslation();
	// The chart has no safe default, so the first save asks for it.
	const defaultValues = { ...adviser, chart: adviser.isSetUp ? adviser.chart : undefined };
	const form = useZodForm(adviserInput, { defaultValues });
	const handleSave = form.submit(async (json) => {
		const saved = await unwrap(adviserApi.index.$put({ json }));
		form.setValue('version', saved.version);
		notify(t('saved'));
	});
	return { form, handleSave };
}
