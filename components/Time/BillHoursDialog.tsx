import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NumberField, TextField, Toggle } from '@/components/Fields';
import { FormDialog } from '@/components/FormDialog';
import { Row } from '@/components/Row';
import { useEditor } from '@/components/SalesEditor/EditorContext';
import { sum } from '@/domain/money';
import { hundredthsOf } from '@/domain/team/hours';
import { billHoursInput } from '@/domain/team/schemas';
import { useFormat } from '@/hooks/useFormat';
import { useZodForm } from '@/hooks/useZodForm';
import { unwrap } from '@/utils/api/client';
import { billingApi, type UnbilledJob } from '@/utils/api/team';
import { contentOf } from '@/utils/salesEditor/reading';
import { rowsInOrder } from '@/utils/salesEditor/values';

/** The line is in the customer's language, not the app's. */
const LINE_TEXTS = { de: 'Arbeitsstunden', en: 'Hours worked' };

interface BillHoursDialogProps {
	jobs: UnbilledJob[];
	onClose: () => void;
}

export function BillHoursDialog({ jobs, onClose }: BillHoursDialogProps) {
	const { t } = useTranslation(['team', 'common']);
	const format = useFormat();
	const editor = useEditor();
	const lines = rowsInOrder(editor.values()).map(({ line }) => line);
	const lastItem = lines.findLast(({ kind }) => kind === 'item');
	const form = useZodForm(billHoursInput, {
		defaultValues: {
			text: LINE_TEXTS[editor.customer.get()?.language ?? 'de'],
			vatRate: lastItem?.vatRate,
			zeroReason: lastItem?.zeroReason,
			// Alone it would print a § 35a share that leaves out the labour in the other lines.
			labourPercent: lines.some(({ labourPercent }) => labourPercent) ? '100' : null,
			assignmentIds: jobs.map(({ id }) => id),
		},
	});
	const chosen = useWatch({ control: form.control, name: 'assignmentIds' }) ?? [];
	const total = sum(jobs.filter(({ id }) => chosen.includes(id)).map(({ minutes }) => minutes));
	const hoursOf = (minutes: number) =>
		t('time.length', { length: format.number(hundredthsOf(minutes) / 100) });

	const handleAdd = form.submit(async (fields) => {
		const json = { ...fields, version: editor.version() };
		const doc = await unwrap(
			billingApi.docs[':id'].hours.$post({ param: { id: editor.id }, json }),
		);
		onClose();
		// The server has added the line, so the editor takes it over along with the new version.
		editor.lines.append(contentOf(doc).lines.slice(-1));
		await editor.autosave.overwrite();
	});

	return (
		<FormDialog
			title={t('billing.add')}
			submitLabel={t('common:add')}
			form={form}
			onSubmit={handleAdd}
			onClose={onClose}>
			{jobs.map(({ id, title, day, minutes }) => (
				<Toggle
					key={id}
					label={`${title} · ${format.day(day)} · ${hoursOf(minutes)}`}
					value={chosen.includes(id)}
					onChange={(isOn) =>
						form.setValue(
							'assignmentIds',
							isOn ? [...chosen, id] : chosen.filter((one) => one !== id),
						)
					}
				/>
			))}
			<Row label={t('time.hours')} value={hoursOf(total)} isTotal />
			<TextField control={form.control} name='text' />
			<NumberField control={form.control} name='unitPrice' label={t('billing.price')} />
		</FormDialog>
	);
}
